import type { KeyValueStorage } from '../services/types';

/** Device storage with synchronous reads, so that a persisted store has its data when created. */
export interface PreloadedStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Removes every entry and ignores later writes. */
  destroy(): Promise<void>;
}

export async function preloadStorage(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<PreloadedStorage> {
  const values = new Map<string, string | null>();
  // Unreadable storage must not block start-up: a store without its entry has the initial state.
  const allKeys = await storage.getAllKeys().catch(() => []);
  const storedKeys = allKeys.filter(key => key.startsWith(keyPrefix));
  await Promise.allSettled(
    storedKeys.map(async key => values.set(key, await storage.getItem(key))),
  );

  let isDestroyed = false;
  let lastWrite = Promise.resolve();

  // Writes run in order, so that an earlier value cannot overwrite a later one.
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  return {
    getItem: key => values.get(keyPrefix + key) ?? null,

    async setItem(key, value) {
      if (!isDestroyed) {
        values.set(keyPrefix + key, value);
        await enqueueWrite(() => storage.setItem(keyPrefix + key, value));
      }
    },

    removeItem(key) {
      values.delete(keyPrefix + key);
      return enqueueWrite(() => storage.removeItem(keyPrefix + key));
    },

    destroy() {
      isDestroyed = true;
      const keys = new Set([...storedKeys, ...values.keys()]);
      values.clear();
      return enqueueWrite(async () => {
        await Promise.all([...keys].map(key => storage.removeItem(key)));
      });
    },
  };
}
