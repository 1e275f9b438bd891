/**
 * Mocks every native module that src/device uses. Import this file before the code under test, and
 * call `resetNativeMocks` before each test.
 */
import { nativeCamera } from './camera';
import { nativeBuild, nativeDisplay, nativeLocation, nativeNetwork } from './expoModules';
import { nativeMap } from './map';
import { nativeSpeech } from './speech';
import { resetNativeStorage } from './storage';

export { createRecognition } from './recognition';
export {
  nativeBuild,
  nativeCamera,
  nativeDisplay,
  nativeLocation,
  nativeMap,
  nativeNetwork,
  nativeSpeech,
};

export async function resetNativeMocks(): Promise<void> {
  await resetNativeStorage();
  nativeBuild.reset();
  nativeCamera.reset();
  nativeDisplay.reset();
  nativeLocation.reset();
  nativeNetwork.reset();
  nativeSpeech.reset();
  jest.clearAllMocks();
}
