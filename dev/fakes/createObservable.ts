import type { Unsubscribe } from '../../mobile/src/services/services';

export type Observable<Value> = {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
};

export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> {
  let value = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    get: () => value,
    set: nextValue => {
      value = nextValue;
      [...listeners].forEach(listener => listener(nextValue));
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
