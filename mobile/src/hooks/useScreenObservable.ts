import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { Observable } from '../store/observable';

// Long enough for the focused screen to show the change first.
const HIDDEN_SCREEN_DELAY_MS = 300;

/**
 * Like `useObservable`, but a screen that is not focused renders a change after
 * a delay, or as soon as it gains focus. Every render reads the current value.
 */
export function useScreenObservable<Value>(
  observable: Observable<Value>,
): Value {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromValue = observable.subscribe(() => {
        clearTimeout(timer);
        if (navigation === undefined || navigation.isFocused()) {
          onChange();
        } else {
          timer = setTimeout(onChange, HIDDEN_SCREEN_DELAY_MS);
        }
      });
      return () => {
        clearTimeout(timer);
        unsubscribeFromFocus?.();
        unsubscribeFromValue();
      };
    },
    [observable, navigation],
  );
  return useSyncExternalStore(subscribe, observable.getValue);
}
