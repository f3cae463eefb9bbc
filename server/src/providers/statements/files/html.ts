import { Parser } from 'htmlparser2';
import { AppError } from '../../../platform/errors';
import { type Cell, MAX_CELL_LENGTH, MAX_COLUMNS, rowCollector, type Sheet } from './sheet';

const UNSEEN = new Set(['script', 'style', 'xml']);
const LINE_BREAKS = new Set(['br', 'p', 'div']);

function spanOf(attribute: string | undefined): number {
  return Math.min(Math.max(Math.trunc(Number(attribute)) || 1, 1), MAX_COLUMNS);
}

/** The rows of every table, nested or not, in the order that a reader sees them. */
export function readHtml(html: string): Sheet {
  const sheet: Sheet = { name: '', rows: [] };
  const collect = rowCollector();
  let cells: Cell[] = [];
  let text = '';
  let column = 0;
  let width = 1;
  let number = 0;
  let openTables = 0;
  let isUnseen = false;
  /** For each column, the last row that a cell from above reaches down to. */
  let takenUntil: number[] = [];

  function endCell(): void {
    if (column < MAX_COLUMNS) cells[column] = text.trim().slice(0, MAX_CELL_LENGTH);
    column += width;
    text = '';
  }

  function endRow(): void {
    if (text.trim()) endCell();
    if (cells.some(Boolean) || column > 0) collect(sheet, { number: ++number, cells });
    [cells, column, width, text] = [[], 0, 1, ''];
  }

  const parser = new Parser({
    onopentag(tag, { colspan, rowspan }) {
      if (UNSEEN.has(tag)) isUnseen = true;
      else if (LINE_BREAKS.has(tag)) text += '\n';
      else if (tag === 'tr') endRow();
      else if (tag === 'table') {
        endRow();
        openTables += 1;
        takenUntil = [];
      } else if (tag === 'td' || tag === 'th') {
        while ((takenUntil[column] ?? -1) >= number) column += 1;
        width = spanOf(colspan);
        const end = Math.min(column + width, MAX_COLUMNS);
        for (let at = column; at < end; at++) takenUntil[at] = number + spanOf(rowspan) - 1;
        text = '';
      }
    },
    ontext(more) {
      if (!isUnseen) text += more;
    },
    onclosetag(tag) {
      if (UNSEEN.has(tag)) isUnseen = false;
      else if (tag === 'td' || tag === 'th') endCell();
      else if (tag === 'tr') endRow();
      else if (tag === 'table') openTables -= 1;
    },
  });
  parser.write(html);
  if (openTables > 0) throw new AppError('file_cut_off');
  endRow();
  return sheet;
}
