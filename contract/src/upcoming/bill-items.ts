import { issuerNamedBy, squeezed } from '../institutions/brands';
import { findInstitution } from '../institutions/directory';
import type { Bill } from '../ledger/bills';
import type { Period } from '../ledger/entries';
import { addDays, daysApart, seoulDay } from '../time/seoul';
import { type BillEvidence, CLOSES_DAYS_BEFORE, estimateBill } from './bill-estimate';
import {
  accountDebitedBy,
  type Expected,
  type Findings,
  firstPayer,
  type Held,
  isCreditCard,
  joinFindings,
  type Knowledge,
} from './held';
import { dayNumber, fitMonthlyDay, type MonthlyDay, occurrences } from './monthly';
import type { Payee } from './payees';

const SAME_BILL_DAYS = 5;
/** An issuer that lists no bill this close to its day has none. */
const ISSUED_DAYS_BEFORE = 10;
/** An issuer that was last paid longer ago than this, as far as the history goes, is no longer used. */
const LAPSED_DAYS = 65;

type Due = Pick<Expected, 'date' | 'amount' | 'basis'>;

interface Creditor extends BillEvidence {
  key: string;
  name: string;
  institutionId: string | null;
  /** The Seoul day on which its bills were read. */
  readOn: string | undefined;
  payees: Payee[];
}

function creditorsOf({ held, issuers, habits }: Knowledge): Creditor[] {
  const cards = held.filter((each) => isCreditCard(each) && each.isOpen);
  const payees = habits.payees.filter(({ role, accountId, payments: [last] }) => {
    const knownTo = held.find(({ id }) => id === accountId)?.covered?.to;
    return role === 'card_bill' && last && knownTo && daysApart(last.day, knownTo) <= LAPSED_DAYS;
  });
  const billed = issuers.filter(({ billing }) => billing?.bills.length);
  const keyOfCard = ({ institutionId, facts }: Held): string => institutionId ?? facts.name;
  const keyOfPayee = ({ name }: Payee): string => issuerNamedBy(name) ?? name;
  const keys = [
    ...cards.map(keyOfCard),
    ...payees.map(keyOfPayee),
    ...billed.map((it) => it.institutionId),
  ];
  return [...new Set(keys)].map((key) => {
    const issuer = issuers.find(({ institutionId }) => institutionId === key);
    const institution = findInstitution(key);
    const own = payees.filter((payee) => keyOfPayee(payee) === key);
    const asOf = issuer?.billing?.isConsented ? issuer.freshness.asOf : null;
    return {
      key,
      name: institution?.name ?? key,
      institutionId: institution?.id ?? null,
      cards: cards.filter((card) => keyOfCard(card) === key),
      billing: issuer?.billing,
      readOn: asOf ? seoulDay(asOf) : undefined,
      payees: own,
      paid: own
        .flatMap(({ payments }) => payments)
        .sort((one, other) => other.day.localeCompare(one.day)),
    };
  });
}

function isLoansAlone({ amount, forLoans }: Bill): boolean {
  return forLoans > 0 && forLoans === amount;
}

function asDue({ habits }: Knowledge, creditor: Creditor, bill: Bill): Due {
  const { dueDate: date, amount } = bill;
  const isClosed = (creditor.readOn ?? '') > addDays(date, -CLOSES_DAYS_BEFORE);
  if (bill.isIssued || isLoansAlone(bill) || isClosed) return { date, amount, basis: 'issuer' };
  const estimate = estimateBill(habits, creditor, date).amount ?? 0;
  return { date, amount: Math.max(amount, estimate), basis: 'purchases' };
}

