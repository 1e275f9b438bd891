import { millisecondsInWeek } from 'date-fns/constants';
import type { LtaFailure } from '../../../shared/api/ltaError';
import type { SyncProgress } from './networkDownload';

export type DataState = 'empty' | 'syncing' | 'ready' | 'stale' | 'failed';
export type SyncFailure = LtaFailure | 'incomplete' | 'storage';

export interface SyncStatus {
  /** When the data in use was downloaded, or null when there is none. */
  syncedAtMs: number | null;
  /** Null unless a download is running. */
  progress: SyncProgress | null;
  /** Why the latest sync failed. */
  failure: SyncFailure | null;
}

export function getDataState({ syncedAtMs, progress, failure }: SyncStatus): DataState {
  if (progress) return 'syncing';
  if (syncedAtMs === null) return failure ? 'failed' : 'empty';
  return Date.now() - syncedAtMs > millisecondsInWeek ? 'stale' : 'ready';
}
