import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES } from '../config/theme';
import { t } from '../i18n/translate';
import { Icon } from './Icon';
import { TextField } from './TextField';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  query: string;
  onQueryChange: (query: string) => void;
  onSubmit: () => void;
  placeholder?: string;
  spokenLabel?: string;
}

export function SearchField({
  query,
  onQueryChange,
  onSubmit,
  placeholder = t('search.placeholder'),
  spokenLabel = t('search.spoken.field'),
}: SearchFieldProps): ReactElement {
  const { isStacked } = useTheme();

  const clearButton = (
    <Touchable
      spokenLabel={t('search.clear')}
      onPress={() => onQueryChange('')}
      style={styles.clearButton}
    >
      <Icon name="close-circle" color="textSecondary" size={24} />
    </Touchable>
  );

  return (
    <TextField
      role="searchbox"
      icon="search"
      spokenLabel={spokenLabel}
      // A placeholder cannot wrap, so large text gets one that fits.
      placeholder={isStacked ? t('search.shortPlaceholder') : placeholder}
      value={query}
      onChangeText={onQueryChange}
      onSubmitEditing={onSubmit}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      accessory={query !== '' && clearButton}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.minTarget,
    height: SIZES.minTarget,
  },
});
