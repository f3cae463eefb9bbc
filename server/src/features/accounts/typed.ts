import type { AccountInput } from '@csf/contract/accounts/input';
import type { Account } from '@csf/contract/accounts/schemas';
import type { AccountFacts } from '@csf/contract/ledger/holdings';
import { found } from '../../platform/errors';
import type { MemberCall } from '../../platform/http/call';
import { asAccount, removeTyped, saveTyped } from '../ledger/service';

const UNTOLD = {
  type: 'account',
  product: 'other',
  maskedNumber: '',
  foreignBalances: [],
  rate: null,
  openedOn: null,
  maturesOn: null,
  debt: null,
  instalments: null,
} satisfies Partial<AccountFacts>;

export function saveAccount(
  call: MemberCall<Account>,
  { institutionId = null, ...told }: AccountInput,
  id?: string,
): Promise<Account> {
  const { context } = call;
  const holding = { institutionId, facts: { ...UNTOLD, ...told } };
  return call.commit(async (tx, member) => {
    const { ledger, book } = await saveTyped(context, tx, member, holding, id);
    return found(asAccount(ledger, book, context.clock.now()).at(0));
  });
}

export function deleteAccount(call: MemberCall<{ ok: true }>, id: string): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    await removeTyped(call.context, tx, member, { type: 'account', id });
    return { ok: true };
  });
}
