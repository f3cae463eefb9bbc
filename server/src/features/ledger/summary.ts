import type { AccountKind } from '@csf/contract/accounts/schemas';
import type { ListedCard } from '@csf/contract/cards/held-card';
import { combineFreshness } from '@csf/contract/freshness/combine';
import type { AssetTotals } from '@csf/contract/home/schemas';
import { sumOf } from '@csf/contract/sums';
import { defineSummary, type Summaries } from '../../platform/summaries';
import { asAccount, asListedCard, feedStatus, freshnessOf } from './accounts/present';
import { isLive, type Ledger, loadLedger } from './books';
import { lostSourceGaps } from './lost';

export interface Assets {
  /** What is held. What is owed is the debts' to say, and its accounts are not counted here. */
  totals: Omit<AssetTotals, 'loan' | 'loanCoverage' | 'netWorth'>;
  cards: ListedCard[];
  excludedIds: string[];
  /** When the next link's consent ends, which changes the totals' freshness. */
  nextExpiry: string | undefined;
}

function totalsOf(ledger: Ledger, now: Date): Assets['totals'] {
  const accounts = ledger.books.filter(isLive).flatMap((book) => asAccount(ledger, book, now));
  const counted = accounts.filter(({ excluded }) => !excluded);
  const totalOf = (...kinds: AccountKind[]): number =>
    sumOf(counted, ({ kind, balance }) => (kinds.includes(kind) ? (balance ?? 0) : 0));
  // Whatever else that business holds, such as a card loan, is out of sight too.
  const signIns = ledger.books
    .filter(({ newest }) => newest.needsSignIn)
    .map((book) => ({ sources: [], asOf: null, gaps: freshnessOf(ledger, book, now).gaps }));
  const links = [...ledger.sources.values()].filter(({ feed }) => feed);
  const syncTimes = links.flatMap(({ feed }) => feed?.lastSyncAt ?? []);
  return {
    deposit: totalOf('deposit'),
    savings: totalOf('savings'),
    otherAssets: totalOf('investment', 'property', 'other'),
    accountCount: accounts.length,
    linkCount: links.length,
    staleLinkCount: links.filter((link) => feedStatus(link, now) !== 'active').length,
    lastSyncAt: syncTimes.sort()[0] ?? null,
    freshness: combineFreshness([
      ...counted.map(({ freshness }) => freshness),
      ...signIns,
      { sources: [], asOf: null, gaps: lostSourceGaps(ledger) },
    ]),
  };
}

export const assetsSummary = defineSummary<Assets>({
  name: 'assets',
  version: 4,
  holdsAt: ({ nextExpiry }, now) => !nextExpiry || now.toISOString() < nextExpiry,
  async build({ clock }, db, member) {
    const ledger = await loadLedger(db, member);
    if (ledger.sources.size === 0) return null;
    const now = clock.now();
    const expiries = [...ledger.sources.values()].flatMap(({ feed }) => feed?.validUntil ?? []);
    return {
      totals: totalsOf(ledger, now),
      nextExpiry: expiries.sort().find((expiry) => expiry > now.toISOString()),
      cards: ledger.books.filter(isLive).flatMap(asListedCard),
      excludedIds: ledger.books.filter(({ excluded }) => excluded).map(({ id }) => id),
    };
  },
});

/** Undefined while the ledger is empty. */
export function assetsOf(summaries: Summaries): Assets | undefined {
  return summaries.get(assetsSummary);
}
