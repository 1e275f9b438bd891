import { millisecondsInHour } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand';
import type { LtaClient } from '../../../shared/api/ltaClient';
import { getLtaFailure } from '../../../shared/api/ltaError';
import type { FileStorage } from '../../../shared/services/storage';
import { createStoreContext } from '../../../shared/utils/requiredContext';
import { createBusNetwork, type BusNetwork } from '../model/busNetwork';
import { IncompleteDataError } from '../model/datasetDownload';
import { getDataState, type SyncFailure, type SyncStatus } from '../model/dataState';
import { createNetworkDownload, type NetworkDownload } from '../model/networkDownload';
import { readNetworkFile, writeNetworkFile } from '../model/networkFile';
import type { SyncedNetworkData } from '../model/networkFormat';
import { assertPlausibleSize } from '../model/plausibility';

/** Page offsets shift when LTA updates a dataset, so an older partial download starts over. */
const MAX_RESUME_AGE_MS = millisecondsInHour;

export interface NetworkState extends SyncStatus {
  network: BusNetwork | null;
  /** Whether the stored file has been read, whatever the outcome. */
  isLoaded: boolean;
  loadNetwork: () => Promise<void>;
  /** Downloads the network. The data in use stays until a whole download replaces it. */
  syncNetwork: () => Promise<void>;
  syncNetworkIfDue: () => Promise<void>;
}

export function createNetworkStore(
  client: LtaClient,
  fileStorage: FileStorage,
): StoreApi<NetworkState> {
  let partialDownload: NetworkDownload | null = null;

  function getDownload(): NetworkDownload {
    if (!partialDownload || Date.now() - partialDownload.startedAtMs > MAX_RESUME_AGE_MS) {
      partialDownload = createNetworkDownload(client);
    }
    return partialDownload;
  }

  /** Data that cannot be stored is still used until the app closes. */
  async function saveNetwork(data: SyncedNetworkData): Promise<SyncFailure | null> {
    try {
      await writeNetworkFile(fileStorage, data);
      return null;
    } catch {
      return 'storage';
    }
  }

  return createStore((set, get) => ({
    network: null,
    isLoaded: false,
    syncedAtMs: null,
    progress: null,
    failure: null,

    async loadNetwork() {
      // An unreadable file is treated like a missing one, and is downloaded again.
      const data = await readNetworkFile(fileStorage).catch(() => null);
      if (data) set({ network: createBusNetwork(data), syncedAtMs: data.syncedAtMs });
      set({ isLoaded: true });
    },

    async syncNetwork() {
      if (get().progress) return;
      set({ progress: { phase: 'stops', percent: 0 }, failure: null });
      try {
        const data = await getDownload().fetchNetwork((progress) => set({ progress }));
        assertPlausibleSize(data, get().network);
        partialDownload = null;
        const syncedAtMs = Date.now();
        const failure = await saveNetwork({ ...data, syncedAtMs });
        set({ network: createBusNetwork(data), syncedAtMs, progress: null, failure });
      } catch (error) {
        const failure = error instanceof IncompleteDataError ? 'incomplete' : getLtaFailure(error);
        if (failure === 'incomplete') partialDownload = null;
        set({ progress: null, failure });
      }
    },

    async syncNetworkIfDue() {
      if (getDataState(get()) !== 'ready') await get().syncNetwork();
    },
  }));
}

export const [NetworkStoreContext, useNetworkStore] =
  createStoreContext<NetworkState>('NetworkStoreContext');
