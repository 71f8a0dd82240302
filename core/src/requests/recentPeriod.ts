import {
  DAY_MS,
  getCaracasMonthStart,
  toCaracasMoment,
} from '../time/caracasTime';

// Keeps recent clients available during the first days of a month.
const MIN_PERIOD_MS = 14 * DAY_MS;

/** Returns the ISO instant from which paid requests are cached on the phone. */
export function getRecentPeriodStart(now: Date): string {
  const monthStart = getCaracasMonthStart(now);
  const minPeriodStart = toCaracasMoment(
    new Date(now.getTime() - MIN_PERIOD_MS),
  )
    .startOf('day')
    .toISOString();
  return monthStart < minPeriodStart ? monthStart : minPeriodStart;
}
