import { AppError } from '../../../platform/errors';
import { type Cell, isBlank, type Row, type Sheet } from './sheet';

/** Refuses a CSV that stops in the middle of a row, or whose cells have slid to the right. */
export function checkShape(sheet: Sheet, header: Cell[], transactions: Row[]): void {
  if (!sheet.delimited) return;
  const last = sheet.rows.at(-1);
  const before = transactions.filter((row) => row !== last);
  const isLastShort = last !== undefined && last.cells.length < header.length;
  const startsAsRow = last?.cells.some((cell) => /^\d/.test(String(cell)));
  const isAlwaysFull = before.every(({ cells }) => cells.length >= header.length);
  if (!sheet.delimited.endsInNewline && isLastShort && startsAsRow && isAlwaysFull)
    throw new AppError('file_cut_off');

  const slid = transactions.find(({ cells }) => !cells.slice(header.length).every(isBlank));
  if (slid) throw new AppError('statement_row_too_wide', { row: slid.number });
}
