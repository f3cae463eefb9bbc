import { LOST } from '@csf/contract/freshness/combine';
import type { AccountFacts, CardFacts } from '@csf/contract/ledger/holdings';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { forgetLoans, reportLoans } from '../../debts/service';
import {
  type NewHolding,
  putSource,
  removeSources,
  setExcluded,
  type Source,
} from '../../ledger/service';
import { describeAccount, maskNumber } from '../assets/describe';
import { type Asset, damagedAssets, isLive, loadAssets } from '../assets/repository';
import { coveredBy, progressOf } from '../history/progress';
import { loadCursors, type StoredCursor } from '../history/repository';
import { isSyncing, loadGrants, loadLink, loadLinks, type StoredLink } from '../repository';
import { billingOf, collectionOf, last4Of } from './bills';
import { loanReportOf } from './loans';
import { moveTargets } from './targets';
import { asTold, type ToldAsset } from './told-asset';

export function factsOf({ institutionId, listing, figures }: Asset): AccountFacts | CardFacts {
  if (listing.type !== 'card') {
    const { loan: _, ...facts } = describeAccount(institutionId, listing, figures);
    return facts;
  }
  return {
    type: 'card',
    kind: listing.kind,
    name: listing.name,
    maskedNumber: maskNumber(listing.number),
    openedOn: figures.cardTerms?.value.openedOn ?? null,
    limit: null,
    used: null,
  };
}

function asHolding(link: StoredLink, asset: ToldAsset, cursors: StoredCursor[]): NewHolding {
  const { id, institutionId, listing, state, syncedAt, needsSignIn } = asset;
  const isCard = listing.type === 'card';
  return {
    id,
    key: id,
    institutionId,
    last4: last4Of(listing.number),
    facts: factsOf(asset),
    state,
    asOf: syncedAt?.toISOString() ?? null,
    covered: coveredBy(asset, cursors),
    history: progressOf(asset, cursors, isSyncing(link)),
    hasEvents: isCard,
    collection: collectionOf(asset),
    needsSignIn,
    hidesText: !(isCard ? link.consent.merchantNames : link.consent.memos),
  };
}

function asSource({ id, institutionId, status, lastSyncAt, expiresAt }: StoredLink): Source {
  const validUntil = expiresAt?.toISOString() ?? null;
  const feed = { status, lastSyncAt: lastSyncAt.toISOString(), validUntil };
  return { id, kind: 'link', institutionId, feed };
}

/** Tells the ledger and the debts what the link knows. Call it whenever its status or assets change. */
export async function publishLink(
  context: Context,
  tx: Db,
  member: Account,
  linkId: string,
): Promise<void> {
  const link = await loadLink(tx, member, linkId);
  if (!link) return;
  const assets = (await loadAssets(tx, member, { linkId })).map((asset) => asTold(link, asset));
  const cursors = await loadCursors(tx, member, linkId);
  const holdings = assets.map((asset) => asHolding(link, asset, cursors));
  const issuer = (await loadGrants(tx, member, linkId)).find(({ org }) => org.industry === 'card');
  // A damaged asset keeps its history and edits, and its absence closes no loan.
  const damaged = await damagedAssets(tx, linkId, assets);
  const isDamaged = damaged.some(isLive) || undefined;
  const source = { ...asSource(link), billing: billingOf(issuer?.lists.dues), isDamaged };
  const placed = await putSource(
    context,
    tx,
    member,
    source,
    holdings,
    damaged.map(({ id }) => id),
  );
  const accountIds = (assetId: string): string => placed.get(assetId)?.accountId ?? assetId;
  await moveTargets(tx, member, holdings, accountIds);
  const report = loanReportOf(link, assets, accountIds, context.clock.now());
  const short = isDamaged && { wholeListAt: null, gaps: [...report.gaps, LOST] };
  await reportLoans(context, tx, member, { ...report, ...short });
}

export async function unpublishLink(
  context: Context,
  tx: Db,
  member: Account,
  linkId: string,
): Promise<void> {
  await removeSources(context, tx, member, [linkId]);
  await forgetLoans(context, tx, member, linkId);
}

/** Format 1 had no ledger. An asset's days and target already lie under the id that it keeps there. */
export async function publishFormat1Links(
  context: Context,
  tx: Db,
  member: Account,
): Promise<void> {
  for (const { id } of await loadLinks(tx, member)) await publishLink(context, tx, member, id);
  const excluded = (await loadAssets(tx, member)).filter((asset) => asset.excluded);
  await setExcluded(
    context,
    tx,
    member,
    excluded.map(({ id }) => id),
    true,
  );
}
