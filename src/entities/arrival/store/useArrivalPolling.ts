import { useEffect, useEffectEvent } from 'react';
import { RATE_LIMIT_BACKOFF_MS } from '../../../shared/api/ltaClient';
import { useIsScreenActive } from '../../../shared/hooks/useIsScreenActive';
import { useServices } from '../../../shared/services/ServicesContext';
import { REFRESH_INTERVAL_MS } from '../model/freshness';
import { useArrivalStore } from './arrivalStore';

/** Decides when `sendRequest` runs. Screens that poll many stops share one queue. */
export type RequestScheduler = (sendRequest: () => Promise<unknown>) => Promise<unknown>;

const sendImmediately: RequestScheduler = (sendRequest) => sendRequest();

/** Refreshes a stop on opening, every 30 s and on reconnection, while the screen is active. */
export function useArrivalPolling(
  stopCode: string,
  scheduleRequest: RequestScheduler = sendImmediately,
): void {
  const { connectivity } = useServices();
  const isScreenActive = useIsScreenActive();
  const entry = useArrivalStore((state) => state.entriesByStopCode[stopCode]);
  const refreshArrivals = useArrivalStore((state) => state.refreshArrivals);

  const isCacheCurrent = useEffectEvent((): boolean => {
    if (!entry?.arrivals || entry.failure) return false;
    return Date.now() - entry.arrivals.fetchedAtMs < REFRESH_INTERVAL_MS;
  });

  useEffect(() => {
    if (!isScreenActive) return;
    let isPolling = true;
    let isQueued = false;

    function pollArrivals(): void {
      if (isQueued) return;
      isQueued = true;
      void scheduleRequest(async () => {
        isQueued = false;
        if (isPolling) await refreshArrivals(stopCode);
      });
    }

    let wasOnline = true;
    void connectivity.isOnline().then((isOnline) => {
      wasOnline = isOnline;
      // Offline, a poll sends nothing and records the failure, which marks the cache as old.
      if (!isOnline || !isCacheCurrent()) pollArrivals();
    });
    const unsubscribe = connectivity.subscribe((isOnline) => {
      if (isOnline !== wasOnline) pollArrivals();
      wasOnline = isOnline;
    });
    const timer = setInterval(pollArrivals, REFRESH_INTERVAL_MS);

    return () => {
      isPolling = false;
      unsubscribe();
      clearInterval(timer);
    };
  }, [connectivity, isScreenActive, refreshArrivals, scheduleRequest, stopCode]);

  // The second tick after a rate limit falls just inside its backoff, so this adds one at its end.
  const isRateLimited = entry?.failure === 'rateLimited';
  useEffect(() => {
    if (!isScreenActive || !isRateLimited) return;
    const timer = setTimeout(
      () => void scheduleRequest(() => refreshArrivals(stopCode)),
      RATE_LIMIT_BACKOFF_MS,
    );
    return () => clearTimeout(timer);
  }, [isRateLimited, isScreenActive, refreshArrivals, scheduleRequest, stopCode]);
}
