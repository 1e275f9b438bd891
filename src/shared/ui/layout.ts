import { StyleSheet } from 'react-native';
import { SPACING } from '../config/theme';

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: SPACING.gap },
  tightStack: { gap: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
  /** Two ends of a row. The second drops below the first when both do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
  alignStart: { alignSelf: 'flex-start' },
  centredText: { textAlign: 'center' },
});
