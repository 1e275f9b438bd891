import type { CameraService } from './camera';
import type { HapticsService, ScreenReaderService, SpeechService } from './feedback';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { FileStorage, KeyValueStorage } from './storage';

export interface ConnectivityService {
  isOnline: () => Promise<boolean>;
  /** Returns a function that removes `listener`. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface SystemService {
  appVersion: string;
  createUuid: () => string;
  /** Opens the app's page in the system settings. */
  openAppSettings: () => void;
  /** Keeps the display on until the returned function is called. */
  acquireWakeLock: () => () => void;
}

export interface LtaConfig {
  baseUrl: string;
  /** Null in a build made without `LTA_ACCOUNT_KEY`. */
  accountKey: string | null;
}

/** Everything that differs between a phone, the dev entry and a test. */
export interface Services {
  camera: CameraService;
  connectivity: ConnectivityService;
  fileStorage: FileStorage;
  haptics: HapticsService;
  keyValueStorage: KeyValueStorage;
  location: LocationService;
  ltaConfig: LtaConfig;
  map: MapService;
  screenReader: ScreenReaderService;
  speech: SpeechService;
  system: SystemService;
}
