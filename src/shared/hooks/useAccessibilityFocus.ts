import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useServices } from '../services/ServicesContext';

/** A screen reader ignores a focus request for a view that is still being presented. */
export const FOCUS_DELAY_MS = 300;

/** Any truthy value asks for focus. A new object asks for it again. */
export type FocusRequest = boolean | object | null;

/** Returns a ref whose view takes screen reader focus each time `focusRequest` turns truthy. */
export function useAccessibilityFocus(focusRequest: FocusRequest): RefObject<View | null> {
  const { screenReader } = useServices();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!focusRequest) return;
    const timer = setTimeout(() => {
      if (viewRef.current) screenReader.moveFocus(viewRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusRequest, screenReader]);

  return viewRef;
}
