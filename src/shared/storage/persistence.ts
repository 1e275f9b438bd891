import type { KeyValueStorage } from '../services/storage';

/** What a store needs to keep the rider's data. */
export interface Persistence {
  storage: KeyValueStorage;
  /** Runs `write` and resolves to whether it succeeded. A failure is reported to the rider. */
  attemptWrite: (write: () => Promise<unknown>) => Promise<boolean>;
}

export function createPersistence(storage: KeyValueStorage, onWriteError: () => void): Persistence {
  return {
    storage,
    async attemptWrite(write) {
      try {
        await write();
        return true;
      } catch {
        onWriteError();
        return false;
      }
    },
  };
}
