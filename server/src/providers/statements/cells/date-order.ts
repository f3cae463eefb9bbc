import type { Period } from '@csf/contract/ledger/entries';
import { AppError } from '../../../platform/errors';
import type { Row, Sheet } from '../files/sheet';
import { type DateStyle, hasOpenOrder, readMoment } from './dates';
import { quoted } from './text';

const ORDERS = ['ymd', 'mdy', 'dmy'] as const;

function isSorted(days: string[]): boolean {
  const rises = days.some((day, at) => day > (days[at - 1] ?? day));
  const falls = days.some((day, at) => day < (days[at - 1] ?? day));
  return !(rises && falls);
}

/**
 * How columns spell their dates. `10/02/26` is settled by the other rows: only one order gives real
 * days, within the period, that run one way. Where two do, the file is refused.
 */
export function dateStyleOf(
  sheet: Sheet,
  rows: Row[],
  columns: number[],
  within: Period,
): DateStyle {
  const { countsFrom1904 } = sheet;
  const open = columns.flatMap((column) =>
    rows
      .filter(({ cells }) => hasOpenOrder(cells[column]))
      .map(({ number, cells }) => ({ number, cell: cells[column] })),
  );
  const [first] = open;
  if (!first) return { countsFrom1904 };
  const value = quoted(first.cell);

  let readings = ORDERS.map((order) => ({
    order,
    days: open.flatMap(({ cell }) => readMoment(cell, { order })?.day ?? []),
  }));
  const most = Math.max(...readings.map(({ days }) => days.length));
  const tests: ((reading: (typeof readings)[number]) => boolean)[] = [
    ({ days }) => days.length === most,
    ({ days }) => days.every((day) => day >= within.from && day <= within.to),
    ({ days }) => isSorted(days),
    // Koreans write 26.10.02, with the year first.
    ({ order }) => order === 'ymd' && !value.includes('/'),
  ];
  for (const test of tests) {
    if (readings.some(test)) readings = readings.filter(test);
  }
  if (new Set(readings.map(({ days }) => days.join())).size > 1)
    throw new AppError('statement_date_ambiguous', { row: first.number, value });
  return { countsFrom1904, order: readings[0]?.order };
}
