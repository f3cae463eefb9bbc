import { STATEMENT_LIMITS } from '@csf/contract/imports/limits';
import { AppError } from '../../../platform/errors';

/** A date in a workbook is a number like any other. Its column says what it is. */
export type Cell = string | number | undefined;

export interface Row {
  /** As a spreadsheet shows it, from 1. */
  number: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** Without the blank ones. */
  rows: Row[];
  /** Old Macs count their dates from 1904. */
  countsFrom1904?: boolean;
  /** Set for a CSV, where a lost quote or a lost ending changes how many cells a row has. */
  delimited?: { endsInNewline: boolean };
}

export const MAX_COLUMNS = 100;
export const MAX_CELL_LENGTH = 2000;

/** Leaves room for the headers of a statement that repeats them on every page. */
const MAX_ROWS = STATEMENT_LIMITS.rows * 1.1;

export function isBlank(cell: Cell): boolean {
  return cell === undefined || (typeof cell === 'string' && cell.trim() === '');
}

/** Gathers one file's rows, and stops as soon as they are too many. */
export function rowCollector(): (sheet: Sheet, row: Row) => void {
  let count = 0;
  return (sheet, row) => {
    if (row.cells.every(isBlank)) return;
    count += 1;
    if (count > MAX_ROWS) throw new AppError('statement_too_many_rows');
    sheet.rows.push({ number: row.number, cells: row.cells.slice(0, MAX_COLUMNS) });
  };
}
