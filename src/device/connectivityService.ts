import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { ConnectivityService } from '../shared/services/services';

/**
 * Ignores `isInternetReachable`: iOS copies it from `isConnected`, and Android reports false until
 * its own connectivity probe succeeds, even on a network that reaches LTA.
 */
function isOnline(state: NetworkState): boolean {
  return state.isConnected === true;
}

export const connectivityService: ConnectivityService = {
  isOnline: async () => isOnline(await getNetworkStateAsync()),
  subscribe(listener) {
    let wasOnline: boolean | null = null;
    const subscription = addNetworkStateListener((state) => {
      // Android emits an event for every change of network capabilities, such as bandwidth.
      if (isOnline(state) === wasOnline) return;
      wasOnline = isOnline(state);
      listener(wasOnline);
    });
    return () => subscription.remove();
  },
};
