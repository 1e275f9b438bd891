import { screen } from '@testing-library/react-native';
import { generateSnapshot } from '../../../../dev/lta/generator/generateSnapshot';
import { createFavourite } from '../../../fakes/storedRecords';
import { createDevice, launchApp, setAppState, setOnline } from '../../../support/appHarness';
import {
  getButton,
  getLabels,
  openTab,
  pickStop,
  planTrip,
  pressControl,
  showSigns,
  typeQuery,
} from '../../../support/riderActions';

async function openPlan(records = {}) {
  const device = await launchApp(createDevice(records));
  await openTab('Plan');
  return device;
}

describe('the form', () => {
  it('takes an MRT station', async () => {
    await openPlan();

    await pressControl('Choose destination');
    await typeQuery('bishan station');
    await pressControl('Bishan MRT. North South Line and Circle Line.');

    expect(getLabels(/^(From|To): /)).toEqual(['From: Current location', 'To: Bishan MRT']);
  });

  it('takes a favourite', async () => {
    await openPlan({ favourites: [createFavourite('77009', { label: 'Beach' })] });

    await pressControl('Choose destination');
    await pressControl(/^Beach/);

    expect(getButton('To: Pasir Ris Interchange')).toBeOnTheScreen();
  });

  it('swaps its ends', async () => {
    await openPlan();
    await pickStop('To', '77009');

    await pressControl('Swap start and destination');

    expect(getLabels(/^(From|To): /)).toEqual([
      'From: Pasir Ris Interchange',
      'To: Current location',
    ]);
  });
});

describe('a plan', () => {
  it('is announced with the fastest itinerary’s summary', async () => {
    const { screenReader } = await launchApp();

    await planTrip('01112', '77009');

    expect(screenReader.announcements.at(-1)).toMatch(
      /^1 plan found\. About \d+ minutes: bus 12, direct\.$/,
    );
  });

  it('says where to board, the direction and where to get off', async () => {
    await launchApp();
    await planTrip('01012', '77009');

    expect(getLabels(/^Take bus 12/)).toEqual([
      'Take bus 12 from Hotel Grand Pacific, towards Pasir Ris Interchange. Get off after 2 stops at Pasir Ris Interchange, about 21 minutes.',
    ]);
  });

  it('makes Detect look for its bus in place of the stop’s pins', async () => {
    const { speech } = await launchApp(
      createDevice({ favourites: [createFavourite('01012', { pinnedServices: ['190'] })] }),
    );
    await planTrip('01012', '77009');

    await pressControl(/^Take bus 12/);
    await pressControl('Detect this bus');
    await showSigns(['190', '12'], 2_000);

    expect(speech.getTexts()).toEqual(['Bus 12 — your bus', 'Bus 190']);
  });

  it('marks only its own direction at a stop that the service calls at both ways', async () => {
    await launchApp();
    await planTrip('01112', '10499');

    await pressControl(/^Take bus 12/);

    expect(screen.getAllByText('Your bus')).toHaveLength(1);
    expect(getLabels(/^Bus 12,/)[0]).toContain('To Kampong Bahru Terminal');
  });

  it('is not announced again on return to the tab', async () => {
    const { screenReader } = await launchApp();
    await planTrip('01012', '77009');
    screenReader.announcements = [];

    await openTab('Settings');
    await openTab('Plan');

    expect(screenReader.announcements).toEqual([]);
  });

  it('says that it is for the morning when nothing runs', async () => {
    await launchApp();
    jest.setSystemTime(Date.parse('2027-01-14T03:00+08:00'));

    await planTrip('01012', '77009');

    expect(screen.getByText('These plans are for the morning')).toBeOnTheScreen();
  });

  it('stays as it is when the rider moves and the network is lost', async () => {
    const device = await openPlan();
    await pickStop('To', '77009');
    const summaries = getLabels(/^About /);
    device.location.getCurrentFix = async () => ({
      lat: 1.2758,
      lng: 103.8335,
      accuracyMetres: 10,
    });

    await setAppState('background');
    await setOnline(device, false);
    await setAppState('active');

    expect(getLabels(/^About /)).toEqual(summaries);
  });

  it('is marked when it is over half an hour old', async () => {
    const { screenReader } = await openPlan();
    await pickStop('To', '77009');

    await setAppState('background');
    jest.setSystemTime(Date.now() + 31 * 60_000);
    await setAppState('active');

    expect(screenReader.announcements.at(-1)).toMatch(/^These plans are from earlier/);
  });

  it('is not replaced when a background sync finishes', async () => {
    const device = createDevice({ syncedAtMs: 0 });
    device.connectivity.setOnline(false);
    device.lta.snapshot = generateSnapshot();
    await launchApp(device);
    await planTrip('01012', '77009');
    const summaries = getLabels(/^About /);

    await setOnline(device, true);

    expect(await device.fileStorage.listFiles()).toEqual(['network-2.json']);
    expect(getLabels(/^About /)).toEqual(summaries);
  });

  it('appears once location is allowed in the system settings', async () => {
    const { location } = await openPlan();
    location.permission = 'denied';
    await pickStop('To', '77009');

    await setAppState('background');
    location.permission = 'granted';
    await setAppState('active');

    expect(getButton('Save trip')).toBeOnTheScreen();
  });

  it.each([
    ['01012', /^You are already there/],
    ['95129', /^No route found/],
  ])('from 01012 to %s is announced as %s', async (destinationStopCode, expectedMessage) => {
    const { screenReader } = await launchApp();

    await planTrip('01012', destinationStopCode);

    expect(screenReader.announcements.at(-1)).toMatch(expectedMessage);
  });
});
