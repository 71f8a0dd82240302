import { isValidDay } from '@morocota/core';
import { createCellError } from './csvError';
import type { Cell } from './readRateTable';

const MONTH_COUNT = 12;
const MIDNIGHT_SUFFIX = /[ T]0?0:00(:00)?$/;
const YEAR_FIRST_FORMAT =
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/;
const DAY_FIRST_FORMAT =
  /^(?<day>\d{1,2})[-/.](?<month>\d{1,2})[-/.](?<year>\d{4})$/;

/** Returns whether `cell` is dd/mm/yyyy and cannot be mm/dd/yyyy. */
export function isUnambiguousDayFirst(cell: Cell): boolean {
  return Number(matchDate(cell, DAY_FIRST_FORMAT)?.day) > MONTH_COUNT;
}

/** Returns the `YYYY-MM-DD` day. Unless `isDayFirst`, `01/02/2026` throws as ambiguous. */
export function parseDateCell(cell: Cell, isDayFirst: boolean): string {
  const dayFirstParts = matchDate(cell, DAY_FIRST_FORMAT);
  const {
    year = '',
    month = '',
    day = '',
  } = dayFirstParts ?? matchDate(cell, YEAR_FIRST_FORMAT) ?? {};
  const valueDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!isValidDay(valueDate)) {
    throw createCellError(cell, 'is not a date as yyyy-mm-dd or dd/mm/yyyy.');
  }
  if (dayFirstParts && !isDayFirst && Number(day) !== Number(month)) {
    throw createCellError(
      cell,
      'could be dd/mm/yyyy or mm/dd/yyyy. Pass --day-first if it is dd/mm/yyyy; otherwise write yyyy-mm-dd.',
    );
  }
  return valueDate;
}

function matchDate(
  { text }: Cell,
  format: RegExp,
): Record<string, string> | null {
  return format.exec(text.replace(MIDNIGHT_SUFFIX, ''))?.groups ?? null;
}
