export const THEME_NAMES = ['dark', 'light'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const TEXT_SIZES = ['standard', 'large', 'extraLarge'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

/** Applied on top of the system font scale. */
export const TEXT_SCALES: Record<TextSize, number> = { standard: 1, large: 1.25, extraLarge: 1.5 };

const DARK_PALETTE = {
  background: '#000000',
  surface: '#16181D',
  tint: '#2E2808',
  border: '#3A3F4A',
  outline: '#9AA3B2',
  scrim: '#000000CC',
  text: '#FFFFFF',
  textSecondary: '#CDD3DD',
  primary: '#FFD700',
  success: '#6EE7A0',
  warning: '#FFC078',
  danger: '#FFA8A0',
  /** Text and icons on a primary, status or MRT line fill. */
  onFill: '#000000',
  northSouthLine: '#FF9C94',
  eastWestLine: '#6EE7A0',
  northEastLine: '#DDA8FF',
  circleLine: '#FFB84D',
  downtownLine: '#8FC2FF',
  thomsonEastCoastLine: '#D9B08C',
};

export type ColorName = keyof typeof DARK_PALETTE;
export type Palette = Record<ColorName, string>;

const LIGHT_PALETTE: Palette = {
  background: '#F0F4F8',
  surface: '#FFFFFF',
  tint: '#E6F0FA',
  border: '#CBD5E1',
  outline: '#556274',
  scrim: '#0F172AB3',
  text: '#0F172A',
  textSecondary: '#3D4A5C',
  primary: '#004A99',
  success: '#045A3A',
  warning: '#7A3B00',
  danger: '#961414',
  onFill: '#FFFFFF',
  northSouthLine: '#A31608',
  eastWestLine: '#045A3A',
  northEastLine: '#74108A',
  circleLine: '#804400',
  downtownLine: '#004A99',
  thomsonEastCoastLine: '#5E3A1C',
};

export const PALETTES: Record<ThemeName, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

export const FONT_FAMILIES = {
  medium: 'AtkinsonHyperlegibleNext_500Medium',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
  extraBold: 'AtkinsonHyperlegibleNext_800ExtraBold',
};

export const TYPOGRAPHY = {
  detectionNumber: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 96, lineHeight: 104 },
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 40, lineHeight: 46 },
  minutes: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 32, lineHeight: 38 },
  subtitle: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 20, lineHeight: 26 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 17, lineHeight: 24 },
  secondary: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 22 },
  secondaryBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  tabLabel: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 17 },
};

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { tiny: 4, small: 8, gap: 12, card: 16, screen: 20 };
export const RADII = { badge: 12, control: 16, card: 20, round: 999 };
export const SIZES = { minTarget: 48, mainControl: 58 };
export const PRESSED_OPACITY = 0.7;
