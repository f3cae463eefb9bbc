import { combineFreshness } from '../freshness/combine';
import type { Freshness } from '../freshness/schemas';
import type { Loan } from '../loans/schemas';
import { sumOf } from '../sums';
import { claimsIn, compareText } from './claims';
import { pairClaims } from './pairing';
import { reconcile } from './reconcile';
import type { Debts, KeptReport } from './report';

function byUrgency(first: Loan, second: Loan): number {
  return (
    second.daysPastDue - first.daysPastDue ||
    second.outstanding - first.outstanding ||
    compareText(first.id, second.id)
  );
}

/** "No loans" is as old as the oldest list that says so. Any source's gap may hide a loan. */
function freshnessOf(loans: Loan[], reports: readonly KeptReport[]): Freshness {
  const lists = reports
    .toSorted((first, second) => compareText(first.sourceId, second.sourceId))
    .map(({ kind, wholeListAt, gaps }) => ({
      sources: wholeListAt ? [kind] : [],
      asOf: loans.length === 0 ? wholeListAt : null,
      gaps,
    }));
  return combineFreshness([...loans.map(({ freshness }) => freshness), ...lists]);
}

export function mergeDebts(reports: readonly KeptReport[]): Debts {
  const loans = pairClaims(claimsIn(reports))
    .flatMap((pairing) => reconcile(pairing) ?? [])
    .sort(byUrgency);
  return {
    loans,
    outstanding: sumOf(loans, (loan) => loan.outstanding),
    freshness: freshnessOf(loans, reports),
  };
}
