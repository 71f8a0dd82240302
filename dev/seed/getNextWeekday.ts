import { addDays, toDayMoment } from '@morocota/core';

const FRIDAY = 5;

/** Returns `day`, or the following Monday if `day` is in a weekend. */
export function getNextWeekday(day: string): string {
  return toDayMoment(day).isoWeekday() <= FRIDAY
    ? day
    : getNextWeekday(addDays(day, 1));
}
