import type { Gap } from '@csf/contract/freshness/schemas';
import { addDays, seoulDay } from '@csf/contract/time/seoul';
import type { Held, Issuer, Knowledge } from '@csf/contract/upcoming/held';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import { loadOwnLoans } from '../credit/service';
import {
  type Book,
  feedStatus,
  freshnessOf,
  historyOf,
  isLive,
  type Ledger,
  linkedHolding,
  loadLedger,
  type Source,
} from '../ledger/service';
import { habitsIn } from './habits';
import { type Choices, loadChoices } from './repository';

/** A history that ends longer ago says nothing of next month. */
const FORGOTTEN_AFTER_DAYS = 120;

function asHeld(ledger: Ledger, book: Book, now: Date): Held {
  const { id, institutionId, facts, excluded, holdings } = book;
  const link = linkedHolding(book);
  const covered = book.covered.at(-1);
  const isRecent = covered && covered.to >= addDays(seoulDay(now), -FORGOTTEN_AFTER_DAYS);
  const freshness = freshnessOf(ledger, book, now);
  const isFetching =
    link && !covered && isLive(book) && ['waiting', 'fetching'].includes(historyOf(book).status);
  const fetching: Gap[] = isFetching
    ? [{ kind: 'fetching', linkId: link.sourceId, institutionId }]
    : [];
  return {
    id,
    institutionId,
    last4: holdings.find(({ last4 }) => last4)?.last4 ?? null,
    facts,
    isOpen: isLive(book),
    excluded,
    covered: isRecent ? covered : undefined,
    collection: link?.collection,
    isLinked: link !== undefined,
    freshness: { ...freshness, gaps: [...freshness.gaps, ...fetching] },
  };
}

function asIssuer(source: Source, now: Date): Issuer[] {
  const { id: linkId, institutionId, feed, billing } = source;
  const status = feedStatus(source, now);
  if (!institutionId || !feed || !status) return [];
  const gaps = status === 'active' ? [] : [{ kind: status, linkId, institutionId }];
  return [
    { institutionId, billing, freshness: { sources: ['link'], asOf: feed.lastSyncAt, gaps } },
  ];
}

export async function loadKnowledge(
  context: Context,
  db: Db,
  member: Account,
  loaded?: Ledger,
): Promise<Knowledge & Choices> {
  const now = context.clock.now();
  const ledger = loaded ?? (await loadLedger(db, member));
  const held = ledger.books.map((book) => asHeld(ledger, book, now));
  return {
    held,
    issuers: [...ledger.sources.values()].flatMap((source) => asIssuer(source, now)),
    loans: await loadOwnLoans(context, db, member),
    habits: await habitsIn(db, member, ledger.books, held),
    ...(await loadChoices(db, member)),
    idOf: (key) => member.vault.stableId('upcoming', key),
  };
}
