import { createStore, type StoreApi } from 'zustand';
import type { LtaClient } from '../../../shared/api/ltaClient';
import { getLtaFailure } from '../../../shared/api/ltaError';
import { createStoreContext } from '../../../shared/utils/requiredContext';
import type { BusNetwork } from '../../network/model/busNetwork';
import { arrivalReplySchema, type StopArrivals } from '../model/arrivalReply';
import { createReplyEntry, type ArrivalCacheEntry } from '../model/cacheEntry';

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
      return createReplyEntry(services, {
        network: getNetwork(),
        stopCode,
        arrivals: cachedArrivals,
        nowMs: Date.now(),
      });
    } catch (error) {
      return { arrivals: cachedArrivals, failure: getLtaFailure(error), settledAtMs: Date.now() };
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
