import type { KeyValueStorage } from '../../mobile/src/services/services';

/** One process's access to `storage`. After a crash, no write ever completes. */
export function createProcessStorage(storage: KeyValueStorage) {
  let remainingWriteCount = Infinity;
  let notifyCrash = () => {};

  function runWrite(write: () => Promise<void>): Promise<void> {
    if (remainingWriteCount === 0) {
      notifyCrash();
      return new Promise(() => {});
    }
    remainingWriteCount -= 1;
    return write();
  }

  return {
    getItem: key => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    removeItem: key => runWrite(() => storage.removeItem(key)),
    crash() {
      remainingWriteCount = 0;
    },
    /** Resolves when the write after the next `writeCount` ones is attempted. */
    crashAfterWrites(writeCount: number) {
      remainingWriteCount = writeCount;
      return new Promise<void>(resolve => {
        notifyCrash = resolve;
      });
    },
  };
}
