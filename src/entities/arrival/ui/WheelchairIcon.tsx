import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';
import type { ColorName } from '../../../shared/config/theme';
import { useTheme } from '../../../shared/ui/ThemeProvider';

const BASE_SIZE = 19;

/** Ionicons has no wheelchair symbol. */
export function WheelchairIcon({ color }: { color: ColorName }): ReactElement {
  const { colors, textScale } = useTheme();
  const size = BASE_SIZE * textScale;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={10} cy={3.5} r={2.4} fill={colors[color]} />
      <Path
        d="M10 8v6.5h6.5l3 6 2-.8M10 10.5h5.5M6.5 11a6 6 0 1 0 8.3 7.3"
        fill="none"
        stroke={colors[color]}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
