import { applyAppStatus, applyUnlock, createLockState } from './lockState';

function createTimestamp(wallMs, monotonicMs = wallMs) {
  return { wallMs, monotonicMs };
}

const START = createTimestamp(0);
const UNLOCKED = applyUnlock(createLockState('active'), START);
const IN_BACKGROUND = applyAppStatus(UNLOCKED, 'background', START);

function isLockedOnResume(state, now) {
  return applyAppStatus(state, 'active', now).isLocked;
}

test.each([
  ['59.999 s in the background', 59_999, 59_999, false],
  ['60 s in the background', 60_000, 60_000, true],
  ['60 s of device sleep', 60_000, 500, true],
  ['a clock set before the background time', -1, 5000, true],
  ['a clock set back into the timeout', 30_000, 600_000, true],
])(
  'after %s (%i ms, %i ms monotonic) isLocked is %s',
  (_, wallMs, monotonicMs, expected) => {
    expect(
      isLockedOnResume(IN_BACKGROUND, createTimestamp(wallMs, monotonicMs)),
    ).toBe(expected);
  },
);

test('time spent inactive does not lock', () => {
  const state = applyAppStatus(UNLOCKED, 'inactive', START);
  expect(isLockedOnResume(state, createTimestamp(120_000))).toBe(false);
});

test('a repeated background event does not restart the timeout', () => {
  const now = createTimestamp(120_000);
  const state = applyAppStatus(IN_BACKGROUND, 'background', now);
  expect(isLockedOnResume(state, now)).toBe(true);
});

test('a short background period does not unlock a locked app', () => {
  const state = applyAppStatus(createLockState('active'), 'background', START);
  expect(isLockedOnResume(state, createTimestamp(1000))).toBe(true);
});

test.each([
  [91_000, false],
  [150_000, true],
])(
  'after an unlock in the background at 90 s, a resume at %i ms gives isLocked %s',
  (resumeMs, expected) => {
    const state = applyUnlock(IN_BACKGROUND, createTimestamp(90_000));
    expect(isLockedOnResume(state, createTimestamp(resumeMs))).toBe(expected);
  },
);
