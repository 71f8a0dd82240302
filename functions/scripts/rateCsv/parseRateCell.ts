import { createCellError } from './csvError';
import type { Cell } from './readRateTable';

export type DecimalSeparator = '.' | ',';

const DECIMAL_SEPARATORS: DecimalSeparator[] = ['.', ','];
const FORMAT_BY_SEPARATOR: Record<DecimalSeparator, RegExp> = {
  '.': /^(?<integer>\d+|[1-9]\d{0,2}([, ]\d{3})+)(\.(?<fraction>\d+))?$/,
  ',': /^(?<integer>\d+|[1-9]\d{0,2}([. ]\d{3})+)(,(?<fraction>\d+))?$/,
};
const CURRENCY_MARK = /^bs\.?s?\.? ?| ?bs\.?$/i;

/** Returns the decimal separator of the unambiguous `cells`, or null if they have none or both. */
export function detectDecimalSeparator(cells: Cell[]): DecimalSeparator | null {
  const [separator = null, otherSeparator] = DECIMAL_SEPARATORS.filter(
    candidate =>
      cells.some(
        cell =>
          readNumber(cell, candidate) !== null &&
          readNumber(cell, candidate === '.' ? ',' : '.') === null,
      ),
  );
  return otherSeparator ? null : separator;
}

/** `fileSeparator` decides a value such as `1.009`, which has two readings. */
export function parseRateCell(
  cell: Cell,
  fileSeparator: DecimalSeparator | null,
): number {
  const separators = fileSeparator ? [fileSeparator] : DECIMAL_SEPARATORS;
  const [valueBs, otherValueBs = valueBs] = separators
    .map(separator => readNumber(cell, separator))
    .filter(value => value !== null);
  if (!valueBs || !Number.isFinite(valueBs)) {
    throw createCellError(cell, 'is not a positive number.');
  }
  if (otherValueBs !== valueBs) {
    throw createCellError(
      cell,
      `could be ${valueBs} or ${otherValueBs}. Write it with 4 decimals.`,
    );
  }
  return valueBs;
}

function readNumber(cell: Cell, separator: DecimalSeparator): number | null {
  const { integer, fraction = '0' } =
    FORMAT_BY_SEPARATOR[separator].exec(cell.text.replace(CURRENCY_MARK, ''))
      ?.groups ?? {};
  return integer ? Number(`${integer.replace(/\D/g, '')}.${fraction}`) : null;
}
