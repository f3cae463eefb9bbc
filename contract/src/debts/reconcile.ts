import type { Loan, LoanKind } from '../loans/schemas';
import { type Claim, isFrom, newestFirst, timeOf } from './claims';
import { dueOf, unpaidFrom } from './due';
import type { Pairing } from './pairing';
import type { OptionalFacts } from './report';

const isLenders = isFrom('link', 'file');
const isBureaus = isFrom('bureau');
const isTyped = isFrom('typed');

/** A bureau hears of a payment days or weeks after the lender took it. */
function lagsBehind(bureau: Claim, lender: Claim): boolean {
  // A statement back above zero shows an overdraft repaid, and it can be drawn again.
  if (lender.isClosed) return lender.source.kind === 'link' || lender.kind !== 'overdraft';
  const [bureauDue, lenderDue] = [unpaidFrom(bureau), unpaidFrom(lender)];
  if (bureauDue && lenderDue && bureauDue < lenderDue) return true;
  // A debt grows only by a new drawing or by unpaid interest.
  const canHaveGrown =
    lender.kind === 'overdraft' ||
    (bureau.principal ?? 0) > (lender.principal ?? Infinity) ||
    (Boolean(bureau.daysPastDue) && lender.outstanding > 0);
  return !canHaveGrown && bureau.outstanding > lender.outstanding;
}

function withoutLagging(claims: readonly Claim[]): Claim[] {
  const lender = claims.find(isLenders);
  return claims.filter(
    (claim) => !lender || !isBureaus(claim) || claim.isClosed || !lagsBehind(claim, lender),
  );
}

/**
 * Each whole list that lacks the loan says again that it is closed. But what the member typed after
 * it was first missed is theirs to close.
 */
function closes(closed: Claim, open: Claim): boolean {
  if (isTyped(open)) return timeOf(closed) > timeOf(open);
  const { wholeListAt } = closed.source;
  const repeatedAt = wholeListAt ? Date.parse(wholeListAt) : 0;
  return Math.max(timeOf(closed), repeatedAt) >= timeOf(open);
}

function firstKnown<Field extends keyof OptionalFacts>(
  claims: readonly Claim[],
  field: Field,
): NonNullable<Claim[Field]> | null {
  return claims.find((claim) => (claim[field] ?? null) !== null)?.[field] ?? null;
}

/** MyData has no account type for a policy loan. */
function kindOf(claims: readonly Claim[]): LoanKind {
  const kinds = claims.map(({ kind }) => kind);
  return kinds.includes('policy') ? 'policy' : (kinds.find((kind) => kind !== 'other') ?? 'other');
}

function sourceOf(claims: readonly Claim[]): Loan['source'] {
  const isLinked = claims.some(isFrom('link'));
  if (claims.some(isBureaus)) return isLinked ? 'both' : 'bureau';
  if (isLinked) return 'link';
  return claims.toSorted(newestFirst)[0]?.source.kind === 'typed' ? 'typed' : 'file';
}

/**
 * One loan from all that is said of it, or null if it is closed. What can change comes from the
 * newest source that gives it, and what cannot from the best placed.
 */
export function reconcile({ id, claims }: Pairing): Loan | null {
  const believed = withoutLagging(claims.toSorted(newestFirst));
  const current = believed.filter(({ isClosed }) => !isClosed);
  const [newest] = current;
  if (!newest || believed.some((claim) => claim.isClosed && closes(claim, newest))) return null;

  const open = claims.filter(({ isClosed }) => !isClosed);
  const byAge = [...current, ...open];
  const principal = firstKnown(byAge, 'principal');
  const lender =
    open.find((claim) => claim.institutionId) ?? open.find((claim) => claim.institutionName);
  return {
    id,
    accountId: firstKnown(open, 'accountId'),
    institutionId: lender?.institutionId ?? null,
    institutionName: lender?.institutionName ?? '',
    name: (open.find(isTyped) ?? open[0] ?? newest).name,
    kind: kindOf(open),
    principal: principal ?? newest.outstanding,
    isPrincipalKnown: principal !== null,
    outstanding: newest.outstanding,
    rate: firstKnown(byAge, 'rate'),
    startDate: firstKnown(open, 'startDate'),
    maturityDate: firstKnown(byAge, 'maturityDate'),
    method: firstKnown(byAge, 'method'),
    monthlyPayment: firstKnown(byAge, 'monthlyPayment'),
    payingAccountId: firstKnown(byAge, 'payingAccountId'),
    ...dueOf(current),
    source: sourceOf(open),
    freshness: {
      sources: [...new Set(open.map(({ source }) => source.kind))].sort(),
      asOf: newest.asOf,
      asOfBySource: { [newest.source.kind]: newest.asOf },
      gaps: newest.source.gaps,
    },
  };
}
