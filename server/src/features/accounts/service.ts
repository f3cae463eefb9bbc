import type { Account, AccountTransaction } from '@csf/contract/accounts/schemas';
import type { InputOf, ReplyOf } from '@csf/contract/client';
import type { Page } from '@csf/contract/route';
import { pageSize } from '../../platform/db/paging';
import { found } from '../../platform/errors';
import type { MemberCall, ReadCall } from '../../platform/http/call';
import {
  assetsOf,
  excludeFromTotals,
  mayShowMemos,
  pageOfList,
  readAccounts,
  readLedgerPage,
} from '../links/service';

export { assetsOf };

export async function listAccounts(
  call: ReadCall,
  query: InputOf<'GET /accounts'>['query'],
): Promise<ReplyOf<'GET /accounts'>> {
  const { context, member } = call;
  const accounts = await readAccounts(context.db, member, { linkId: query.linkId });
  const totals = assetsOf(await call.summaries())?.totals ?? null;
  return { ...pageOfList(context, query, accounts), totals };
}

export async function getAccount({ context, member }: ReadCall, id: string): Promise<Account> {
  const [account] = await readAccounts(context.db, member, { id });
  return found(account);
}

export function setExcluded(
  call: MemberCall<Account>,
  id: string,
  excluded: boolean,
): Promise<Account> {
  return call.commit(async (tx, member) => {
    const account = found((await readAccounts(tx, member, { id })).at(0));
    await excludeFromTotals(tx, member, account, excluded);
    return { ...account, excluded };
  });
}

export async function listTransactions(
  call: ReadCall,
  { params, query }: InputOf<'GET /accounts/:id/transactions'>,
): Promise<Page<AccountTransaction>> {
  const { context, member } = call;
  const account = await getAccount(call, params.id);
  return readLedgerPage(context.db, member, {
    accountId: account.id,
    month: query.month,
    cursor: query.cursor,
    size: pageSize(context, query),
    showMemos: await mayShowMemos(context.db, member, account),
  });
}
