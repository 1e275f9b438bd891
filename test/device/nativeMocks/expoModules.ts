import type { NetworkState } from 'expo-network';
import type { AppConfigExtra } from '../../../src/device/buildConfig';
import type { PermissionStatus } from '../../../src/shared/services/permission';

/** Returns mutable state whose `reset` method restores the initial values. */
function createResettableState<State extends object>(
  createInitialState: () => State,
): State & { reset: () => void } {
  const state = createInitialState();
  return Object.assign(state, { reset: () => void Object.assign(state, createInitialState()) });
}

const mockBuild = createResettableState(() => ({
  version: '1.2.3',
  extra: { hasGoogleMapsKey: true, ltaAccountKey: 'test-key' } as AppConfigExtra,
}));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: mockBuild },
}));

const mockLocation = createResettableState(() => ({
  permissionStatus: 'granted' as PermissionStatus,
  /** The status after `requestForegroundPermissionsAsync`. */
  permissionResponse: 'granted' as PermissionStatus,
  canAskAgain: false,
  isEnabled: true,
  coords: { latitude: 1.2968, longitude: 103.8525, accuracy: 8 as number | null },
}));

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: async () => ({
    status: mockLocation.permissionStatus,
    granted: mockLocation.permissionStatus === 'granted',
    canAskAgain: mockLocation.canAskAgain,
  }),
  async requestForegroundPermissionsAsync() {
    mockLocation.permissionStatus = mockLocation.permissionResponse;
    return { status: mockLocation.permissionStatus };
  },
  hasServicesEnabledAsync: async () => mockLocation.isEnabled,
  getCurrentPositionAsync: jest.fn(async () => ({ coords: mockLocation.coords })),
}));

type NetworkListener = (state: NetworkState) => void;

const mockNetwork = createResettableState(() => ({
  state: { isConnected: true, isInternetReachable: true } as NetworkState,
  listeners: new Set<NetworkListener>(),
  emitState(state: NetworkState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener(state));
  },
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => mockNetwork.state,
  addNetworkStateListener(listener: NetworkListener) {
    mockNetwork.listeners.add(listener);
    return { remove: () => mockNetwork.listeners.delete(listener) };
  },
}));

const mockDisplay = createResettableState(() => ({ wakeLockTags: new Set<string>() }));

jest.mock('expo-keep-awake', () => ({
  ...jest.requireActual('expo-keep-awake'),
  activateKeepAwakeAsync: async (tag: string) => void mockDisplay.wakeLockTags.add(tag),
  deactivateKeepAwake: async (tag: string) => void mockDisplay.wakeLockTags.delete(tag),
}));

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));

export {
  mockBuild as nativeBuild,
  mockDisplay as nativeDisplay,
  mockLocation as nativeLocation,
  mockNetwork as nativeNetwork,
};
