import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { locateRider, type LocationResult } from '../../../entities/location/model/locateRider';
import { useIsAppActive } from '../../../shared/hooks/useIsAppActive';
import { useServices } from '../../../shared/services/ServicesContext';

/** Unlike `useIsFocused`, this stays true while a stop is open on top of the tab's first screen. */
function useIsTabFocused(): boolean {
  const tabNavigation = useNavigation().getParent();
  const subscribeToTabs = useCallback(
    (onChange: () => void) => {
      tabNavigation?.addListener('state', onChange);
      return () => tabNavigation?.removeListener('state', onChange);
    },
    [tabNavigation],
  );
  return useSyncExternalStore(subscribeToTabs, () => tabNavigation?.isFocused() ?? true);
}

interface RiderLocation {
  /** Null while locating. */
  locationResult: LocationResult | null;
  updateLocation: () => void;
}

/**
 * Takes one fix on each return to the tab and on request. It never follows the rider, because a
 * list that reorders itself moves a different stop under their finger.
 */
export function useRiderLocation(): RiderLocation {
  const { location } = useServices();
  const isTabFocused = useIsTabFocused();
  const isAppActive = useIsAppActive();
  const [locationResult, setLocationResult] = useState<LocationResult | null>(null);
  const [requestCount, setRequestCount] = useState(0);
  // Closing the permission prompt resumes the app, which must not prompt again.
  const canPromptRef = useRef(true);

  useEffect(() => {
    if (!isTabFocused || !isAppActive) return;
    let isCurrent = true;
    void locateRider(location, { canPrompt: canPromptRef.current }).then((result) => {
      if (isCurrent) setLocationResult(result);
    });
    canPromptRef.current = false;
    return () => {
      isCurrent = false;
      setLocationResult(null);
    };
  }, [isAppActive, isTabFocused, location, requestCount]);

  function updateLocation(): void {
    canPromptRef.current = true;
    setRequestCount(requestCount + 1);
  }

  return { locationResult, updateLocation };
}
