import { addDays } from '../time/caracasTime';
import { getHistoryYear, SUMMARY_CLOSE_COUNT } from './closes';

export const HISTORY_RANGES = ['7D', '30D', '90D', '1Y'] as const;

export type HistoryRange = (typeof HISTORY_RANGES)[number];

const DAY_COUNT_BY_RANGE: Record<HistoryRange, number> = {
  '7D': 7,
  '30D': 30,
  '90D': 90,
  '1Y': 365,
};

/** Returns the first day of `range`, which includes `today`. */
export function getRangeStartDay(range: HistoryRange, today: string): string {
  return addDays(today, 1 - DAY_COUNT_BY_RANGE[range]);
}

/** Lists the `rateHistory` documents for the days of `range` that the summary does not cover. */
export function listRangeYears(range: HistoryRange, today: string): string[] {
  const startDay = getRangeStartDay(range, today);
  const endDay = addDays(today, -SUMMARY_CLOSE_COUNT);
  return startDay > endDay
    ? []
    : [...new Set([startDay, endDay].map(getHistoryYear))];
}
