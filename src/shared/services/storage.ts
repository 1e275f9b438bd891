export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Text files in one private directory. */
export interface FileStorage {
  listFiles: () => Promise<string[]>;
  readFile: (fileName: string) => Promise<string>;
  /** Creates or overwrites the file. Not atomic: an interrupted write leaves a partial file. */
  writeFile: (fileName: string, contents: string) => Promise<void>;
  /** Atomic. Rejects when `targetName` exists. */
  moveFile: (sourceName: string, targetName: string) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
}
