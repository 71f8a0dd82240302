import {
  countDaysBetween,
  DAY_MS,
  getCaracasDay,
  type Close,
  type RateSnapshot,
} from '@morocota/core';

/** Catches separator faults. A real P2P move of 22% in a day has occurred. */
export const MAX_CHANGE_FACTOR = 2;
/** BCV has published up to five days ahead. */
export const MAX_LEAD_DAYS = 14;

export function isImplausibleChange(
  previousValue: number,
  value: number,
): boolean {
  return (
    Math.max(previousValue, value) >=
    Math.min(previousValue, value) * MAX_CHANGE_FACTOR
  );
}

export function exceedsMaxLead(valueDate: string, now: Date): boolean {
  return countDaysBetween(getCaracasDay(now), valueDate) > MAX_LEAD_DAYS;
}

/** Returns why `reading` must not be stored, or null if it is plausible. */
export function getRejectionReason(
  { source, valueDate, valueBs }: Close,
  snapshots: RateSnapshot[],
  now: Date,
): string | null {
  if (!Number.isFinite(valueBs) || valueBs <= 0) {
    return `valueBs ${valueBs} is not finite and positive.`;
  }
  if (exceedsMaxLead(valueDate, now)) {
    return `valueDate ${valueDate} is more than ${MAX_LEAD_DAYS} days ahead.`;
  }
  // A stale snapshot is no baseline, so this check cannot block a source permanently.
  const [baseline] = snapshots
    .filter(snapshot => snapshot.source === source)
    .filter(({ fetchedAt }) => now.getTime() - Date.parse(fetchedAt) <= DAY_MS)
    .sort((first, second) => second.fetchedAt.localeCompare(first.fetchedAt));
  return baseline && isImplausibleChange(baseline.valueBs, valueBs)
    ? `valueBs ${valueBs} differs from the last good value ${baseline.valueBs} by a factor of ${MAX_CHANGE_FACTOR} or more.`
    : null;
}
