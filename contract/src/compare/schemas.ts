import { z } from 'zod';
import { typedAmount } from '../input/amount';
import { institutionKind } from '../institutions/schemas';
import { repaymentMethod } from '../loans/schemas';
import { id, instant, won } from '../route';
import {
  DEFAULT_LOAN_TERM,
  EMPLOYMENTS,
  HOUSINGS,
  LOAN_TERMS,
  MAX_INCOME,
  MAX_LOAN_AMOUNT,
  MIN_INCOME,
  MIN_LOAN_AMOUNT,
  PURPOSES,
} from './rules';

const purpose = z.enum(PURPOSES, 'purpose_missing');
const employment = z.enum(EMPLOYMENTS, 'employment_missing');
const housing = z.enum(HOUSINGS, 'housing_missing');

export const typedIncome = typedAmount({
  min: 0,
  max: MAX_INCOME,
  outOfRange: 'income_range',
}).refine((income) => income === 0 || income >= MIN_INCOME, 'income_range');

/** What the member last told a comparison or a goal, so that it is asked once. */
export const borrowerProfile = z.object({
  income: won.nullable(),
  employment: employment.nullable(),
  housing: housing.nullable(),
});
export type BorrowerProfile = z.output<typeof borrowerProfile>;

export const compareRequest = z.object({
  purpose,
  amount: typedAmount({
    min: MIN_LOAN_AMOUNT,
    max: MAX_LOAN_AMOUNT,
    outOfRange: 'loan_amount_range',
  }),
  income: typedIncome,
  employment,
  housing,
  termMonths: z.literal(LOAN_TERMS).default(DEFAULT_LOAN_TERM),
  /** The loan that the new one would replace. */
  loanId: id.optional(),
});
export type CompareRequest = z.output<typeof compareRequest>;

export const offer = z.object({
  id,
  comparisonId: id,
  institutionId: z.string(),
  institutionName: z.string(),
  institutionNameEn: z.string().nullable(),
  institutionKind,
  product: z.string(),
  /** Percent a year. */
  rate: z.number(),
  limit: won,
  /** The amount asked for, or the limit when that is less. The payments are worked out on it. */
  principal: won,
  termMonths: z.int(),
  repayment: repaymentMethod,
  monthlyPayment: won,
  totalInterest: won,
  expiresAt: instant,
  /** By the server's clock, when this reply was made. */
  expired: z.boolean(),
});
export type Offer = z.output<typeof offer>;

export const declineReason = z.enum([
  'under_age',
  'no_score',
  'low_score',
  'overdue',
  'low_income',
  'high_debt',
  'employment',
  'purpose',
  'above_legal_rate',
  'other',
]);
export type DeclineReason = z.output<typeof declineReason>;

export const comparison = z.object({
  id,
  userId: id,
  purpose,
  amount: won,
  income: won,
  employment,
  housing,
  termMonths: z.literal(LOAN_TERMS),
  loanId: id.optional(),
  /** One for each lender that approved. */
  offers: z.array(offer),
  lenders: z.object({ asked: z.int(), offered: z.int(), declined: z.int(), silent: z.int() }),
  /** How many lenders gave each reason, the commonest first. */
  declines: z.array(z.object({ reason: declineReason, count: z.int() })),
  createdAt: instant,
});
export type Comparison = z.output<typeof comparison>;

export const comparisonSummary = comparison
  .omit({ offers: true })
  .extend({ bestOffers: z.array(offer) });
export type ComparisonSummary = z.output<typeof comparisonSummary>;

export const handOffRequest = z.object({ offerId: id });
export const handOff = z.object({ url: z.url() });
export type HandOff = z.output<typeof handOff>;
