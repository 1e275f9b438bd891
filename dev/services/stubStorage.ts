import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FileStorage, KeyValueStorage } from '../../src/shared/services/storage';
import { useDevState } from '../devState';

const FILE_KEY_PREFIX = 'file:';

async function writeItem(key: string, value: string): Promise<void> {
  if (useDevState.getState().storage === 'full') throw new Error(`No space left to write ${key}`);
  await AsyncStorage.setItem(key, value);
}

async function readFile(fileName: string): Promise<string> {
  const contents = await AsyncStorage.getItem(FILE_KEY_PREFIX + fileName);
  if (contents === null) throw new Error(`File ${fileName} does not exist`);
  return contents;
}

export const stubKeyValueStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: writeItem,
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/** Keeps files in AsyncStorage, because expo-file-system does not run in a browser. */
export const stubFileStorage: FileStorage = {
  async listFiles() {
    const keys = await AsyncStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(FILE_KEY_PREFIX))
      .map((key) => key.slice(FILE_KEY_PREFIX.length));
  },
  readFile,
  writeFile: (fileName, contents) => writeItem(FILE_KEY_PREFIX + fileName, contents),
  async moveFile(sourceName, targetName) {
    // The source is removed first, because a browser's quota has no room for a third copy.
    const contents = await readFile(sourceName);
    await AsyncStorage.removeItem(FILE_KEY_PREFIX + sourceName);
    await writeItem(FILE_KEY_PREFIX + targetName, contents);
  },
  deleteFile: (fileName) => AsyncStorage.removeItem(FILE_KEY_PREFIX + fileName),
};
