import {
  areConsecutiveCloses,
  groupClosesBySource,
  RATE_SOURCES,
  type Close,
  type ClosesBySource,
} from '@morocota/core';
import {
  exceedsMaxLead,
  isImplausibleChange,
  MAX_CHANGE_FACTOR,
  MAX_LEAD_DAYS,
} from '../../src/rates/plausibility';
import { createCellError } from './csvError';
import { isUnambiguousDayFirst, parseDateCell } from './parseDateCell';
import { detectDecimalSeparator, parseRateCell } from './parseRateCell';
import { readRateTable, type Cell, type RateRow } from './readRateTable';

type ParseOptions = { now: Date; isDayFirst: boolean };
type ParsedClose = Close & { cell: Cell };

export type RateCsv = { closes: ClosesBySource; ignoredColumns: string[] };

/** Parses a CSV file of daily rates. Throws at the first bad row, naming its line and the cause. */
export function parseRateCsv(content: Buffer, options: ParseOptions): RateCsv {
  const { rows, ignoredColumns } = readRateTable(content);
  const closes = parseRows(rows, options);
  if (closes.length === 0) {
    throw new Error('The file has no rates below its header.');
  }
  for (const source of RATE_SOURCES) {
    validateSequence(closes.filter(close => close.source === source));
  }
  return { closes: groupClosesBySource(closes), ignoredColumns };
}

function parseRows(rows: RateRow[], options: ParseOptions): ParsedClose[] {
  const isDayFirst =
    options.isDayFirst ||
    rows.some(({ dateCell }) => isUnambiguousDayFirst(dateCell));
  const separator = detectDecimalSeparator(rows.flatMap(row => row.rateCells));
  return rows.flatMap(({ dateCell, rateCells }) => {
    const valueDate = parseDateCell(dateCell, isDayFirst);
    if (exceedsMaxLead(valueDate, options.now)) {
      throw createCellError(
        dateCell,
        `is more than ${MAX_LEAD_DAYS} days in the future.`,
      );
    }
    return rateCells.map(cell => ({
      source: cell.source,
      valueDate,
      valueBs: parseRateCell(cell, separator),
      cell,
    }));
  });
}

/** Rejects conflicting duplicates and jumps among the `closes` of one source. */
function validateSequence(closes: ParsedClose[]): void {
  const sortedCloses = [...closes].sort((first, second) =>
    first.valueDate.localeCompare(second.valueDate),
  );
  sortedCloses.forEach(({ valueDate, valueBs, cell }, index) => {
    const previous = sortedCloses[index - 1];
    if (previous === undefined) {
      return;
    }
    const previousLabel = `"${previous.cell.text}" on line ${previous.cell.lineNumber}`;
    if (previous.valueDate === valueDate && previous.valueBs !== valueBs) {
      throw createCellError(
        cell,
        `conflicts with ${previousLabel}, which has the same date.`,
      );
    }
    if (
      areConsecutiveCloses(previous.valueDate, valueDate) &&
      isImplausibleChange(previous.valueBs, valueBs)
    ) {
      throw createCellError(
        cell,
        `differs from ${previousLabel} by a factor of ${MAX_CHANGE_FACTOR} or more; check both for a misplaced separator.`,
      );
    }
  });
}
