import { z } from 'zod';
import { listedCard } from '../cards/held-card';
import { freshness, sourceKind } from '../freshness/schemas';
import { loan } from '../loans/schemas';
import { day, id, instant, month } from '../route';

export const bureauName = z.enum(['KCB', 'NICE']);
export type BureauName = z.output<typeof bureauName>;

export const score = z.int().min(0).max(1000);

/** Why a snapshot was taken: the member asked, a raise or a lapse, or the worker's own check. */
const snapshotCause = z.enum(['check', 'raise', 'lapse', 'renewal', 'watch']);
export type SnapshotCause = z.output<typeof snapshotCause>;

export const snapshot = z.object({
  id,
  userId: id,
  score,
  grade: z.int().min(1).max(10),
  bureau: bureauName,
  cause: snapshotCause,
  fetchedAt: instant,
});
export type Snapshot = z.output<typeof snapshot>;

/** A score that the member typed, or that came in one of their files. */
export const ownScore = z.object({
  id,
  bureau: bureauName,
  score,
  date: day,
  source: sourceKind.extract(['typed', 'file', 'app']),
});
export type OwnScore = z.output<typeof ownScore>;

/**
 * The latest snapshot. Where no bureau has given one, it is the member's own latest score: `cause`
 * is then `typed` or `imported`, and `fetchedAt` the start of its day. `change` is null on a first.
 */
const latestScore = snapshot.extend({
  cause: z.enum([...snapshotCause.options, 'typed', 'imported']),
  change: z.int().nullable(),
  freshness,
});
export type LatestScore = z.output<typeof latestScore>;

export const unscored = z.object({
  reason: z.enum(['no_history', 'under_age', 'over_age']),
  checkedAt: instant,
});
export type Unscored = z.output<typeof unscored>;

const monthlyScore = z.object({ month, score });
export type MonthlyScore = z.output<typeof monthlyScore>;

export const reasonCode = z.enum([
  'on_time_payments',
  'overdue_started',
  'overdue_cleared',
  'card_use_up',
  'card_use_down',
  'new_loan',
  'loan_repaid',
  'high_cost_loan',
  'longer_history',
  'bonus_applied',
  'bonus_lapsed',
  'other',
]);

/** One of the bureau's reasons for a recent movement of the score. */
const scoreReason = z.object({ code: reasonCode, month, points: z.int() });
export type ScoreReason = z.output<typeof scoreReason>;

export const scoreMove = z.object({
  bureau: bureauName,
  from: score,
  to: score,
  reason: reasonCode,
});
export type ScoreMove = z.output<typeof scoreMove>;

export const watch = z.object({ enabled: z.boolean(), nextCheckAt: instant.nullable() });
export type Watch = z.output<typeof watch>;

/** Both `latest` and `unscored` are null until a score is checked, typed or imported. */
const creditStanding = z.object({
  latest: latestScore.nullable(),
  unscored: unscored.nullable(),
  /** One bureau's months, oldest first, ending with the latest score. */
  history: z.array(monthlyScore),
});
export type CreditStanding = z.output<typeof creditStanding>;

/** The last check got no answer: the worker is still `fetching` it, or it `failed`. */
const checkDelay = z.object({ kind: z.enum(['fetching', 'failed']), askedAt: instant });
export type CheckDelay = z.output<typeof checkDelay>;

export const bureauStanding = creditStanding.extend({
  bureau: bureauName,
  delay: checkDelay.nullable(),
});
export type BureauStanding = z.output<typeof bureauStanding>;

const bureauScore = bureauStanding.omit({ history: true });
export type BureauScore = z.output<typeof bureauScore>;

/** `bureaus` holds those that are asked, main first, and any of which the member has a score. */
export const creditOverview = creditStanding.extend({ bureaus: z.array(bureauScore) });
export type CreditOverview = z.output<typeof creditOverview>;

const bureauDetail = bureauStanding.extend({
  snapshots: z.array(snapshot),
  /** For every month that the bureau explains, newest first. */
  reasons: z.array(scoreReason),
});
export type BureauDetail = z.output<typeof bureauDetail>;

export const creditDetail = creditStanding.extend({
  bureaus: z.array(bureauDetail),
  watch,
  /** The most recent ones, newest first. */
  snapshots: z.array(snapshot),
  reasons: z.array(scoreReason),
  /** Newest first. */
  ownScores: z.array(ownScore),
  loans: z.array(loan),
  cards: z.array(listedCard),
});
export type CreditDetail = z.output<typeof creditDetail>;

export const checkOutcome = z.discriminatedUnion('status', [
  latestScore.extend({ status: z.literal('scored') }),
  unscored.extend({ status: z.literal('unscored') }),
]);
export type CheckOutcome = z.output<typeof checkOutcome>;
