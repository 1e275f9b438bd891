import type { StoreApi } from 'zustand';
import { createArrivalStore, type ArrivalState } from '../src/entities/arrival/store/arrivalStore';
import {
  createFavouriteStore,
  type FavouriteState,
} from '../src/entities/favourite/store/favouriteStore';
import { createNetworkStore, type NetworkState } from '../src/entities/network/store/networkStore';
import {
  createSettingsStore,
  type SettingsState,
} from '../src/entities/settings/store/settingsStore';
import { createTripStore, type TripState } from '../src/entities/trip/store/tripStore';
import { createLtaClient } from '../src/shared/api/ltaClient';
import { t } from '../src/shared/i18n/translate';
import { createNoticeStore, type NoticeState } from '../src/shared/notice/noticeStore';
import type { Services } from '../src/shared/services/services';
import { createPersistence } from '../src/shared/storage/persistence';

export interface AppStores {
  arrivals: StoreApi<ArrivalState>;
  favourites: StoreApi<FavouriteState>;
  network: StoreApi<NetworkState>;
  notices: StoreApi<NoticeState>;
  settings: StoreApi<SettingsState>;
  trips: StoreApi<TripState>;
}

export function createAppStores(services: Services): AppStores {
  const ltaClient = createLtaClient(services.ltaConfig, services.connectivity);
  const network = createNetworkStore(ltaClient, services.fileStorage);
  const notices = createNoticeStore();
  const { showNotice, dismissNotice } = notices.getState();

  const persistence = createPersistence(services.keyValueStorage, (isStored) => {
    const text = t('common.saveFailed');
    if (!isStored) showNotice({ text, tone: 'warning' });
    else if (notices.getState().notice?.text === text) dismissNotice();
  });
  network.subscribe(({ failure }) => {
    if (failure === 'storage') showNotice({ text: t('sync.failure.storage'), tone: 'warning' });
  });

  return {
    arrivals: createArrivalStore(ltaClient, () => network.getState().network),
    favourites: createFavouriteStore(persistence),
    network,
    notices,
    settings: createSettingsStore(persistence),
    trips: createTripStore(persistence),
  };
}

/** Starts reading what is stored. Only the settings delay the first screen. */
export function loadAppStores(stores: AppStores): void {
  void stores.settings.getState().loadSettings();
  void stores.favourites.getState().loadRecords();
  void stores.trips.getState().loadRecords();
  void stores.network.getState().loadNetwork();
}
