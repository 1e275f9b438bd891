import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/config/theme';
import { t } from '../../../shared/i18n/translate';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { layout } from '../../../shared/ui/layout';
import { useTheme } from '../../../shared/ui/ThemeProvider';

interface OptionGroupProps<Option> {
  title: string;
  options: readonly Option[];
  selectedOption: Option;
  getLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
}

export function OptionGroup<Option extends string>({
  title,
  options,
  selectedOption,
  getLabel,
  onSelect,
}: OptionGroupProps<Option>): ReactElement {
  const { isStacked } = useTheme();
  return (
    <View style={layout.tightStack}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      <View role="radiogroup" style={isStacked ? layout.tightStack : layout.wrap}>
        {options.map((option) => {
          const isSelected = option === selectedOption;
          return (
            <Button
              key={option}
              role="radio"
              aria-checked={isSelected}
              label={getLabel(option)}
              spokenLabel={t('settings.spoken.option', { group: title, option: getLabel(option) })}
              icon={isSelected ? 'checkmark' : undefined}
              variant={isSelected ? 'primary' : 'secondary'}
              isCompact
              onPress={() => onSelect(option)}
              style={styles.option}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, gap: SPACING.tiny, paddingHorizontal: SPACING.tiny },
});
