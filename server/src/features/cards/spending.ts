import { categoryOf } from '@csf/contract/cards/categorise';
import type { Card, CardTransaction, MonthOfCards } from '@csf/contract/cards/schemas';
import {
  type CategoryAmount,
  targetProgress,
  totalOf,
  totalsByCategory,
} from '@csf/contract/cards/spending';
import type { InputOf } from '@csf/contract/client';
import { findInstitution } from '@csf/contract/institutions/directory';
import type { Page } from '@csf/contract/route';
import { seoulMonth } from '@csf/contract/time/seoul';
import { pageSize } from '../../platform/db/paging';
import { found } from '../../platform/errors';
import type { MemberCall, ReadCall } from '../../platform/http/call';
import {
  type Book,
  type CardSpending,
  cardSpending,
  cardTransactionPage,
  firstCardDay,
  isDebitCardOf,
  isLive,
  type Ledger,
  linkedHolding,
  loadLedger,
  loadTargets,
  periodOfMonths,
  removeTarget,
  saveTarget,
  spendersIn,
} from '../ledger/service';
import {
  coverageOf,
  coverageOfSum,
  coveredDays,
  linkStatusOf,
  purchasesFreshness,
} from './coverage';

export function categorised(spending: readonly CardSpending[]): CategoryAmount[] {
  return spending.map(({ merchant, trade, amount }) => ({
    category: categoryOf(merchant, trade),
    amount,
  }));
}

function toCard(
  ledger: Ledger,
  card: Book,
  { spending, monthlyTarget }: { spending: CardSpending[]; monthlyTarget: number | null },
  now: Date,
): Card {
  const { id, institutionId, facts } = card;
  const spent = totalOf(spending.filter(({ cardId }) => cardId === id));
  return {
    id,
    linkId: linkedHolding(card)?.sourceId ?? null,
    linkStatus: linkStatusOf(ledger, card, now),
    institutionId,
    institutionName: findInstitution(institutionId ?? '')?.name ?? '',
    name: facts.name,
    maskedNumber: facts.maskedNumber,
    kind: facts.type === 'card' ? facts.kind : 'debit',
    closed: !isLive(card),
    monthlyTarget,
    spent,
    progress: monthlyTarget === null ? null : targetProgress(spent, monthlyTarget),
    covered: coveredDays(ledger, card, now),
    freshness: purchasesFreshness(ledger, card, now),
  };
}

/** An account stands in for its debit card until a source tells of the card itself. */
function isInUse(book: Book, spenders: Book[]): boolean {
  const isAccount = book.facts.type === 'account';
  return isLive(book) && !(isAccount && spenders.some((card) => isDebitCardOf(book, card)));
}

export async function monthOfCards(
  { context: { db, clock }, member }: ReadCall,
  askedMonth: string | undefined,
): Promise<MonthOfCards> {
  const now = clock.now();
  const currentMonth = seoulMonth(now);
  const month = askedMonth ?? currentMonth;
  const ledger = await loadLedger(db, member);
  const [spending, targets, firstDay] = await Promise.all([
    cardSpending(db, member, ledger, { fromMonth: month, toMonth: month }),
    loadTargets(db, member),
    firstCardDay(db, ledger),
  ]);
  const spenders = spendersIn(ledger);
  const used = new Set(spending.map(({ cardId }) => cardId));
  return {
    items: spenders
      .filter((card) => used.has(card.id) || isInUse(card, spenders))
      .map((card) =>
        toCard(ledger, card, { spending, monthlyTarget: targets.get(card.id) ?? null }, now),
      ),
    nextCursor: null,
    month,
    firstMonth: firstDay?.slice(0, 7) ?? currentMonth,
    currentMonth,
    spent: totalOf(spending),
    categories: totalsByCategory(categorised(spending)),
    coverage: coverageOfSum(coverageOf(ledger, periodOfMonths(month, month), now), spending),
  };
}

function findCard(ledger: Ledger, cardId: string): Book {
  return found(spendersIn(ledger).find(({ id }) => id === cardId));
}

export function setTarget(
  call: MemberCall<Card>,
  cardId: string,
  monthlyTarget: number | null,
): Promise<Card> {
  const now = call.context.clock.now();
  const month = seoulMonth(now);
  return call.commit(async (tx, member) => {
    const ledger = await loadLedger(tx, member);
    const card = found([findCard(ledger, cardId)].find(isLive));
    if (monthlyTarget === null) await removeTarget(tx, member, cardId);
    else await saveTarget(tx, member, cardId, monthlyTarget);
    const spending = await cardSpending(tx, member, ledger, {
      fromMonth: month,
      toMonth: month,
      cardId,
    });
    return toCard(ledger, card, { spending, monthlyTarget }, now);
  });
}

export async function listTransactions(
  { context, member }: ReadCall,
  query: InputOf<'GET /cards/transactions'>['query'],
): Promise<Page<CardTransaction>> {
  const { cardId, cursor, month = seoulMonth(context.clock.now()) } = query;
  const ledger = await loadLedger(context.db, member);
  if (cardId) findCard(ledger, cardId);
  const size = pageSize(context, query);
  const page = await cardTransactionPage(context.db, member, ledger, {
    month,
    cardId,
    cursor,
    size,
  });
  return {
    ...page,
    items: page.items.map((purchase) => ({
      ...purchase,
      category: categoryOf(purchase.merchant, purchase.trade),
    })),
  };
}
