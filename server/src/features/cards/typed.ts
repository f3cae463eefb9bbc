import type { ListedCard } from '@csf/contract/cards/held-card';
import type { CardInput } from '@csf/contract/cards/input';
import { found } from '../../platform/errors';
import type { MemberCall } from '../../platform/http/call';
import { asListedCard, removeTyped, saveTyped } from '../ledger/service';

const UNTOLD = { type: 'card', kind: 'credit', maskedNumber: '', openedOn: null } as const;

export function saveCard(
  call: MemberCall<ListedCard>,
  { institutionId, ...told }: CardInput,
  id?: string,
): Promise<ListedCard> {
  const holding = { institutionId, facts: { ...UNTOLD, ...told } };
  return call.commit(async (tx, member) => {
    const { book } = await saveTyped(call.context, tx, member, holding, id);
    return found(asListedCard(book).at(0));
  });
}

export function deleteCard(call: MemberCall<{ ok: true }>, id: string): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    await removeTyped(call.context, tx, member, { type: 'card', id });
    return { ok: true };
  });
}
