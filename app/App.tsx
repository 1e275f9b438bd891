import type { NavigationContainerRef } from '@react-navigation/native';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import type { TabParamList } from '../src/shared/navigation/routes';
import type { Services } from '../src/shared/services/services';
import { AppProviders } from './AppProviders';
import { createAppStores, loadAppStores } from './appStores';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppFonts } from './useAppFonts';

void preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Lets the entry point navigate from outside the screens. */
  ref?: Ref<NavigationContainerRef<TabParamList>>;
}

export function App({ services, ref }: AppProps): ReactElement | null {
  const [stores] = useState(() => createAppStores(services));
  const areSettingsLoaded = useStore(stores.settings, (state) => state.isLoaded);
  const isReady = useAppFonts() && areSettingsLoaded;

  useEffect(() => loadAppStores(stores), [stores]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} stores={stores}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <RootNavigator ref={ref} />
      </ErrorBoundary>
    </AppProviders>
  );
}
