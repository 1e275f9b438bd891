import { useEffect } from 'react';
import { RATE_LIMIT_BACKOFF_MS } from '../../../shared/api/ltaClient';
import { useIsAppActive } from '../../../shared/hooks/useAppState';
import { useServices } from '../../../shared/services/ServicesContext';
import { useNetworkStore } from './networkStore';

/** Syncs missing or stale data on launch, on resume, on reconnection and after a rate limit. */
export function useAutomaticSync(): void {
  const { connectivity } = useServices();
  const isAppActive = useIsAppActive();
  const isLoaded = useNetworkStore((state) => state.isLoaded);
  const isRateLimited = useNetworkStore((state) => state.failure === 'rateLimited');
  const syncNetworkIfDue = useNetworkStore((state) => state.syncNetworkIfDue);

  useEffect(() => {
    if (!isLoaded || !isAppActive) return;
    void syncNetworkIfDue();
    return connectivity.subscribe((isOnline) => {
      if (isOnline) void syncNetworkIfDue();
    });
  }, [connectivity, isAppActive, isLoaded, syncNetworkIfDue]);

  useEffect(() => {
    if (!isRateLimited) return;
    const timer = setInterval(() => void syncNetworkIfDue(), RATE_LIMIT_BACKOFF_MS);
    return () => clearInterval(timer);
  }, [isRateLimited, syncNetworkIfDue]);
}
