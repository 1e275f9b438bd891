import { nativeCamera, resetNativeMocks } from './nativeMocks';
import { cameraService } from '../../src/device/camera/cameraService';

beforeEach(resetNativeMocks);

it.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
] as const)('maps the permission status %s to %s', async (nativeStatus, expectedStatus) => {
  nativeCamera.permissionStatus = nativeStatus;

  await expect(cameraService.getPermission()).resolves.toBe(expectedStatus);
});

it('returns granted for an accepted request', async () => {
  nativeCamera.permissionStatus = 'not-determined';

  await expect(cameraService.requestPermission()).resolves.toBe('granted');
});

it('returns denied for a refused request that Android allows to be repeated', async () => {
  nativeCamera.permissionResponse = 'not-determined';

  await expect(cameraService.requestPermission()).resolves.toBe('denied');
});

it.each([true, false])('reports whether a back camera exists: %s', async (hasBackCamera) => {
  nativeCamera.hasBackCamera = hasBackCamera;

  await expect(cameraService.hasCamera()).resolves.toBe(hasBackCamera);
});
