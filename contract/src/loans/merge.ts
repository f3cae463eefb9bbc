import { businessDayOnOrAfter } from '../time/business-days';
import { daysBetween } from '../time/seoul';
import { estimateDaysPastDue } from './overdue';
import { pairUp } from './pair-up';
import type { Loan } from './schemas';

/** A loan as its institution told it, with that link's last successful sync. */
export interface LinkedLoan extends Loan {
  lastSyncAt: string | null;
}

/** The bureau may date a loan by the day that it was registered. */
const REGISTRATION_LAG_DAYS = 7;

function hasSameTerms(reported: Loan, linked: Loan): boolean {
  return reported.startDate === linked.startDate && reported.principal === linked.principal;
}

const LIKENESSES: ((reported: Loan, linked: Loan) => boolean)[] = [
  (reported, linked) =>
    hasSameTerms(reported, linked) && reported.outstanding === linked.outstanding,
  hasSameTerms,
  (reported, linked) => reported.startDate === linked.startDate && reported.kind === linked.kind,
  (reported, linked) =>
    reported.principal === linked.principal &&
    Math.abs(daysBetween(reported.startDate, linked.startDate)) <= REGISTRATION_LAG_DAYS,
];

function combine({ lastSyncAt, ...linked }: LinkedLoan, reported: Loan | undefined): Loan {
  const estimatedDays = estimateDaysPastDue(linked, lastSyncAt);
  const reportedDays = reported?.daysPastDue ?? 0;
  const overdue = {
    daysPastDue: Math.max(estimatedDays, reportedDays),
    overdueIsEstimate: estimatedDays > reportedDays,
  };
  if (!reported) return { ...linked, ...overdue, source: 'link' };
  return {
    ...linked,
    ...overdue,
    // The bureau's id is the one that lasts through linking, reconnecting and unlinking.
    id: reported.id,
    // MyData has no account type for a policy loan.
    kind: reported.kind === 'policy' || linked.kind === 'other' ? reported.kind : linked.kind,
    rate: linked.rate ?? reported.rate,
    nextDueDate: linked.nextDueDate ?? reported.nextDueDate,
    source: 'both',
  };
}

function withPayableDueDate(loan: Loan): Loan {
  return { ...loan, nextDueDate: loan.nextDueDate && businessDayOnOrAfter(loan.nextDueDate) };
}

function byUrgency(first: Loan, second: Loan): number {
  return (
    second.daysPastDue - first.daysPastDue ||
    second.outstanding - first.outstanding ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Each loan once: overdue ones first, then the largest. Due dates are moved past holidays. */
export function mergeLoans(reported: readonly Loan[], linked: readonly LinkedLoan[]): Loan[] {
  const { pairs, onlyReported } = pairUp(reported, linked, LIKENESSES);
  const loans = [...linked.map((loan) => combine(loan, pairs.get(loan))), ...onlyReported];
  return loans.map(withPayableDueDate).sort(byUrgency);
}
