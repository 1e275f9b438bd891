import { Platform } from 'react-native';
import type { MapService } from '../../shared/services/map';
import { DeviceMapView } from './DeviceMapView';

export function createMapService(hasGoogleMapsKey: boolean): MapService {
  // iOS uses Apple Maps, which needs no key.
  return { isAvailable: Platform.OS === 'ios' || hasGoogleMapsKey, View: DeviceMapView };
}
