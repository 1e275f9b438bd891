function assertWritable(storage) {
  if (storage.isFull) throw new Error('No space left on device');
}

export function createFakeKeyValueStorage(initialItems = {}) {
  const items = new Map<string, string>(Object.entries(initialItems));
  const storage = {
    items,
    isFull: false,
    unreadableKeys: new Set<string>(),
    async getItem(key) {
      if (storage.unreadableKeys.has(key)) throw new Error(`I/O error reading ${key}`);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      assertWritable(storage);
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
  return storage;
}

export function createFakeFileStorage(initialFiles = {}) {
  const files = new Map<string, string>(Object.entries(initialFiles));
  const storage = {
    files,
    isFull: false,
    listFiles: async () => [...files.keys()],
    readFile: async (fileName) => files.get(fileName),
    async writeFile(fileName, contents) {
      // A failed write leaves a partial file, as on a phone.
      files.set(fileName, contents.slice(0, contents.length / 2));
      assertWritable(storage);
      files.set(fileName, contents);
    },
    async moveFile(sourceName, targetName) {
      if (files.has(targetName)) throw new Error(`${targetName} already exists`);
      files.set(targetName, files.get(sourceName));
      files.delete(sourceName);
    },
    async deleteFile(fileName) {
      files.delete(fileName);
    },
  };
  return storage;
}
