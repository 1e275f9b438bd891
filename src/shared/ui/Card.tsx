import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING, type ColorName } from '../config/theme';
import { useTheme } from './ThemeProvider';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps {
  /** Draws a heavier edge in this colour. */
  accentColor?: ColorName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ accentColor, style, children }: CardProps): ReactElement {
  const { colors } = useTheme();
  const themedStyle = {
    backgroundColor: colors.surface,
    borderColor: colors[accentColor ?? 'border'],
    borderWidth: accentColor ? 2 : 1,
  };
  return <View style={[styles.card, themedStyle, style]}>{children}</View>;
}

/** A card that is one control. `style` applies to the card. */
export function TouchableCard({
  style,
  children,
  ...touchableProps
}: TouchableProps): ReactElement {
  return (
    <Touchable {...touchableProps}>
      <Card style={style}>{children}</Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, padding: SPACING.card, borderRadius: RADII.card },
});
