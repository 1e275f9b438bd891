import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { useIsAppActive } from '../../../shared/hooks/useAppState';
import type { DetectScreenProps } from '../../../shared/navigation/routes';

/** After this long in a pocket, the phone may be at another stop. */
const MAX_INACTIVE_MS = 15 * millisecondsInMinute;

/** Clears Detect's stop once the rider may have left it, so that no bus is flagged by mistake. */
export function useStopExpiry(navigation: DetectScreenProps['navigation']): void {
  const isAppActive = useIsAppActive();

  useEffect(
    () => navigation.addListener('blur', () => navigation.replaceParams(undefined)),
    [navigation],
  );

  useEffect(() => {
    if (isAppActive) return;
    const inactiveSinceMs = Date.now();
    return () => {
      if (Date.now() - inactiveSinceMs > MAX_INACTIVE_MS) navigation.replaceParams(undefined);
    };
  }, [isAppActive, navigation]);
}
