import { createService, createBus } from '../fakes/ltaReplies';
import { createFavourite, createSavedTrip } from '../fakes/storedRecords';
import { advanceTime, setOnline } from '../support/appHarness';
import {
  openDetectAtStop,
  openTab,
  pickStop,
  planTrip,
  pressControl,
  saveName,
  showSigns,
  submitQuery,
  typeQuery,
} from '../support/riderActions';

const favourites = [
  createFavourite('01012', { label: 'Home', pinnedServices: ['12'] }),
  createFavourite('00001'),
];
const trips = [createSavedTrip('Beach'), createSavedTrip('Ferry', { destLat: 1.2 })];

const createPendingPromise = () => new Promise(() => {});
const setFix = (fix) => (device) => (device.location.getCurrentFix = async () => fix);
const removeStopData = (device) => device.fileStorage.files.clear();
const delayReplies = (device) => (device.lta.delayMs = 7_000);
const disconnect = (device) => device.connectivity.setOnline(false);
const denyLocation = (device) => (device.location.permission = 'denied');
const loseSignal = (device) => (device.location.getCurrentFix = createPendingPromise);
const firstLaunch = { settings: { hasCompletedFirstLaunch: false } };

const selectTab = (name) => () => openTab(name);
const pressButton = (name) => () => pressControl(name);
const openStop = () => submitQuery('01012');

/**
 * Every screen, modal and state. `records` are stored on the device, `conditions` change it before
 * launch, and `steps` run in the app. `text` is on screen once the state is reached.
 */
