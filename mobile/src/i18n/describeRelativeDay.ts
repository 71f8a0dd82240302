import {
  countDaysBetween,
  formatDay,
  getCaracasDay,
  type Language,
} from '@morocota/core';
import type { TFunction } from 'i18next';

const MAX_RELATIVE_DAY_COUNT = 6;

/** `hoy`, `ayer`, `hace 3 días`, `4 ene` or `20 dic 2026`. `today` is a Caracas day. */
export function describeRelativeDay(
  instant: string,
  today: string,
  language: Language,
  t: TFunction,
): string {
  const day = getCaracasDay(instant);
  const dayCount = countDaysBetween(day, today);
  if (dayCount <= 0) {
    return t('requests.today');
  }
  if (dayCount === 1) {
    return t('common.yesterday');
  }
  if (dayCount <= MAX_RELATIVE_DAY_COUNT) {
    return t('requests.daysAgo', { dayCount });
  }
  return formatDay(day, isSameYear(day, today) ? 'short' : 'full', language);
}

/** Both arguments are `YYYY-MM-DD` days. */
export function isSameYear(firstDay: string, secondDay: string): boolean {
  return firstDay.slice(0, 4) === secondDay.slice(0, 4);
}
