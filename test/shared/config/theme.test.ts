import { hex as getContrastRatio } from 'wcag-contrast';
import { LINE_COLORS } from '../../../src/features/planner/ui/legColors';
import { PALETTES } from '../../../src/shared/config/theme';

const STATUS_COLORS = ['primary', 'success', 'warning', 'danger'];
const TEXT_COLORS = ['text', 'textSecondary', ...STATUS_COLORS];
const FILL_COLORS = [...STATUS_COLORS, ...Object.values(LINE_COLORS)];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) =>
    ['background', 'surface', 'tint'].map((background) => [text, background]),
  ),
  ...FILL_COLORS.map((fill) => ['onFill', fill]),
];

describe.each(Object.entries(PALETTES))('the %s theme', (_themeName, palette) => {
  it.each(COLOR_PAIRS)('has a contrast of at least 7:1 for %s on %s', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(7);
  });
});
