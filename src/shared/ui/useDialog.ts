import { useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useAccessibilityFocus } from '../hooks/useAccessibilityFocus';

interface DialogControls {
  isDialogOpen: boolean;
  openDialog: () => void;
  closeDialog: () => void;
  /** For the control that opens the dialog. Focus returns to it when the dialog closes. */
  triggerRef: RefObject<View | null>;
}

export function useDialog(): DialogControls {
  const [state, setState] = useState<'initial' | 'open' | 'closed'>('initial');
  const triggerRef = useAccessibilityFocus(state === 'closed');
  return {
    isDialogOpen: state === 'open',
    openDialog: () => setState('open'),
    closeDialog: () => setState('closed'),
    triggerRef,
  };
}
