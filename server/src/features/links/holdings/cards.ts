import type { LinkedCard, LinkStatus } from '@csf/contract/links/schemas';
import type { Context } from '../../../platform/context';
import type { Account } from '../../../platform/members/member';
import { firstStoredDay, loadCursors } from '../history/repository';
import { institutionOf, statusOf } from '../present';
import { isSyncing, loadLinks } from '../repository';
import { asCard } from './present';
import { loadHoldings } from './repository';

export interface MemberCard extends LinkedCard {
  institutionName: string;
  /** Whether the member lets us see where the card was used. */
  merchantNames: boolean;
  linkStatus: LinkStatus;
  lastSyncAt: string;
}

/** Every linked card, closed ones too, since their past spending still counts. */
export async function listCards(context: Context, member: Account): Promise<MemberCard[]> {
  const links = await loadLinks(context.db, member);
  const [holdings, cursors] = await Promise.all([
    loadHoldings(context.db, member),
    loadCursors(context.db, member),
  ]);
  return links.flatMap((link) =>
    holdings
      .filter((holding) => holding.linkId === link.id)
      .flatMap((holding) => asCard(holding, cursors, isSyncing(link)))
      .map((card) => ({
        ...card,
        institutionName: institutionOf(link).name,
        merchantNames: link.consent.merchantNames,
        linkStatus: statusOf(link, context.clock.now()),
        lastSyncAt: link.lastSyncAt.toISOString(),
      })),
  );
}

/** The earliest month with a card transaction. */
export async function firstCardMonth(context: Context, member: Account): Promise<string | null> {
  const holdings = await loadHoldings(context.db, member);
  const cardIds = holdings.filter(({ listing }) => listing.type === 'card').map(({ id }) => id);
  return (await firstStoredDay(context.db, cardIds))?.slice(0, 7) ?? null;
}
