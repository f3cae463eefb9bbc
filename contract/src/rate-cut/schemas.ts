import { z } from 'zod';
import { score } from '../credit/schemas';
import { typedFigure } from '../input/reading';
import { cleanText } from '../input/text';
import { day, id, instant } from '../route';
import { CHANGES } from './diagnose';

const MAX_INCOME_RISE = 1000;

const change = z.enum(CHANGES);

/** A percentage, from a number or from text such as `12.5%`. Empty text means none was given. */
export const incomeRisePercent = typedFigure<number | undefined>(20, (input) => {
  const text = cleanText(String(input));
  if (text === '') return { ok: true, value: undefined };
  // A comma before three digits marks a thousand, and any other is a decimal point.
  const pointed = text.replace(/,(?=\d{3})/, '').replace(',', '.');
  const digits = /^\+? ?(\d+(?:\.\d+)?) ?(?:%|퍼센트|프로)?$/.exec(pointed)?.[1];
  return digits && Number(digits) <= MAX_INCOME_RISE
    ? { ok: true, value: Number(digits) }
    : { ok: false, problem: 'income_rise_invalid' };
});

export const diagnosisRequest = z.object({
  loanId: id,
  /** What has changed since the loan was taken. The score's own rise is measured, not asked. */
  changes: z.array(change).max(CHANGES.length).default([]),
  incomeRisePercent: incomeRisePercent.optional(),
});
export type DiagnosisRequest = z.output<typeof diagnosisRequest>;

export const reason = z.enum([
  'score_rose_enough',
  'score_rose',
  'score_reported',
  'score_not_higher',
  'score_unknown',
  'income_rose_enough',
  'income_rose',
  'promotion',
  'new_job',
  'debt_down',
  'assets_up',
  'no_change',
]);
export type Reason = z.output<typeof reason>;

/** Said beside the result, which it never changes. */
export const caution = z.enum(['overdue', 'excluded_loan']);
export type Caution = z.output<typeof caution>;

export const verdict = z.object({
  result: z.enum(['likely', 'possible', 'unlikely']),
  reasons: z.array(reason),
  cautions: z.array(caution),
});
export type Verdict = z.output<typeof verdict>;

/** Null means unknown, which is never taken for 0. */
const scoreMovement = z.object({
  startScore: score.nullable(),
  currentScore: score.nullable(),
});
export type ScoreMovement = z.output<typeof scoreMovement>;

export const diagnosis = z.object({
  id,
  userId: id,
  loanId: id,
  loanName: z.string(),
  institutionName: z.string(),
  changes: z.array(change),
  incomeRisePercent: z.number().nullable(),
  ...scoreMovement.shape,
  ...verdict.shape,
  /** The day by which the lender must answer a request made on the day of this diagnosis. */
  answerBy: day,
  createdAt: instant,
});
export type Diagnosis = z.output<typeof diagnosis>;
