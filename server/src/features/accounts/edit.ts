import type { Account, PairingAnswer } from '@csf/contract/accounts/schemas';
import { found } from '../../platform/errors';
import type { MemberCall } from '../../platform/http/call';
import { answerPairing, type Book, loadLedger, setExcluded, takeApart } from '../ledger/service';
import { getAccount } from './read';

export async function excludeAccount(
  call: MemberCall<Account>,
  id: string,
  excluded: boolean,
): Promise<Account> {
  const account = await getAccount(call, id);
  return call.commit(async (tx, member) => {
    await setExcluded(call.context, tx, member, [account.id], excluded);
    return { ...account, excluded };
  });
}

export function pairAccounts(
  call: MemberCall<{ ok: true }>,
  { firstId, secondId, isSame }: PairingAnswer,
): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    const { books } = await loadLedger(tx, member);
    const bookOf = (id: string): Book => found(books.find((book) => book.id === id));
    await answerPairing(call.context, tx, member, [bookOf(firstId), bookOf(secondId)], isSame);
    return { ok: true };
  });
}

export function unpairAccount(call: MemberCall<{ ok: true }>, id: string): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    const { books } = await loadLedger(tx, member);
    await takeApart(call.context, tx, member, found(books.find((book) => book.id === id)));
    return { ok: true };
  });
}
