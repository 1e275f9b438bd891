import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TYPOGRAPHY, type ColorName } from '../config/theme';
import { useTheme } from './ThemeProvider';

const DOT_SIZE = 20;
const LINE_WIDTH = 4;

interface TimelineRowProps {
  dotColor: ColorName;
  /** The line from the previous row, or null on the first row. */
  incomingColor: ColorName | null;
  /** The line to the next row, or null on the last row. */
  outgoingColor: ColorName | null;
  children: ReactNode;
}

/** One step of a dot-and-line timeline. The dot sits beside the first line of `children`. */
export function TimelineRow({
  dotColor,
  incomingColor,
  outgoingColor,
  children,
}: TimelineRowProps): ReactElement {
  const { colors, textScale } = useTheme();
  const dotOffset = SPACING.small + (TYPOGRAPHY.heading.lineHeight * textScale - DOT_SIZE) / 2;

  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <View
          style={[
            styles.line,
            { height: dotOffset },
            incomingColor && { backgroundColor: colors[incomingColor] },
          ]}
        />
        <View style={[styles.dot, { borderColor: colors[dotColor] }]} />
        {outgoingColor && (
          <View
            style={[styles.line, styles.outgoing, { backgroundColor: colors[outgoingColor] }]}
          />
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  rail: { alignItems: 'center' },
  line: { width: LINE_WIDTH },
  outgoing: { flex: 1 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginVertical: -1,
    borderRadius: RADII.round,
    borderWidth: LINE_WIDTH,
  },
  content: { flex: 1, paddingVertical: SPACING.small },
});
