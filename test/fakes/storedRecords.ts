const CREATED_AT = '2027-01-08T04:00:00.000Z';

export function createFavourite(stopCode, overrides = {}) {
  return {
    id: `favourite-${stopCode}`,
    stopCode,
    label: null,
    pinnedServices: [],
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createSavedTrip(name, overrides = {}) {
  return {
    id: `trip-${name}`,
    name,
    originLabel: 'Hotel Grand Pacific',
    originLat: 1.29685,
    originLng: 103.85254,
    destLabel: 'Pasir Ris Int',
    destLat: 1.3736,
    destLng: 103.9497,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** The key-value storage of an app that has completed its first launch. */
export function createStoredItems({ settings = {}, favourites = [], trips = [] }) {
  return {
    'mynah.settings': JSON.stringify({
      version: 1,
      settings: { hasCompletedFirstLaunch: true, ...settings },
    }),
    'mynah.favourites': JSON.stringify({ version: 1, records: favourites }),
    'mynah.trips': JSON.stringify({ version: 1, records: trips }),
  };
}
