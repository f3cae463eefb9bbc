import type { CardTransaction } from '@csf/contract/cards/schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import type { LedgerView } from '@csf/sandbox/mydata/control/ledger-view';
import type { Customer } from './links';

/** What each account holds and every row of it, in a form that both sides can be put into. */
export type Books = { name: string; won: number; rows: string[] }[];

function inOrder(books: Books): Books {
  const keyOf = (book: Books[number]): string => `${book.name} ${book.won} ${book.rows.length}`;
  return books.toSorted((first, second) => keyOf(first).localeCompare(keyOf(second)));
}

/** The bank's own deposit accounts, newest row first, from a Seoul day on. */
export function booksOfBank(ledger: LedgerView, since: string): Books {
  return inOrder(
    ledger.accounts
      .filter(({ closed }) => !closed)
      .map(({ name, balances, entries }) => ({
        name,
        won: balances.KRW ?? 0,
        rows: entries
          .filter(({ at }) => seoulDay(at) >= since)
          .map(
            ({ at, amount, currency, balance, memo }) =>
              `${seoulDay(at)} ${amount} ${currency} ${balance} ${memo}`,
          )
          .reverse(),
      })),
  );
}

/** The same, as the member reads it from us. */
export async function booksOfMember(customer: Customer): Promise<Books> {
  const { accounts } = await customer.detail();
  const books: Books = [];
  for (const { id, name, kind, balance: shown, state, product } of accounts) {
    if (state === 'closed' || product === 'loan') continue;
    const rows = (await customer.history(id)).map(
      ({ postedAt, amount, currency, balance, memo }) =>
        `${seoulDay(postedAt)} ${amount} ${currency} ${balance} ${memo}`,
    );
    books.push({ name, won: Number(shown) * (kind === 'loan' ? -1 : 1), rows });
  }
  return inOrder(books);
}

/** Every page of a month's card purchases. */
export async function purchasesIn({ member }: Customer, month: string): Promise<CardTransaction[]> {
  const rows: CardTransaction[] = [];
  let cursor: string | undefined;
  do {
    const page = await member.call('GET /cards/transactions', {
      query: { month, limit: 100, cursor },
    });
    rows.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return rows;
}
