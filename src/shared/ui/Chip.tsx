import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { useTheme } from './ThemeProvider';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** A solid fill in place of the tint. */
  fillColor?: ColorName;
}

export function Chip({ label, icon, fillColor }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = fillColor ? 'onFill' : 'primary';
  return (
    <View style={[styles.chip, { backgroundColor: colors[fillColor ?? 'tint'] }]}>
      {icon && <Icon name={icon} color={contentColor} size={17} />}
      <AppText variant="secondaryBold" color={contentColor} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    maxWidth: '100%',
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: SPACING.small,
  },
});
