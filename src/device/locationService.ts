import * as Location from 'expo-location';
import type { LocationService } from '../shared/services/location';

export const locationService: LocationService = {
  async getPermission() {
    const { status, granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    // Android reports an expired "Only this time" permission as denied.
    return !granted && canAskAgain ? 'undetermined' : status;
  },
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  isEnabled: Location.hasServicesEnabledAsync,
  async getCurrentFix() {
    const { coords } = await Location.getCurrentPositionAsync({
      // The default, `Balanced`, is accurate to about 100 m, which cannot rank neighbouring stops.
      accuracy: Location.Accuracy.High,
      // Otherwise Android asks to enable Google's network location, and rejects if that is refused.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy };
  },
};
