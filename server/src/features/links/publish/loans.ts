import type { LoanReport, ReportedLoan } from '@csf/contract/debts/report';
import type { Gap } from '@csf/contract/freshness/schemas';
import { describeAccount } from '../assets/describe';
import type { Asset } from '../assets/repository';
import { institutionOf } from '../present';
import type { StoredLink } from '../repository';
import type { ToldAsset } from './told-asset';

function mayBeLoan({ listing, state }: Asset): boolean {
  if (listing.type === 'card' || state === 'closed') return false;
  return listing.type !== 'deposit' || listing.overdraft;
}

export function asLoan(
  asset: Asset,
  link: Pick<StoredLink, 'createdAt'>,
  now: Date,
): ReportedLoan[] {
  const { id, institutionId, listing, figures, state, syncedAt } = asset;
  if (listing.type === 'card' || state === 'not_consented') return [];
  const { loan, debt } = describeAccount(institutionId, listing, figures);
  if (!loan || !debt) return [];
  const terms = figures.loanTerms?.value;
  const isClosed = state === 'closed';
  return [
    {
      id,
      institutionId,
      institutionName: institutionOf(asset).name,
      ...loan,
      ...debt,
      rate: terms?.rate,
      startDate: terms?.openedOn,
      maturityDate: terms?.maturesOn,
      method: terms?.method,
      isClosed,
      asOf: (isClosed ? now : (syncedAt ?? link.createdAt)).toISOString(),
    },
  ];
}

/** `accountIds` gives the ledger's account for each asset. */
export function loanReportOf(
  link: StoredLink,
  assets: ToldAsset[],
  accountIds: (assetId: string) => string,
  now: Date,
): LoanReport {
  const linkId = link.id;
  const loans = assets
    .flatMap((asset) => asLoan(asset, link, now))
    .map((loan) => ({ ...loan, accountId: accountIds(loan.id) }));
  const candidates = assets.filter(mayBeLoan);
  const untold = candidates.filter(({ id }) => !loans.some((loan) => loan.id === id));
  const needsSignIn = candidates.some((asset) => asset.needsSignIn);

  const troubles: Gap['kind'][] = [];
  if (untold.some(({ state }) => state === 'failed')) troubles.push('unread');
  if (link.status !== 'active') troubles.push(link.status);
  else if (candidates.some(({ state }) => state === 'failed')) troubles.push('failed');
  if (needsSignIn) troubles.push('needs_sign_in');
  return {
    sourceId: linkId,
    kind: 'link',
    loans,
    wholeListAt: untold.length === 0 && !needsSignIn ? link.lastSyncAt.toISOString() : null,
    gaps: troubles.map((kind) => ({ kind, linkId, institutionId: link.institutionId })),
  };
}
