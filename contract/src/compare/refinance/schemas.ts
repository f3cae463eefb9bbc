import { z } from 'zod';
import { orBlank } from '../../input/blank';
import { typedDay } from '../../input/day';
import { typedRate } from '../../input/rate';
import { loan, repaymentMethod } from '../../loans/schemas';
import { SCORE_BANDS } from '../../products/rules';
import { day, id, month, won } from '../../route';
import { LEGAL_MAX_RATE } from '../rules';
import { borrowerProfile } from '../schemas';

const MAX_FEE_RATE = 5;

export const legalRate = typedRate.refine((rate) => rate <= LEGAL_MAX_RATE, 'offer_rate_illegal');

/** A field that is left out stays as it was, and a blank one is forgotten. */
export const ownTermsInput = z.object({
  /** The next three count only where no source gives them. */
  rate: orBlank(typedRate),
  maturityDate: orBlank(typedDay),
  method: orBlank(repaymentMethod),
  /** Percent of what is repaid early. */
  feeRate: orBlank(typedRate.refine((rate) => rate <= MAX_FEE_RATE, 'fee_rate_invalid')),
  /** The rate of an offer that the member got elsewhere. */
  offerRate: orBlank(legalRate),
});
export type OwnTermsInput = z.output<typeof ownTermsInput>;

export const ownTerms = z
  .object({
    rate: z.number().nullable(),
    maturityDate: day.nullable(),
    method: repaymentMethod.nullable(),
    feeRate: z.number().nullable(),
    offerRate: z.number().nullable(),
    offerTypedOn: day,
  })
  .partial();
export type OwnTerms = z.output<typeof ownTerms>;

/** A loan as it stands, with all that the cost of leaving it depends on. */
export const position = z.object({
  outstanding: won,
  rate: z.number(),
  monthsLeft: z.int().nullable(),
  /** The share of the first of those months that has run, whose interest is owed in any case. */
  monthRun: z.number().optional(),
  method: repaymentMethod.nullable(),
  feeRate: z.number(),
  isFeeAssumed: z.boolean(),
  /** The share of the fee that is still charged: 1 on the first day, and 0 after three years. */
  feeShare: z.number(),
});
export type Position = z.output<typeof position>;

export const refinancing = z.object({
  loan,
  ownTerms,
  /** Null until the loan's rate is known. */
  position: position.nullable(),
  /** Why a new credit loan cannot replace it. */
  obstacle: z.enum(['arrears', 'loan_kind', 'too_small']).nullable(),
  /** A loan with no fee may have to be six months old before it is moved online. */
  mayWaitUntil: day.nullable(),
  /** What banks disclosed for the member's band. It is no offer. */
  average: z.object({ rate: z.number(), band: z.enum(SCORE_BANDS), asOf: month }).nullable(),
  profile: borrowerProfile,
  /** The last comparison for this loan, while an offer of it stands. */
  comparisonId: id.nullable(),
});
export type Refinancing = z.output<typeof refinancing>;
