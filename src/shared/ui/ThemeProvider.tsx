import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  PALETTES,
  TEXT_SCALES,
  type Palette,
  type TextSize,
  type ThemeName,
} from '../config/theme';
import { createRequiredContext } from '../utils/requiredContext';

const MAX_INLINE_SCALE = 1.15;
const MIN_INLINE_WIDTH = 360;
const MIN_UNSCALED_WIDTH = 300;

export interface Theme {
  themeName: ThemeName;
  colors: Palette;
  /** The text size setting's multiplier, without the system font scale. */
  textScale: number;
  /** Whether text is too large for the screen to fit side by side, so that rows must stack. */
  isStacked: boolean;
  /** Whether a line holds so few words that a label and its icon no longer fit together. */
  isNarrow: boolean;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { useTheme };

interface ThemeProviderProps {
  themeName: ThemeName;
  textSize: TextSize;
  children: ReactNode;
}

export function ThemeProvider({ themeName, textSize, children }: ThemeProviderProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const textScale = TEXT_SCALES[textSize];
  const isStacked = textScale * fontScale > MAX_INLINE_SCALE || width < MIN_INLINE_WIDTH;
  const isNarrow = width / (textScale * fontScale) < MIN_UNSCALED_WIDTH;

  const theme = useMemo(
    () => ({ themeName, colors: PALETTES[themeName], textScale, isStacked, isNarrow }),
    [isNarrow, isStacked, textScale, themeName],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
