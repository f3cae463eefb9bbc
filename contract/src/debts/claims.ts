import type { SourceKind } from '../freshness/schemas';
import { seoulDay, seoulInstant } from '../time/seoul';
import type { KeptLoan, KeptReport } from './report';

/** One source's word on one loan. */
export interface Claim extends KeptLoan {
  source: KeptReport;
}

/** Who is believed when dates cannot decide. */
const AUTHORITY: readonly SourceKind[] = ['link', 'bureau', 'typed', 'file', 'app'];

export function isFrom(...kinds: SourceKind[]): (claim: Claim) => boolean {
  return (claim) => kinds.includes(claim.source.kind);
}

export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function byAuthority(first: Claim, second: Claim): number {
  return (
    AUTHORITY.indexOf(first.source.kind) - AUTHORITY.indexOf(second.source.kind) ||
    compareText(first.source.sourceId, second.source.sourceId) ||
    compareText(first.id, second.id)
  );
}

/** A file has a day and no time, so whatever else was said on that day is the newer. */
export function timeOf(claim: Claim): number {
  const isFile = isFrom('file', 'app')(claim);
  return (isFile ? seoulInstant(seoulDay(claim.asOf)) : new Date(claim.asOf)).getTime();
}

export function newestFirst(first: Claim, second: Claim): number {
  return timeOf(second) - timeOf(first) || byAuthority(first, second);
}

/** In an order that owes nothing to the order of the reports. */
export function claimsIn(reports: readonly KeptReport[]): Claim[] {
  return reports
    .flatMap((source) => source.loans.map((loan) => ({ ...loan, source })))
    .sort(byAuthority);
}
