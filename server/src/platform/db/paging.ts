import type { Page, PageQuery } from '@csf/contract/route';
import { and, asc, desc, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Context } from '../context';
import { AppError } from '../errors';

const cursorParts = z.tuple([z.iso.datetime().refine((at) => at >= '0001'), z.uuid()]);

export interface PageOrder {
  time: PgColumn;
  id: PgColumn;
  oldestFirst?: boolean;
}

/** A Drizzle select that has no conditions yet. */
interface OpenSelect<Row> {
  where(condition: SQL | undefined): {
    orderBy(...columns: SQL[]): { limit(count: number): PromiseLike<Row[]> };
  };
}

/** How to read one page's rows, and how to make a page of them. */
export interface Paging {
  rowsOf<Row>(select: OpenSelect<Row>, ...conditions: (SQL | undefined)[]): PromiseLike<Row[]>;
  toPage<Row extends { id: string }, Item>(
    rows: Row[],
    timeOf: (row: Row) => Date,
    /** Undefined leaves out a row that is damaged. */
    toItem: (row: Row) => Item | undefined,
  ): Page<Item>;
}

export function pageSize({ settings }: Context, { limit }: PageQuery): number {
  if (limit !== undefined && limit > settings.PAGE_LIMIT) {
    throw new AppError('input_too_large', { field: 'limit', limit: settings.PAGE_LIMIT });
  }
  return limit ?? Math.min(50, settings.PAGE_LIMIT);
}

function after(cursor: string, { time, id, oldestFirst }: PageOrder): SQL {
  const parts = cursorParts.safeParse(cursor.split('_')).data;
  if (!parts) throw new AppError('invalid_input', { field: 'cursor' });
  const comparison = sql.raw(oldestFirst ? '>' : '<');
  return sql`(${time}, ${id}) ${comparison} (${parts[0]}::timestamptz, ${parts[1]}::uuid)`;
}

/** Pages by (time, id), so a page costs the same wherever it is and new rows shift nothing. */
export function paging(context: Context, query: PageQuery, order: PageOrder): Paging {
  const size = pageSize(context, query);
  const direction = order.oldestFirst ? asc : desc;
  const unread = query.cursor ? after(query.cursor, order) : undefined;
  return {
    rowsOf: (select, ...conditions) =>
      select
        .where(and(...conditions, unread))
        .orderBy(direction(order.time), direction(order.id))
        .limit(size + 1),
    toPage(rows, timeOf, toItem) {
      const last = rows.length > size ? rows[size - 1] : undefined;
      return {
        items: rows
          .slice(0, size)
          .map(toItem)
          .filter((item) => item !== undefined),
        nextCursor: last ? `${timeOf(last).toISOString()}_${last.id}` : null,
      };
    },
  };
}

/** A page of a list that is short enough to hold whole. The cursor is the count already given. */
export function pageOfList<Item>(context: Context, query: PageQuery, items: Item[]): Page<Item> {
  if (query.cursor && !/^\d{1,6}$/.test(query.cursor))
    throw new AppError('invalid_input', { field: 'cursor' });
  const start = Number(query.cursor ?? 0);
  const end = start + pageSize(context, query);
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}
