import type { KeyValueStorage } from '../services/services';
import { createObservable, type Observable } from './observable';
import { createSerialQueue } from './serialQueue';
import {
  readStoredValue,
  writeStoredValue,
  type StoredFormat,
} from './versionedStorage';

export type StoredState<Value> = {
  /** `defaultValue` until the status is `loaded`. */
  value: Value;
  status: 'loading' | 'loaded' | 'failed';
};

export type StoredValue<Value> = Observable<StoredState<Value>> & {
  /** Reads storage unless that has succeeded before. Never rejects. */
  load: () => Promise<void>;
  /** Publishes the new value once it is stored. Rejects if storage fails. */
  update: (getNextValue: (value: Value) => Value) => Promise<void>;
};

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  format: StoredFormat<Value>,
): StoredValue<Value> {
  const runInOrder = createSerialQueue();
  const state = createObservable<StoredState<Value>>({
    value: format.defaultValue,
    status: 'loading',
  });

  async function readValue(): Promise<Value> {
    if (state.getValue().status !== 'loaded') {
      const value = await readStoredValue(storage, format);
      state.setValue({ value, status: 'loaded' });
    }
    return state.getValue().value;
  }

  return {
    getValue: state.getValue,
    subscribe: state.subscribe,
    load: () =>
      runInOrder(async () => {
        await readValue().catch(() =>
          state.setValue({ value: format.defaultValue, status: 'failed' }),
        );
      }),
    update: getNextValue =>
      runInOrder(async () => {
        const value = getNextValue(await readValue());
        await writeStoredValue(storage, format, value);
        state.setValue({ value, status: 'loaded' });
      }),
  };
}

export type StoredValueRegistry = <Value>(
  format: StoredFormat<Value>,
) => StoredValue<Value>;

/** Returns a function that gives every reader of a key the same StoredValue. */
export function createStoredValueRegistry(
  storage: KeyValueStorage,
): StoredValueRegistry {
  const storedValues = new Map<string, unknown>();
  return <Value>(format: StoredFormat<Value>) => {
    if (!storedValues.has(format.key)) {
      storedValues.set(format.key, createStoredValue(storage, format));
    }
    return storedValues.get(format.key) as StoredValue<Value>;
  };
}
