import { screen } from '@testing-library/react-native';
import { generateSnapshot } from '../../../../dev/lta/generator/generateSnapshot';
import { advanceTime, createFreshDevice, launchApp, restartApp } from '../../../support/appHarness';
import { openTab, pressControl } from '../../../support/riderActions';

const SNAPSHOT = generateSnapshot();

function createSlowDevice() {
  const device = createFreshDevice();
  Object.assign(device.lta, { snapshot: SNAPSHOT, delayMs: 250 });
  return device;
}

it('asks for no permission', async () => {
  const device = createSlowDevice();
  device.location.permission = 'undetermined';
  device.camera.permission = 'undetermined';

  await launchApp(device);

  expect(device.location.requestPermission).not.toHaveBeenCalled();
  expect(device.camera.requestPermission).not.toHaveBeenCalled();
});

it('speaks the download’s milestones, also with no screen reader', async () => {
  const device = createSlowDevice();
  device.screenReader.isOn = false;

  await launchApp(device);
  await advanceTime(20_000);

  expect(device.speech.getTexts()).toEqual([
    'Downloading bus stops and routes',
    '25 percent downloaded',
    '50 percent downloaded',
    '75 percent downloaded',
    expect.stringMatching(/^5,\d{3} bus stops ready$/),
  ]);
});

it.each(['Nearby', 'Plan'])(
  'continues during the download, and %s shows its progress',
  async (tabName) => {
    await launchApp(createSlowDevice());

    await pressControl('Continue');
    await openTab(tabName);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  },
);

it('says when the build has no LTA key', async () => {
  const device = createFreshDevice();
  device.ltaConfig.accountKey = null;

  await launchApp(device);

  expect(screen.getByText(/has no LTA key.*Detect still works/)).toBeOnTheScreen();
});

it('is not shown again', async () => {
  const device = await launchApp(createFreshDevice());
  await pressControl('Continue');

  await restartApp(device);

  expect(screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
});
