import { loadSnapshot } from '../../dev/lta/loadSnapshot';
import { createSnapshotNetwork } from '../../dev/lta/snapshotNetwork';
import { encodeNetwork } from '../../src/entities/network/model/networkFormat';
import {
  createFavourite,
  createSavedTrip,
  createStoredItems,
} from '../../test/fakes/storedRecords';

export const SAMPLE_FAVOURITES = [
  createFavourite('01012', { label: 'Home', pinnedServices: ['12', '175'] }),
  createFavourite('03129', { label: 'Work', pinnedServices: ['97e'] }),
  createFavourite('84009'),
];

export const SAMPLE_TRIPS = [
  createSavedTrip('Mum’s place', { destLabel: 'Tampines MRT', destLat: 1.3543, destLng: 103.9438 }),
  createSavedTrip('Ferry', { destLabel: 'Saved location', destLat: 1.24, destLng: 103.95 }),
];

let network;

/** The localStorage entries of an app that has been used before. */
export function createLocalStorageItems({ hasStopData = true, hasRoutes = true, ...records }) {
  const items = createStoredItems(records);
  if (!hasStopData) return items;

  network ??= createSnapshotNetwork(loadSnapshot(process.env.LTA_DATA_DIRECTORY));
  const routes = hasRoutes ? network.routes : [];
  const networkFile = encodeNetwork({ stops: network.stops, routes, syncedAtMs: Date.now() });
  return { ...items, 'file:network-1.json': networkFile };
}