/** A card loan with a billing day of its own, in the months after the one that is listed. */
function laterLoanBills(
  known: Knowledge,
  creditor: Creditor,
  period: Period,
): { dues: Due[]; payees: Payee[] } {
  const named = known.habits.payees.filter(
    ({ role, isIncoming, name }) =>
      role === 'other' && !isIncoming && squeezed(name).includes(squeezed(creditor.name)),
  );
  const bills = creditor.billing?.bills.filter(isLoansAlone) ?? [];
  const loans = known.loans.filter(({ institutionId }) => institutionId === creditor.institutionId);
  const dues = bills.flatMap(({ dueDate, amount }): Due[] => {
    const maturities = loans.flatMap(({ maturityDate }) =>
      maturityDate && maturityDate > addDays(dueDate, 20) ? maturityDate : [],
    );
    const days = [...maturities, dueDate].map(dayNumber);
    const rule = days
      .map((day): MonthlyDay => ({ day, moves: 'later' }))
      .find((each) => occurrences(each, { from: dueDate, to: dueDate }).length > 0);
    if (!rule || maturities.length === 0) return [];
    const after = { from: addDays(dueDate, SAME_BILL_DAYS), to: period.to };
    return occurrences(rule, after).map(({ date }) => ({ date, amount, basis: 'history' }));
  });
  return { dues, payees: bills.length > 0 ? named : [] };
}

function findingsOf(known: Knowledge, creditor: Creditor, period: Period): Partial<Findings> {
  const { name, institutionId, cards, billing, paid, readOn } = creditor;
  const id = known.idOf(`bill ${creditor.key}`);
  const label = { id, kind: 'card_bill', name, institutionId } as const;
  const correction = known.corrections[id];
  const bills = billing?.bills ?? [];
  const paidOn = paid.slice(0, 3).map(({ day }) => day);
  const fitted = [paidOn, paidOn.slice(0, 1)].map((days) =>
    days[0] ? fitMonthlyDay(days, ['later']) : undefined,
  );
  const day = billing?.billingDay ?? correction?.dayOfMonth ?? fitted.find(Boolean)?.day;

  const isUsed = cards.length > 0 || !billing?.isConsented;
  const estimated = (day && isUsed ? occurrences({ day, moves: 'later' }, period) : [])
    .filter(({ date }) => !readOn || date > addDays(readOn, ISSUED_DAYS_BEFORE))
    .filter(
      ({ date }) =>
        !bills.some(
          (bill) => !isLoansAlone(bill) && daysApart(bill.dueDate, date) <= SAME_BILL_DAYS,
        ),
    )
    .map(({ date, scheduled }) => ({ date, ...estimateBill(known.habits, creditor, scheduled) }));
  const loans = laterLoanBills(known, creditor, period);
  const payees = [...creditor.payees, ...loans.payees];
  const accountId = firstPayer(known, [
    correction?.accountId,
    accountDebitedBy(known, cards),
    ...payees.map((payee) => payee.accountId),
  ]);
  // An issuer's own figure falls when a bill is paid early. Without one, any payment near it is the bill's.
  const isPaid = ({ date, amount, basis }: Due): boolean =>
    payees.some(({ payments }) =>
      payments.some((payment) =>
        basis === 'issuer'
          ? payment.amount === amount && daysApart(payment.day, date) <= ISSUED_DAYS_BEFORE
          : daysApart(payment.day, date) <= SAME_BILL_DAYS,
      ),
    );
  const dayOfMonth = billing?.billingDay ? null : (day ?? null);
  return {
    expected: [...bills.map((bill) => asDue(known, creditor, bill)), ...estimated, ...loans.dues]
      .filter(
        (due) =>
          period.from <= due.date && due.date <= period.to && (due.amount ?? 1) > 0 && !isPaid(due),
      )
      .map((due) => ({ ...label, ...due, accountId, isOwnTransfer: false, dayOfMonth })),
    undated: day || bills.length > 0 || billing?.isConsented ? [] : [label],
    explained: payees,
  };
}

/** An issuer sends one bill for all of a member's cards. */
export function billItems(known: Knowledge, period: Period): Findings {
  return joinFindings(creditorsOf(known).map((creditor) => findingsOf(known, creditor, period)));
}
