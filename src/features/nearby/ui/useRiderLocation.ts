import { useEffect, useRef, useState } from 'react';
import { locateRider, type LocationResult } from '../../../entities/location/model/locateRider';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useIsTabFocused } from '../../../shared/hooks/useIsTabFocused';
import { useServices } from '../../../shared/services/ServicesContext';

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
  // A system alert makes the app inactive, but the rider has not left the list.
  const isInForeground = useAppState() !== 'background';
  const [locationResult, setLocationResult] = useState<LocationResult | null>(null);
  const [requestCount, setRequestCount] = useState(0);
  // Closing the permission prompt resumes the app, which must not prompt again.
  const canPromptRef = useRef(true);

  useEffect(() => {
    if (!isTabFocused || !isInForeground) return;
    let isCurrent = true;
    void locateRider(location, { canPrompt: canPromptRef.current }).then((result) => {
      // A one-time permission expires, and may then be requested again.
      if (result.status === 'located') canPromptRef.current = true;
      if (isCurrent) setLocationResult(result);
    });
    canPromptRef.current = false;
    return () => {
      isCurrent = false;
      setLocationResult(null);
    };
  }, [isInForeground, isTabFocused, location, requestCount]);

  function updateLocation(): void {
    canPromptRef.current = true;
    setRequestCount(requestCount + 1);
  }

  return { locationResult, updateLocation };
}
