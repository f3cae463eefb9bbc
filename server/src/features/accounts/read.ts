import { loansWithoutAccount, withListedDebt } from '@csf/contract/accounts/debts';
import type { Account, AccountTransaction } from '@csf/contract/accounts/schemas';
import type { InputOf, ReplyOf } from '@csf/contract/client';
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

async function accountsAmong(call: ReadCall, ledger: Ledger, books: Book[]): Promise<Account[]> {
  const { loans } = debtsOf(await call.summaries());
  const now = call.context.clock.now();
  return books
    .flatMap((book) => asAccount(ledger, book, now))
    .map((account) => withListedDebt(account, loans));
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
  const summaries = await call.summaries();
  const all = await accountsAmong(call, ledger, ledger.books);
  const accounts = all.filter(({ linkId }) => linkId === (query.linkId ?? linkId));
  return {
    ...pageOfList(context, query, accounts),
    totals: totalsOf(summaries),
    otherLoans: loansWithoutAccount(debtsOf(summaries).loans, all),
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