export const SCREEN_STATES = {
  'first launch, downloading': {
    text: 'Downloading bus stops',
    records: firstLaunch,
    conditions: [removeStopData, delayReplies],
  },
  'first launch, failed': {
    text: 'Stop data not downloaded',
    records: firstLaunch,
    conditions: [removeStopData, disconnect],
  },
  'first launch, ready': { text: 'bus stops ready', records: firstLaunch },

  Nearby: { text: 'stops within' },
  'Nearby, downloading': {
    text: 'Getting every bus stop',
    conditions: [removeStopData, delayReplies],
  },
  'Nearby, not downloaded': {
    text: 'Stop data not downloaded',
    conditions: [removeStopData, disconnect],
  },
  'Nearby, no LTA key': {
    text: 'no LTA key',
    conditions: [removeStopData, (device) => (device.ltaConfig.accountKey = null)],
  },
  'Nearby, locating': { text: 'Finding your location', conditions: [loseSignal] },
  'Nearby, no fix': {
    text: 'Could not find',
    conditions: [loseSignal],
    steps: [() => advanceTime(15_000)],
  },
  'Nearby, denied': { text: 'Location off', conditions: [denyLocation] },
  'Nearby, services off': {
    text: 'switched off',
    conditions: [(device) => (device.location.isEnabled = async () => false)],
  },
  'Nearby, approximate and no stops': {
    text: 'No bus stop within',
    conditions: [setFix({ lat: 1.2, lng: 103.9, accuracyMetres: 2_000 })],
  },
  'search results': { text: 'stops found', steps: [() => typeQuery('victoria')] },
  'search, no match': { text: 'No stop found', steps: [() => typeQuery('qwxz')] },
  map: { text: 'List', steps: [pressButton('Map of bus stops')] },
  'map unavailable': {
    text: 'Map unavailable',
    conditions: [(device) => (device.map.isAvailable = false)],
    steps: [pressButton('Map of bus stops')],
  },

  'Stop Detail': { text: 'Updated just now', records: { favourites }, steps: [openStop] },
  'Stop Detail, loading': {
    text: 'Loading arrivals',
    conditions: [delayReplies],
    steps: [openStop],
  },
  'Stop Detail, offline': {
    text: 'Offline',
    steps: [openStop, (device) => setOnline(device, false)],
  },
  'Stop Detail, removing a favourite': {
    text: 'Delete Home?',
    records: { favourites },
    steps: [openStop, pressButton(/Remove from favourites/)],
  },
  'Stop Detail, failed write': {
    text: 'was not saved',
    conditions: [(device) => (device.keyValueStorage.isFull = true)],
    steps: [openStop, pressButton('Save to favourites')],
  },
  'Stop Detail, withdrawn stop': {
    text: 'may have been closed',
    records: { favourites },
    steps: [selectTab('Favourites'), pressButton(/^Stop 0 0 0 0 1/)],
  },
  'Service Route': { text: 'Your stop', steps: [openStop, pressButton(/^Bus 12,/)] },
  'Service Route, unknown service': {
    text: 'Route not available',
    conditions: [
      (device) => (device.lta.servicesByStopCode['01012'] = [createService('999', createBus(2))]),
    ],
    steps: [openStop, pressButton(/^Bus 999,/)],
  },

  Favourites: {
    text: 'no longer in use',
    records: { favourites },
    steps: [selectTab('Favourites')],
  },
  'Favourites, empty': { text: 'No favourites yet', steps: [selectTab('Favourites')] },
  'Favourites, unreadable': {
    text: 'could not be opened',
    conditions: [(device) => device.keyValueStorage.unreadableKeys.add('mynah.favourites')],
    steps: [selectTab('Favourites')],
  },
  'Favourites, adding': {
    text: 'Search for a stop',
    steps: [selectTab('Favourites'), pressButton('Add a stop')],
  },
  'Favourites, editing': {
    text: 'Done',
    records: { favourites },
    steps: [selectTab('Favourites'), pressButton('Edit favourites')],
  },
  'Favourites, invalid name': {
    text: 'Enter a name',
    records: { favourites },
    steps: [
      selectTab('Favourites'),
      pressButton('Edit favourites'),
      pressButton('Rename Home'),
      () => saveName(''),
    ],
  },
  'Favourites, deleting': {
    text: 'Delete Home?',
    records: { favourites },
    steps: [selectTab('Favourites'), pressButton('Edit favourites'), pressButton('Delete Home')],
  },

  'Detect, not asked': {
    text: 'Allow camera',
    conditions: [(device) => (device.camera.permission = 'undetermined')],
    steps: [selectTab('Detect')],
  },
  'Detect, denied': {
    text: 'Camera is off',
    conditions: [(device) => (device.camera.permission = 'denied')],
    steps: [selectTab('Detect')],
  },
  'Detect, no camera': {
    text: 'No camera found',
    conditions: [(device) => (device.camera.hasCamera = async () => false)],
    steps: [selectTab('Detect')],
  },
  'Detect, starting': { text: 'Starting camera', steps: [selectTab('Detect')] },
  'Detect, paused': { text: 'Paused', steps: [selectTab('Detect'), pressButton('Pause')] },
  'Detect, no frames': {
    text: 'Camera stopped',
    steps: [selectTab('Detect'), () => advanceTime(5_000)],
  },
  'Detect, with a result': {
    text: '12',
    steps: [() => openDetectAtStop('01012'), () => showSigns(['12'])],
  },
  'Detect, changing targets': {
    text: 'Which bus is yours?',
    steps: [() => openDetectAtStop('01012'), pressButton(/^Change/)],
  },

  'Plan, with saved trips': { text: 'Saved trips', records: { trips }, steps: [selectTab('Plan')] },
  'Plan, not downloaded': {
    text: 'Stop data not downloaded',
    conditions: [removeStopData, disconnect],
    steps: [selectTab('Plan')],
  },
  'Plan, choosing a place': {
    text: 'Home',
    records: { favourites },
    steps: [selectTab('Plan'), pressButton('Choose destination')],
  },
  'Plan, searching for a place': {
    text: 'Bugis MRT',
    steps: [selectTab('Plan'), pressButton('Choose destination'), () => typeQuery('bugis')],
  },
  'Plan, planning': {
    text: 'Planning your trip',
    conditions: [loseSignal],
    steps: [selectTab('Plan'), () => pickStop('To', '77009')],
  },
  'Plan, location off': {
    text: 'Location off',
    conditions: [denyLocation],
    steps: [selectTab('Plan'), () => pickStop('To', '77009')],
  },
  'Plan, results with stops': {
    text: 'Hide stops',
    steps: [() => planTrip('01012', '77009'), pressButton(/^Show stops/)],
  },
  'Plan, no route': { text: 'No route found', steps: [() => planTrip('01012', '95129')] },
  'Plan, same place': { text: 'already there', steps: [() => planTrip('01012', '01012')] },
  'Plan, no stop nearby': {
    text: 'No stop near',
    records: { trips },
    steps: [selectTab('Plan'), pressButton(/^Ferry/)],
  },
  'Plan, saving a trip': {
    text: 'Name this trip',
    steps: [() => planTrip('01012', '77009'), pressButton('Save trip')],
  },
  'Plan, deleting a trip': {
    text: 'Delete Beach?',
    records: { trips },
    steps: [selectTab('Plan'), pressButton('Delete Beach')],
  },

  Settings: { text: 'Text size', steps: [selectTab('Settings')] },
  'Settings, refreshing': {
    text: 'Downloading bus stops',
    conditions: [delayReplies],
    steps: [selectTab('Settings'), pressButton('Refresh now')],
  },
  'Settings, refresh failed': {
    text: 'Could not refresh',
    conditions: [disconnect],
    steps: [selectTab('Settings'), pressButton('Refresh now')],
  },
  'Settings, deleting': {
    text: 'Delete all your data?',
    steps: [selectTab('Settings'), pressButton('Delete all my data')],
  },
  About: {
    text: 'What leaves your phone',
    steps: [selectTab('Settings'), pressButton('About Mynah')],
  },
};
