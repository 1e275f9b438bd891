import { TYPOGRAPHY, type TextVariant } from '../config/theme';

/** An upper estimate of a character's width in the extra bold face, as a share of the font size. */
function getWidthRatio(character: string): number {
  if ('MWmw@'.includes(character)) return 0.94;
  return /[A-Z]/.test(character) ? 0.72 : 0.62;
}

/** The width of `text` at scale 1. Layout needs it before React Native has measured the text. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  const totalRatio = [...text].reduce((total, character) => total + getWidthRatio(character), 0);
  return totalRatio * TYPOGRAPHY[variant].fontSize;
}
