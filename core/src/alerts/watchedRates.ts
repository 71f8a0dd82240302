import { getCurrentRates, getNextRate } from '../rates/currentRates';
import type { CurrentRates, RateSnapshot } from '../rates/rateTypes';

/**
 * Returns the rates that alerts compare. A BCV alert fires on publication, so
 * a published next rate replaces the effective one. The average is the one in
 * effect, because tomorrow's P2P price is unknown.
 */
export function getWatchedRates(
  snapshots: RateSnapshot[],
  now: Date,
): CurrentRates {
  const rates = getCurrentRates(snapshots, now);
  return {
    ...rates,
    BCV_USD: getNextRate(snapshots, 'BCV_USD', now) ?? rates.BCV_USD,
    BCV_EUR: getNextRate(snapshots, 'BCV_EUR', now) ?? rates.BCV_EUR,
  };
}
