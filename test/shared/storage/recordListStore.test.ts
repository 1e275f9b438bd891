import { z } from 'zod';
import { createPersistence } from '../../../src/shared/storage/persistence';
import { createRecordListStore } from '../../../src/shared/storage/recordListStore';
import { createFakeKeyValueStorage } from '../../fakes/fakeStorage';

function createTestStore(records) {
  const storage = createFakeKeyValueStorage({ list: JSON.stringify({ version: 1, records }) });
  const onWriteSettled = jest.fn();
  const { getState } = createRecordListStore(
    'list',
    z.object({ id: z.string() }),
    createPersistence(storage, onWriteSettled),
  );
  return {
    storage,
    onWriteSettled,
    getState,
    addRecord: (id) => getState().updateRecords((current) => [...current, { id }]),
    getStoredRecords: () => JSON.parse(storage.items.get('list')).records,
  };
}

it('keeps the stored records when a change comes before loading', async () => {
  const { addRecord, getStoredRecords } = createTestStore([{ id: 'a' }]);

  await addRecord('b');

  expect(getStoredRecords()).toEqual([{ id: 'a' }, { id: 'b' }]);
});

it('applies concurrent changes in order', async () => {
  const { addRecord, getStoredRecords } = createTestStore([]);

  await Promise.all([addRecord('a'), addRecord('b')]);

  expect(getStoredRecords()).toEqual([{ id: 'a' }, { id: 'b' }]);
});

it('loads the records around an unreadable one', async () => {
  const { getState } = createTestStore([{ id: 'a' }, { id: 7 }, { id: 'c' }]);

  await getState().loadRecords();

  expect(getState().records).toEqual([{ id: 'a' }, { id: 'c' }]);
});

it('leaves an unreadable record in storage', async () => {
  const { addRecord, getStoredRecords } = createTestStore([{ id: 7 }]);

  await addRecord('a');

  expect(getStoredRecords()).toContainEqual({ id: 7 });
});

it('copies an unreadable document aside before replacing it', async () => {
  const { storage, addRecord } = createTestStore([]);
  storage.items.set('list', '{"version":1,"rec');

  await addRecord('a');

  expect(storage.items.get('list.unreadable')).toBe('{"version":1,"rec');
});

it('writes nothing when the stored list cannot be read', async () => {
  const { storage, addRecord, getStoredRecords } = createTestStore([{ id: 'a' }]);
  storage.unreadableKeys.add('list');

  await addRecord('b');

  expect(getStoredRecords()).toEqual([{ id: 'a' }]);
});

it('reports a failed write and does not apply it', async () => {
  const { storage, addRecord, getState, onWriteSettled } = createTestStore([]);
  storage.isFull = true;

  expect(await addRecord('a')).toBe(false);
  expect(onWriteSettled).toHaveBeenCalledWith(false);
  expect(getState().records).toEqual([]);
});

it('clears the list and its unreadable copy, even when storage is full', async () => {
  const { storage, getState } = createTestStore([{ id: 'a' }]);
  storage.items.set('list.unreadable', 'text');
  storage.isFull = true;

  await getState().clearRecords();

  expect(storage.items.size).toBe(0);
});
