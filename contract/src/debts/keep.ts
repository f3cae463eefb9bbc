import { claimsIn } from './claims';
import { pairClaims } from './pairing';
import type { KeptLoan, KeptReport, LoanReport } from './report';

/** A closed loan is remembered, so that a source that is behind cannot bring it back. */
function loansAfter(before: readonly KeptLoan[], report: LoanReport): KeptLoan[] {
  const { kind, loans, wholeListAt } = report;
  const unlisted = new Map(before.map((loan) => [loan.id, loan]));
  const listed = loans.map((loan) => {
    const known = unlisted.get(loan.id);
    unlisted.delete(loan.id);
    // A link tells of a closed loan at every sync, and only the first time dates the closing.
    if (kind === 'link' && known?.isClosed && loan.isClosed) return known;
    return { ...loan, knownAs: known?.knownAs ?? loan.id };
  });
  const closed = [...unlisted.values()].flatMap((loan) => {
    if (loan.isClosed) return [loan];
    return wholeListAt ? [{ ...loan, isClosed: true, asOf: wholeListAt }] : [];
  });
  return [...listed, ...closed];
}

/** What to keep of a source's new report. A loan that the member already knows keeps its id. */
export function keepReport(kept: readonly KeptReport[], report: LoanReport): KeptReport {
  const before = kept.find(({ sourceId }) => sourceId === report.sourceId);
  const next = { ...report, loans: loansAfter(before?.loans ?? [], report) };
  const oldIds = new Set(before?.loans.map(({ id }) => id));
  if (next.loans.every(({ id }) => oldIds.has(id))) return next;

  const others = kept.filter((other) => other !== before);
  const pairings = pairClaims(claimsIn([...others, next]));
  const namedAsBefore = (loan: KeptLoan): KeptLoan => {
    const pairing = pairings.find(({ claims }) => claims.some(({ id }) => id === loan.id));
    const elder = pairing?.claims.find(({ source }) => source !== next);
    return elder ? { ...loan, knownAs: elder.knownAs } : loan;
  };
  return {
    ...next,
    loans: next.loans.map((loan) => (oldIds.has(loan.id) ? loan : namedAsBefore(loan))),
  };
}
