import { addDays, shiftMonth } from '../time/seoul';
import type { Outcome } from './outcomes';

export interface RetryPolicy {
  /** Months of on-time payments that the bureau asks for. */
  minMonths: number;
  /** `MM-DD`, when proof of last year's income comes out. */
  incomeProofDay: string;
  /** How long new records take to make a difference after ones that made none. */
  cooldownDays: number;
}

export interface RetryFacts {
  today: string;
  monthsFound: number | null;
  lastLateMonth: string | null;
  /** From when the bureau takes the item again, if it counts it now. */
  renewableFrom: string | null;
}

/** A month's payment is on record from the first day of the next month. */
function firstDayAfter(month: string, months: number): string {
  return `${shiftMonth(month, months)}-01`;
}

function nextIncomeProof(today: string, monthAndDay: string): string {
  const year = Number(today.slice(0, 4));
  const thisYear = `${year}-${monthAndDay}`;
  return thisYear > today ? thisYear : `${year + 1}-${monthAndDay}`;
}

/** The first day on which sending an item again can help, or null where waiting changes nothing. */
export function retryDate(outcome: Outcome, facts: RetryFacts, policy: RetryPolicy): string | null {
  const { today, monthsFound, lastLateMonth, renewableFrom } = facts;
  const thisMonth = today.slice(0, 7);
  switch (outcome) {
    case 'counted':
    case 'renewed':
    case 'already_counted':
      return renewableFrom;
    case 'too_short':
      return firstDayAfter(thisMonth, Math.max(1, policy.minMonths - (monthsFound ?? 0)));
    case 'late_payment': {
      const cleanAgain = firstDayAfter(lastLateMonth ?? thisMonth, policy.minMonths + 1);
      // A bureau that looks further back than the policy says must not earn a date in the past.
      return cleanAgain > today ? cleanAgain : firstDayAfter(thisMonth, 1);
    }
    case 'no_income':
      return nextIncomeProof(today, policy.incomeProofDay);
    case 'no_effect':
      return addDays(today, policy.cooldownDays);
    default:
      return null;
  }
}
