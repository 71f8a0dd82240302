import type { AppStatus } from '../services/services';

export type Timestamp = { wallMs: number; monotonicMs: number };

export type LockState = {
  isLocked: boolean;
  /** False from launch until the first unlock. */
  hasBeenUnlocked: boolean;
  appStatus: AppStatus;
  lastBackgroundAt: Timestamp | null;
};

const BACKGROUND_TIMEOUT_MS = 60_000;

export function createLockState(appStatus: AppStatus): LockState {
  return {
    isLocked: true,
    hasBeenUnlocked: false,
    appStatus,
    lastBackgroundAt: null,
  };
}

export function applyAppStatus(
  state: LockState,
  appStatus: AppStatus,
  now: Timestamp,
): LockState {
  const { isLocked, lastBackgroundAt } = state;
  switch (appStatus) {
    // Face ID and other system dialogs cause this status, so it starts no timeout.
    case 'inactive':
      return { ...state, appStatus };
    case 'background':
      return { ...state, appStatus, lastBackgroundAt: lastBackgroundAt ?? now };
    case 'active':
      return {
        ...state,
        appStatus,
        isLocked: isLocked || hasTimedOut(lastBackgroundAt, now),
        lastBackgroundAt: null,
      };
  }
}

export function applyUnlock(state: LockState, now: Timestamp): LockState {
  return {
    ...state,
    isLocked: false,
    hasBeenUnlocked: true,
    // Android's passcode prompt backgrounds the app; that time must not lock it again.
    lastBackgroundAt: state.lastBackgroundAt && now,
  };
}

/** The user can set the wall clock, and the monotonic clock stops while the phone sleeps. */
function hasTimedOut(start: Timestamp | null, now: Timestamp): boolean {
  if (start === null) {
    return false;
  }
  const wallElapsedMs = now.wallMs - start.wallMs;
  const monotonicElapsedMs = now.monotonicMs - start.monotonicMs;
  return (
    wallElapsedMs < 0 ||
    Math.max(wallElapsedMs, monotonicElapsedMs) >= BACKGROUND_TIMEOUT_MS
  );
}
