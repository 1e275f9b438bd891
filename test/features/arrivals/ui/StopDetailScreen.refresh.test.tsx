import { screen } from '@testing-library/react-native';
import { createFavourite } from '../../../fakes/storedRecords';
import { createBus, createService } from '../../../fakes/ltaReplies';
import {
  advanceTime,
  createDevice,
  launchApp,
  setAppState,
  setOnline,
} from '../../../support/appHarness';
import {
  getButton,
  getLabels,
  openTab,
  pressControl,
  submitQuery,
} from '../../../support/riderActions';

async function openStop(device = createDevice()) {
  await launchApp(device);
  await submitQuery('01012');
  return device;
}

describe('requests', () => {
  it.each([
    [20_000, 1],
    [30_000, 2],
  ])('after reopening the stop %d ms later number %d', async (delayMs, expectedCount) => {
    const { lta } = await openStop();
    await pressControl('Back');
    await advanceTime(delayMs);

    await submitQuery('01012');

    expect(lta.requests).toHaveLength(expectedCount);
  });

  it.each([
    ['the screen is hidden', () => openTab('Settings'), () => openTab('Nearby')],
    ['the app is in the background', () => setAppState('background'), () => setAppState('active')],
  ])('stop while %s, and resume on return', async (_description, leaveScreen, returnToScreen) => {
    const { lta } = await openStop();

    await leaveScreen();
    await advanceTime(90_000);
    expect(lta.requests).toHaveLength(1);

    await returnToScreen();
    expect(lta.requests).toHaveLength(2);
  });

  it('do not put a late reply on another stop', async () => {
    const device = createDevice();
    device.lta.delayMs = 7_000;
    await openStop(device);
    await pressControl('Back');
    device.lta.delayMs = 0;

    await submitQuery('01112');
    await advanceTime(7_000);

    expect(getLabels(/arriving/)).toEqual([]);
  });
});

describe('a refresh', () => {
  it('that is automatic moves no focus and announces nothing', async () => {
    const { screenReader } = await openStop();
    screenReader.announcements = [];
    screenReader.focusedLabels = [];

    await advanceTime(61_000);

    expect(screenReader).toMatchObject({ announcements: [], focusedLabels: [] });
  });

  it('that the rider asked for is confirmed', async () => {
    const { screenReader } = await openStop();

    await pressControl('Refresh arrivals');

    expect(screenReader.announcements.at(-1)).toBe('Arrivals updated');
  });
});

describe('a failure', () => {
  it.each([
    ['LTA is not answering', { status: 401, data: '' }],
    ['LTA is busy', { status: 429, data: '' }],
    ['LTA sent no times', { status: 200, data: { Services: [] } }],
    ['LTA sent no times', { status: 200, data: { Services: [createService('190')] } }],
  ])('shows "%s" over the last good times for %j', async (expectedTitle, reply) => {
    const { lta } = await openStop();
    lta.getOverride = () => reply;

    await pressControl('Refresh arrivals');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getButton(/^Bus 190, arriving in 3 minutes/)).toBeOnTheScreen();
  });

  it.each([
    [401, 30_000],
    [429, 60_000],
  ])('with HTTP %d clears itself within %d ms', async (status, recoveryMs) => {
    const { lta } = await openStop();
    lta.getOverride = jest.fn().mockReturnValueOnce({ status });
    await pressControl('Refresh arrivals');

    await advanceTime(recoveryMs);

    expect(screen.getByText(/Updated just now/)).toBeOnTheScreen();
  });

  it('by timeout clears with Retry', async () => {
    const { lta } = await openStop();
    lta.delayMs = 20_000;
    await advanceTime(38_000);
    expect(screen.getByText('LTA is too slow')).toBeOnTheScreen();
    lta.delayMs = 0;

    await pressControl('Retry');

    expect(screen.queryByText('LTA is too slow')).toBeNull();
  });

  it('to connect clears as soon as the network returns', async () => {
    const device = createDevice();
    device.connectivity.setOnline(false);
    await openStop(device);
    expect(screen.getByText('Offline — arrivals unavailable')).toBeOnTheScreen();

    await setOnline(device, true);

    expect(getButton(/^Bus 190, arriving/)).toBeOnTheScreen();
  });

  it('from an earlier visit is not shown', async () => {
    const device = await openStop();
    await setOnline(device, false);
    await pressControl('Back');
    await setOnline(device, true);
    jest.setSystemTime(Date.now() + 3_600_000);
    device.lta.delayMs = 5_000;

    await submitQuery('01012');

    expect(screen.queryByText('Offline')).toBeNull();
  });

  it('does not remove a last bus that is running late', async () => {
    const device = createDevice();
    jest.setSystemTime(Date.parse('2027-01-14T00:32+08:00'));
    device.lta.servicesByStopCode['01012'] = [createService('190', createBus(5))];
    await openStop(device);
    device.lta.servicesByStopCode = {};

    await pressControl('Refresh arrivals');

    expect(getButton(/^Bus 190, arriving in 5 minutes/)).toBeOnTheScreen();
  });

  it('with no stop data does not suggest that the stop has closed', async () => {
    const device = createDevice({ favourites: [createFavourite('01012', { label: 'Home' })] });
    device.fileStorage.files.clear();
    device.connectivity.setOnline(false);
    await launchApp(device);
    await openTab('Favourites');

    await pressControl(/^Home\./);

    expect(screen.getByText(/^Stop data not downloaded/)).toBeOnTheScreen();
  });

  it('that lasts is announced once', async () => {
    const device = await openStop();
    device.screenReader.announcements = [];

    await setOnline(device, false);
    await advanceTime(130_000);

    expect(device.screenReader.announcements).toEqual(['Offline. Showing the last known times.']);
  });
});
