import type { LinkedCard, LinkStatus } from '@csf/contract/links/schemas';
import type { Context } from '../../../platform/context';
import type { Account } from '../../../platform/members/member';
import type { CardEvent } from '../../../providers/mydata/types';
import { type Purchase, purchasesOf } from '../history/purchases';
import { periodOfMonths } from '../history/read-ledger';
import { firstStoredDay, loadCursors, loadPeriod, openDay } from '../history/repository';
import { institutionOf, statusOf } from '../present';
import { loadLinks } from '../repository';
import { asCard } from './present';
import { loadHoldings } from './repository';

export interface MemberCard extends LinkedCard {
  institutionName: string;
  /** Whether the member lets us see where the card was used. */
  merchantNames: boolean;
  linkStatus: LinkStatus;
  lastSyncAt: string;
}

export interface CardTransaction extends Omit<Purchase, 'key'> {
  id: string;
  cardId: string;
}

/** Every linked card, closed ones too, since their past spending still counts. */
export async function listCards(context: Context, member: Account): Promise<MemberCard[]> {
  const [links, holdings, cursors] = await Promise.all([
    loadLinks(context.db, member),
    loadHoldings(context.db, member),
    loadCursors(context.db, member),
  ]);
  return links.flatMap((link) =>
    holdings
      .filter((holding) => holding.linkId === link.id)
      .flatMap((holding) => asCard(holding, cursors))
      .map((card) => ({
        ...card,
        institutionName: institutionOf(link).name,
        merchantNames: link.consent.merchantNames,
        linkStatus: statusOf(link, context.clock.now()),
        lastSyncAt: link.lastSyncAt.toISOString(),
      })),
  );
}

function newestFirst(first: CardTransaction, second: CardTransaction): number {
  if (first.postedAt !== second.postedAt) return first.postedAt < second.postedAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

/** Net purchases approved in these Seoul months, newest first. No other month is opened. */
export async function cardTransactions(
  context: Context,
  member: Account,
  query: { fromMonth: string; toMonth: string; cardId?: string | undefined },
): Promise<CardTransaction[]> {
  const cards = (await listCards(context, member)).filter(({ id }) => id === (query.cardId ?? id));
  const named = new Set(cards.filter((card) => card.merchantNames).map((card) => card.id));
  const period = periodOfMonths(query.fromMonth, query.toMonth);
  const days = await loadPeriod(
    context.db,
    cards.map((card) => card.id),
    period,
  );
  return days
    .flatMap((day) =>
      purchasesOf(openDay<CardEvent>(member, day)).map(({ key, merchant, ...purchase }) => ({
        ...purchase,
        id: `${day.holdingId}.${key}`,
        cardId: day.holdingId,
        merchant: named.has(day.holdingId) ? merchant : null,
      })),
    )
    .sort(newestFirst);
}

/** The earliest month with a card transaction. */
export async function firstCardMonth(context: Context, member: Account): Promise<string | null> {
  const holdings = await loadHoldings(context.db, member);
  const cardIds = holdings.filter(({ listing }) => listing.type === 'card').map(({ id }) => id);
  return (await firstStoredDay(context.db, cardIds))?.slice(0, 7) ?? null;
}
