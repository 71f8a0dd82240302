import type { RateKey, RateSnapshot } from '../rates/rateTypes';
import { getCaracasDay } from '../time/caracasTime';
import type { AlertState } from './alertTypes';
import { getWatchedRate, type WatchedRate } from './watchedRate';

/** What an enabled alert compares, or would compare if it were enabled now. */
export type AlertStatus = {
  rate: WatchedRate | null;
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
  const rate = getWatchedRate(snapshots, source, now);
  const storedBaseline = state?.enabled ? state.baseline : null;
  const isCoolingDown =
    state !== null && state.cooldownEndsAt > now.toISOString();
  return {
    rate,
    isNextRate: rate !== null && rate.startDay > getCaracasDay(now),
    baseline: storedBaseline ?? rate?.value ?? null,
    cooldownEndsAt: isCoolingDown ? state.cooldownEndsAt : null,
  };
}
