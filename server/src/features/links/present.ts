import { findInstitution } from '@csf/contract/institutions/directory';
import type { Institution } from '@csf/contract/institutions/schemas';
import type { Link, LinkDetail, LinkStatus } from '@csf/contract/links/schemas';
import type { Db } from '../../platform/db/database';
import { found } from '../../platform/errors';
import type { Account } from '../../platform/members/member';
import { loadCursors } from './history/repository';
import { asAccount, asCard } from './holdings/present';
import { loadHoldings } from './holdings/repository';
import { isSyncing, loadLink, type StoredLink } from './repository';

export function institutionOf({ institutionId }: { institutionId: string }): Institution {
  return found(findInstitution(institutionId));
}

/** A consent that has just ended reads as expired before the sweep has reached it. */
export function statusOf(link: StoredLink, now: Date): LinkStatus {
  return link.expiresAt && link.expiresAt <= now ? 'expired' : link.status;
}

export function toLink(link: StoredLink, now: Date): Link {
  const status = statusOf(link, now);
  const isFailed = status === 'failed';
  return {
    id: link.id,
    userId: link.memberId,
    institutionId: link.institutionId,
    institution: institutionOf(link),
    status,
    failure: isFailed ? link.failure : null,
    retryAt: isFailed ? (link.nextSyncAt?.toISOString() ?? null) : null,
    syncing: isSyncing(link),
    lastSyncAt: link.lastSyncAt.toISOString(),
    consent: link.consent,
    pendingIndustries: link.pendingIndustries,
    createdAt: link.createdAt.toISOString(),
  };
}

export async function readLinkDetail(
  db: Db,
  member: Account,
  linkId: string,
  now: Date,
): Promise<LinkDetail> {
  // The link is read first, so that once it says the sync is over, the rest is final.
  const link = found(await loadLink(db, member, linkId));
  const holdings = await loadHoldings(db, member, { linkId });
  const cursors = await loadCursors(db, member, linkId);
  return {
    ...toLink(link, now),
    accounts: holdings.flatMap((holding) => asAccount(holding, cursors, isSyncing(link))),
    cards: holdings.flatMap((holding) => asCard(holding, cursors, isSyncing(link))),
  };
}
