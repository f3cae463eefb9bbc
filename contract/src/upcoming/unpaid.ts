import { isOverdue } from '../loans/overdue';
import { addMonths } from '../time/seoul';
import type { Knowledge } from './held';
import { type Instalment, instalmentsOf } from './instalments';
import { payerOf } from './loan-items';

/** Each overdue loan's instalments, by its id, from the first that was missed. */
export type Unpaid = Record<string, Instalment[]>;

/** It runs a year ahead. */
export function unpaidOf(known: Knowledge, today: string): Unpaid {
  const until = addMonths(today, 12);
  return Object.fromEntries(
    known.loans
      .filter(isOverdue)
      .map((loan) => [loan.id, instalmentsOf(loan, payerOf(known, loan).evidence, until)]),
  );
}
