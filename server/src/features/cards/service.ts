import type { InputOf } from '@csf/contract/client';
import { categoryOf } from '@csf/contract/cards/categorise';
import type { Card, CardTransaction, Coverage, MonthOfCards } from '@csf/contract/cards/schemas';
import {
  targetProgress,
  totalOf,
  totalsByCategory,
  type CategoryAmount,
} from '@csf/contract/cards/spending';
import type { Page } from '@csf/contract/route';
import { seoulMonth } from '@csf/contract/time/seoul';
import { found } from '../../platform/errors';
import type { MemberCall, ReadCall } from '../../platform/http/call';
import { loadSummaries } from '../../platform/summaries';
import {
  assetsOf,
  cardSpending,
  cardTransactionPage,
  firstCardMonth,
  listCards,
  type CardSpending,
  type CardTransaction as Purchase,
  type MemberCard,
} from '../links/service';
import { loadTargets, removeTarget, saveTarget } from './repository';

function isFetching({ linkStatus, history }: MemberCard): boolean {
  return linkStatus === 'active' && ['waiting', 'fetching'].includes(history.status);
}

/** A link that has stopped syncing is whole only for the months that ended before it stopped. */
function isWhole({ history, linkStatus, lastSyncAt }: MemberCard, lastMonth: string): boolean {
  if (history.status !== 'complete') return false;
  return linkStatus === 'active' || seoulMonth(lastSyncAt) > lastMonth;
}

export function coverageOf(cards: readonly MemberCard[], lastMonth: string): Coverage {
  if (cards.some(isFetching)) return 'fetching';
  return cards.every((card) => isWhole(card, lastMonth)) ? 'complete' : 'partial';
}

export function categorised(spending: readonly CardSpending[]): CategoryAmount[] {
  return spending.map(({ merchant, amount }) => ({ category: categoryOf(merchant), amount }));
}

function toCard(card: MemberCard, spending: CardSpending[], monthlyTarget: number | null): Card {
  const { id, linkId, linkStatus, institutionId, institutionName, name, maskedNumber, kind } = card;
  const spent = totalOf(spending.filter(({ cardId }) => cardId === id));
  return {
    id,
    linkId,
    linkStatus,
    institutionId,
    institutionName,
    name,
    maskedNumber,
    kind,
    closed: card.state === 'closed' || card.state === 'not_consented',
    monthlyTarget,
    spent,
    progress: monthlyTarget === null ? null : targetProgress(spent, monthlyTarget),
  };
}

function toTransaction({ instalments, ...purchase }: Purchase): CardTransaction {
  return { ...purchase, category: categoryOf(purchase.merchant) };
}

export async function monthOfCards(
  { context, member }: ReadCall,
  askedMonth: string | undefined,
): Promise<MonthOfCards> {
  const currentMonth = seoulMonth(context.clock.now());
  const month = askedMonth ?? currentMonth;
  const [cards, spending, targets, firstMonth] = await Promise.all([
    listCards(context, member),
    cardSpending(context, member, { fromMonth: month, toMonth: month }),
    loadTargets(context.db, member),
    firstCardMonth(context, member),
  ]);
  const used = new Set(spending.map(({ cardId }) => cardId));
  return {
    items: cards
      .map((card) => toCard(card, spending, targets.get(card.id) ?? null))
      .filter(({ id, closed }) => !closed || used.has(id)),
    nextCursor: null,
    month,
    firstMonth: firstMonth ?? currentMonth,
    currentMonth,
    spent: totalOf(spending),
    categories: totalsByCategory(categorised(spending)),
    coverage: coverageOf(cards, month),
  };
}

async function findCard({ context, member }: ReadCall, cardId: string): Promise<MemberCard> {
  return found((await listCards(context, member)).find(({ id }) => id === cardId));
}

export async function setTarget(
  call: MemberCall<Card>,
  cardId: string,
  monthlyTarget: number | null,
): Promise<Card> {
  const card = await findCard(call, cardId);
  const month = seoulMonth(call.context.clock.now());
  const period = { fromMonth: month, toMonth: month, cardId };
  const spending = await cardSpending(call.context, call.member, period);
  return call.commit(async (tx, member) => {
    // Looked for again under the member's lock, in case it has just been unlinked.
    found(
      assetsOf(await loadSummaries(call.context, tx, member))?.cards.find(
        ({ id }) => id === cardId,
      ),
    );
    if (monthlyTarget === null) await removeTarget(tx, member, cardId);
    else await saveTarget(tx, member, cardId, monthlyTarget);
    return toCard(card, spending, monthlyTarget);
  });
}

export async function listTransactions(
  call: ReadCall,
  query: InputOf<'GET /cards/transactions'>['query'],
): Promise<Page<CardTransaction>> {
  const { context, member } = call;
  const { cardId, month = seoulMonth(context.clock.now()) } = query;
  if (cardId) await findCard(call, cardId);
  const page = await cardTransactionPage(context, member, { month, cardId }, query);
  return { ...page, items: page.items.map(toTransaction) };
}
