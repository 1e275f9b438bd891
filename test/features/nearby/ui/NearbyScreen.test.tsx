import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createDevice,
  launchApp,
  setAppState,
  setOnline,
} from '../../../support/appHarness';
import {
  getLabels,
  openTab,
  pressControl,
  submitQuery,
  typeQuery,
} from '../../../support/riderActions';

const AT_PASIR_RIS = { lat: 1.3736, lng: 103.9497, accuracyMetres: 10 };

function launchWithLocation(locationOverrides) {
  const device = createDevice();
  Object.assign(device.location, locationOverrides);
  return launchApp(device);
}

function getNearestStopLabel() {
  return getLabels(/metres away/)[0];
}

describe('the list', () => {
  it('speaks each stop’s distance, address, next stop and services', async () => {
    await launchApp();

    expect(getNearestStopLabel()).toBe(
      'Hotel Grand Pacific, 40 metres away. Victoria Street, stop 0 1 0 1 2. Next stop Opposite Bugis Station. Buses 2, 12, 12 E and 190.',
    );
  });

  it.each([
    ['on request', [() => pressControl('Update my location')]],
    ['on return to the tab', [() => openTab('Plan'), () => openTab('Nearby')]],
    ['on return to the app', [() => setAppState('background'), () => setAppState('active')]],
  ])('follows the rider %s', async (_description, steps) => {
    const { location } = await launchApp();
    location.getCurrentFix = async () => AT_PASIR_RIS;

    for (const runStep of steps) await runStep();

    expect(getNearestStopLabel()).toMatch(/^Pasir Ris Interchange/);
  });

  it('stays on screen under a system alert', async () => {
    await launchApp();

    await setAppState('inactive');

    expect(getNearestStopLabel()).toMatch(/^Hotel Grand Pacific/);
  });

  it('does not reorder while the rider opens a stop and comes back', async () => {
    const { location } = await launchApp();
    location.getCurrentFix = async () => AT_PASIR_RIS;

    await pressControl(/^Hotel Grand Pacific/);
    await pressControl('Back');

    expect(getNearestStopLabel()).toMatch(/^Hotel Grand Pacific/);
  });
});

describe('location', () => {
  it('is requested once, even when the prompt is dismissed', async () => {
    const { location } = await launchWithLocation({
      permission: 'undetermined',
      promptAnswer: 'undetermined',
    });

    await setAppState('background');
    await setAppState('active');

    expect(location.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is requested again when a one-time permission has expired', async () => {
    const { location } = await launchApp();

    await setAppState('background');
    location.permission = 'undetermined';
    await setAppState('active');

    expect(location.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('that is revoked while away is noticed on return', async () => {
    const { location } = await launchApp();

    await setAppState('background');
    location.permission = 'denied';
    await setAppState('active');

    expect(screen.getByText(/^Location off/)).toBeOnTheScreen();
  });

  it.each([
    [/switched off/, { isEnabled: async () => false }],
    [/^Could not find your location/, { getCurrentFix: () => new Promise(() => {}) }],
    [
      /^Your location is approximate/,
      { getCurrentFix: async () => ({ ...AT_PASIR_RIS, accuracyMetres: 2_000 }) },
    ],
    [
      /^No bus stop within 500 metres/,
      { getCurrentFix: async () => ({ ...AT_PASIR_RIS, lat: 1.2 }) },
    ],
  ])('announces %s once', async (expectedMessage, locationOverrides) => {
    const { screenReader } = await launchWithLocation(locationOverrides);

    await advanceTime(16_000);

    expect(screenReader.announcements.filter((text) => expectedMessage.test(text))).toHaveLength(1);
  });
});

describe('search', () => {
  it('finds a dictated name offline', async () => {
    await setOnline(await launchApp(), false);

    await typeQuery('Opposite Bugis station.');

    expect(getLabels(/, stop \d/)).toEqual([expect.stringMatching(/^Opposite Bugis Station/)]);
  });

  it('announces the result count once typing settles', async () => {
    const { screenReader } = await launchApp();
    screenReader.announcements = [];

    for (const query of ['vi', 'vic', 'vict']) {
      fireEvent.changeText(screen.getByRole('searchbox'), query);
      await advanceTime(750);
    }
    expect(screenReader.announcements).toEqual([]);

    await advanceTime(250);
    expect(screenReader.announcements).toEqual(['3 stops found']);
  });

  it.each([
    ['99999', 'No stop has the code 99999'],
    ['1012', '1012 is too short for a stop code'],
    ['188018', 'That is too long for a stop code'],
    ['Bus 190.', 'Search finds stops, not buses'],
    ['qwxz', 'Search by 5-digit stop code, road or stop name.'],
  ])('explains why %s finds nothing', async (query, expectedText) => {
    await launchApp();

    await submitQuery(query);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the map', () => {
  it('is not mounted until the rider asks for it', async () => {
    await launchApp();

    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('opens a stop from its pin', async () => {
    await launchApp();
    await pressControl('Map of bus stops');

    await pressControl('Hotel Grand Pacific');

    expect(screen.getByRole('heading', { name: 'Hotel Grand Pacific' })).toBeOnTheScreen();
  });

  it('merges pins into a cluster when zoomed out', async () => {
    await launchApp();
    await pressControl('Map of bus stops');

    await pressControl('Zoom out');
    await pressControl('Zoom out');

    expect(getLabels(/stops\. Zoom in/)).toEqual(['2 stops. Zoom in']);
  });
});
