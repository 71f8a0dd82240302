import type { Unsubscribe } from '../services/services';

export type Observable<Value> = {
  getValue: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
};

export type MutableObservable<Value> = Observable<Value> & {
  setValue: (value: Value) => void;
};

export function createObservable<Value>(
  initialValue: Value,
): MutableObservable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        [...listeners].forEach(listener => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
