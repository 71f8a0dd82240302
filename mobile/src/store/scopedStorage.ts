import type { KeyValueStorage } from '../services/services';
import { createSerialQueue } from './serialQueue';

/** The keys under one prefix. Writes run in call order. */
export type ScopedStorage = KeyValueStorage & {
  /**
   * Rejects all later writes, so that a late response cannot restore the data
   * of a signed-out user. Resolves when the earlier writes have finished.
   */
  close: () => Promise<void>;
};

export function createDeviceStorage(storage: KeyValueStorage): ScopedStorage {
  return createScopedStorage(storage, 'device/');
}

export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
): ScopedStorage {
  return createScopedStorage(storage, `user/${userId}/`);
}

function createScopedStorage(
  storage: KeyValueStorage,
  prefix: string,
): ScopedStorage {
  const runInOrder = createSerialQueue();
  let isClosed = false;

  function queueWrite(key: string, write: () => Promise<void>): Promise<void> {
    return isClosed
      ? Promise.reject(new Error(`Cannot write ${prefix}${key}: it is closed.`))
      : runInOrder(write);
  }

  return {
    getItem: key => storage.getItem(prefix + key),
    setItem: (key, value) =>
      queueWrite(key, () => storage.setItem(prefix + key, value)),
    removeItem: key => queueWrite(key, () => storage.removeItem(prefix + key)),
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    close() {
      isClosed = true;
      return runInOrder(async () => {});
    },
  };
}
