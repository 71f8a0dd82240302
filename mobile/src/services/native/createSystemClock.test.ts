import { createFakeAppStateService } from '../../../../dev/fakes/createFakeAppStateService';
import { createSystemClock } from './createSystemClock';

function subscribeToClock() {
  const appState = createFakeAppStateService();
  const listener = jest.fn();
  const unsubscribe = createSystemClock(appState).subscribe(listener);
  return { appState, listener, unsubscribe };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:45Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  [14_999, 0],
  [15_000, 1],
  [135_000, 3],
])('%i ms after 12:00:45 the tick count is %i', (elapsedMs, expected) => {
  const { listener } = subscribeToClock();
  jest.advanceTimersByTime(elapsedMs);
  expect(listener).toHaveBeenCalledTimes(expected);
});

test('a return to the foreground ticks once and leaves one timer', () => {
  const { appState, listener } = subscribeToClock();
  appState.setStatus('background');
  appState.setStatus('active');
  expect(listener).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(1);
});

test('unsubscribe stops the ticks', () => {
  const { appState, listener, unsubscribe } = subscribeToClock();
  unsubscribe();
  appState.setStatus('background');
  appState.setStatus('active');
  jest.advanceTimersByTime(120_000);
  expect(listener).not.toHaveBeenCalled();
});
