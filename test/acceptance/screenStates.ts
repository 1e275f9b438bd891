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
 * launch, and `steps` run in the app.
 */
export const SCREEN_STATES = {
  'first launch, downloading': { records: firstLaunch, conditions: [removeStopData, delayReplies] },
  'first launch, failed': { records: firstLaunch, conditions: [removeStopData, disconnect] },
  'first launch, ready': { records: firstLaunch },

  Nearby: {},
  'Nearby, downloading': { conditions: [removeStopData, delayReplies] },
  'Nearby, not downloaded': { conditions: [removeStopData, disconnect] },
  'Nearby, no LTA key': {
    conditions: [removeStopData, (device) => (device.ltaConfig.accountKey = null)],
  },
  'Nearby, locating': { conditions: [loseSignal] },
  'Nearby, no fix': { conditions: [loseSignal], steps: [() => advanceTime(15_000)] },
  'Nearby, denied': { conditions: [denyLocation] },
  'Nearby, services off': {
    conditions: [(device) => (device.location.isEnabled = async () => false)],
  },
  'Nearby, approximate and no stops': {
    conditions: [setFix({ lat: 1.2, lng: 103.9, accuracyMetres: 2_000 })],
  },
  'search results': { steps: [() => typeQuery('victoria')] },
  'search, no match': { steps: [() => typeQuery('qwxz')] },
  map: { steps: [pressButton('Map of bus stops')] },
  'map unavailable': {
    conditions: [(device) => (device.map.isAvailable = false)],
    steps: [pressButton('Map of bus stops')],
  },

  'Stop Detail': { records: { favourites }, steps: [openStop] },
  'Stop Detail, loading': { conditions: [delayReplies], steps: [openStop] },
  'Stop Detail, offline': { steps: [openStop, (device) => setOnline(device, false)] },
  'Stop Detail, removing a favourite': {
    records: { favourites },
    steps: [openStop, pressButton(/Remove from favourites/)],
  },
  'Stop Detail, failed write': {
    conditions: [(device) => (device.keyValueStorage.isFull = true)],
    steps: [openStop, pressButton('Save to favourites')],
  },
  'Stop Detail, withdrawn stop': {
    records: { favourites },
    steps: [selectTab('Favourites'), pressButton(/^Stop 0 0 0 0 1/)],
  },
  'Service Route': { steps: [openStop, pressButton(/^Bus 12,/)] },
  'Service Route, unknown service': {
    conditions: [
      (device) => (device.lta.servicesByStopCode['01012'] = [createService('999', createBus(2))]),
    ],
    steps: [openStop, pressButton(/^Bus 999,/)],
  },

  Favourites: { records: { favourites }, steps: [selectTab('Favourites')] },
  'Favourites, empty': { steps: [selectTab('Favourites')] },
  'Favourites, unreadable': {
    conditions: [(device) => device.keyValueStorage.unreadableKeys.add('mynah.favourites')],
    steps: [selectTab('Favourites')],
  },
  'Favourites, adding': { steps: [selectTab('Favourites'), pressButton('Add a stop')] },
  'Favourites, editing': {
    records: { favourites },
    steps: [selectTab('Favourites'), pressButton('Edit favourites')],
  },
  'Favourites, invalid name': {
    records: { favourites },
    steps: [
      selectTab('Favourites'),
      pressButton('Edit favourites'),
      pressButton('Rename Home'),
      () => saveName(''),
    ],
  },
  'Favourites, deleting': {
    records: { favourites },
    steps: [selectTab('Favourites'), pressButton('Edit favourites'), pressButton('Delete Home')],
  },

  'Detect, not asked': {
    conditions: [(device) => (device.camera.permission = 'undetermined')],
    steps: [selectTab('Detect')],
  },
  'Detect, denied': {
    conditions: [(device) => (device.camera.permission = 'denied')],
    steps: [selectTab('Detect')],
  },
  'Detect, no camera': {
    conditions: [(device) => (device.camera.hasCamera = async () => false)],
    steps: [selectTab('Detect')],
  },
  'Detect, starting': { steps: [selectTab('Detect')] },
  'Detect, paused': { steps: [selectTab('Detect'), pressButton('Pause')] },
  'Detect, no frames': { steps: [selectTab('Detect'), () => advanceTime(5_000)] },
  'Detect, with a result': { steps: [() => openDetectAtStop('01012'), () => showSigns(['12'])] },
  'Detect, changing targets': { steps: [() => openDetectAtStop('01012'), pressButton(/^Change/)] },

  'Plan, with saved trips': { records: { trips }, steps: [selectTab('Plan')] },
  'Plan, not downloaded': { conditions: [removeStopData, disconnect], steps: [selectTab('Plan')] },
  'Plan, choosing a place': {
    records: { favourites },
    steps: [selectTab('Plan'), pressButton('Choose destination')],
  },
  'Plan, searching for a place': {
    steps: [selectTab('Plan'), pressButton('Choose destination'), () => typeQuery('bugis')],
  },
  'Plan, planning': {
    conditions: [loseSignal],
    steps: [selectTab('Plan'), () => pickStop('To', '77009')],
  },
  'Plan, location off': {
    conditions: [denyLocation],
    steps: [selectTab('Plan'), () => pickStop('To', '77009')],
  },
  'Plan, results with stops': {
    steps: [() => planTrip('01012', '77009'), pressButton(/^Show stops/)],
  },
  'Plan, no route': { steps: [() => planTrip('01012', '95129')] },
  'Plan, same place': { steps: [() => planTrip('01012', '01012')] },
  'Plan, no stop nearby': { records: { trips }, steps: [selectTab('Plan'), pressButton(/^Ferry/)] },
  'Plan, saving a trip': { steps: [() => planTrip('01012', '77009'), pressButton('Save trip')] },
  'Plan, deleting a trip': {
    records: { trips },
    steps: [selectTab('Plan'), pressButton('Delete Beach')],
  },

  Settings: { steps: [selectTab('Settings')] },
  'Settings, refreshing': {
    conditions: [delayReplies],
    steps: [selectTab('Settings'), pressButton('Refresh now')],
  },
  'Settings, refresh failed': {
    conditions: [disconnect],
    steps: [selectTab('Settings'), pressButton('Refresh now')],
  },
  'Settings, deleting': { steps: [selectTab('Settings'), pressButton('Delete all my data')] },
  About: { steps: [selectTab('Settings'), pressButton('About Mynah')] },
};
