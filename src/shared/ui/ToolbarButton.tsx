import type { ReactElement } from 'react';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { useTheme } from './ThemeProvider';
import type { TouchableProps } from './Touchable';

interface ToolbarButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  label: string;
  icon: IconName;
}

/** A secondary button that shares a row. With very large text it shows only its icon. */
export function ToolbarButton({ label, ...buttonProps }: ToolbarButtonProps): ReactElement {
  const { isNarrow } = useTheme();
  if (isNarrow) return <IconButton {...buttonProps} />;
  return <Button label={label} variant="secondary" isCompact {...buttonProps} />;
}
