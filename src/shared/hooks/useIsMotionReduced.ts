import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsAppActive } from './useAppState';

/** The system's reduced motion setting, read again each time the app returns to the foreground. */
export function useIsMotionReduced(): boolean {
  const isAppActive = useIsAppActive();
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    if (isAppActive) void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  }, [isAppActive]);

  return isMotionReduced;
}
