import moment, { type Moment } from 'moment';

/** An instant as a Date or ISO 8601 string. */
export type Instant = Date | string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CARACAS_OFFSET_MINUTES = -240;
const DAY_FORMAT = 'YYYY-MM-DD';

export function toCaracasMoment(instant: Instant): Moment {
  return moment.utc(new Date(instant)).utcOffset(CARACAS_OFFSET_MINUTES);
}

/** Parses a `YYYY-MM-DD` day, which has no time zone. */
export function toDayMoment(day: string): Moment {
  return moment.utc(new Date(day));
}

/** Returns the `YYYY-MM-DD` day of `instant` in Caracas. */
export function getCaracasDay(instant: Instant): string {
  return toCaracasMoment(instant).format(DAY_FORMAT);
}

/** Returns the ISO instant at which the Caracas month of `instant` starts. */
export function getCaracasMonthStart(instant: Instant): string {
  return toCaracasMoment(instant).startOf('month').toISOString();
}

export function addDays(day: string, dayCount: number): string {
  return toDayMoment(day).add(dayCount, 'days').format(DAY_FORMAT);
}

export function countDaysBetween(startDay: string, endDay: string): number {
  return (Date.parse(endDay) - Date.parse(startDay)) / DAY_MS;
}

export function isValidDay(text: string): boolean {
  return moment.utc(text, DAY_FORMAT, true).isValid();
}
