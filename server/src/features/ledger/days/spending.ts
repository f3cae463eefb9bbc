import type { CardTransaction } from '@csf/contract/cards/schemas';
import { clockOf } from '@csf/contract/ledger/entries';
import { twinCounter } from '@csf/contract/ledger/pair-rows';
import { purchaseKey, purchaseOf } from '@csf/contract/ledger/purchases';
import type { PageOfRows } from '@csf/contract/freshness/schemas';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import type { Book, Ledger } from '../books';
import { withLostDays } from '../lost';
import { type BookLine, everyDayOfLines } from './lines';
import { ALL_TIME, idsOf } from './merged';
import { daysOf, pageOfDays, periodOfMonths, readPlace } from './places';
import { firstStoredDay } from './repository';

interface Twin {
  line: BookLine;
  twin: number;
  order: string;
}

/** Every card whose rows some source gives, and every account whose file shows purchases. */
export function spendersIn({ books }: Ledger): Book[] {
  return books.filter(({ facts, holdings }) =>
    holdings.some((each) => (facts.type === 'card' ? each.source !== 'typed' : each.hasPurchases)),
  );
}

/** An account's purchases depend on the cards', but a card's on nothing else. */
function neededFor(ledger: Ledger, cardId: string | undefined): Book[] {
  const spenders = spendersIn(ledger);
  const chosen = spenders.find(({ id }) => id === cardId);
  return chosen?.facts.type === 'card' ? [chosen] : spenders;
}

function purchasesOldestFirst(lines: BookLine[], only: string | undefined): Twin[] {
  const twinOf = twinCounter();
  return lines
    .filter(({ role, book }) => role === 'purchase' && book.id === (only ?? book.id))
    .map((line) => {
      const key = `${line.book.id}.${purchaseKey(line.entry)}`;
      const twin = twinOf(key);
      return { line, twin, order: `${clockOf(line.entry)} ${key}.${twin}` };
    })
    .sort((first, second) => (first.order < second.order ? -1 : 1));
}

function toCardTransaction({
  line: { id, book, entry, category = 'other' },
  twin,
}: Twin): CardTransaction {
  const { key, ...purchase } = purchaseOf(entry, twin);
  return { ...purchase, id: `${book.id}.${key}`, cardId: book.id, category, transactionId: id };
}

/** One page of a month's purchases, newest first. Days are opened only until it is full. */
export async function cardTransactionPage(
  db: Db,
  member: Account,
  ledger: Ledger,
  {
    month,
    cardId,
    cursor,
    size,
  }: { month: string; cardId?: string | undefined; cursor?: string | undefined; size: number },
): Promise<PageOfRows<CardTransaction>> {
  const after = readPlace(cursor);
  const last = after?.day ?? ALL_TIME.to;
  const days = daysOf(periodOfMonths(month, month)).filter((day) => day <= last);
  const wanted = { days, books: neededFor(ledger, cardId), rows: 2 * size };
  async function* purchases(): AsyncGenerator<[string, Twin[]]> {
    for await (const { day, lines } of everyDayOfLines(db, member, ledger, wanted))
      yield [day, purchasesOldestFirst(lines, cardId)];
  }
  const page = await pageOfDays(purchases(), { after, size }, toCardTransaction);
  return withLostDays(page, wanted.books, periodOfMonths(month, month));
}

/** The earliest day with a row on any card. */
export function firstCardDay(db: Db, ledger: Ledger): Promise<string | null> {
  return firstStoredDay(
    db,
    spendersIn(ledger).flatMap(({ holdings }) => idsOf(holdings)),
  );
}
