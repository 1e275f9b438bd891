import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createDevice,
  launchApp,
  performAction,
  setAppState,
  setOnline,
} from '../../../support/appHarness';
import { openTab, pressControl, queryCamera, showSigns } from '../../../support/riderActions';

async function openDetect(cameraOverrides = {}) {
  const device = createDevice();
  Object.assign(device.camera, cameraOverrides);
  await launchApp(device);
  await openTab('Detect');
  return device;
}

describe('permission', () => {
  it('is not requested until the rider allows it', async () => {
    const { camera } = await openDetect({ permission: 'undetermined' });
    expect(camera.requestPermission).not.toHaveBeenCalled();

    await pressControl('Allow camera');

    expect(queryCamera()).toHaveProp('isActive', true);
  });

  it('stays denied when Android reports a first refusal as undetermined', async () => {
    await openDetect({ permission: 'undetermined', requestPermission: async () => 'denied' });
    await pressControl('Allow camera');

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByText('Camera is off')).toBeOnTheScreen();
  });

  it('offers the system settings when denied', async () => {
    const { system } = await openDetect({ permission: 'denied' });

    await pressControl('Open Settings');

    expect(system.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['denied', 'granted', 'Starting camera'],
    ['granted', 'denied', 'Camera is off'],
  ])(
    'that changes from %s to %s while away is noticed on return',
    async (permission, newPermission, expectedText) => {
      const { camera } = await openDetect({ permission });

      await setAppState('background');
      camera.permission = newPermission;
      await setAppState('active');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('a camera fault', () => {
  it('is announced when the phone has no camera', async () => {
    const { screenReader } = await openDetect({ hasCamera: async () => false });

    expect(screenReader.announcements.at(-1)).toMatch(/^No camera found/);
  });

  it('is spoken after 5 s without frames, also with no screen reader', async () => {
    const { screenReader, speech } = await openDetect();
    await showSigns([]);
    screenReader.isOn = false;

    await advanceTime(6_000);

    expect(speech.getTexts()).toEqual([
      'Camera stopped. Mynah cannot see any buses until you retry.',
    ]);
  });

  it('is not reported while frames arrive without OCR results', async () => {
    await openDetect();

    for (let frameIndex = 0; frameIndex < 8; frameIndex++)
      await performAction(queryCamera().props.onFrame);

    expect(screen.getByText('Scanning')).toBeOnTheScreen();
  });

  it('is not reported for time spent in the background', async () => {
    await openDetect();
    await showSigns([]);

    await setAppState('background');
    await advanceTime(10_000);
    await setAppState('active');

    expect(screen.getByText('Scanning')).toBeOnTheScreen();
  });

  it('ends with Retry', async () => {
    const { speech } = await openDetect();
    await performAction(() => queryCamera().props.onError(new Error('Session failed')));

    await pressControl('Retry');
    await showSigns(['7']);

    expect(speech.getTexts()).toEqual(['Bus 7']);
  });
});

describe('the camera and the wake lock', () => {
  it.each([
    ['the rider pauses', () => pressControl('Pause')],
    ['the tab loses focus', () => openTab('Settings')],
    ['the app loses focus', () => setAppState('inactive')],
  ])('stop when %s', async (_description, stopScanning) => {
    const { system } = await openDetect();
    expect(system.wakeLockCount).toBe(1);

    await stopScanning();

    expect(queryCamera()?.props.isActive).toBeFalsy();
    expect(system.wakeLockCount).toBe(0);
  });

  it('keep running when the network is lost', async () => {
    const device = await openDetect();

    await setOnline(device, false);

    expect(queryCamera()).toHaveProp('isActive', true);
  });
});
