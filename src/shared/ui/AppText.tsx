import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, type ColorName, type TextVariant } from '../config/theme';
import { useTheme } from './ThemeProvider';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Caps the product of the text size setting and the system font scale. */
  maxScale?: number;
}

/** Many stop names join two places with a slash, as in "GlobalFoundries/Aft BKE". */
function allowBreakAfterSlash(text: string): string {
  return text.replaceAll('/', '/\u200B');
}

/** The one text component. It applies the typeface, the theme and the text size setting. */
export function AppText({
  variant = 'body',
  color = 'text',
  maxScale,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, textScale } = useTheme();
  const { fontFamily, fontSize, lineHeight } = TYPOGRAPHY[variant];
  const scale = Math.min(textScale, maxScale ?? Infinity);

  return (
    <Text
      maxFontSizeMultiplier={maxScale === undefined ? undefined : maxScale / scale}
      style={[
        {
          color: colors[color],
          fontFamily,
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
        },
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? allowBreakAfterSlash(children) : children}
    </Text>
  );
}
