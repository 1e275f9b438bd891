import { nativeDisplay, resetNativeMocks } from './nativeMocks';
import { openSettings } from 'expo-linking';
import { createSystemService } from '../../src/device/systemService';

const system = createSystemService('1.0.0');

beforeEach(resetNativeMocks);

it("opens the app's settings page", () => {
  system.openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('lets the display sleep after a wake lock is released', () => {
  const releaseWakeLock = system.acquireWakeLock();

  releaseWakeLock();

  expect(nativeDisplay.wakeLockTags.size).toBe(0);
});

it('keeps the display on while another wake lock is held', () => {
  const releaseWakeLock = system.acquireWakeLock();
  system.acquireWakeLock();

  releaseWakeLock();

  expect(nativeDisplay.wakeLockTags.size).toBe(1);
});
