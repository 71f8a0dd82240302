import { useEffect, useState } from 'react';
import type { Clock } from '../../services/services';
import {
  applyAppStatus,
  applyUnlock,
  createLockState,
  type LockState,
  type Timestamp,
} from '../../store/lockState';
import { useServices } from '../useServices';

// React Native provides this global but publishes no type for it.
declare const performance: { now: () => number };

/** Starts locked, and stays unlocked while `isLockOff` is true. */
export function useLockState(
  isLockOff: boolean,
): LockState & { unlock: () => void } {
  const { appState, clock } = useServices();
  const [state, setState] = useState(() =>
    createLockState(appState.getStatus()),
  );

  // appStatus and isLocked change in one update, so a resume never renders an uncovered frame.
  useEffect(() => {
    function handleStatusChange(): void {
      const appStatus = appState.getStatus();
      const now = getTimestamp(clock);
      setState(current => applyAppStatus(current, appStatus, now));
    }
    handleStatusChange();
    return appState.subscribe(handleStatusChange);
  }, [appState, clock]);

  function unlock(): void {
    const now = getTimestamp(clock);
    setState(current => applyUnlock(current, now));
  }

  if (isLockOff && state.isLocked) {
    unlock();
  }
  return { ...state, unlock };
}

function getTimestamp(clock: Clock): Timestamp {
  return { wallMs: clock.getNow().getTime(), monotonicMs: performance.now() };
}
