import { z } from 'zod';
import { APPROVAL_METHODS } from '../approvals/limits';
import { bureauName, score } from '../credit/schemas';
import { day, id, instant, won } from '../route';
import { inItemOrder, RAISE_ITEMS } from './items';
import {
  FINAL_ITEM_STATUSES,
  isOutcome,
  OPEN_ITEM_STATUSES,
  OUTCOME_STATUS,
  RAISE_STATUSES,
} from './outcomes';

export const raiseItem = z.enum(RAISE_ITEMS, { error: 'raise_item_unknown' });

/** A choice of items. Order and repeats carry no meaning, so they are tidied away. */
export const raiseItems = z
  .array(raiseItem)
  .min(1, { error: 'raise_items_empty' })
  .max(4 * RAISE_ITEMS.length)
  .overwrite(inItemOrder);

const itemProgress = z.object({
  item: raiseItem,
  status: z.enum([...OPEN_ITEM_STATUSES, ...FINAL_ITEM_STATUSES]),
  /** Null while the item is open. */
  outcome: z.enum(Object.keys(OUTCOME_STATUS).filter(isOutcome)).nullable(),
  monthsFound: z.int().nullable(),
  /** What this submission added to the score. */
  points: z.int(),
  /** What the item's bonus is worth in all. A renewal keeps points without adding any. */
  bonusPoints: z.int(),
  /** The last day on which the bureau counts the item. */
  countedUntil: day.nullable(),
  /** The first day on which sending it again can help. Null where waiting changes nothing. */
  retryOn: day.nullable(),
  /** What became of the bonus, if the item earned one. */
  bonus: z.enum(['in_force', 'replaced', 'lapsed']).nullable(),
  /** Set while an outage holds the item up: when it is tried next. */
  nextAttemptAt: instant.nullable(),
  collectedAt: instant.nullable(),
  submittedAt: instant.nullable(),
  finishedAt: instant.nullable(),
});
export type ItemProgress = z.output<typeof itemProgress>;

const gradedScore = z.object({ score, grade: z.int().min(1).max(10) });

export const scoreMove = z.object({
  /** Null when this request earned the member's first score. */
  before: gradedScore.nullable(),
  after: gradedScore,
  /** How far the score had moved for other reasons since the member last saw it. */
  otherChange: z.int(),
});
export type ScoreMove = z.output<typeof scoreMove>;

const disclosureWords = z.object({ from: z.string(), what: z.string() });

/** Who hands over what for one item. */
const itemDisclosure = z.object({
  item: raiseItem,
  ko: disclosureWords,
  en: disclosureWords,
});
export type ItemDisclosure = z.output<typeof itemDisclosure>;

/** What the member approved, in the words that they saw then. */
const keptConsent = z.object({
  approvalId: id,
  bureau: bureauName,
  /** Every bureau that it names. */
  bureaus: z.array(bureauName).default([]),
  method: z.enum(APPROVAL_METHODS),
  at: instant,
  validUntil: instant,
  /** A standing approval may name more items than one of its requests sends. */
  disclosures: z.array(itemDisclosure),
});

/** How a request fares at one bureau. */
const bureauResult = z.object({
  bureau: bureauName,
  status: z.enum(RAISE_STATUSES),
  /** The points that the bureau attributes to this request. Null until it is applied. */
  pointsGained: z.int().nullable(),
  progress: z.array(itemProgress),
  scoreMove: scoreMove.nullable(),
  finishedAt: instant.nullable(),
});
export type BureauResult = z.output<typeof bureauResult>;

/** Its own result is that of the first of its `bureaus`. */
export const raiseRequest = z.object({
  id,
  userId: id,
  items: z.array(raiseItem),
  ...bureauResult.omit({ bureau: true }).shape,
  /** True when automatic renewal sent it. */
  automatic: z.boolean(),
  consent: keptConsent,
  /** Each bureau that it went to, the main one first. */
  bureaus: z.array(bureauResult).default([]),
  createdAt: instant,
});
export type RaiseRequest = z.output<typeof raiseRequest>;

const itemStanding = z.object({
  item: raiseItem,
  state: z.enum([
    'never_sent',
    'in_progress',
    'counted',
    'renewable',
    'waiting',
    'blocked',
    'ready',
  ]),
  /** True when sending the item today can help, so that it starts selected. */
  canHelp: z.boolean(),
  lastOutcome: itemProgress.shape.outcome,
  bonusPoints: z.int(),
  countedUntil: day.nullable(),
  retryOn: day.nullable(),
});
export type ItemStanding = z.output<typeof itemStanding>;

const outlineStep = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('clear_arrears'),
    institutionName: z.string(),
    daysPastDue: z.int(),
    loanCount: z.int(),
  }),
  z.object({
    kind: z.literal('lower_card_use'),
    usedPercent: z.int(),
    targetPercent: z.int(),
    reduceBy: won,
  }),
  z.object({
    kind: z.literal('repay_high_cost'),
    institutionName: z.string(),
    rate: z.number().nullable(),
    outstanding: won,
  }),
  z.object({ kind: z.literal('send_items'), items: z.array(raiseItem) }),
  z.object({ kind: z.literal('next_grade'), grade: z.int(), points: z.int() }),
  z.object({ kind: z.literal('keep_going') }),
]);
export type OutlineStep = z.output<typeof outlineStep>;

export const renewal = z.object({
  items: z.array(raiseItem),
  bureaus: z.array(bureauName),
  approvedUntil: instant,
});
export type Renewal = z.output<typeof renewal>;

export const bureauStanding = z.object({
  bureau: bureauName,
  items: z.array(itemStanding),
  openRequestId: id.nullable(),
  pointsInForce: z.int(),
});
export type BureauStanding = z.output<typeof bureauStanding>;

export const raiseOverview = z.object({
  ...bureauStanding.shape,
  /** The same for each bureau, the main one first. */
  bureaus: z.array(bureauStanding),
  /** What to tell the member first: they are overdue, have no score, or have never checked. */
  situation: z.enum(['usual', 'overdue', 'unscored', 'unchecked']),
  hasHistory: z.boolean(),
  /** Null while automatic renewal is off. */
  renewal: renewal.nullable(),
  /** In outline, from the bureau's file. `GET /plan` has the whole. */
  plan: z.array(outlineStep),
  hasLoan: z.boolean(),
});
export type RaiseOverview = z.output<typeof raiseOverview>;
