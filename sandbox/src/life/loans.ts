import { businessDayOnOrBefore } from '@csf/contract/time/business-days';
import { addMonths, daysBetween } from '@csf/contract/time/seoul';
import type { Arrear, Life, LifeLoan } from './life';

export interface Instalment {
  dueDate: string;
  principal: number;
  interest: number;
  /** What is still owed once this is paid. */
  balance: number;
}

export interface LoanStanding {
  /** False before the loan starts and after it is repaid. */
  open: boolean;
  outstanding: number;
  /** For an overdue loan, the due date that was missed. */
  nextDueDate: string | null;
  daysPastDue: number;
  /** Oldest first. */
  paid: Instalment[];
}

const schedules = new WeakMap<LifeLoan, Instalment[]>();

function principalDue(loan: LifeLoan, interest: number): number {
  if (loan.method === 'bullet') return 0;
  const rate = loan.rate / 1200;
  if (loan.method === 'equal_principal' || rate === 0) return Math.round(loan.drawn / loan.months);
  return Math.round((loan.drawn * rate) / (1 - (1 + rate) ** -loan.months)) - interest;
}

/** Payments and interest are rounded to the won, and the last month pays off what is left. */
export function scheduleOf(loan: LifeLoan): Instalment[] {
  const known = schedules.get(loan);
  if (known) return known;
  const schedule: Instalment[] = [];
  let balance = loan.drawn;
  const early = [...(loan.prepayments ?? [])];
  for (let number = 1; number <= loan.months; number += 1) {
    const dueDate = addMonths(loan.startDate, number);
    for (; early[0] && early[0].day < dueDate; early.shift()) {
      const principal = Math.min(balance, early[0].amount);
      balance -= principal;
      schedule.push({ dueDate: early[0].day, principal, interest: 0, balance });
    }
    if (loan.prepayments && balance === 0) break;
    const interest = Math.round((balance * loan.rate) / 1200);
    const principal =
      number === loan.months ? balance : Math.min(balance, principalDue(loan, interest));
    balance -= principal;
    schedule.push({ dueDate, principal, interest, balance });
  }
  schedules.set(loan, schedule);
  return schedule;
}

export function isUnpaidOn(arrear: Arrear, day: string): boolean {
  return arrear.from <= day && (arrear.until === null || day < arrear.until);
}

/** An instalment is paid on its due date or the next business day, unless an arrear stops it. */
export function loanOn(loan: LifeLoan, day: string): LoanStanding {
  if (day < loan.startDate) {
    return { open: false, outstanding: 0, nextDueDate: null, daysPastDue: 0, paid: [] };
  }
  const schedule = scheduleOf(loan);
  const arrear = loan.arrears.find((entry) => isUnpaidOn(entry, day));
  // An early repayment counts on its own day, closed or not, with all that was due before it.
  const paidUntil = (loan.prepayments ?? []).reduce(
    (latest, early) => (early.day > latest && early.day <= day ? early.day : latest),
    businessDayOnOrBefore(day),
  );
  const paid = schedule.filter(({ dueDate }) =>
    arrear ? dueDate < arrear.from : dueDate <= paidUntil,
  );
  const nextDueDate = arrear?.from ?? schedule[paid.length]?.dueDate ?? null;
  return {
    open: nextDueDate !== null,
    outstanding: paid.at(-1)?.balance ?? loan.drawn,
    nextDueDate,
    daysPastDue: arrear ? daysBetween(arrear.from, day) : 0,
    paid,
  };
}

export function isOverdueOn(life: Life, day: string): boolean {
  return life.loans.some((loan) => loanOn(loan, day).daysPastDue > 0);
}
