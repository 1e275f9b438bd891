import type { StoreApi } from 'zustand';
import type { Persistence } from '../../../shared/storage/persistence';
import {
  createRecordListStore,
  type RecordListState,
} from '../../../shared/storage/recordListStore';
import { createStoreContext } from '../../../shared/utils/requiredContext';
import { savedTripSchema, type SavedTrip } from '../model/savedTrip';

export type TripState = RecordListState<SavedTrip>;

export function createTripStore(persistence: Persistence): StoreApi<TripState> {
  return createRecordListStore('mynah.trips', savedTripSchema, persistence);
}

export const [TripStoreContext, useTripStore] = createStoreContext<TripState>('TripStoreContext');
