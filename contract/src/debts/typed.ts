import { type Claim, claimsIn, isFrom } from './claims';
import { pairClaims } from './pairing';
import type { KeptReport, LoanReport, ReportedLoan } from './report';

const SOURCE_ID = 'typed';

export type TypedLoan = Omit<ReportedLoan, 'id'>;

export function typedLoansIn(kept: readonly KeptReport[]): ReportedLoan[] {
  return kept.find(({ sourceId }) => sourceId === SOURCE_ID)?.loans ?? [];
}

/** All typed loans are one source, so that two of them are never taken for one. */
function typedReport(loans: ReportedLoan[]): LoanReport {
  return { sourceId: SOURCE_ID, kind: 'typed', loans, wholeListAt: null, gaps: [] };
}

interface Revision {
  /** The member's entries for their other loans. */
  others: ReportedLoan[];
  typed: Claim | undefined;
  /** A file's word on the loan, where no lender or bureau has one. */
  filed: Claim | undefined;
}

function revisionOf(kept: readonly KeptReport[], loanId: string): Revision {
  const claims = pairClaims(claimsIn(kept)).find(({ id }) => id === loanId)?.claims ?? [];
  const open = claims.filter(({ isClosed }) => !isClosed);
  const typed = claims.find(isFrom('typed'));
  return {
    others: typedLoansIn(kept).filter(({ id }) => id !== typed?.id),
    typed,
    filed: open.some(isFrom('link', 'bureau')) ? undefined : open.find(isFrom('file', 'app')),
  };
}

/** Adds or changes the member's entry. A correction takes the file's id, so the two stay one loan. */
export function reportWith(
  kept: readonly KeptReport[],
  loanId: string,
  loan: TypedLoan,
): LoanReport {
  const { others, typed, filed } = revisionOf(kept, loanId);
  return typedReport([...others, { ...loan, id: (filed ?? typed)?.id ?? loanId }]);
}

/** Deletes the member's entry. A loan that a file lists is closed, until a later file lists it. */
export function reportWithout(kept: readonly KeptReport[], loanId: string, now: Date): LoanReport {
  const { others, filed } = revisionOf(kept, loanId);
  if (!filed) return typedReport(others);
  const { source: _, ...facts } = filed;
  return typedReport([...others, { ...facts, isClosed: true, asOf: now.toISOString() }]);
}

/** The id in the list of the loan that a source calls `claimId`. */
export function listedIdOf(kept: readonly KeptReport[], claimId: string): string | undefined {
  return pairClaims(claimsIn(kept)).find(({ claims }) => claims.some(({ id }) => id === claimId))
    ?.id;
}
