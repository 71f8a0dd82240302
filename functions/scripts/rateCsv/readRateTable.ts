import {
  createSearchKey,
  normalizeText,
  type RateSource,
} from '@morocota/core';
import { parse, type Info } from 'csv-parse/sync';
import { createLineError } from './csvError';

export type Cell = { lineNumber: number; column: string; text: string };
export type RateRow = {
  dateCell: Cell;
  rateCells: (Cell & { source: RateSource })[];
};
export type RateTable = { rows: RateRow[]; ignoredColumns: string[] };

type CsvLine = { lineNumber: number; texts: string[] };
type ColumnKey = RateSource | 'date';

const DELIMITERS = [',', ';', '\t', '|'];
/** Matched against a header with only its lower-case letters and digits. */
const COLUMN_PATTERNS: [ColumnKey, RegExp][] = [
  ['date', /^(valuedate|date|fechavalor|fecha)$/],
  ['BCV_USD', /^(bcv)?(usd|dolar)(bcv)?(bs)?$/],
  ['BCV_EUR', /^(bcv)?(eur|euro)(bcv)?(bs)?$/],
  ['P2P_USDT', /^(p2p)?usdt(p2p)?(bs)?$/],
];

/** Returns the non-empty rows below the header, which may follow title rows. */
export function readRateTable(content: Buffer): RateTable {
  for (const delimiter of DELIMITERS) {
    const lines = readLines(content, delimiter);
    const header = lines.find(isHeader);
    if (header !== undefined) {
      return createTable(header, lines.slice(lines.indexOf(header) + 1));
    }
  }
  throw new Error(
    'No header row: expected a value_date column and at least one of usd_bs, eur_bs and usdt_bs.',
  );
}

function readLines(content: Buffer, delimiter: string): CsvLine[] {
  const records = parse(content, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    info: true,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
  }) as unknown as { record: string[]; info: Info }[];
  return records
    .map(({ record, info }) => ({
      lineNumber: info.lines,
      texts: record.map(normalizeText),
    }))
    .filter(({ texts }) => texts.some(text => text !== ''));
}

function getColumnKey(headerText: string): ColumnKey | null {
  const name = createSearchKey(headerText).replace(/[^a-z0-9]/g, '');
  return COLUMN_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? null;
}

function isHeader({ texts }: CsvLine): boolean {
  const columnKeys = texts.map(getColumnKey).filter(key => key !== null);
  return columnKeys.includes('date') && columnKeys.length > 1;
}

function createTable(header: CsvLine, lines: CsvLine[]): RateTable {
  validateHeader(header);
  return {
    rows: lines.map(line => createRow(header, line)),
    ignoredColumns: header.texts.filter(
      text => text !== '' && getColumnKey(text) === null,
    ),
  };
}

function validateHeader({ lineNumber, texts }: CsvLine): void {
  const columnKeys = texts.map(getColumnKey);
  texts.forEach((text, columnIndex) => {
    if (text.includes('\uFFFD')) {
      throw createLineError(
        lineNumber,
        `column "${text}" is not UTF-8; save the file as "CSV UTF-8".`,
      );
    }
    const columnKey = getColumnKey(text);
    if (columnKey !== null && columnKeys.indexOf(columnKey) < columnIndex) {
      throw createLineError(
        lineNumber,
        `column "${text}" is a second ${columnKey} column.`,
      );
    }
  });
}

function createRow(header: CsvLine, { lineNumber, texts }: CsvLine): RateRow {
  const hasExtraText = texts.slice(header.texts.length).some(Boolean);
  if (hasExtraText || texts.length < header.texts.length) {
    throw createLineError(
      lineNumber,
      `${texts.length} cells, but the header has ${header.texts.length}. A value that contains the delimiter needs quotes.`,
    );
  }
  const row: RateRow = {
    dateCell: { lineNumber, column: '', text: '' },
    rateCells: [],
  };
  header.texts.forEach((column, columnIndex) => {
    const columnKey = getColumnKey(column);
    const cell = { lineNumber, column, text: texts[columnIndex] ?? '' };
    if (columnKey === 'date') {
      row.dateCell = cell;
    } else if (columnKey !== null && cell.text !== '') {
      row.rateCells.push({ ...cell, source: columnKey });
    }
  });
  return row;
}
