import type { AccountKind } from '@csf/contract/accounts/schemas';
import type { HeldCard } from '@csf/contract/cards/held-card';
import type { AssetTotals } from '@csf/contract/home/schemas';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import { defineSummary, type Summaries, writeSummary } from '../../platform/summaries';
import { asAccount } from './holdings/present';
import { type Holding, isLive, loadHoldings } from './holdings/repository';
import { institutionOf } from './present';
import { loadLinks, type StoredLink } from './repository';

export interface Assets {
  totals: AssetTotals;
  cards: HeldCard[];
}

export const assetsSummary = defineSummary<Assets>({
  name: 'assets',
  version: 1,
  build: (_context, db, member) => buildAssets(db, member),
});

/** Undefined while nothing is linked. */
export function assetsOf(summaries: Summaries): Assets | undefined {
  return summaries.get(assetsSummary);
}

function totalsOf(links: StoredLink[], holdings: Holding[]): AssetTotals {
  const counted = holdings
    .filter(({ excluded }) => !excluded)
    .flatMap((holding) => asAccount(holding, [], false));
  const totalOf = (kind: AccountKind): number =>
    counted.reduce((sum, account) => sum + (account.kind === kind ? account.balance : 0), 0);
  const [deposit, savings, loan] = [totalOf('deposit'), totalOf('savings'), totalOf('loan')];
  return {
    deposit,
    savings,
    loan,
    netWorth: deposit + savings - loan,
    linkCount: links.length,
    staleLinkCount: links.filter(({ status }) => status !== 'active').length,
    lastSyncAt: new Date(Math.max(...links.map((link) => link.lastSyncAt.getTime()))).toISOString(),
  };
}

function asHeldCard(holding: Holding): HeldCard[] {
  const { id, institutionId, listing, figures } = holding;
  if (listing.type !== 'card') return [];
  return [
    {
      id,
      institutionId,
      institutionName: institutionOf(holding).name,
      name: listing.name,
      kind: listing.kind,
      limit: null,
      used: null,
      openedOn: figures.cardTerms?.value.openedOn ?? null,
      source: 'link',
    },
  ];
}

async function buildAssets(tx: Db, member: Account): Promise<Assets | null> {
  const links = await loadLinks(tx, member);
  if (links.length === 0) return null;
  const live = (await loadHoldings(tx, member)).filter(isLive);
  return {
    totals: totalsOf(links, live),
    cards: live.flatMap(asHeldCard),
  };
}

/** Call it in every transaction that changes a link's status or its holdings. */
export async function writeAssetsSummary(tx: Db, member: Account): Promise<void> {
  await writeSummary(tx, member, assetsSummary, await buildAssets(tx, member));
}
