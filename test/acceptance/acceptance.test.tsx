import { screen } from '@testing-library/react-native';
import { Alert, Modal } from 'react-native';
import { generateSnapshot } from '../../dev/lta/generator/generateSnapshot';
import { readNetworkFile } from '../../src/entities/network/model/networkFile';
import { createFavourite, createSavedTrip } from '../fakes/storedRecords';
import {
  advanceTime,
  createDevice,
  createFreshDevice,
  launchApp,
  restartApp,
  setOnline,
} from '../support/appHarness';
import {
  getButton,
  getLabels,
  openDetectAtStop,
  openTab,
  planTrip,
  pressControl,
  showSigns,
  submitQuery,
} from '../support/riderActions';

it('acceptance 1: first launch downloads more than 5,000 stops and Nearby lists stops', async () => {
  const device = createFreshDevice();
  device.lta.snapshot = generateSnapshot();

  await launchApp(device);
  expect(screen.getByText(/bus stops ready$/)).toBeOnTheScreen();
  await pressControl('Continue');

  expect((await readNetworkFile(device.fileStorage)).stops.length).toBeGreaterThan(5_000);
  expect(getLabels(/metres away/)).toHaveLength(10);
});

it('acceptance 2: with location denied, searching 01012 opens that stop', async () => {
  const device = createDevice();
  device.location.permission = 'denied';

  await launchApp(device);
  expect(screen.getByText('Location off — search by stop code or name.')).toBeOnTheScreen();
  await submitQuery('01012');

  expect(screen.getByRole('heading', { name: 'Hotel Grand Pacific' })).toBeOnTheScreen();
});

it('acceptance 3: an arrival row starts with the specified sentence', async () => {
  await launchApp();

  await submitQuery('01012');

  expect(getButton(/^Bus 190, arriving in 3 minutes, wheelchair accessible\./)).toBeOnTheScreen();
});

it('acceptance 4: Stop Detail makes exactly one new request in 30 s', async () => {
  const { lta } = await launchApp();
  await submitQuery('01012');
  const initialRequestCount = lta.getArrivalRequests().length;

  await advanceTime(30_000);

  expect(lta.getArrivalRequests()).toHaveLength(initialRequestCount + 1);
});

it('acceptance 5: offline, a 61M sign is spoken once and not repeated within 8 s', async () => {
  const device = createFreshDevice();
  device.connectivity.setOnline(false);
  await launchApp(device);
  await pressControl('Continue');
  await openTab('Detect');

  await showSigns(['61M'], 2_000);
  expect(device.speech.getTexts()).toEqual(['Bus 61 M']);

  await showSigns(['61M'], 6_000);
  expect(device.speech.getTexts()).toEqual(['Bus 61 M']);
});

it('acceptance 6: a bus that does not serve the stop is flagged', async () => {
  const { speech } = await launchApp();
  await openDetectAtStop('01013');

  await showSigns(['12']);

  expect(speech.getTexts()).toEqual(['Bus 12 — does not stop here']);
});

it('acceptance 7: a saved stop appears in Favourites, and toggling creates no duplicate', async () => {
  await launchApp();
  await submitQuery('01012');

  await pressControl('Save to favourites');
  await openTab('Favourites');
  expect(getLabels(/^Hotel Grand Pacific/)).toHaveLength(1);

  await openTab('Nearby');
  await pressControl('Saved. Remove from favourites');
  await openTab('Favourites');
  expect(getLabels(/^Hotel Grand Pacific/)).toHaveLength(0);
});

it('acceptance 8: moving C up twice and deleting A leaves C, B, also after a restart', async () => {
  const favourites = [
    createFavourite('01012', { label: 'A' }),
    createFavourite('01013', { label: 'B' }),
    createFavourite('01112', { label: 'C' }),
  ];
  const getOrder = () => getLabels(/^[ABC]\. /).map((label) => label[0]);
  const device = await launchApp(createDevice({ favourites }));
  await openTab('Favourites');
  await pressControl('Edit favourites');

  await pressControl('Move C up');
  await pressControl('Move C up');
  await pressControl('Delete A');
  await pressControl('Delete');
  expect(getOrder()).toEqual(['C', 'B']);

  await restartApp(device);
  await openTab('Favourites');
  expect(getOrder()).toEqual(['C', 'B']);
});

it('acceptance 9: offline, a stop shows its cached times with "Last updated" and no dialog', async () => {
  const showAlert = jest.spyOn(Alert, 'alert');
  const device = await launchApp();
  await submitQuery('01012');
  await pressControl('Back');
  await setOnline(device, false);
  await advanceTime(120_000);

  await submitQuery('01012');

  expect(getButton(/^Bus 12, arriving in 5 minutes/)).toBeOnTheScreen();
  expect(screen.getByText('Last updated 2 min ago')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(showAlert).not.toHaveBeenCalled();
});

it('acceptance 10: offline, two stops on one service get a direct bus itinerary', async () => {
  const device = createDevice();
  device.connectivity.setOnline(false);
  await launchApp(device);

  await planTrip('01012', '77009');

  expect(getButton(/^About \d+ minutes: bus 12, direct/)).toBeOnTheScreen();
});

it('acceptance 11: "Delete all my data" empties both lists and resets the settings', async () => {
  const settings = {
    textSize: 'large',
    theme: 'light',
    speechRate: 1.5,
    haptics: false,
    autoSpeakArrivals: true,
  };
  await launchApp(
    createDevice({
      settings,
      favourites: [createFavourite('01012')],
      trips: [createSavedTrip('Beach')],
    }),
  );
  await openTab('Settings');

  await pressControl('Delete all my data');
  await pressControl('Delete everything');

  expect(screen.getByRole('radio', { name: 'Text size: Standard' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'High contrast theme: Dark' })).toBeChecked();
  expect(screen.getByLabelText('Speech rate 1.0')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Vibrate on detection' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Speak arrivals automatically' })).not.toBeChecked();
  await openTab('Favourites');
  expect(screen.getByText('No favourites yet — add one from any stop.')).toBeOnTheScreen();
  await openTab('Plan');
  expect(screen.queryByText('Beach')).toBeNull();
});
