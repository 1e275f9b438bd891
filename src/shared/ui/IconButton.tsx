import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SIZES } from '../config/theme';
import { BUTTON_COLORS, type ButtonVariant } from './buttonColors';
import { Icon, type IconName } from './Icon';
import { useTheme } from './ThemeProvider';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  variant?: ButtonVariant;
}

export function IconButton({
  icon,
  variant = 'secondary',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, border, content } =
    BUTTON_COLORS[touchableProps.disabled ? 'disabled' : variant];

  return (
    <Touchable
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.minTarget,
    minHeight: SIZES.minTarget,
    borderRadius: RADII.round,
    borderWidth: 1.5,
  },
});
