import type { ScreenStates } from './screenState';

async function updateLocation(app, conditions, expectedLabel) {
  await app.launch();
  await app.setConditions(conditions);
  await app.press('Update my location');
  await app.expectLabel(expectedLabel);
}

async function searchStops(app, query, expectedText) {
  await app.launch();
  await app.search(query);
  await app.expectText(expectedText);
}

async function openMap(app, conditions = {}) {
  await app.launch();
  await app.setConditions(conditions);
  await app.press('Update my location');
  await app.press('Map of bus stops');
}

export const nearbyStates: ScreenStates = {
  nearby: async (app) => {
    await app.launch();
    await app.expectText('Hotel Grand Pacific');
  },
  'nearby-locating': (app) =>
    updateLocation(app, { location: 'noSignal' }, 'Finding your location'),
  'nearby-no-fix': (app) => updateLocation(app, { location: 'noSignal' }, 'Could not find'),
  'nearby-denied': (app) => updateLocation(app, { locationPermission: 'denied' }, 'Location off'),
  'nearby-services-off': (app) => updateLocation(app, { location: 'servicesOff' }, 'switched off'),
  'nearby-approximate': (app) => updateLocation(app, { location: 'approximate' }, 'is approximate'),
  'nearby-no-stops': (app) => updateLocation(app, { location: 'atSea' }, 'No bus stop within'),
  'search-results': (app) => searchStops(app, 'commonwealth station', /stops? found|shown/),
  'search-unknown-code': (app) => searchStops(app, '00000', 'No stop has the code'),
  'search-no-match': (app) => searchStops(app, 'qwxz', 'No stop found'),
  'map-neighbourhood': (app) => openMap(app),
  'map-island': (app) => openMap(app, { locationPermission: 'denied' }),
  'map-unavailable': (app) => openMap(app, { map: 'unavailable' }),
};
