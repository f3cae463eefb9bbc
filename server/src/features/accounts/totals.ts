import { combineFreshness } from '@csf/contract/freshness/combine';
import type { Freshness } from '@csf/contract/freshness/schemas';
import type { AssetTotals } from '@csf/contract/home/schemas';
import { sumOf } from '@csf/contract/sums';
import type { Summaries } from '../../platform/summaries';
import { debtsOf } from '../debts/service';
import { type Assets, assetsOf } from '../ledger/service';

const NOTHING_HELD: Assets['totals'] = {
  deposit: 0,
  savings: 0,
  otherAssets: 0,
  accountCount: 0,
  linkCount: 0,
  staleLinkCount: 0,
  lastSyncAt: null,
  freshness: combineFreshness([]),
};

function coverageOf({ asOf, gaps }: Freshness): AssetTotals['loanCoverage'] {
  if (gaps.some(({ kind }) => kind === 'unread')) return 'partial';
  return asOf === null ? 'unknown' : 'complete';
}

/** What the ledger holds less every debt. Null while neither knows of anything. */
export function totalsOf(summaries: Summaries): AssetTotals | null {
  const assets = assetsOf(summaries);
  const { loans, freshness: ofDebts } = debtsOf(summaries);
  if (!assets && loans.length === 0) return null;
  const held = assets?.totals ?? NOTHING_HELD;
  const owed = loans.filter(
    ({ accountId }) => !accountId || !assets?.excludedIds.includes(accountId),
  );
  const loan = sumOf(owed, ({ outstanding }) => outstanding);
  return {
    ...held,
    loan,
    loanCoverage: coverageOf(ofDebts),
    netWorth: held.deposit + held.savings + held.otherAssets - loan,
    freshness: combineFreshness([held.freshness, ofDebts]),
  };
}
