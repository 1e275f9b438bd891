import { randomUUID } from 'expo-crypto';
import { version } from '../../package.json';
import type { Services } from '../../src/shared/services/services';
import { StubCameraView } from '../camera/StubCameraView';
import { logOutput, useDevState } from '../devState';
import { connectMockLta } from './mockLta';
import { StubMapView } from './StubMapView';
import { stubLocation } from './stubLocation';
import { createStubPermission } from './stubPermission';
import { createStubSpeech } from './stubSpeech';
import { stubFileStorage, stubKeyValueStorage } from './stubStorage';

export function createDevServices(): Services {
  return {
    camera: {
      ...createStubPermission('cameraPermission'),
      hasCamera: () => Promise.resolve(useDevState.getState().camera !== 'missing'),
      View: StubCameraView,
    },
    connectivity: {
      isOnline: () => Promise.resolve(useDevState.getState().network === 'online'),
      subscribe: (listener) =>
        useDevState.subscribe(({ network }, previousState) => {
          if (network !== previousState.network) listener(network === 'online');
        }),
    },
    fileStorage: stubFileStorage,
    haptics: { vibrate: (pattern) => logOutput('Vibration', pattern) },
    keyValueStorage: stubKeyValueStorage,
    location: stubLocation,
    ltaConfig: connectMockLta(),
    map: {
      get isAvailable() {
        return useDevState.getState().map === 'available';
      },
      View: StubMapView,
    },
    screenReader: {
      isEnabled: () => Promise.resolve(useDevState.getState().screenReader === 'on'),
      announce: (text) => logOutput('Screen reader', text),
      // A browser has no screen reader cursor to move.
      moveFocus: () => undefined,
    },
    speech: createStubSpeech(),
    system: {
      appVersion: version,
      createUuid: randomUUID,
      openAppSettings: () => logOutput('System', 'Opened the app’s settings'),
      acquireWakeLock() {
        logOutput('System', 'Wake lock acquired');
        return () => logOutput('System', 'Wake lock released');
      },
    },
  };
}
