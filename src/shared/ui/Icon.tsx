import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorName } from '../config/theme';
import { useTheme } from './ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Icons grow less than text, so that they stay inside fixed-size buttons. */
const MAX_ICON_SCALE = 1.25;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration: the surrounding control or text carries the meaning for screen readers. */
export function Icon({ name, color = 'text', size = 22 }: IconProps): ReactElement {
  const { colors, textScale } = useTheme();
  const scaledSize = size * Math.min(textScale, MAX_ICON_SCALE);
  return <Ionicons aria-hidden name={name} color={colors[color]} size={scaledSize} />;
}
