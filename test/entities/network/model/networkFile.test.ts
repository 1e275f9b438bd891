import {
  readNetworkFile,
  writeNetworkFile,
} from '../../../../src/entities/network/model/networkFile';
import { encodeNetwork } from '../../../../src/entities/network/model/networkFormat';
import { createFakeFileStorage } from '../../../fakes/fakeStorage';
import { SAMPLE_NETWORK } from '../../../fakes/sampleNetwork';

const { stops, routes } = SAMPLE_NETWORK;
const OLD_DATA = { stops, routes, syncedAtMs: 1 };
const NEW_DATA = { stops, routes: routes.slice(1), syncedAtMs: 2 };

function createStorage(contents = encodeNetwork(OLD_DATA)) {
  return createFakeFileStorage({ 'network-9.json': contents });
}

it('leaves only the new file after a write', async () => {
  const storage = createStorage();

  await writeNetworkFile(storage, NEW_DATA);

  expect(await storage.listFiles()).toEqual(['network-10.json']);
  expect(await readNetworkFile(storage)).toEqual(NEW_DATA);
});

it('leaves the old data whole when a write stops half way', async () => {
  const storage = createStorage();
  storage.isFull = true;

  await expect(writeNetworkFile(storage, NEW_DATA)).rejects.toThrow();

  expect(await readNetworkFile(storage)).toEqual(OLD_DATA);
});

it.each([
  ['moveFile', OLD_DATA],
  ['deleteFile', NEW_DATA],
])('leaves whole data when the app is killed before %s', async (operation, expectedData) => {
  const storage = createStorage();
  storage[operation] = () => Promise.reject(new Error('Killed'));

  await expect(writeNetworkFile(storage, NEW_DATA)).rejects.toThrow();

  expect(await readNetworkFile(storage)).toEqual(expectedData);
});

it.each([
  ['is truncated', encodeNetwork(OLD_DATA).slice(0, -9)],
  ['has an unknown version', encodeNetwork(OLD_DATA).replace('"version":1', '"version":2')],
  ['has a malformed stop', encodeNetwork(OLD_DATA).replace('1.29685', 'null')],
  ['has a route through an unknown stop', encodeNetwork({ ...OLD_DATA, stops: stops.slice(1) })],
])('reads no data from a file that %s', async (_description, contents) => {
  expect(await readNetworkFile(createStorage(contents))).toBeNull();
});
