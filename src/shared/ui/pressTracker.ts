import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';

/** Remembers the control that was last pressed on one screen. */
export interface PressTracker {
  setControl: (controlRef: RefObject<View | null> | null) => void;
  /** Null when nothing was pressed, or the control has since unmounted. */
  getControl: () => View | null;
}

export function createPressTracker(): PressTracker {
  let lastControlRef: RefObject<View | null> | null = null;
  return {
    setControl(controlRef) {
      lastControlRef = controlRef;
    },
    getControl: () => lastControlRef?.current ?? null,
  };
}

/** Null outside a screen, as in the tab bar. */
export const PressTrackerContext = createContext<PressTracker | null>(null);
