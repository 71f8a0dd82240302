import { RATE_DECIMALS } from '../money/arithmetic';
import { HOUR_MS } from '../time/caracasTime';
import type { AlertSetting, AlertState } from './alertTypes';
import { getTriggerValues } from './triggerValues';

const COOLDOWN_MS = 6 * HOUR_MS;
// A past instant instead of null, because a range filter never matches null.
const NO_COOLDOWN = new Date(0).toISOString();

/**
 * Returns `state` after its setting changed. Enabling takes `currentValue` as
 * the baseline, a new threshold keeps the baseline, and no change ends a cooldown.
 */
export function applyAlertSetting(
  state: AlertState | null,
  { userId, source, enabled, thresholdPct }: AlertSetting,
  currentValue: number | null,
): AlertState {
  const nextState: AlertState = {
    baseline: null,
    baselineVersion: 0,
    upperValue: null,
    lowerValue: null,
    cooldownEndsAt: NO_COOLDOWN,
    ...state,
    userId,
    source,
    enabled,
    thresholdPct,
  };
  return enabled && !state?.enabled
    ? applyBaseline(nextState, currentValue)
    : updateTriggerValues(nextState);
}

/** Returns `state` after `value` was notified at `notifiedAt`. */
export function applyNotifiedValue(
  state: AlertState,
  value: number,
  notifiedAt: string,
): AlertState {
  const cooldownEnd = new Date(Date.parse(notifiedAt) + COOLDOWN_MS);
  return {
    ...applyBaseline(state, value),
    cooldownEndsAt: cooldownEnd.toISOString(),
  };
}

export function applyBaseline(
  state: AlertState,
  baseline: number | null,
): AlertState {
  return updateTriggerValues({
    ...state,
    baseline,
    baselineVersion: state.baselineVersion + 1,
  });
}

function updateTriggerValues(state: AlertState): AlertState {
  const { baseline, thresholdPct } = state;
  const triggerValues =
    baseline === null
      ? { upperValue: null, lowerValue: null }
      : getTriggerValues(baseline, thresholdPct, RATE_DECIMALS);
  return { ...state, ...triggerValues };
}
