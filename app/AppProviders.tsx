import { useState, type ReactElement, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ArrivalStoreContext } from '../src/entities/arrival/store/arrivalStore';
import { FavouriteStoreContext } from '../src/entities/favourite/store/favouriteStore';
import { NetworkStoreContext } from '../src/entities/network/store/networkStore';
import { SettingsStoreContext } from '../src/entities/settings/store/settingsStore';
import { TripStoreContext } from '../src/entities/trip/store/tripStore';
import { NoticeStoreContext } from '../src/shared/notice/noticeStore';
import type { Services } from '../src/shared/services/services';
import { ServicesContext } from '../src/shared/services/ServicesContext';
import { createAnnouncer } from '../src/shared/speech/announcer';
import { AnnouncerContext } from '../src/shared/speech/AnnouncerContext';
import { ThemeProvider } from '../src/shared/ui/ThemeProvider';
import type { AppStores } from './appStores';

interface StoreProvidersProps {
  stores: AppStores;
  children: ReactNode;
}

function StoreProviders({ stores, children }: StoreProvidersProps): ReactElement {
  return (
    <SettingsStoreContext value={stores.settings}>
      <NetworkStoreContext value={stores.network}>
        <ArrivalStoreContext value={stores.arrivals}>
          <FavouriteStoreContext value={stores.favourites}>
            <TripStoreContext value={stores.trips}>
              <NoticeStoreContext value={stores.notices}>{children}</NoticeStoreContext>
            </TripStoreContext>
          </FavouriteStoreContext>
        </ArrivalStoreContext>
      </NetworkStoreContext>
    </SettingsStoreContext>
  );
}

interface AppProvidersProps extends StoreProvidersProps {
  services: Services;
}

export function AppProviders({ services, stores, children }: AppProvidersProps): ReactElement {
  const { theme, textSize } = useStore(stores.settings, (state) => state.settings);
  const [announcer] = useState(() =>
    createAnnouncer({
      speech: services.speech,
      screenReader: services.screenReader,
      getSpeechRate: () => stores.settings.getState().settings.speechRate,
    }),
  );

  return (
    <ServicesContext value={services}>
      <AnnouncerContext value={announcer}>
        <StoreProviders stores={stores}>
          <ThemeProvider themeName={theme} textSize={textSize}>
            <SafeAreaProvider>{children}</SafeAreaProvider>
          </ThemeProvider>
        </StoreProviders>
      </AnnouncerContext>
    </ServicesContext>
  );
}
