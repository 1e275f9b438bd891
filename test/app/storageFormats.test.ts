import { createAppStores, loadAppStores } from '../../app/appStores';
import { FAKE_LTA_CONFIG } from '../fakes/fakeLta';
import { createFakeFileStorage, createFakeKeyValueStorage } from '../fakes/fakeStorage';

// What version 1 of each format holds on riders' phones. Every later release must open these.
const ITEMS = {
  'mynah.settings':
    '{"version":1,"settings":{"textSize":"extraLarge","theme":"light","speechRate":1.5,"haptics":false,"autoSpeakArrivals":true,"hasCompletedFirstLaunch":true}}',
  'mynah.favourites':
    '{"version":1,"records":[{"id":"f1","stopCode":"01012","label":"Home","pinnedServices":["12e"],"createdAt":"2027-01-08T04:00:00.000Z"},{"id":"f2","stopCode":"01013","label":null,"pinnedServices":[],"createdAt":"2027-01-08T04:00:00.000Z"}]}',
  'mynah.trips':
    '{"version":1,"records":[{"id":"t1","name":"Beach","originLabel":"Bugis MRT","originLat":1.3,"originLng":103.86,"destLabel":"Pasir Ris Int","destLat":1.37,"destLng":103.95,"createdAt":"2027-01-08T04:00:00.000Z"}]}',
};
const FILES = {
  'network-3.json':
    '{"version":1,"syncedAtMs":1799380800000,"stops":[["01012","Hotel Grand Pacific","Victoria St",1.29,103.85],["77009","Pasir Ris Int","Pasir Ris Dr 3",1.37,103.95]],"routes":[["12e","GAS",2,[["01012",0,[360,1470],[420,540],null],["77009",20.5,null,null,null]]]]}',
};

let stores;

beforeAll(async () => {
  stores = createAppStores({
    ltaConfig: FAKE_LTA_CONFIG,
    keyValueStorage: createFakeKeyValueStorage(ITEMS),
    fileStorage: createFakeFileStorage(FILES),
  });
  loadAppStores(stores);
  await new Promise(setImmediate);
});

it('opens version 1 settings', () => {
  expect(stores.settings.getState().settings).toEqual(JSON.parse(ITEMS['mynah.settings']).settings);
});

it.each(['favourites', 'trips'])('opens version 1 %s', (name) => {
  expect(stores[name].getState().records).toEqual(JSON.parse(ITEMS[`mynah.${name}`]).records);
});

it('opens version 1 stop data', () => {
  const { stops, routes } = stores.network.getState().network;

  expect(stops[0]).toEqual({
    code: '01012',
    description: 'Hotel Grand Pacific',
    roadName: 'Victoria St',
    lat: 1.29,
    lng: 103.85,
  });
  expect(routes).toMatchObject([
    {
      serviceNo: '12e',
      operator: 'GAS',
      direction: 2,
      stops: [
        {
          stopCode: '01012',
          timetable: { weekday: [360, 1470], saturday: [420, 540], sunday: null },
        },
        { stopCode: '77009', distanceKm: 20.5 },
      ],
    },
  ]);
});
