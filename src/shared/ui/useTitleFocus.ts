import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { FOCUS_DELAY_MS } from '../hooks/useAccessibilityFocus';
import { useIsTabFocused } from '../hooks/useIsTabFocused';
import { useServices } from '../services/ServicesContext';
import { PressTrackerContext } from './pressTracker';

/**
 * Returns the ref for a screen's title, which takes focus when the screen opens. After Back, focus
 * goes to the control that the rider left by, so they keep their position in a long list.
 */
export function useTitleFocus(isEnabled: boolean): RefObject<View | null> {
  const { screenReader } = useServices();
  const pressTracker = useContext(PressTrackerContext);
  const isFocused = useIsFocused();
  const isTabFocused = useIsTabFocused();
  const titleRef = useRef<View>(null);

  const moveFocus = useEffectEvent(() => {
    const target = pressTracker?.getControl() ?? titleRef.current;
    if (isEnabled && target) screenReader.moveFocus(target);
  });

  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(() => moveFocus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);

  useEffect(() => {
    if (!isTabFocused) pressTracker?.setControl(null);
  }, [isTabFocused, pressTracker]);

  return titleRef;
}
