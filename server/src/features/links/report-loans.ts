import type { ReportedLoan } from '@csf/contract/debts/report';
import type { Gap } from '@csf/contract/freshness/schemas';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import { reportLoans } from '../debts/service';
import { describeAccount } from './holdings/describe';
import { type Holding, loadHoldings } from './holdings/repository';
import { institutionOf } from './present';
import { loadLink, loadLinks, type StoredLink } from './repository';

function mayBeLoan({ listing, state }: Holding): boolean {
  if (listing.type === 'card' || state === 'closed') return false;
  return listing.type !== 'deposit' || listing.overdraft;
}

function asLoan(holding: Holding, link: StoredLink, now: Date): ReportedLoan[] {
  const { id, institutionId, listing, figures, state, syncedAt } = holding;
  if (listing.type === 'card' || state === 'not_consented') return [];
  const { loan, debt } = describeAccount(institutionId, listing, figures);
  if (!loan || !debt) return [];
  const terms = figures.loanTerms?.value;
  const isClosed = state === 'closed';
  return [
    {
      id,
      accountId: id,
      institutionId,
      institutionName: institutionOf(holding).name,
      ...loan,
      ...debt,
      rate: terms?.rate,
      startDate: terms?.openedOn,
      maturityDate: terms?.maturesOn,
      isClosed,
      asOf: (isClosed ? now : (syncedAt ?? link.createdAt)).toISOString(),
    },
  ];
}

/** Call it in every transaction that changes the link's status or its holdings. */
export async function reportLinkLoans(
  context: Context,
  tx: Db,
  member: Account,
  linkId: string,
): Promise<void> {
  const link = await loadLink(tx, member, linkId);
  if (!link) return;
  const holdings = await loadHoldings(tx, member, { linkId });
  const loans = holdings.flatMap((holding) => asLoan(holding, link, context.clock.now()));
  const candidates = holdings.filter(mayBeLoan);
  const isWhole = candidates.every(({ id }) => loans.some((loan) => loan.id === id));

  const troubles: Gap['kind'][] = [];
  if (link.status !== 'active') troubles.push(link.status);
  else if (candidates.some(({ state }) => state === 'failed')) troubles.push('failed');
  await reportLoans(context, tx, member, {
    sourceId: linkId,
    kind: 'link',
    loans,
    wholeListAt: isWhole ? link.lastSyncAt.toISOString() : null,
    gaps: troubles.map((kind) => ({ kind, linkId, institutionId: link.institutionId })),
  });
}

export async function reportEveryLinksLoans(
  context: Context,
  tx: Db,
  member: Account,
): Promise<void> {
  for (const { id } of await loadLinks(tx, member)) await reportLinkLoans(context, tx, member, id);
}
