import { findInstitution } from '@csf/contract/institutions/directory';
import { z } from 'zod';
import { housingKind, jobKind, loanKind, repaymentMethod } from './life';

const institutionId = z
  .string()
  .refine((id) => findInstitution(id) !== undefined, 'No institution has this id');
const won = z.int().min(0).max(100_000_000_000);
const monthsAgo = z.int().min(0).max(720);
const score = z.int().min(1).max(1000);

export const loanChoices = z
  .strictObject({
    institutionId,
    name: z.string().max(60),
    kind: loanKind,
    principal: won,
    rate: z.number().min(0).max(20),
    monthsAgo,
    /** In place of `monthsAgo`. */
    startDate: z.iso.date(),
    months: z.int().min(1).max(720),
    method: repaymentMethod,
    /** Makes it an interest-only loan that owes exactly this. */
    outstanding: won,
    daysPastDue: z.int().min(0).max(3650),
    /** An earlier missed payment, since paid. */
    pastArrear: z.strictObject({ monthsAgo, days: z.int().min(1).max(3650) }),
  })
  .partial();
export type LoanChoices = z.output<typeof loanChoices>;

export const cardChoices = z
  .strictObject({ institutionId, name: z.string().max(60), limit: won, usualUse: won, monthsAgo })
  .partial();
export type CardChoices = z.output<typeof cardChoices>;

/** The parts of a life that someone chose. The seed fills in the rest. */
export const lifeChoices = z
  .strictObject({
    annualIncome: won,
    job: jobKind,
    monthsInJob: monthsAgo,
    housing: housingKind,
    hasCar: z.boolean(),
    mainBankId: institutionId,
    /** Null is no credit history, and so no loans, no cards and no score. */
    creditMonths: monthsAgo.nullable(),
    loans: z.array(loanChoices).max(50),
    cards: z.array(cardChoices).max(50),
    /** The score before any bonus, on the day when the person is first seen. */
    score,
    pastScores: z.array(z.strictObject({ monthsAgo: monthsAgo.min(1), score })).max(60),
    /** How far NICE lies above the chosen scores, which are otherwise the same at both bureaus. */
    niceLead: z.int().min(-300).max(300),
    /** `daysPastDue` and `score` hold on every day, and do not move with the clock. */
    frozen: z.boolean(),
  })
  .partial();
export type LifeChoices = z.output<typeof lifeChoices>;
