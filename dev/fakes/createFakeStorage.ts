import type { KeyValueStorage } from '../../mobile/src/services/services';

export type FakeStorage = KeyValueStorage & {
  /** While true, `setItem` rejects as on a full disk. */
  setIsFull: (isFull: boolean) => void;
};

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  let isFull = false;
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      if (isFull) {
        throw new Error(`Storage is full; cannot write ${key}.`);
      }
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    setIsFull: nextIsFull => {
      isFull = nextIsFull;
    },
  };
}
