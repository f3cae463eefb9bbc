import { type Entry, type Period, WON } from '../ledger/entries';
import { type AccountFacts, signedBalance } from '../ledger/holdings';
import { sumOf } from '../sums';
import { lastDayOfMonth } from '../time/seoul';

export const TREND_MONTHS = 12;

/** One account's month in won. A balance is null where its rows give none. */
export type MonthBalance = [opening: number | null, closing: number | null, moved: number];

/** From a month's rows, newest first. Undefined when none is in won. */
export function monthBalanceOf(entries: readonly Entry[]): MonthBalance | undefined {
  const rows = entries.filter(({ currency }) => currency === WON);
  // A loan's balance is what is owed, and interest leaves it as it was.
  const changeOf = ({ type, amount, interest = 0 }: Entry): number => {
    if (type === 'drawdown') return Math.abs(amount);
    return type === 'repayment' ? interest - Math.abs(amount) : amount;
  };
  if (rows.length === 0) return undefined;
  const index = rows.findIndex(({ balance }) => balance !== undefined);
  const balance = rows[index]?.balance;
  if (balance === undefined) return [null, null, sumOf(rows, changeOf)];
  const oldest = rows.findLastIndex((row) => row.balance !== undefined);
  return [
    (rows[oldest]?.balance ?? 0) - sumOf(rows.slice(oldest), changeOf),
    balance + sumOf(rows.slice(0, index), changeOf),
    sumOf(rows, changeOf),
  ];
}

export interface AccountHistory {
  facts: Pick<AccountFacts, 'kind' | 'product' | 'balance' | 'openedOn'>;
  /** The day of the balance in `facts`, or on which it was found closed. */
  asOf: string | null;
  isClosed: boolean;
  /** The stretches of days with no row missing. */
  covered: readonly Period[];
  /** In the order of the trend's months. */
  balances: readonly (MonthBalance | undefined)[];
}

function worthAtEndOf(
  index: number,
  months: readonly string[],
  account: AccountHistory,
): number | null {
  const { facts, asOf, balances } = account;
  const end = lastDayOfMonth(months[index] ?? '');
  const present = signedBalance(facts);
  if (facts.openedOn && facts.openedOn > end) return 0;
  if (account.isClosed && asOf && asOf <= end) return 0;
  if (index === months.length - 1) return asOf?.slice(0, 7) === months[index] ? present : null;
  const stretch = account.covered.find(({ from, to }) => from <= end && end <= to);
  if (!stretch) return null;

  const signed = (balance: number): number => (facts.product === 'loan' ? 0 - balance : balance);
  const later = balances.filter((_, other) => other > index && `${months[other]}-01` <= stretch.to);
  // Banks disagree on the sign of an overdraft's balance, so it is worked back from the present.
  const stated = balances[index]?.[1] ?? later.find(Boolean)?.[0] ?? null;
  if (stated !== null && facts.product !== 'overdraft') return signed(stated);
  if (present !== null && asOf && asOf >= end && asOf <= stretch.to && !account.isClosed) {
    const canWorkBack = facts.product === 'overdraft' || !later.some(Boolean);
    return canWorkBack ? later.reduce((worth, month) => worth - (month?.[2] ?? 0), present) : null;
  }
  return null;
}

/** What an account added to net worth at each month's end, and in the last month, now. */
export function worthByMonth(
  months: readonly string[],
  account: AccountHistory,
): (number | null)[] {
  return months.map((_, index) => worthAtEndOf(index, months, account));
}

/**
 * A line that gained an account halfway would show a rise that never was. So it sums one set of
 * accounts over one run of months: whichever shows the most money for the longest.
 */
export function trendOf<Account extends { worth: (number | null)[] }>(
  accounts: readonly Account[],
  length: number,
): { sums: (number | null)[]; counted: Account[] } {
  let best = { from: 0, to: -1, counted: new Array<Account>(), shown: 0 };
  const sizes = new Map(
    accounts.map((each) => [each, Math.max(...each.worth.map((worth) => Math.abs(worth ?? 0)))]),
  );
  for (let from = 0; from < length; from += 1) {
    let counted = accounts.filter(({ worth }) => worth[from] !== null);
    for (let to = from + 1; to < length; to += 1) {
      counted = counted.filter(({ worth }) => worth[to] !== null);
      const shown = (to - from) * sumOf(counted, (each) => sizes.get(each) ?? 0);
      if (shown > best.shown) best = { from, to, counted, shown };
    }
  }
  const { from, to, counted } = best;
  const sums = Array.from({ length }, (_, index) =>
    index < from || index > to ? null : sumOf(counted, ({ worth }) => worth[index] ?? 0),
  );
  return { sums, counted };
}
