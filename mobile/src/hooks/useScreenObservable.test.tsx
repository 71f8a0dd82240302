import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { createObservable } from '../store/observable';
import { useScreenObservable } from './useScreenObservable';

jest.useFakeTimers();

/** Renders the hook in a screen, and then changes its value from `old` to `new`. */
function renderChangedValue(isInitiallyFocused) {
  const observable = createObservable('old');
  const isFocused = createObservable(isInitiallyFocused);
  const navigation = {
    isFocused: isFocused.getValue,
    addListener: (_event, listener) => isFocused.subscribe(listener),
  };
  const { result } = renderHook(() => useScreenObservable(observable), {
    wrapper: ({ children }) => (
      <NavigationContext value={navigation}>{children}</NavigationContext>
    ),
  });
  act(() => observable.setValue('new'));
  return { result, focusScreen: () => isFocused.setValue(true) };
}

test('a focused screen renders a change at once', () => {
  expect(renderChangedValue(true).result.current).toBe('new');
});

test('a hidden screen renders a change only after the delay', () => {
  const { result } = renderChangedValue(false);
  expect(result.current).toBe('old');

  act(() => jest.runOnlyPendingTimers());

  expect(result.current).toBe('new');
});

test('a hidden screen renders a change as soon as it gains focus', () => {
  const { result, focusScreen } = renderChangedValue(false);

  act(focusScreen);

  expect(result.current).toBe('new');
});
