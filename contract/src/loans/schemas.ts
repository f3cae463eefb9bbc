import { z } from 'zod';
import { freshness } from '../freshness/schemas';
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

/** 원리금균등, 원금균등 and 만기일시. */
export const repaymentMethod = z.enum(['equal_payment', 'equal_principal', 'bullet']);
export type RepaymentMethod = z.output<typeof repaymentMethod>;

/** Who knows of a loan or a card. */
export const source = z.enum(['bureau', 'link', 'both']);

/** The member says that someone else took it in their name, and may have `reported` that. */
export const disputeState = z.enum(['open', 'reported']);
export type DisputeState = z.output<typeof disputeState>;

export const loan = z.object({
  id,
  /** The loan's own account, where it has one. */
  accountId: id.nullable(),
  institutionId: z.string().nullable(),
  /** Empty where no source names the lender. */
  institutionName: z.string(),
  name: z.string(),
  kind: loanKind,
  /** For an overdraft, its limit. */
  principal: won,
  /** False where no source gives it. `principal` then only repeats `outstanding`. */
  isPrincipalKnown: z.boolean(),
  outstanding: won,
  /** Percent a year. */
  rate: z.number().nullable(),
  startDate: day.nullable(),
  maturityDate: day.nullable(),
  method: repaymentMethod.nullable(),
  monthlyPayment: won.nullable(),
  payingAccountId: id.nullable(),
  /** For an overdue loan, the day from which `daysPastDue` counts. */
  nextDueDate: day.nullable(),
  /** The same date as the lender set it, before any move past a weekend or a holiday. */
  scheduledDueDate: day.nullable(),
  daysPastDue: z.int(),
  /** True when `daysPastDue` is inferred from an unpaid due date and not reported by the bureau. */
  overdueIsEstimate: z.boolean(),
  /** `typed` and `file` only where neither a bureau nor a link knows the loan. */
  source: z.enum([...source.options, 'typed', 'file']),
  /** Every source that lists the loan, with the date and the gaps of the one that gave its balance. */
  freshness,
  dispute: disputeState.optional(),
});
export type Loan = z.output<typeof loan>;

/** A loan as a bureau's file has it. */
export const bureauLoan = loan.pick({
  id: true,
  institutionId: true,
  institutionName: true,
  name: true,
  kind: true,
  principal: true,
  outstanding: true,
  rate: true,
  startDate: true,
  nextDueDate: true,
  daysPastDue: true,
});
export type BureauLoan = z.output<typeof bureauLoan>;

export const managedLoan = loan.extend({
  /** Percent of the principal repaid, to one decimal. */
  repaymentRate: z.number(),
});
export type ManagedLoan = z.output<typeof managedLoan>;
