import type { Finding } from '@csf/contract/imports/schemas';
import { type Entry, WON } from '@csf/contract/ledger/entries';
import { readWon } from '../cells/amounts';
import { wordOf } from '../cells/text';
import { cellOf, type Table } from './table';

export const MOST_GAPS = 50;

interface Page {
  table: Table;
  entries: Entry[];
}

type BalanceGap = Extract<Finding, { kind: 'balance_gap' }>;
type Figure = 'count' | 'in' | 'out' | 'net';

/** Where the balance moved by more than the rows say, as it does in a filtered export. */
export function balanceGaps(newestFirst: Entry[]): BalanceGap[] {
  const gaps: BalanceGap[] = [];
  let expected: { balance: number; day: string } | undefined;
  for (const { day, amount, balance } of newestFirst) {
    if (balance !== undefined) {
      if (expected && expected.balance !== balance)
        gaps.push({
          kind: 'balance_gap',
          from: day,
          to: expected.day,
          amount: expected.balance - balance,
        });
      expected = { balance, day };
    }
    if (expected) expected.balance -= amount;
  }
  return gaps;
}

function figuresOf(entries: Entry[]): Record<Figure, number> {
  const figures = { count: entries.length, in: 0, out: 0, net: 0 };
  for (const { amount, currency } of entries) {
    if (currency === WON) figures[amount > 0 ? 'in' : 'out'] += Math.abs(amount);
  }
  return { ...figures, net: figures.out - figures.in };
}

/** Issuers differ on whether a total holds what was cancelled, so any of these ways will do. */
function waysToCount(entries: Entry[]): Record<Figure, number>[] {
  const standing = entries.filter(({ isVoid }) => !isVoid);
  const uncorrected = standing.filter(({ type }) => type !== 'correction');
  const all = figuresOf(standing);
  const reversed = all.in - figuresOf(uncorrected).in;
  const netOfReversals = { ...all, in: all.in - reversed, out: all.out - reversed };
  const counted = { ...all, count: entries.length };
  return [counted, all, figuresOf(uncorrected), netOfReversals, figuresOf(entries)];
}

function statedBy({ header, remarks, totals }: Table): [Figure, number | undefined][] {
  const grand = totals.filter(({ cells }) => !/[소일월]계/.test(wordOf(cells.join())));
  // A total that is labelled as one kind of use is a subtotal too.
  const whole = grand.filter(
    ({ cells }) => !/국내|해외|일시불|할부|취소|본인|가족/.test(cells.join()),
  );
  const inFooters = whole.flatMap((row): [Figure, number | undefined][] => [
    ['count', readWon(/([\d,]+)건/.exec(row.cells.map(wordOf).join('\t'))?.[1])],
    ['in', readWon(cellOf(header, row, 'in'))],
    ['out', readWon(cellOf(header, row, 'out'))],
    ['net', header.holds === 'card' ? readWon(cellOf(header, row, 'amount')) : undefined],
  ]);
  return [
    ['count', remarks.count],
    ['in', remarks.inTotal],
    ['out', remarks.outTotal],
    ['net', remarks.netTotal],
    ...inFooters,
  ];
}

/** A stated count or total may be of its own page, or of all the pages. */
export function totalsFindings(pages: Page[]): Finding[] {
  let ofAll: Record<Figure, number>[] | undefined;
  const findings = pages.flatMap(({ table, entries }) => {
    // A formula that was never worked out is stored as 0, or as its text.
    const figures = statedBy(table).filter(([, stated]) => stated);
    if (figures.length === 0) return [];
    ofAll ??= waysToCount(pages.flatMap((page) => page.entries));
    const ways = [...ofAll, ...waysToCount(entries)];
    return figures.flatMap(([of, stated = 0]): Finding[] => {
      if (ways.some((way) => way[of] === stated)) return [];
      const found = ways[0]?.[of] ?? 0;
      return of === 'count'
        ? [{ kind: 'count_differs', stated, found }]
        : [{ kind: 'total_differs', of, stated, found }];
    });
  });
  const once = new Map(findings.map((finding) => [JSON.stringify(finding), finding]));
  return [...once.values()].slice(0, MOST_GAPS);
}
