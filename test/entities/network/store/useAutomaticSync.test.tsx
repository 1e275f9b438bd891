import { screen } from '@testing-library/react-native';
import { generateSnapshot } from '../../../../dev/lta/generator/generateSnapshot';
import { advanceTime, createDevice, launchApp, setOnline } from '../../../support/appHarness';

const SNAPSHOT = generateSnapshot();
const STORED_DATA_TEXT = /^3 stops within/;
const DOWNLOADED_DATA_TEXT = /^10 stops within/;

function createDeviceWithServer(options = {}) {
  const device = createDevice(options);
  device.lta.snapshot = SNAPSHOT;
  return device;
}

it('downloads nothing while the stored data is fresh', async () => {
  const { lta } = await launchApp();

  expect(lta.requests).toEqual([]);
});

it('keeps using stale data until its replacement has downloaded', async () => {
  const device = createDeviceWithServer({ syncedAtMs: 0 });
  device.lta.delayMs = 100;

  await launchApp(device);
  expect(screen.getByText(STORED_DATA_TEXT)).toBeOnTheScreen();

  await advanceTime(7_000);
  expect(screen.getByText(DOWNLOADED_DATA_TEXT)).toBeOnTheScreen();
});

it('downloads again when the stored file is corrupt', async () => {
  const device = createDeviceWithServer();
  device.fileStorage.files.set('network-1.json', '{"version":1,"sto');

  await launchApp(device);

  expect(screen.getByText(DOWNLOADED_DATA_TEXT)).toBeOnTheScreen();
});

it('downloads when the network returns', async () => {
  const device = createDeviceWithServer();
  device.fileStorage.files.clear();
  device.connectivity.setOnline(false);
  await launchApp(device);
  expect(screen.getByText('Stop data not downloaded — connect and retry.')).toBeOnTheScreen();

  await setOnline(device, true);

  expect(screen.getByText(DOWNLOADED_DATA_TEXT)).toBeOnTheScreen();
});

it('downloads when a rate limit ends', async () => {
  const device = createDeviceWithServer({ syncedAtMs: 0 });
  device.lta.getOverride = jest.fn().mockReturnValueOnce({ status: 429 });
  await launchApp(device);

  await advanceTime(61_000);

  expect(screen.getByText(DOWNLOADED_DATA_TEXT)).toBeOnTheScreen();
});

it('tells the rider when a download cannot be stored', async () => {
  const device = createDeviceWithServer({ syncedAtMs: 0 });
  device.fileStorage.isFull = true;

  await launchApp(device);

  expect(screen.getByText(/^The stop data could not be saved/)).toBeOnTheScreen();
});
