import { createStore, type StoreApi } from 'zustand';
import type { LtaClient } from '../../../shared/api/ltaClient';
import { getLtaFailure } from '../../../shared/api/ltaError';
import { createStoreContext } from '../../../shared/utils/requiredContext';
import type { BusNetwork } from '../../network/model/busNetwork';
import type { ArrivalFailure } from '../model/arrivalFailure';
import { arrivalReplySchema, hasEstimates, type StopArrivals } from '../model/arrivalReply';
import { getOperatingRoutes } from '../model/arrivalRows';

export interface ArrivalCacheEntry {
  /** The last good reply. A failure leaves it in place. */
  arrivals: StopArrivals | null;
  /** Why the latest request failed. */
  failure: ArrivalFailure | null;
}

export interface ArrivalState {
  /** In memory only. A stop has an entry once its first request has settled. */
  entriesByStopCode: Readonly<Record<string, ArrivalCacheEntry>>;
  /** Joins a request that is already running for the stop, so replies cannot arrive out of order. */
  refreshArrivals: (stopCode: string) => Promise<ArrivalCacheEntry>;
  clearArrivals: () => void;
}

export function createArrivalStore(
  client: LtaClient,
  getNetwork: () => BusNetwork | null,
): StoreApi<ArrivalState> {
  const pendingRequests = new Map<string, Promise<ArrivalCacheEntry>>();

  function isStopOperating(stopCode: string): boolean {
    const network = getNetwork();
    return network !== null && getOperatingRoutes(network, stopCode, Date.now()).length > 0;
  }

  async function fetchEntry(
    stopCode: string,
    cachedArrivals: StopArrivals | null,
  ): Promise<ArrivalCacheEntry> {
    try {
      const services = await client.fetchJson(
        'v3/BusArrival',
        { BusStopCode: stopCode },
        arrivalReplySchema,
      );
      const arrivals = { services, fetchedAtMs: Date.now() };
      if (hasEstimates(services) || !isStopOperating(stopCode)) return { arrivals, failure: null };
      const isCacheUseful = cachedArrivals !== null && hasEstimates(cachedArrivals.services);
      return { arrivals: isCacheUseful ? cachedArrivals : arrivals, failure: 'emptyReply' };
    } catch (error) {
      return { arrivals: cachedArrivals, failure: getLtaFailure(error) };
    }
  }

  return createStore((set, get) => {
    async function updateEntry(stopCode: string): Promise<ArrivalCacheEntry> {
      const entry = await fetchEntry(stopCode, get().entriesByStopCode[stopCode]?.arrivals ?? null);
      pendingRequests.delete(stopCode);
      set({ entriesByStopCode: { ...get().entriesByStopCode, [stopCode]: entry } });
      return entry;
    }

    return {
      entriesByStopCode: {},
      refreshArrivals(stopCode) {
        const request = pendingRequests.get(stopCode) ?? updateEntry(stopCode);
        pendingRequests.set(stopCode, request);
        return request;
      },
      clearArrivals: () => set({ entriesByStopCode: {} }),
    };
  });
}

export const [ArrivalStoreContext, useArrivalStore] =
  createStoreContext<ArrivalState>('ArrivalStoreContext');
