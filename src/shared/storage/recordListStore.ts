import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Persistence } from './persistence';
import { createStoredDocument } from './storedDocument';

const documentSchema = z.object({ version: z.literal(1), records: z.array(z.unknown()) });

/** A change is stored before it is applied to `records`, and resolves to whether it was stored. */
export interface RecordListState<Item> {
  records: readonly Item[];
  loadStatus: 'loading' | 'ready' | 'failed';
  loadRecords: () => Promise<void>;
  updateRecords: (applyChange: (records: readonly Item[]) => readonly Item[]) => Promise<boolean>;
  updateRecord: (id: string, applyChange: (record: Item) => Item) => Promise<boolean>;
  deleteRecord: (id: string) => Promise<boolean>;
  clearRecords: () => Promise<boolean>;
}

/** A stored list. Records that fail `recordSchema` are left out of the state but stay in storage. */
export function createRecordListStore<Item extends { id: string }>(
  key: string,
  recordSchema: z.ZodType<Item>,
  { storage, attemptWrite }: Persistence,
): StoreApi<RecordListState<Item>> {
  const storedDocument = createStoredDocument({
    storage,
    key,
    schema: documentSchema,
    emptyDocument: { version: 1, records: [] },
  });

  function parseRecords(records: readonly unknown[]): Item[] {
    return records.flatMap((record) => recordSchema.safeParse(record).data ?? []);
  }

  function isUnreadable(record: unknown): boolean {
    return !recordSchema.safeParse(record).success;
  }

  return createStore((set, get) => ({
    records: [],
    loadStatus: 'loading',

    async loadRecords() {
      try {
        const { records } = await storedDocument.read();
        set({ records: parseRecords(records), loadStatus: 'ready' });
      } catch {
        set({ loadStatus: 'failed' });
      }
    },

    updateRecords: (applyChange) =>
      attemptWrite(async () => {
        const document = await storedDocument.update(({ version, records }) => ({
          version,
          records: [...applyChange(parseRecords(records)), ...records.filter(isUnreadable)],
        }));
        set({ records: parseRecords(document.records), loadStatus: 'ready' });
      }),

    updateRecord: (id, applyChange) =>
      get().updateRecords((records) =>
        records.map((record) => (record.id === id ? applyChange(record) : record)),
      ),

    deleteRecord: (id) =>
      get().updateRecords((records) => records.filter((record) => record.id !== id)),

    clearRecords: () =>
      attemptWrite(async () => {
        await storedDocument.clear();
        set({ records: [], loadStatus: 'ready' });
      }),
  }));
}
