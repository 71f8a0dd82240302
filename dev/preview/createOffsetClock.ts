import type { Clock } from '../../mobile/src/services/services';
import type { FakeClock } from '../fakes/createFakeClock';
import { createObservable } from '../fakes/createObservable';

/** Runs with `systemClock` and can be moved ahead of it or behind it. */
export function createOffsetClock(systemClock: Clock): FakeClock {
  const offsetMs = createObservable(0);
  systemClock.subscribe(() => offsetMs.set(offsetMs.get()));
  return {
    getNow: () => new Date(Date.now() + offsetMs.get()),
    subscribe: listener => offsetMs.subscribe(() => listener()),
    setNow: instant => offsetMs.set(new Date(instant).getTime() - Date.now()),
    advance: durationMs => offsetMs.set(offsetMs.get() + durationMs),
  };
}
