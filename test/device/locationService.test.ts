import { nativeLocation, resetNativeMocks } from './nativeMocks';
import { Accuracy, getCurrentPositionAsync } from 'expo-location';
import { locationService } from '../../src/device/locationService';

beforeEach(resetNativeMocks);

it('reads the permission without prompting', async () => {
  nativeLocation.permissionStatus = 'undetermined';

  await expect(locationService.getPermission()).resolves.toBe('undetermined');
});

it('returns the response to a permission request', async () => {
  nativeLocation.permissionResponse = 'denied';

  await expect(locationService.requestPermission()).resolves.toBe('denied');
});

it('reports that location services are disabled', async () => {
  nativeLocation.isEnabled = false;

  await expect(locationService.isEnabled()).resolves.toBe(false);
});

it('converts a position to a fix', async () => {
  nativeLocation.coords = { latitude: 1.3, longitude: 103.8, accuracy: 12 };

  const fix = await locationService.getCurrentFix();

  expect(fix).toEqual({ lat: 1.3, lng: 103.8, accuracyMetres: 12 });
});

it('requests high accuracy without a system dialog', async () => {
  await locationService.getCurrentFix();

  expect(getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

it('reports an expired one-time permission as undetermined', async () => {
  Object.assign(nativeLocation, { permissionStatus: 'denied', canAskAgain: true });

  expect(await locationService.getPermission()).toBe('undetermined');
});
