import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../config/theme';
import { AppText } from './AppText';
import { BUTTON_COLORS, type ButtonVariant } from './buttonColors';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { useTheme } from './ThemeProvider';
import { Touchable, type TouchableProps } from './Touchable';

/** What a button says and does, for components that place the button themselves. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action, Omit<TouchableProps, 'spokenLabel' | 'children'> {
  /** Defaults to `label`. */
  spokenLabel?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  isCompact?: boolean;
}

export function Button({
  label,
  spokenLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors, isNarrow } = useTheme();
  const { background, border, content } = BUTTON_COLORS[variant];
  // With very large text, a main button's icon gives its width to the label.
  const isIconVisible = isCompact || !isNarrow;

  return (
    <Touchable
      spokenLabel={spokenLabel}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {icon && isIconVisible && <Icon name={icon} color={content} size={isCompact ? 20 : 24} />}
      <AppText
        variant={isCompact ? 'label' : 'heading'}
        color={content}
        style={[layout.shrink, layout.centredText]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    minHeight: SIZES.mainControl,
    minWidth: SIZES.minTarget,
    maxWidth: '100%',
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    borderRadius: RADII.control,
    borderWidth: 1.5,
  },
  compact: { minHeight: SIZES.minTarget, paddingHorizontal: 14, paddingVertical: SPACING.tiny },
});
