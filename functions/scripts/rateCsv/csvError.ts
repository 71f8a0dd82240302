import type { Cell } from './readRateTable';

export function createLineError(lineNumber: number, cause: string): Error {
  return new Error(`Line ${lineNumber}: ${cause}`);
}

export function createCellError(cell: Cell, cause: string): Error {
  return createLineError(
    cell.lineNumber,
    `${cell.column} "${cell.text}" ${cause}`,
  );
}
