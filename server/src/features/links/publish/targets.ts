import { successorOf } from '@csf/contract/cards/successor';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { loadTargets, type NewHolding, removeTarget, saveTarget } from '../../ledger/service';

/** A reissued card may come under a new id, and the member's target follows it. */
export async function moveTargets(
  tx: Db,
  member: Account,
  holdings: readonly NewHolding[],
  accountIds: (assetId: string) => string,
): Promise<void> {
  const cards = holdings.flatMap(({ id, facts, state, asOf, covered }) =>
    facts.type === 'card' ? { ...facts, id: accountIds(id), state, asOf, covered } : [],
  );
  const closedCards = cards.filter(({ state }) => state === 'closed');
  if (closedCards.length === 0) return;
  const targets = await loadTargets(tx, member);

  for (const closed of closedCards) {
    const target = targets.get(closed.id);
    const open = cards
      .filter(({ id, state }) => state === 'active' && !targets.has(id))
      .map((card) => ({ ...card, isNew: !card.covered && card.asOf === closed.asOf }));
    const successor = successorOf(closed, open);
    if (target === undefined || !successor) continue;
    targets.set(successor.id, target);
    await saveTarget(tx, member, successor.id, target);
    await removeTarget(tx, member, closed.id);
  }
}
