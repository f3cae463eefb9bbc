import { z } from 'zod';
import { bureauName, score } from '../credit/schemas';
import { freshness } from '../freshness/schemas';
import { raiseItem } from '../raise/schemas';
import { day, id, won } from '../route';

function inBothLanguages<Words extends z.ZodType>(
  words: Words,
): z.ZodObject<{ ko: Words; en: Words }> {
  return z.object({ ko: words, en: words });
}

const sentence = inBothLanguages(z.string());
export type Sentence = z.output<typeof sentence>;
const working = inBothLanguages(z.array(z.object({ label: z.string(), value: z.string() })));

/** A bureau's own estimate of how far the score would move. */
export const points = z.object({ low: z.int(), high: z.int() });
export type Points = z.output<typeof points>;

export const direction = z.enum(['up', 'down', 'steady']);
export type Direction = z.output<typeof direction>;

/** Whether the bureau `gave` its estimates, gives `none`, or `failed` to answer this time. */
const estimateState = z.enum(['gave', 'none', 'failed']);
export type EstimateState = z.output<typeof estimateState>;

const stepWords = z.object({
  title: z.string(),
  text: z.string(),
  /** What it does to the score, and why. */
  why: z.string(),
  button: z.string(),
});
export type StepWords = z.output<typeof stepWords>;

export const step = z.object({
  /** The same from one reading to the next. */
  id: z.string(),
  /** That of its rule in `steps/`. More come in time. */
  kind: z.string(),
  loanId: id.nullable(),
  /** The card to start with, and the month's use to hold it to. */
  card: z.object({ id, target: won }).nullable(),
  items: z.array(raiseItem),
  /** What is to be paid or moved, or for cards the use to stay within. */
  amount: won.nullable(),
  points: points.nullable(),
  direction,
  /** Saved in the first year, net of fees and stamp duty. */
  wonPerYear: won.nullable(),
  /** Where the new rate behind `wonPerYear` comes from. */
  rateBasis: z.enum(['offer', 'typed', 'average']).nullable(),
  /** Set for a step that is best not taken yet. */
  from: day.nullable(),
  by: day,
  /** Where its button leads. The app's `useStartStep` has a way to each. */
  opens: z.enum([
    'loans',
    'late',
    'refinance',
    'card_target',
    'card_what_if',
    'raise',
    'rate_cut',
    'not_me',
  ]),
  words: inBothLanguages(stepWords),
  working,
});
export type Step = z.output<typeof step>;

export const nextStep = step.omit({ working: true }).extend({
  stepCount: z.int(),
  /** True until `GET /plan` has asked the bureau, whose points may put another step first. */
  awaitsPoints: z.boolean(),
});
export type NextStep = z.output<typeof nextStep>;

const doneStep = z.object({
  id: z.string(),
  kind: z.string(),
  title: sentence,
  /** What the data shows. */
  outcome: sentence,
  /** The day on which it was found done. */
  doneOn: day,
  estimate: step.pick({ points: true, wonPerYear: true }),
  /** How far the score has moved since, for any reason. Null until it has been read again. */
  pointsGained: z.int().nullable(),
  wonPerYear: won.nullable(),
});
export type DoneStep = z.output<typeof doneStep>;

export const goalKind = z.enum(['score', 'first_card', 'jeonse_loan', 'less_interest']);
export type GoalKind = z.output<typeof goalKind>;

export const condition = z.object({
  name: z.string(),
  /** `unknown` needs a fact that we lack. A `reference` is a figure to compare with, and no rule. */
  status: z.enum(['met', 'missed', 'unknown', 'reference']),
  rule: sentence,
  yours: sentence,
  /** The year or month for which it was published. */
  asOf: z.string(),
});
export type Condition = z.output<typeof condition>;

const chosenGoal = z.object({
  kind: goalKind,
  date: day,
  score: score.nullable(),
  /** The 전세 deposit. */
  deposit: won.nullable(),
  setOn: day,
  /** Where the member stood then. */
  start: z.object({ score: score.nullable(), interestPerYear: won.nullable() }),
});
export type ChosenGoal = z.output<typeof chosenGoal>;

export const goal = chosenGoal.extend({
  title: sentence,
  distance: sentence,
  pointsToGo: z.int().nullable(),
  /** From 0 to 1, where it can be measured. */
  progress: z.number().nullable(),
  isReached: z.boolean(),
  /** Below 0 once its date has passed. */
  daysLeft: z.int(),
  conditions: z.array(condition),
});
export type Goal = z.output<typeof goal>;

const scoreNow = z.object({ bureau: bureauName, score }).nullable();

export const plan = z.object({
  goal: goal.nullable(),
  steps: z.array(step),
  /** Newest first. */
  done: z.array(doneStep),
  /** The score that `points` are counted from. */
  score: scoreNow,
  estimates: estimateState,
  /** The bureau's estimate for all the steps at once, and what they save in all. */
  together: step.pick({ points: true, wonPerYear: true }),
  /** True while arrears hide the steps that they block. */
  isHeldByArrears: z.boolean(),
  areDebtsKnown: z.boolean(),
  /** As the member last gave it. */
  income: won.nullable(),
  /** Of the score and the debts. */
  freshness,
});
export type Plan = z.output<typeof plan>;

export const whatIfResult = z.object({
  score: scoreNow,
  points: points.nullable(),
  estimates: estimateState,
  direction,
  why: sentence,
  /** Saved in the first year. Below 0 it is a cost. */
  wonPerYear: won.nullable(),
  working,
});
export type WhatIfResult = z.output<typeof whatIfResult>;
