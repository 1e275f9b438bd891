import { createFavourite } from '../../test/fakes/storedRecords';
import { SAMPLE_FAVOURITES } from '../support/storedData';
import type { ScreenStates } from './screenState';

async function openStop(app, stopCode, conditions = {}) {
  await app.launch({ favourites: SAMPLE_FAVOURITES.slice(0, 1) });
  await app.setConditions(conditions);
  await app.submitStopCode(stopCode);
}

async function openLoadedStop(app, stopCode) {
  await openStop(app, stopCode);
  await app.expectText('Updated just now');
}

export const arrivalStates: ScreenStates = {
  'stop-saved': (app) => openLoadedStop(app, '01012'),
  'stop-52-services': (app) => openLoadedStop(app, '03129'),
  'stop-interchange': (app) => openLoadedStop(app, '84009'),
  'stop-just-saved': async (app) => {
    await openLoadedStop(app, '01013');
    await app.press('Save to favourites');
    await app.expectText('Pin your buses');
  },
  'stop-loading': async (app) => {
    await openStop(app, '01012', { ltaFault: 'timeout' });
    await app.expectLabel('Loading arrivals');
  },
  'stop-offline-cached': async (app) => {
    await openLoadedStop(app, '01012');
    await app.page.clock.setFixedTime(Date.now() + 250_000);
    await app.setConditions({ network: 'offline' });
    await app.expectText('Last updated 4 min ago');
  },
  'stop-offline': async (app) => {
    await openStop(app, '01013', { network: 'offline' });
    await app.expectText('Offline — arrivals unavailable');
  },
  'stop-rate-limited': async (app) => {
    await openLoadedStop(app, '01012');
    await app.setConditions({ ltaFault: 'quota' });
    await app.press('Refresh arrivals');
    await app.expectText('LTA is busy');
  },
  'stop-remove-favourite': async (app) => {
    await openLoadedStop(app, '01012');
    await app.press('Saved. Remove from favourites');
  },
  'stop-storage-full': async (app) => {
    await openStop(app, '01013', { storage: 'full' });
    await app.press('Save to favourites');
    await app.expectText('That change was not saved');
  },
  'stop-withdrawn': async (app) => {
    await app.launch({ favourites: [createFavourite('00001', { label: 'Old flat' })] });
    await app.openTab('Favourites');
    await app.press(/^Old flat/);
    await app.expectText('It may have been closed');
  },
  'service-route-unavailable': async (app) => {
    await app.launch({ hasRoutes: false });
    await app.submitStopCode('01012');
    await app.press(/^Bus 2,/);
    await app.expectText('Route not available');
  },
  'service-route': async (app) => {
    await openLoadedStop(app, '01012');
    await app.press(/^Bus 12,/);
    await app.expectLabel('your stop');
  },
  'service-route-other-direction': async (app) => {
    await openLoadedStop(app, '01012');
    await app.press(/^Bus 12,/);
    await app.press('Other direction');
  },
};
