import { getCurrentRates, getNextRate } from '../rates/currentRates';
import type { Rate, RateKey, RateSnapshot } from '../rates/rateTypes';
import { addDays, getCaracasDay } from '../time/caracasTime';

export type WatchedRate = Rate & {
  /** The day from which the app applies it: Saturday, for Monday's value date. */
  startDay: string;
};

/**
 * Returns the rate that the alert of `rateKey` compares. A BCV alert fires on
 * publication, so a published next rate replaces the effective one. The average
 * is the one in effect, because tomorrow's P2P price is unknown.
 */
export function getWatchedRate(
  snapshots: RateSnapshot[],
  rateKey: RateKey,
  now: Date,
): WatchedRate | null {
  const rate = getCurrentRates(snapshots, now)[rateKey];
  if (rate === null) {
    return null;
  }
  const nextRate =
    rateKey === 'AVG' ? null : getNextRate(snapshots, rateKey, now);
  if (nextRate !== null) {
    return { ...nextRate, startDay: addDays(rate.valueDate, 1) };
  }
  const today = getCaracasDay(now);
  return { ...rate, startDay: rate.valueDate < today ? rate.valueDate : today };
}
