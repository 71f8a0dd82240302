import { useAppData } from './useAppData';
import { useObservable } from './useObservable';

/** The operating system's report, which can be wrong: still attempt requests. */
export function useIsOnline(): boolean {
  return useObservable(useAppData().deviceStatus.isOnline);
}
