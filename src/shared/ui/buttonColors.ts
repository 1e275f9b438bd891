import type { ColorName } from '../config/theme';

interface ButtonColors {
  background: ColorName;
  border: ColorName;
  content: ColorName;
}

export const BUTTON_COLORS = {
  primary: { background: 'primary', border: 'primary', content: 'onFill' },
  secondary: { background: 'tint', border: 'primary', content: 'primary' },
  danger: { background: 'surface', border: 'danger', content: 'danger' },
  disabled: { background: 'surface', border: 'border', content: 'outline' },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = Exclude<keyof typeof BUTTON_COLORS, 'disabled'>;
