import { randomUUID } from 'node:crypto';
import { Pressable, View } from 'react-native';
import { createFakeConnectivity } from './fakeConnectivity';
import { FAKE_LTA_CONFIG } from './fakeLta';
import { createFakeScreenReader, createFakeSpeech } from './fakeSpeech';
import { createFakeFileStorage, createFakeKeyValueStorage } from './fakeStorage';

/** Adds a permission to `members`. A prompt is answered with `promptAnswer`. */
function createPermissionService(members) {
  const service = {
    permission: 'granted',
    promptAnswer: 'granted',
    getPermission: async () => service.permission,
    requestPermission: jest.fn(async () => (service.permission = service.promptAnswer)),
    ...members,
  };
  return service;
}

function FakeCameraView(props) {
  return <View testID="camera" {...props} />;
}

function FakeMapView({ markers, region }) {
  return (
    <View testID="map" region={region}>
      {markers.map(({ id, accessibilityLabel, content, onPress }) => (
        <Pressable key={id} role="button" aria-label={accessibilityLabel} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

function createFakeSystem() {
  const system = {
    appVersion: '1.2.3',
    wakeLockCount: 0,
    createUuid: randomUUID,
    openAppSettings: jest.fn(),
    acquireWakeLock() {
      system.wakeLockCount += 1;
      return () => {
        system.wakeLockCount -= 1;
      };
    },
  };
  return system;
}

/** A phone that is online, has granted both permissions and stands 40 m from stop 01012. */
export function createFakeServices({ items, files }) {
  return {
    camera: createPermissionService({ hasCamera: async () => true, View: FakeCameraView }),
    connectivity: createFakeConnectivity(),
    fileStorage: createFakeFileStorage(files),
    haptics: { vibrate: jest.fn() },
    keyValueStorage: createFakeKeyValueStorage(items),
    location: createPermissionService({
      isEnabled: async () => true,
      getCurrentFix: async () => ({ lat: 1.2971, lng: 103.8528, accuracyMetres: 10 }),
    }),
    ltaConfig: { ...FAKE_LTA_CONFIG },
    map: { isAvailable: true, View: FakeMapView },
    screenReader: createFakeScreenReader(),
    speech: createFakeSpeech(),
    system: createFakeSystem(),
  };
}
