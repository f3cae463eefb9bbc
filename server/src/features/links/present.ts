import { findInstitution } from '@csf/contract/institutions/directory';
import type { Institution } from '@csf/contract/institutions/schemas';
import type { Link, LinkDetail, LinkedCard, LinkStatus } from '@csf/contract/links/schemas';
import type { Db } from '../../platform/db/database';
import { found } from '../../platform/errors';
import type { Account } from '../../platform/members/member';
import { asAccount, type Book, historyOf, linkedHolding, loadLedger } from '../ledger/service';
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

function asLinkedCard({ id: linkId, institutionId }: StoredLink, book: Book): LinkedCard[] {
  if (book.facts.type !== 'card') return [];
  const { name, kind, maskedNumber } = book.facts;
  const { id } = book;
  const state = linkedHolding(book)?.needsSignIn ? 'not_consented' : book.state;
  return [{ id, linkId, institutionId, name, kind, maskedNumber, state, history: historyOf(book) }];
}

export async function readLinkDetail(
  db: Db,
  member: Account,
  linkId: string,
  now: Date,
): Promise<LinkDetail> {
  // The link is read first, so that once it says the sync is over, the rest is final.
  const link = found(await loadLink(db, member, linkId));
  const ledger = await loadLedger(db, member);
  const books = ledger.books.filter((book) => linkedHolding(book)?.sourceId === linkId);
  return {
    ...toLink(link, now),
    accounts: books.flatMap((book) => asAccount(ledger, book, now)),
    cards: books.flatMap((book) => asLinkedCard(link, book)),
  };
}
