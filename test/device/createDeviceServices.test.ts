import { nativeBuild, resetNativeMocks } from './nativeMocks';
import { Platform } from 'react-native';
import appConfig from '../../app.config';
import { version } from '../../package.json';
import { createDeviceServices } from '../../src/device/createDeviceServices';

beforeEach(resetNativeMocks);

it('reads the app version from the real app config', () => {
  Object.assign(nativeBuild, { version: appConfig.version, extra: appConfig.extra });

  expect(createDeviceServices().system.appVersion).toBe(version);
});

it("uses the build's LTA settings", () => {
  nativeBuild.extra.ltaAccountKey = 'build-key';
  nativeBuild.extra.ltaBaseUrl = 'http://computer.test:8090/ltaodataservice';

  expect(createDeviceServices().ltaConfig).toEqual({
    accountKey: 'build-key',
    baseUrl: 'http://computer.test:8090/ltaodataservice',
  });
});

it.each([undefined, ''])('uses DataMall with no key when the LTA settings are %p', (value) => {
  nativeBuild.extra.ltaAccountKey = value;
  nativeBuild.extra.ltaBaseUrl = value;

  expect(createDeviceServices().ltaConfig).toEqual({
    accountKey: null,
    baseUrl: 'https://datamall2.mytransport.sg/ltaodataservice',
  });
});

it('has a map in a build with a Google Maps key', () => {
  expect(createDeviceServices().map.isAvailable).toBe(true);
});

it('has a map only on iOS in a build without a Google Maps key', () => {
  nativeBuild.extra.hasGoogleMapsKey = false;

  expect(createDeviceServices().map.isAvailable).toBe(Platform.OS === 'ios');
});

it('keeps a stored value across a restart', async () => {
  await createDeviceServices().keyValueStorage.setItem('theme', 'light');

  await expect(createDeviceServices().keyValueStorage.getItem('theme')).resolves.toBe('light');
});
