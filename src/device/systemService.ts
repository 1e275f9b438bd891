import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import type { SystemService } from '../shared/services/services';

export function createSystemService(appVersion: string): SystemService {
  return {
    appVersion,
    createUuid: randomUUID,
    openAppSettings: () => void openSettings(),
    acquireWakeLock() {
      // The display stays on until every tag is released, so each lock has its own.
      const tag = randomUUID();
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
  };
}
