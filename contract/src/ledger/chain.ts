import { groupBy } from '../group-by';
import { totalOf } from '../sums';
import type { Entry, Money } from './entries';

const THOUSANDTHS = 1000;

/** Banks disagree on the sign of an overdraft's balance, so only its size is compared. */
function leadsTo(before: number, moved: number, after: number): boolean {
  const sizeOf = (amount: number): number => Math.round(Math.abs(amount) * THOUSANDTHS);
  return [before + moved, moved - before].some((end) => sizeOf(end) === sizeOf(after));
}

function comesJustBefore(older: Entry, newer: Entry): boolean {
  if (older.balance === undefined || newer.balance === undefined) return false;
  return leadsTo(older.balance, newer.amount, newer.balance);
}

/**
 * A row that arrives mid-query can push a numbered row onto the next page as well. But some banks
 * give one number to a payment, its reversal and its repeat, which the balances then bear out.
 */
export function withoutRepeats(newestFirst: readonly Entry[]): Entry[] {
  const references = newestFirst
    .map(({ reference }) => reference)
    .filter((each) => each !== undefined);
  if (new Set(references).size === references.length) return [...newestFirst];
  const seen = new Set<string>();
  const kept: Entry[] = [];
  for (const entry of newestFirst) {
    const { reference, time, currency, amount, balance } = entry;
    const key = [reference, time, currency, amount, balance].join('|');
    const newer = kept.at(-1);
    const isBorneOut = newer && newer.reference === reference && comesJustBefore(entry, newer);
    if (reference === undefined || !seen.has(key) || isBorneOut) kept.push(entry);
    seen.add(key);
  }
  return kept;
}

/**
 * Whether the later rows account for all that has happened to the balance since the earlier ones.
 * Both run newest first. Where no later row gives a balance, the present one does, if it is known.
 */
export function balancesChain(
  earlier: readonly Entry[],
  later: readonly Entry[],
  present: readonly Money[],
): boolean {
  return [...groupBy(earlier, ({ currency }) => currency)].every(([currency, [last]]) => {
    const since = later.filter((entry) => entry.currency === currency);
    const end = since[0]?.balance ?? present.find((money) => money.currency === currency)?.amount;
    if (last?.balance === undefined || end === undefined) return true;
    const moved = totalOf(since);
    return leadsTo(last.balance, moved, end);
  });
}
