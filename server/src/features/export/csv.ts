import type { Language } from '@csf/contract/language';
import { seoulDay, seoulTime } from '@csf/contract/time/seoul';
import { stringify } from 'csv-stringify/sync';
import type { Column } from '../../platform/export-part';

/** Without it, Korean Excel reads the file as CP949. */
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;
const DATE_WORDS =
  /(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|[ap]m|오[전후]|[년월일시분초]/gi;
const FIGURES = /^[\d\s.,:/%()₩$e+-]+$/i;
const TRUTH_VALUE = /^\s*(true|false)\s*$/i;

function readsAsValue(text: string): boolean {
  return /\d/.test(text) ? FIGURES.test(text.replace(DATE_WORDS, '')) : TRUTH_VALUE.test(text);
}

/**
 * Excel ignores CSV quotes when it decides what a cell is. An apostrophe stops a formula, and a tab,
 * which does not show, keeps 0123, a card's sixteen digits or 3-4 from becoming a number or a date.
 */
export function asText(text: string): string {
  if (FORMULA.test(text)) return `'${text}`;
  return readsAsValue(text) ? `\t${text}` : text;
}

function written<Row>(column: Column<Row>, row: Row, language: Language): string | number {
  const cell = column.cell(row);
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'number') return cell;
  if (typeof cell === 'boolean') return cell ? 'Y' : 'N';
  if (typeof cell === 'object') return asText(cell[language]);
  if (column.holds === 'instant') return `${seoulDay(cell)} ${seoulTime(cell)}`;
  return column.holds ? cell : asText(cell);
}

function lines(records: (string | number)[][]): string {
  return stringify(records, { record_delimiter: 'windows', quoted_match: /[\t\r\n]/ });
}

export async function* csvOf<Row>(
  columns: Column<Row>[],
  batches: AsyncIterable<Row[]>,
  language: Language,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + lines([columns.map((column) => column[language])]);
  for await (const rows of batches) {
    yield lines(rows.map((row) => columns.map((column) => written(column, row, language))));
  }
}
