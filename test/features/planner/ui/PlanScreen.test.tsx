import { screen } from '@testing-library/react-native';
import { createFavourite, createSavedTrip } from '../../../fakes/storedRecords';
import {
  createDevice,
  launchApp,
  restartApp,
  setAppState,
  setOnline,
} from '../../../support/appHarness';
import {
  getButton,
  getLabels,
  openTab,
  pickStop,
  planTrip,
  pressControl,
  saveName,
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

describe('a saved trip', () => {
  const trips = [createSavedTrip('Beach')];

  it('from the current location is labelled by its nearest stop, and survives a restart', async () => {
    const device = await openPlan();
    await pickStop('To', '77009');
    await pressControl('Save trip');
    await saveName(' Beach ');

    await restartApp(device);
    await openTab('Plan');

    expect(
      getButton('Beach. Near Hotel Grand Pacific to Pasir Ris Interchange.'),
    ).toBeOnTheScreen();
  });

  it('is planned when opened', async () => {
    await openPlan({ trips });

    await pressControl(/^Beach\./);

    expect(getButton(/bus 12, direct/)).toBeOnTheScreen();
  });

  it('can be renamed', async () => {
    await openPlan({ trips });

    await pressControl('Rename Beach');
    await saveName('Park');

    expect(getButton(/^Park\./)).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await openPlan({ trips });

    await pressControl('Delete Beach');
    await pressControl('Delete');

    expect(screen.queryByText('Beach')).toBeNull();
  });

  it('is refused with a message at 50 trips', async () => {
    await openPlan({
      trips: Array.from({ length: 50 }, (_, index) => createSavedTrip(`Trip ${index}`)),
    });
    await pickStop('To', '77009');

    await pressControl('Save trip');

    expect(screen.getByText(/^You have 50 saved trips/)).toBeOnTheScreen();
  });
});
