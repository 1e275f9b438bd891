import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '../config/theme';
import { Icon, type IconName } from './Icon';
import { useTheme } from './ThemeProvider';

interface TextFieldProps extends TextInputProps {
  spokenLabel: string;
  icon?: IconName;
  /** A control at the end of the field. */
  accessory?: ReactNode;
}

export function TextField({
  spokenLabel,
  icon,
  accessory,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, textScale, themeName } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = TYPOGRAPHY.body;
  const borderColor = isFocused ? colors.primary : colors.outline;

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
      {icon && <Icon name={icon} />}
      <TextInput
        aria-label={spokenLabel}
        keyboardAppearance={themeName}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text, fontFamily, fontSize: fontSize * textScale }]}
        {...inputProps}
      />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: SIZES.mainControl,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.tiny,
    borderRadius: RADII.control,
    borderWidth: 2,
  },
  // The field's border shows focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.minTarget,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
