import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';
import { useIsScreenActive } from './useIsScreenActive';

// React requires a snapshot that stays the same between consecutive reads.
function getRoundedTimeMs(): number {
  return Math.round(Date.now() / millisecondsInSecond) * millisecondsInSecond;
}

/** `Date.now()` to the nearest second. Renders again every `intervalMs` on the active screen. */
export function useCurrentTime(intervalMs: number): number {
  const isScreenActive = useIsScreenActive();

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const timer = isScreenActive ? setInterval(onTick, intervalMs) : undefined;
      return () => clearInterval(timer);
    },
    [intervalMs, isScreenActive],
  );

  return useSyncExternalStore(subscribeToTicks, getRoundedTimeMs);
}
