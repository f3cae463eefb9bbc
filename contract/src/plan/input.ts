import { z } from 'zod';
import { legalRate } from '../compare/refinance/schemas';
import { DEFAULT_LOAN_TERM, LOAN_TERMS } from '../compare/rules';
import { typedIncome } from '../compare/schemas';
import { typedAmount } from '../input/amount';
import { orBlank } from '../input/blank';
import { typedDay } from '../input/day';
import { typedScore } from '../input/points';
import { id } from '../route';
import { goalKind } from './schemas';

const MAX_WON = 100_000_000_000;
export const MAX_GOAL_MONTHS = 60;
export const LENDER_KINDS = ['bank', 'savings_bank', 'card'] as const;
export const DAYS_LATE = [3, 10, 30, 90] as const;

const amount = typedAmount({ min: 1, max: MAX_WON });

export const goalInput = z
  .object({
    kind: goalKind,
    date: typedDay,
    score: orBlank(typedScore),
    deposit: orBlank(amount),
    /** Kept for comparisons too. */
    income: orBlank(typedIncome),
  })
  .refine(({ kind, score }) => kind !== 'score' || score, {
    path: ['score'],
    message: 'goal_score_missing',
  });
export type GoalInput = z.output<typeof goalInput>;

export const whatIfInput = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('repay_loan'), loanId: id, amount }),
  /** To a bank. */
  z.object({ kind: z.literal('move_loan'), loanId: id, rate: legalRate }),
  z.object({
    kind: z.literal('new_loan'),
    lender: z.enum(LENDER_KINDS),
    amount,
    rate: legalRate,
    termMonths: z.literal(LOAN_TERMS).default(DEFAULT_LOAN_TERM),
  }),
  /** A month's use of all cards together. */
  z.object({ kind: z.literal('card_use'), amount: typedAmount({ min: 0, max: MAX_WON }) }),
  z.object({ kind: z.literal('miss_payment'), days: z.literal(DAYS_LATE) }),
]);
export type WhatIfInput = z.output<typeof whatIfInput>;
