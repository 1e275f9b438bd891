import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../shared/services/services';
import { readBuildConfig } from './buildConfig';
import { cameraService } from './camera/cameraService';
import { connectivityService } from './connectivityService';
import { fileStorage } from './fileStorage';
import { hapticsService } from './hapticsService';
import { locationService } from './locationService';
import { createMapService } from './map/mapService';
import { screenReaderService } from './screenReaderService';
import { createSpeechService } from './speechService';
import { createSystemService } from './systemService';

export function createDeviceServices(): Services {
  const { appVersion, hasGoogleMapsKey, ltaConfig } = readBuildConfig();
  return {
    camera: cameraService,
    connectivity: connectivityService,
    fileStorage,
    haptics: hapticsService,
    keyValueStorage: AsyncStorage,
    location: locationService,
    ltaConfig,
    map: createMapService(hasGoogleMapsKey),
    screenReader: screenReaderService,
    speech: createSpeechService(),
    system: createSystemService(appVersion),
  };
}
