import { useAppData } from './useAppData';
import { useObservable } from './useObservable';

/** The time of the last minute tick. A write uses `clock.getNow()` instead. */
export function useNow(): Date {
  return useObservable(useAppData().deviceStatus.now);
}
