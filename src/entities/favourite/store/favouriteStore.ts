import type { StoreApi } from 'zustand';
import type { Persistence } from '../../../shared/storage/persistence';
import {
  createRecordListStore,
  type RecordListState,
} from '../../../shared/storage/recordListStore';
import { createStoreContext } from '../../../shared/utils/requiredContext';
import { favouriteSchema, type Favourite } from '../model/favourite';

export type FavouriteState = RecordListState<Favourite>;

export function createFavouriteStore(persistence: Persistence): StoreApi<FavouriteState> {
  return createRecordListStore('mynah.favourites', favouriteSchema, persistence);
}

export const [FavouriteStoreContext, useFavouriteStore] =
  createStoreContext<FavouriteState>('FavouriteStoreContext');
