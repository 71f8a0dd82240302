import { formatDay, getHistoryYear, type DayStyle } from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';

/** Formats `day`, with its year if that is not the year of `today`. */
export function useDayText(
  day: string,
  style: DayStyle,
  today: string,
): string {
  const { t } = useTranslation();
  const text = formatDay(day, style, useLanguage());
  const year = getHistoryYear(day);
  return year === getHistoryYear(today)
    ? text
    : t('history.dayWithYear', { day: text, year });
}
