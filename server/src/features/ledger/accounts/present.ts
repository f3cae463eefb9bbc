import type { Account, HistoryProgress, PairingSide } from '@csf/contract/accounts/schemas';
import type { ListedCard } from '@csf/contract/cards/held-card';
import type { Freshness, Gap } from '@csf/contract/freshness/schemas';
import { findInstitution } from '@csf/contract/institutions/directory';
import { holesIn, isUnlisted } from '@csf/contract/ledger/merge-holdings';
import type { LinkStatus } from '@csf/contract/links/schemas';
import { payableDueDate } from '@csf/contract/loans/overdue';
import { sumOf } from '@csf/contract/sums';
import { type Book, isLive, keysOf, type Ledger, linkedHolding } from '../books';
import type { Source } from '../sources/repository';

const EMPTIED = { balance: 0, foreignBalances: [], debt: null };

/** A consent that has just ended reads as expired before its link has said so. */
export function feedStatus({ feed }: Source, now: Date): LinkStatus | null {
  if (!feed) return null;
  return feed.validUntil && feed.validUntil <= now.toISOString() ? 'expired' : feed.status;
}

function troubleWith({ facts, newest }: Book, status: LinkStatus | null): Gap['kind'] | undefined {
  // Another app lists a means of payment without its balance, which is then among its assets.
  if (facts.type === 'account' && facts.balance === null && newest.source !== 'app')
    return 'unread';
  if (status === 'expired') return 'expired';
  if (newest.needsSignIn) return 'needs_sign_in';
  return status === 'failed' || newest.state === 'failed' ? 'failed' : undefined;
}

/** Of the figures shown, which are the newest source's. */
export function freshnessOf({ sources }: Ledger, book: Book, now: Date): Freshness {
  const { source, sourceId, asOf } = book.newest;
  const told = sources.get(sourceId);
  const kind = isLive(book) && troubleWith(book, told ? feedStatus(told, now) : null);
  const linkId = source === 'link' ? sourceId : null;
  return {
    sources: [source],
    asOf,
    gaps: kind ? [{ kind, linkId, institutionId: book.institutionId }] : [],
  };
}

export function historyOf(book: Book): HistoryProgress {
  const told = sumOf(book.holdings, ({ history }) => history.transactionCount);
  const { status = 'complete', percent = 100 } = linkedHolding(book)?.history ?? {};
  return { status, percent, transactionCount: told - book.repeatedRows };
}

/** Empty for a card, so that a mixed list can be flat-mapped. */
export function asAccount(ledger: Ledger, book: Book, now: Date): Account[] {
  if (book.facts.type === 'card') return [];
  const { id, institutionId, excluded, state, covered, holdings } = book;
  const { type: _, debt, ...facts } = book.facts;
  return [
    {
      id,
      linkId: linkedHolding(book)?.sourceId ?? null,
      institutionId,
      ...facts,
      debt: debt && { ...debt, nextDueDate: payableDueDate(debt.nextDueDate) },
      ...(!isLive(book) && EMPTIED),
      excluded,
      state,
      history: historyOf(book),
      covered,
      holes: holesIn(holdings),
      isUnlisted: isUnlisted(holdings, ledger.holdings),
      isJoined: keysOf(book).length > 1,
      sources: holdings.map(({ sourceId, source }) => ({ id: sourceId, kind: source })),
      freshness: freshnessOf(ledger, book, now),
    },
  ];
}

/** Empty for an account, so that a mixed list can be flat-mapped. */
export function asListedCard({ id, institutionId, facts, newest, holdings }: Book): ListedCard[] {
  if (facts.type !== 'card') return [];
  const { type: _, ...card } = facts;
  const sources = [...new Set(holdings.map(({ source }) => source))].sort();
  const usedAt = holdings
    .filter((holding) => holding.facts.type === 'card' && holding.facts.used !== null)
    .flatMap(({ asOf }) => asOf ?? []);
  const unlinked = sources.every((source) => source === 'typed') ? 'typed' : 'file';
  return [
    {
      id,
      institutionId,
      institutionName: findInstitution(institutionId ?? '')?.name ?? '',
      ...card,
      source: sources.includes('link') ? 'link' : unlinked,
      freshness: { sources, asOf: usedAt.sort().at(-1) ?? newest.asOf, gaps: [] },
    },
  ];
}

export function toPairingSide({ id, facts, institutionId, newest }: Book): PairingSide {
  return {
    id,
    type: facts.type,
    institutionId,
    name: facts.name,
    maskedNumber: facts.maskedNumber,
    balance: facts.type === 'account' ? facts.balance : null,
    source: newest.source,
    asOf: newest.asOf,
  };
}
