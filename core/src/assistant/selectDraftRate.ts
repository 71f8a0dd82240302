import type { CurrentRates, Rate } from '../rates/rateTypes';
import { getCaracasDay, type Instant } from '../time/caracasTime';

/**
 * Selects the rate at which an unsaved draft is shown and confirmed: the newer
 * of `draftRate` and the phone's, whose cache can be minutes behind the server.
 */
export function selectDraftRate(
  draftRate: Rate,
  draftedAt: Instant,
  rates: CurrentRates,
  now: Date,
): Rate {
  const currentRate = rates[draftRate.key];
  if (currentRate !== null && !isOlderRate(currentRate, draftRate)) {
    return currentRate;
  }
  const isFromEarlierDay = getCaracasDay(draftedAt) < getCaracasDay(now);
  return { ...draftRate, isStale: draftRate.isStale || isFromEarlierDay };
}

function isOlderRate(rate: Rate, other: Rate): boolean {
  return rate.valueDate === other.valueDate
    ? rate.fetchedAt < other.fetchedAt
    : rate.valueDate < other.valueDate;
}
