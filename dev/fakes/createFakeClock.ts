import type { Instant } from '@morocota/core';
import type { Clock } from '../../mobile/src/services/services';
import { createObservable } from './createObservable';

export type FakeClock = Clock & {
  setNow: (instant: Instant) => void;
  /** A negative `durationMs` moves the clock back. */
  advance: (durationMs: number) => void;
};

/** Stays at `startTime` until it is moved. Each move notifies the subscribers. */
export function createFakeClock(startTime: Instant): FakeClock {
  const timeMs = createObservable(new Date(startTime).getTime());
  return {
    getNow: () => new Date(timeMs.get()),
    subscribe: listener => timeMs.subscribe(() => listener()),
    setNow: instant => timeMs.set(new Date(instant).getTime()),
    advance: durationMs => timeMs.set(timeMs.get() + durationMs),
  };
}
