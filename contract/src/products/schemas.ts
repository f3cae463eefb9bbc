import { z } from 'zod';
import { score } from '../credit/schemas';
import { institutionKind } from '../institutions/schemas';
import { day, month, pageOf, pageQuery, won } from '../route';
import { LONGEST_SEARCH, MAX_SAVING_AMOUNT, PRODUCT_KINDS, SCORE_BANDS } from './rules';

const productKind = z.enum(PRODUCT_KINDS);
export type ProductKind = z.output<typeof productKind>;

export const joining = z.object({
  /** The institution's own words. */
  who: z.string(),
  minAge: z.int().nullable(),
  maxAge: z.int().nullable(),
  /** There is a condition that the member's profile cannot settle. */
  restricted: z.boolean(),
  lastDay: day.nullable(),
});
export type Joining = z.output<typeof joining>;

export const eligibility = z.enum(['open', 'conditional', 'outside_age', 'ended']);
export type Eligibility = z.output<typeof eligibility>;

const anyProduct = z.object({
  id: z.string(),
  institutionId: z.string(),
  institutionName: z.string(),
  institutionNameEn: z.string().nullable(),
  institutionKind,
  name: z.string(),
  /** Percent a year: a saving's rate without bonuses, or a loan's for this member. */
  rate: z.number().nullable(),
  joining,
  eligibility,
  channels: z.array(z.string()),
  /** The month for which the figures were disclosed. */
  asOf: month,
  demo: z.boolean(),
});

const savingProduct = anyProduct.extend({
  kind: z.enum(['deposit', 'savings']),
  termMonths: z.int().nullable(),
  /** With every bonus condition met. */
  bestRate: z.number().nullable(),
  compound: z.boolean(),
  maxAmount: won.nullable(),
  /** At `rate`, on the amount asked for or on `maxAmount`, whichever is less. */
  interest: z.object({ amount: won, beforeTax: won, afterTax: won }).nullable(),
  bonusConditions: z.string(),
  notes: z.string(),
});
export type SavingProduct = z.output<typeof savingProduct>;

const loanProduct = anyProduct.extend({
  kind: z.literal('loan'),
  loanKind: z.enum(['credit', 'overdraft', 'card_loan']),
  /** `average` when the member has no score, or the lender disclosed nothing for their band. */
  rateBasis: z.enum(['band', 'average']).nullable(),
  /** Whose scores the lender's bands use. */
  bureaus: z.array(z.string()),
});
export type LoanProduct = z.output<typeof loanProduct>;

export const product = z.discriminatedUnion('kind', [savingProduct, loanProduct]);
export type Product = z.output<typeof product>;

const percent = z.coerce.number<number>().min(0).max(100);

export const productQuery = pageQuery.extend({
  cursor: z.string().max(6).regex(/^\d+$/).transform(Number).optional(),
  kind: productKind.default('deposit'),
  institutionId: z.string().max(100).optional(),
  institutionKind: institutionKind.optional(),
  q: z
    .string()
    .max(LONGEST_SEARCH)
    .optional()
    .describe("Part of an institution's or a product's name"),
  termMonths: z.coerce.number<number>().int().min(1).max(120).optional(),
  minRate: percent.optional(),
  maxRate: percent.optional(),
  amount: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_SAVING_AMOUNT)
    .optional()
    .describe("Won to deposit, or a savings plan's monthly instalment"),
  show: z
    .enum(['all', 'joinable'])
    .default('all')
    .describe('`joinable` leaves out what has ended and what is for other ages'),
});
export type ProductQuery = z.output<typeof productQuery>;

export const productPage = pageOf(product).extend({
  total: z.int(),
  /** What loan rates were matched to. Null for savings, and until the member has a score. */
  matchedTo: z.object({ score, band: z.enum(SCORE_BANDS) }).nullable(),
});
export type ProductPage = z.output<typeof productPage>;
