import { readDecimal } from '../cells/amounts';
import { dateStyleOf } from '../cells/date-order';
import { type DateStyle, readMoment } from '../cells/dates';
import { textOf, unreadable, wordOf } from '../cells/text';
import type { Cell, Row, Sheet } from '../files/sheet';
import { isFigure, unknownLayout } from '../tables/strays';

const LOAN_DATE = /^대출.*일$/;
const TITLE = /^\d\.(고객정보|\S+현황)$/;

/** One row under a header, whose cells are asked for by their heading. */
export class Item {
  constructor(
    private readonly headings: string[],
    private readonly row: Row,
    private readonly dateStyle: DateStyle = {},
  ) {}

  cell(heading: string): Cell {
    return this.row.cells[this.headings.indexOf(heading)];
  }

  text(heading: string): string | undefined {
    return textOf(this.cell(heading));
  }

  decimal(heading: string): number | undefined {
    const cell = this.cell(heading);
    const figure = readDecimal(typeof cell === 'string' ? cell.replace(/%$/, '') : cell);
    return Number.isNaN(figure) ? this.refuse(heading) : figure;
  }

  /** Investments are valued in fractions of a won. */
  won(heading: string): number | undefined {
    const amount = this.decimal(heading);
    return amount === undefined ? undefined : Math.round(amount) + 0;
  }

  /** Null too for the ways of saying that a loan has no end. */
  day(heading: string): string | null {
    return readMoment(this.cell(heading), this.dateStyle)?.day ?? null;
  }

  refuse(heading: string): never {
    throw unreadable(this.row, heading, this.cell(heading));
  }
}

export function titleOf({ cells }: Row): string | undefined {
  return TITLE.exec(wordOf(cells.find(textOf)))?.[1];
}

export function headingsOf({ cells }: Row): string[] {
  return Array.from(cells, wordOf);
}

/** A block's header, which is its first row with this heading, and the rows under that. */
export function blockOf(
  sheet: Sheet,
  title: string,
  heading: string,
): { headings: string[]; rows: Row[] } {
  const start = sheet.rows.findIndex((row) => titleOf(row) === title);
  const after = start < 0 ? [] : sheet.rows.slice(start + 1);
  const end = after.findIndex(titleOf);
  const block = end < 0 ? after : after.slice(0, end);
  const header = block.find((row) => headingsOf(row).includes(heading));
  if (!header) {
    if (block.some(({ cells }) => cells.some((cell) => isFigure(cell) && cell !== 0)))
      throw unknownLayout(block);
    return { headings: [], rows: [] };
  }
  return { headings: headingsOf(header), rows: block.slice(block.indexOf(header) + 1) };
}

/** The rows above the totals. Those are formulas with no stored result, and so of no use. */
export function itemsOf(sheet: Sheet, headings: string[], rows: Row[]): Item[] {
  const first = headings.findIndex(Boolean);
  const end = rows.findIndex(({ cells }) =>
    /^(총계|총자산|총부채|순자산)$/.test(wordOf(cells[first])),
  );
  const items = end < 0 ? rows : rows.slice(0, end);
  const dates = headings.flatMap((heading, at) => (LOAN_DATE.test(heading) ? [at] : []));
  const style = dateStyleOf(sheet, items, dates, { from: '', to: '9999' });
  return items.map((row) => new Item(headings, row, style));
}

export function itemsIn(sheet: Sheet, title: string, heading: string): Item[] {
  const { headings, rows } = blockOf(sheet, title, heading);
  return itemsOf(sheet, headings, rows);
}
