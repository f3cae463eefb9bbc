import type { Card, CardTransaction, MonthOfCards } from '@csf/contract/cards/schemas';
import { targetProgress, totalsByCategory } from '@csf/contract/cards/spending';
import type { InputOf } from '@csf/contract/client';
import { findInstitution } from '@csf/contract/institutions/directory';
import { isDebitCardOf } from '@csf/contract/ledger/lines';
import type { Page } from '@csf/contract/route';
import { seoulMonth } from '@csf/contract/time/seoul';
import { pageSize } from '../../platform/db/paging';
import { found } from '../../platform/errors';
import type { MemberCall, ReadCall } from '../../platform/http/call';
import {
  type Book,
  cardTransactionPage,
  firstCardDay,
  isLive,
  keysOf,
  type Ledger,
  linkedHolding,
  loadLedger,
  loadTargets,
  periodOfMonths,
  readMonth,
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

function toCard(
  ledger: Ledger,
  card: Book,
  { spent = 0, monthlyTarget }: { spent: number | undefined; monthlyTarget: number | null },
  now: Date,
): Card {
  const { id, institutionId, facts } = card;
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
    isJoined: facts.type === 'card' && keysOf(card).length > 1,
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
  const [figures, targets, firstDay] = await Promise.all([
    readMonth(db, member, ledger, 'figures', month),
    loadTargets(db, member),
    firstCardDay(db, ledger),
  ]);
  const spenders = spendersIn(ledger);
  return {
    items: spenders
      .filter((card) => card.id in figures.spentOn || isInUse(card, spenders))
      .map((card) =>
        toCard(
          ledger,
          card,
          { spent: figures.spentOn[card.id], monthlyTarget: targets.get(card.id) ?? null },
          now,
        ),
      ),
    nextCursor: null,
    month,
    firstMonth: firstDay?.slice(0, 7) ?? currentMonth,
    currentMonth,
    spent: figures.spent,
    categories: totalsByCategory(figures.categories),
    coverage: coverageOfSum(coverageOf(ledger, periodOfMonths(month, month), now), [figures]),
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
    const { spentOn } = await readMonth(tx, member, ledger, 'figures', month);
    return toCard(ledger, card, { spent: spentOn[cardId], monthlyTarget }, now);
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
  return cardTransactionPage(context.db, member, ledger, { month, cardId, cursor, size });
}
