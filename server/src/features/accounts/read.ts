import type { Account, AccountTransaction } from '@csf/contract/accounts/schemas';
import type { InputOf, ReplyOf } from '@csf/contract/client';
import type { Loan } from '@csf/contract/loans/schemas';
import type { Page } from '@csf/contract/route';
import { pageOfList, pageSize } from '../../platform/db/paging';
import { found } from '../../platform/errors';
import type { ReadCall } from '../../platform/http/call';
import { debtsOf } from '../debts/service';
import {
  accountTransactionPage,
  asAccount,
  type Book,
  type Ledger,
  loadLedger,
  openQuestions,
} from '../ledger/service';
import { totalsOf } from './totals';

/** A loan's account shows the due date that Loan manager does. */
function withDueDate(account: Account, loans: Loan[]): Account {
  const loan = account.debt && loans.find(({ accountId }) => accountId === account.id);
  if (!account.debt || !loan) return account;
  return { ...account, debt: { ...account.debt, nextDueDate: loan.nextDueDate } };
}

async function accountsAmong(call: ReadCall, ledger: Ledger, books: Book[]): Promise<Account[]> {
  const { loans } = debtsOf(await call.summaries());
  const now = call.context.clock.now();
  return books
    .flatMap((book) => asAccount(ledger, book, now))
    .map((account) => withDueDate(account, loans));
}

function findBook({ books }: Ledger, id: string): Book {
  return found(books.find((book) => book.id === id && book.facts.type === 'account'));
}

export async function listAccounts(
  call: ReadCall,
  query: InputOf<'GET /accounts'>['query'],
): Promise<ReplyOf<'GET /accounts'>> {
  const { context, member } = call;
  const ledger = await loadLedger(context.db, member);
  const accounts = (await accountsAmong(call, ledger, ledger.books)).filter(
    ({ linkId }) => linkId === (query.linkId ?? linkId),
  );
  return {
    ...pageOfList(context, query, accounts),
    totals: totalsOf(await call.summaries()),
    questions: await openQuestions(context.db, member, ledger),
  };
}

export async function getAccount(call: ReadCall, id: string): Promise<Account> {
  const ledger = await loadLedger(call.context.db, call.member);
  return found((await accountsAmong(call, ledger, [findBook(ledger, id)])).at(0));
}

export async function listTransactions(
  { context, member }: ReadCall,
  { params, query }: InputOf<'GET /accounts/:id/transactions'>,
): Promise<Page<AccountTransaction>> {
  const book = findBook(await loadLedger(context.db, member), params.id);
  return accountTransactionPage(context.db, member, book, {
    month: query.month,
    cursor: query.cursor,
    size: pageSize(context, query),
  });
}
