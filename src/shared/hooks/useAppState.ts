import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useAppState(): AppStateStatus {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
}

export function useIsAppActive(): boolean {
  const appState = useAppState();
  // The state can be "unknown" during launch, which counts as active.
  return appState !== 'background' && appState !== 'inactive';
}
