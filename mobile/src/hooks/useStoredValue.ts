import { useCallback, useContext, useEffect } from 'react';
import { UserDataContext } from '../store/appData';
import type { StoredValue } from '../store/storedValue';
import type { StoredFormat } from '../store/versionedStorage';
import { useAppData } from './useAppData';
import { useObservable } from './useObservable';

export type StoredValueDefinition<Value> = StoredFormat<Value> & {
  /** Sign-out removes a `user` value and keeps a `device` value. */
  scope: 'device' | 'user';
};

type StoredValueResult<Value> = {
  /** `defaultValue` while loading, and if storage cannot be read. */
  value: Value;
  isLoading: boolean;
  /** Storage could not be read; `reload` tries again. */
  hasFailed: boolean;
  reload: () => Promise<void>;
  /** Resolves once the value is stored. Rejects if storage fails. */
  setValue: (value: Value) => Promise<void>;
  updateValue: StoredValue<Value>['update'];
};

/** A JSON value in storage, shared by every component that uses its key. */
export function useStoredValue<Value>(
  definition: StoredValueDefinition<Value>,
): StoredValueResult<Value> {
  const appData = useAppData();
  const userData = useContext(UserDataContext);
  const owner = definition.scope === 'device' ? appData : userData;
  if (owner === null) {
    throw new Error(`Key ${definition.key} requires a signed-in session.`);
  }
  const storedValue = owner.getStoredValue(definition);
  const { value, status } = useObservable(storedValue);
  useEffect(() => {
    storedValue.load();
  }, [storedValue]);
  const setValue = useCallback(
    (nextValue: Value) => storedValue.update(() => nextValue),
    [storedValue],
  );
  return {
    value,
    isLoading: status === 'loading',
    hasFailed: status === 'failed',
    reload: storedValue.load,
    setValue,
    updateValue: storedValue.update,
  };
}
