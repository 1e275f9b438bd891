import { createFavourite } from '../../test/fakes/storedRecords';
import { SAMPLE_FAVOURITES } from '../support/storedData';
import type { ScreenStates } from './screenState';

async function openFavourites(app, favourites, conditions = {}) {
  await app.launch({ favourites });
  await app.setConditions(conditions);
  await app.openTab('Favourites');
}

async function editFavourites(app) {
  await openFavourites(app, SAMPLE_FAVOURITES);
  await app.press('Edit favourites');
}

export const favouriteStates: ScreenStates = {
  favourites: async (app) => {
    await openFavourites(app, SAMPLE_FAVOURITES);
    await app.expectLabel(/^Bus 175,/);
  },
  'favourites-empty': (app) => openFavourites(app, []),
  'favourites-offline-and-withdrawn': async (app) => {
    const favourites = [createFavourite('00001', { label: 'Old flat' }), ...SAMPLE_FAVOURITES];
    await openFavourites(app, favourites, { network: 'offline' });
    await app.expectText('arrivals unavailable');
  },
  'favourites-edit': editFavourites,
  'favourites-rename-invalid': async (app) => {
    await editFavourites(app);
    await app.press('Rename Home');
    await app.page.getByRole('textbox', { name: 'Name' }).fill('  ');
    await app.press('Save');
    await app.expectText('Enter a name');
  },
  'favourites-delete': async (app) => {
    await editFavourites(app);
    await app.press('Delete Home');
  },
  'favourites-add': async (app) => {
    await openFavourites(app, []);
    await app.press('Add a stop');
  },
  'favourites-duplicate': async (app) => {
    await openFavourites(app, SAMPLE_FAVOURITES);
    await app.press('Add a stop');
    await app.submitStopCode('03129');
    await app.expectText('already in your favourites');
  },
};
