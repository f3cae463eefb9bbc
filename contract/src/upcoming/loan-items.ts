import { squeezed } from '../institutions/brands';
import type { Period } from '../ledger/entries';
import { isOverdue } from '../loans/overdue';
import type { Loan } from '../loans/schemas';
import { businessDayOnOrAfter } from '../time/business-days';
import { addDays, addMonths, daysApart } from '../time/seoul';
import {
  accountDebitedBy,
  type Expected,
  type Findings,
  firstPayer,
  joinFindings,
  type Knowledge,
} from './held';
import { type Evidence, instalmentsOf, scheduledDates } from './instalments';
import { dayNumber, MAX_STRAY_DAYS, strayFrom } from './monthly';
import { NAMES_A_LOAN, type Payee, type Payment } from './payees';

/** How far a payment may be from the expected one: with nothing else to go by, and with its text. */
const MAX_DIFFERENCE = { unnamed: 0.02, named: 0.25 };

interface Sighting extends Payment {
  payee: Payee;
}

/** The rows of the member's accounts that paid this loan, the likeliest first. */
function sightingsOf(
  { habits }: Knowledge,
  loan: Loan,
  first: string,
  evidence: Evidence,
): Sighting[] {
  const [next] = instalmentsOf(loan, evidence, addMonths(first, 1));
  const isKnown = next?.basis !== 'interest_only' && next?.basis !== 'unknown';
  const expected = evidence.last?.amount ?? (isKnown ? next?.amount : null) ?? null;
  const difference = ({ amount }: Payment): number =>
    expected ? Math.abs(amount / expected - 1) : 0;
  const rule = {
    day: evidence.collection?.dayOfMonth ?? dayNumber(first),
    moves: 'later',
  } as const;
  const names = [loan.institutionName, loan.name].filter(Boolean).map(squeezed);
  return habits.payees
    .filter(({ isIncoming, role }) => !isIncoming && role !== 'card_bill' && role !== 'purchase')
    .flatMap((payee) => {
      const text = squeezed(payee.name);
      const isNamed = NAMES_A_LOAN.test(text) || names.some((name) => text.includes(name));
      if (!isNamed && !expected) return [];
      return payee.payments
        .filter((payment) => difference(payment) <= MAX_DIFFERENCE[isNamed ? 'named' : 'unnamed'])
        .filter(({ day }) => strayFrom(rule, day) <= MAX_STRAY_DAYS)
        .map((payment) => ({ ...payment, payee }));
    })
    .sort((one, other) => other.day.localeCompare(one.day) || difference(one) - difference(other));
}

export interface Payer {
  evidence: Evidence;
  accountId: string | null;
  sightings: Sighting[];
}

/** How a loan is paid. The member's word comes first, then the lender's, then the history's. */
export function payerOf(known: Knowledge, loan: Loan): Payer {
  const own = known.held.filter(({ id }) => id === loan.accountId);
  const told = {
    collection: own[0]?.collection,
    last: known.habits.lastRepayments[loan.accountId ?? ''],
  };
  const all = loan.scheduledDueDate ? sightingsOf(known, loan, loan.scheduledDueDate, told) : [];
  const [seen] = all;
  return {
    evidence: { ...told, last: told.last ?? (seen && { ...seen, interest: null }) },
    sightings: all.filter(({ payee, amount }) => payee === seen?.payee || amount === seen?.amount),
    accountId: firstPayer(known, [
      known.corrections[loan.id]?.accountId,
      loan.payingAccountId,
      accountDebitedBy(known, own),
      seen?.payee.accountId,
      loan.kind === 'overdraft' ? loan.accountId : null,
    ]),
  };
}

/** An issuer collects its loans with the bill. A cash advance is in one only once that is listed. */
function isInBill({ issuers }: Knowledge, loan: Loan): boolean {
  const { billing } = issuers.find((each) => each.institutionId === loan.institutionId) ?? {};
  if (loan.kind !== 'card_loan' || !billing?.isConsented) return false;
  const isDueWhole = loan.scheduledDueDate !== null && loan.scheduledDueDate === loan.maturityDate;
  return !isDueWhole || billing.bills.some(({ dueDate }) => dueDate === loan.nextDueDate);
}

function findingsOf(
  known: Knowledge,
  loan: Loan,
  period: Period,
  today: string,
): Partial<Findings> {
  const { id, name, institutionId, scheduledDueDate: first } = loan;
  const label = { id, kind: 'loan', name, institutionId } as const;
  if (!first) return { undated: loan.kind === 'overdraft' ? [] : [label] };
  const { evidence, accountId, sightings } = payerOf(known, loan);
  const common = { ...label, accountId, isOwnTransfer: false, dayOfMonth: null };
  const expected: Expected[] = instalmentsOf(loan, evidence, period.to)
    .filter(({ date }) => !isOverdue(loan) || date > today)
    .map((instalment) => ({ ...common, ...instalment }));

  const paidOn = businessDayOnOrAfter(scheduledDates(first, evidence.collection)(-1));
  if (evidence.last && evidence.last.day >= addDays(paidOn, -MAX_STRAY_DAYS) && paidOn <= today) {
    const { amount, day: date } = evidence.last;
    expected.push({ ...common, date, amount, basis: 'history', isPaid: true });
  }
  const isSeen = ({ date }: Expected): boolean =>
    sightings.some(({ day }) => daysApart(day, date) <= MAX_STRAY_DAYS);
  return {
    expected: expected.filter((item) => item.date >= period.from && !isSeen(item)),
    explained: sightings.map(({ payee }) => payee),
  };
}

export function loanItems(known: Knowledge, period: Period, today: string): Findings {
  const owed = known.loans.filter((loan) => loan.outstanding > 0 && !isInBill(known, loan));
  return joinFindings(owed.map((loan) => findingsOf(known, loan, period, today)));
}
