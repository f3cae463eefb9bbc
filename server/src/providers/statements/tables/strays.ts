import { AppError } from '../../../platform/errors';
import { readDecimal, readWon } from '../cells/amounts';
import { isDate } from '../cells/dates';
import { quoted, wordOf } from '../cells/text';
import { type Cell, isBlank, type Row } from '../files/sheet';
import { isLabelled } from './remarks';

const DATE_WITHIN_CELLS = 4;
const DATE_LABEL = /(일|일자|일시|기간|기준|날짜|DATE):?$/;
const HEADER_WITHIN_ROWS = 60;
const MOST_HEADINGS_QUOTED = 15;

function filled({ cells }: Row): Cell[] {
  return cells.filter((cell) => !isBlank(cell));
}

export function isFigure(cell: Cell): boolean {
  return Number.isFinite(readWon(cell)) || Number.isFinite(readDecimal(cell));
}

/** A whole number is taken for a date only at the start of its row. Elsewhere it is an amount. */
function isDateAt(cell: Cell, at: number): boolean {
  return isDate(cell) && (at === 0 || !/^\d+$/.test(String(cell)));
}

/** A date near its start and a figure after that, whatever the columns are called. */
export function looksLikeTransaction(row: Row): boolean {
  const cells = filled(row);
  const date = cells.slice(0, DATE_WITHIN_CELLS).findIndex(isDateAt);
  if (cells.length < 3 || date < 0 || !cells.slice(date + 1).some(isFigure)) return false;
  const isOfTheFile = DATE_LABEL.test(wordOf(cells[date - 1])) || cells[date + 1] === '~';
  return !isOfTheFile && !isLabelled(row);
}

/** Quotes the row that has the most words, which is the header if there is one. */
export function unknownLayout(rows: Row[]): AppError {
  const firstFigures = rows.findIndex(looksLikeTransaction);
  const [words = []] = rows
    .slice(0, firstFigures < 0 ? HEADER_WITHIN_ROWS : firstFigures)
    .map((row) => filled(row).filter((cell) => !/^-?\d/.test(String(cell))))
    .sort((a, b) => b.length - a.length);
  const headers = words.slice(0, MOST_HEADINGS_QUOTED).map(quoted).join(', ');
  return new AppError('statement_layout_unknown', { headers });
}

/** Refuses transactions that stand under no header known here, which would otherwise be lost. */
export function refuseStrays(rows: Row[]): void {
  if (rows.some(looksLikeTransaction)) throw unknownLayout(rows);
}
