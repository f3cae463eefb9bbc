import { readDecimal, readWon } from '../cells/amounts';
import { type DateStyle, type Moment, readMoment, readTime } from '../cells/dates';
import { textOf, unreadable } from '../cells/text';
import type { Cell, Row } from '../files/sheet';
import type { Field } from './columns';
import type { Header } from './header';
import type { Remarks } from './remarks';

/** One header and what is under it. A statement has one for each account, page or kind of use. */
export interface Table {
  sheetName: string;
  header: Header;
  remarks: Remarks;
  dateStyle: DateStyle;
  transactions: Row[];
  totals: Row[];
}

export function cellOf({ columns }: Header, row: Row, field: Field): Cell {
  const column = columns[field];
  return column === undefined ? undefined : row.cells[column];
}

/** One transaction's cells. A value that is there and cannot be read refuses the file. */
export class RowReader {
  constructor(
    private readonly table: Table,
    private readonly row: Row,
  ) {}

  cell(field: Field): Cell {
    return cellOf(this.table.header, this.row, field);
  }

  text(field: Field): string | undefined {
    return textOf(this.cell(field));
  }

  won(field: Field): number | undefined {
    const amount = readWon(this.cell(field));
    return Number.isNaN(amount) ? this.refuse(field) : amount;
  }

  decimal(field: Field): number | undefined {
    const amount = readDecimal(this.cell(field));
    return Number.isNaN(amount) ? this.refuse(field) : amount;
  }

  moment(): Moment {
    const moment = readMoment(this.cell('date'), this.table.dateStyle) ?? this.refuse('date');
    if (this.table.header.columns.time === undefined) return moment;
    const time = readTime(this.cell('time'));
    return time === null ? this.refuse('time') : { day: moment.day, time: time ?? moment.time };
  }

  /** Names the first of these fields that the table has. */
  refuse(...fields: Field[]): never {
    const { cells, columns } = this.table.header;
    const column = fields.map((field) => columns[field]).find((at) => at !== undefined) ?? 0;
    throw unreadable(this.row, cells[column], this.row.cells[column]);
  }
}
