import { z } from 'zod';
import { day, id, won } from '../route';

export const loanKind = z.enum([
  'credit',
  'overdraft',
  'mortgage',
  'jeonse',
  'card_loan',
  'auto',
  'student',
  'policy',
  'deposit_secured',
  'other',
]);
export type LoanKind = z.output<typeof loanKind>;

/** Who knows of a loan or a card. */
export const source = z.enum(['bureau', 'link', 'both']);

export const loan = z.object({
  id,
  accountId: id.nullable(),
  institutionId: z.string().nullable(),
  institutionName: z.string(),
  name: z.string(),
  kind: loanKind,
  /** For an overdraft, its limit. */
  principal: won,
  outstanding: won,
  /** Percent a year. */
  rate: z.number().nullable(),
  startDate: day,
  nextDueDate: day.nullable(),
  daysPastDue: z.int(),
  /** True when `daysPastDue` is inferred from an unpaid due date and not reported by the bureau. */
  overdueIsEstimate: z.boolean(),
  source,
});
export type Loan = z.output<typeof loan>;

export const managedLoan = loan.extend({
  /** Percent of the principal repaid, to one decimal. */
  repaymentRate: z.number(),
});
export type ManagedLoan = z.output<typeof managedLoan>;
