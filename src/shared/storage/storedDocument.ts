import pLimit from 'p-limit';
import type { z } from 'zod';
import type { KeyValueStorage } from '../services/storage';
import { parseJson } from '../utils/parseJson';

interface StoredDocumentOptions<Document> {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<Document>;
  emptyDocument: Document;
}

/** Every method rejects when the storage fails, and leaves the stored document as it was. */
export interface StoredDocument<Document> {
  read: () => Promise<Document>;
  update: (applyChange: (document: Document) => Document) => Promise<Document>;
  clear: () => Promise<void>;
}

/**
 * One JSON document in key-value storage. Operations run one at a time and each update starts from
 * the stored value, so a write can never replace data that has not been loaded.
 */
export function createStoredDocument<Document>(
  options: StoredDocumentOptions<Document>,
): StoredDocument<Document> {
  const { storage, key, schema, emptyDocument } = options;
  const backupKey = `${key}.unreadable`;
  const runExclusive = pLimit(1);

  async function readDocument(): Promise<Document> {
    const storedText = await storage.getItem(key);
    if (storedText === null) return emptyDocument;
    const document = parseJson(storedText, schema);
    // The next update overwrites `key`, so unreadable text is copied aside first.
    if (document === null) await storage.setItem(backupKey, storedText);
    return document ?? emptyDocument;
  }

  return {
    read: () => runExclusive(readDocument),
    update: (applyChange) =>
      runExclusive(async () => {
        const document = applyChange(await readDocument());
        await storage.setItem(key, JSON.stringify(document));
        return document;
      }),
    clear: () =>
      runExclusive(async () => {
        await storage.removeItem(backupKey);
        await storage.removeItem(key);
      }),
  };
}
