import { groupBy } from '@csf/contract/group-by';
import type { Entry } from '@csf/contract/ledger/entries';
import { isDebitPurchase } from '@csf/contract/ledger/own-moves';
import { isSpending, notOnCards } from '@csf/contract/ledger/purchases';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import type { Book, Ledger } from '../books';
import { mergedDays } from './merged';
import { isDebitCardOf } from './spending';

/** Those of an account's rows that a card lists as well. */
export async function alsoOnCards(
  db: Db,
  member: Account,
  { books }: Ledger,
  account: Book,
  entries: readonly Entry[],
): Promise<Set<Entry>> {
  // A link does not say that an account's row is a purchase, since its card does.
  const originals = new Map(
    entries
      .filter((entry) => (entry.purpose ? isSpending(entry) : isDebitPurchase(entry)))
      .map((entry): [Entry, Entry] => [{ ...entry, purpose: 'purchase' }, entry]),
  );
  if (account.facts.type === 'card' || originals.size === 0) return new Set();
  const byDay = groupBy([...originals.keys()], ({ day }) => day);
  const cards: { isOwn: boolean; days: Map<string, Entry[]> }[] = [];
  for (const card of books.filter(({ facts }) => facts.type === 'card')) {
    const days = await mergedDays(db, member, card.holdings, [...byDay.keys()]);
    cards.push({ isOwn: isDebitCardOf(account, card), days });
  }
  for (const [day, rows] of byDay) {
    const rowsOf = (own: boolean): Entry[] =>
      cards.flatMap(({ isOwn, days }) => (isOwn === own ? (days.get(day) ?? []) : []));
    for (const alone of notOnCards(rows, rowsOf(true), rowsOf(false))) originals.delete(alone);
  }
  return new Set(originals.values());
}
