import type { KeyValueStorage } from '../services/storage';

/** What a store needs to keep the rider's data. */
export interface Persistence {
  storage: KeyValueStorage;
  /** Runs `write` and resolves to whether it succeeded. A failure is reported to the rider. */
  attemptWrite: (write: () => Promise<unknown>) => Promise<boolean>;
}

export function createPersistence(
  storage: KeyValueStorage,
  onWriteSettled: (isStored: boolean) => void,
): Persistence {
  return {
    storage,
    async attemptWrite(write) {
      const isStored = await write().then(
        () => true,
        () => false,
      );
      onWriteSettled(isStored);
      return isStored;
    },
  };
}
