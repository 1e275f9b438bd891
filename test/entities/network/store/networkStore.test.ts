import { generateSnapshot } from '../../../../dev/lta/generator/generateSnapshot';
import { MAX_PAGE_COUNT } from '../../../../src/entities/network/model/datasetDownload';
import { getDataState } from '../../../../src/entities/network/model/dataState';
import { createNetworkStore } from '../../../../src/entities/network/store/networkStore';
import { createLtaClient } from '../../../../src/shared/api/ltaClient';
import { createFakeConnectivity } from '../../../fakes/fakeConnectivity';
import { FAKE_LTA_CONFIG, installFakeLta } from '../../../fakes/fakeLta';
import { createFakeFileStorage } from '../../../fakes/fakeStorage';

const SNAPSHOT = generateSnapshot();
const DAY_MS = 86_400_000;

let lta, fileStorage, store;

beforeEach(() => {
  jest.useFakeTimers();
  lta = installFakeLta();
  lta.snapshot = SNAPSHOT;
  fileStorage = createFakeFileStorage();
  store = createNetworkStore(
    createLtaClient(FAKE_LTA_CONFIG, createFakeConnectivity()),
    fileStorage,
  );
});

async function syncNetwork() {
  await Promise.all([store.getState().syncNetwork(), jest.runAllTimersAsync()]);
  return store.getState();
}

function failRoutePage(skip, failureCount) {
  let remainingCount = failureCount;
  lta.getOverride = ({ url, params }) =>
    url === 'BusRoutes' && params.$skip === skip && remainingCount-- > 0
      ? { status: 503 }
      : undefined;
}

function countFirstPageRequests() {
  return lta.requests.filter(({ url, params }) => url === 'BusStops' && params.$skip === 0).length;
}

it('goes from empty through syncing to ready', async () => {
  const dataStates = new Set([getDataState(store.getState())]);
  store.subscribe((state) => dataStates.add(getDataState(state)));

  await syncNetwork();

  expect([...dataStates]).toEqual(['empty', 'syncing', 'ready']);
});

it('becomes stale after 7 days', async () => {
  await syncNetwork();

  jest.advanceTimersByTime(7 * DAY_MS + 1);

  expect(getDataState(store.getState())).toBe('stale');
});

it('is failed when the first download fails', async () => {
  failRoutePage(0, Infinity);

  expect(getDataState(await syncNetwork())).toBe('failed');
});

it('follows a page size other than 500', async () => {
  lta.pageSize = 777;

  expect((await syncNetwork()).network.stops).toHaveLength(SNAPSHOT.stopRows.length);
});

it('retries a failed page without starting over', async () => {
  failRoutePage(1_000, 2);

  expect(getDataState(await syncNetwork())).toBe('ready');
  expect(countFirstPageRequests()).toBe(1);
});

it.each([
  ['continues', 0, 1],
  ['restarts', DAY_MS, 2],
])('%s a failed download that is retried %d ms later', async (_outcome, delayMs, expectedCount) => {
  failRoutePage(1_000, 3);
  await syncNetwork();
  jest.advanceTimersByTime(delayMs);

  expect(getDataState(await syncNetwork())).toBe('ready');
  expect(countFirstPageRequests()).toBe(expectedCount);
});

it('retries a page whose connection dropped', async () => {
  lta.getOverride = jest.fn().mockImplementationOnce(() => {
    throw new Error('Connection reset');
  });

  expect(getDataState(await syncNetwork())).toBe('ready');
});

it('stops at the page cap when the pages never end', async () => {
  lta.getOverride = () => ({ status: 200, data: { value: SNAPSHOT.stopRows.slice(0, 1) } });

  expect((await syncNetwork()).failure).toBe('incomplete');
  expect(lta.requests).toHaveLength(MAX_PAGE_COUNT);
});

it.each([
  ['no stops', { stopRows: [] }],
  [
    'a fifth fewer route rows',
    { routeRows: SNAPSHOT.routeRows.slice(0, SNAPSHOT.routeRows.length * 0.8) },
  ],
])('keeps good data when a download has %s', async (_description, truncatedRows) => {
  const { network } = await syncNetwork();
  lta.snapshot = { ...SNAPSHOT, ...truncatedRows };

  const state = await syncNetwork();

  expect(state.failure).toBe('incomplete');
  expect(state.network).toBe(network);
  expect(await fileStorage.listFiles()).toEqual(['network-1.json']);
});

it('uses a download that cannot be stored, and reports the failure', async () => {
  fileStorage.isFull = true;

  const state = await syncNetwork();

  expect(getDataState(state)).toBe('ready');
  expect(state.failure).toBe('storage');
});

it('runs one download at a time', async () => {
  await Promise.all([store.getState().syncNetwork(), syncNetwork()]);

  expect(countFirstPageRequests()).toBe(1);
});
