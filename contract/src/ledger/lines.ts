import type { Entry, Period } from './entries';
import type { AccountFacts, CardFacts } from './holdings';
import { isDebitPurchase, ownMovesOn } from './own-moves';
import { pairRows, type RowTest, sameMinute, sameMoney, twinCounter } from './pair-rows';

/**
 * How a row counts. A `payment` is any other money that left, or came back from a debit purchase
 * that no card shows. A `refund` has already been taken off its purchase.
 */
export const ROLES = [
  'purchase',
  'payment',
  'income',
  'refund',
  'own_transfer',
  'card_bill',
] as const;
export type Role = (typeof ROLES)[number];

/** An account or a card. */
export interface Held {
  id: string;
  institutionId: string | null;
  facts: AccountFacts | CardFacts;
  covered: Period[];
}

/** One transaction among all of a member's accounts and cards. */
export interface Line<Book extends Held = Held> {
  id: string;
  book: Book;
  entry: Entry;
  role: Role;
  /** The same debit purchase as the account that paid shows it. */
  paidFrom?: { id: string; book: Book; entry: Entry };
}

export interface HeldDay<Book extends Held> {
  book: Book;
  entries: Entry[];
}

export function isDebitCardOf(account: Held, { facts, institutionId }: Held): boolean {
  return facts.type === 'card' && facts.kind === 'debit' && institutionId === account.institutionId;
}

/** For one account's day, newest first. Made of the amount, so that a late row shifts no other's. */
export function lineIds(bookId: string, entries: readonly Entry[]): string[] {
  const twinOf = twinCounter();
  const ids = entries.toReversed().map(({ day, amount, firstAmount = amount }) => {
    const key = `${bookId}_${day}_${firstAmount}`;
    return `${key}_${twinOf(key)}`;
  });
  return ids.reverse();
}

/** A card shows a partly cancelled purchase at what is left, and its account at what first left it. */
function asFirstCharged(entry: Entry): Entry {
  return entry.firstAmount === undefined ? entry : { ...entry, amount: entry.firstAmount };
}

const AT_THE_TILL: RowTest[] = [
  { keyOf: sameMinute },
  { keyOf: (entry) => sameMinute(asFirstCharged(entry)) },
];
const AT_ITS_OWN_BANK: RowTest[] = [
  ...AT_THE_TILL,
  { keyOf: sameMoney },
  { keyOf: (entry) => sameMoney(asFirstCharged(entry)) },
];

/**
 * A debit purchase shows on the card and on the account that paid. The same amount in the same
 * minute is enough on any card, and on the bank's own, the same day. A withdrawal that is not marked
 * as a purchase pairs only in the same minute, on the bank's own. Gives account rows by card row.
 */
function pairWithCards(account: HeldDay<Held>, cards: readonly HeldDay<Held>[]): Map<Entry, Entry> {
  const rowsOn = (isOwn: boolean): Entry[] =>
    cards.flatMap(({ book, entries }) =>
      isDebitCardOf(account.book, book) === isOwn ? entries : [],
    );
  const own = rowsOn(true);
  const { partners, unpaired } = pairRows(
    own,
    account.entries.filter(isDebitPurchase),
    AT_ITS_OWN_BANK,
  );
  const unmarked = account.entries.filter((entry) => !entry.purpose && !isDebitPurchase(entry));
  return new Map([
    ...partners,
    ...(unpaired.length > 0 ? pairRows(rowsOn(false), unpaired, AT_THE_TILL).partners : []),
    ...pairRows(
      own.filter((entry) => !partners.has(entry)),
      unmarked,
      AT_THE_TILL,
    ).partners,
  ]);
}

function roleOf(book: Held, entry: Entry, books: readonly Held[]): Role {
  const { purpose, amount, isSettled, day } = entry;
  if (isSettled) return 'refund';
  if (book.facts.type === 'card') return purpose === 'purchase' ? 'purchase' : 'card_bill';
  if (!isDebitPurchase(entry)) return amount > 0 ? 'income' : 'payment';
  const tellsOfIt = (card: Held): boolean =>
    isDebitCardOf(book, card) && card.covered.some(({ from, to }) => from <= day && day <= to);
  if (amount > 0 && books.some(tellsOfIt)) return 'refund';
  return purpose ? 'purchase' : 'payment';
}

/** A day's transactions, each once: a debit purchase is on its card, and not on its account too. */
export function linesOf<Book extends Held>(
  day: readonly HeldDay<Book>[],
  books: readonly Held[],
  ownNames: ReadonlySet<string>,
): Line<Book>[] {
  const cards = day.filter(({ book }) => book.facts.type === 'card');
  const accounts = day.filter(({ book }) => book.facts.type === 'account');
  const moves = ownMovesOn(
    accounts.map(({ book, entries }) => ({ facts: book.facts, entries })),
    ownNames,
  );
  const lines = new Map<Entry, Line<Book>>();
  for (const { book, entries } of day) {
    const ids = lineIds(book.id, entries);
    for (const [index, entry] of entries.entries()) {
      const role = moves.get(entry) ?? roleOf(book, entry, books);
      lines.set(entry, { id: ids[index] ?? '', book, entry, role });
    }
  }
  for (const account of cards.length > 0 ? accounts : []) {
    for (const [cardRow, accountRow] of pairWithCards(account, cards)) {
      const [onCard, onAccount] = [lines.get(cardRow), lines.get(accountRow)];
      if (!onCard || !onAccount) continue;
      onCard.paidFrom = onAccount;
      lines.delete(accountRow);
    }
  }
  return [...lines.values()];
}
