import type { Rate, RateKey, RateSnapshot } from '../rates/rateTypes';
import { getCurrentRates } from '../rates/currentRates';
import type { AlertState } from './alertTypes';
import { getWatchedRates } from './watchedRates';

/** What an enabled alert compares, or would compare if it were enabled now. */
export type AlertStatus = {
  rate: Rate | null;
  /** True when `rate` is published but not yet in effect. */
  isNextRate: boolean;
  baseline: number | null;
  /** Null when no cooldown is running. */
  cooldownEndsAt: string | null;
};

export function getAlertStatus(
  source: RateKey,
  state: AlertState | null,
  snapshots: RateSnapshot[],
  now: Date,
): AlertStatus {
  const rate = getWatchedRates(snapshots, now)[source];
  const effectiveRate = getCurrentRates(snapshots, now)[source];
  const storedBaseline = state?.enabled ? state.baseline : null;
  const isCoolingDown =
    state !== null && state.cooldownEndsAt > now.toISOString();
  return {
    rate,
    isNextRate: rate?.valueDate !== effectiveRate?.valueDate,
    baseline: storedBaseline ?? rate?.value ?? null,
    cooldownEndsAt: isCoolingDown ? state.cooldownEndsAt : null,
  };
}
