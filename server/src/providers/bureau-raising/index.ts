import { score, type BureauName } from '@csf/contract/credit/schemas';
import type { Outcome } from '@csf/contract/raise/outcomes';
import type { ScoredDecision } from '@csf/contract/raise/score-move';
import type { Bonus } from '@csf/contract/raise/standing';
import { day, month } from '@csf/contract/route';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { askProvider } from '../../platform/provider-client';

export interface Decision extends ScoredDecision {
  outcome: Outcome;
  /** The bonus that the record holds after this decision, new or not. */
  bonus: Bonus | null;
  lastLateMonth: string | null;
}

const points = z.int().min(0).max(1000);
const decided = z.object({
  state: z.literal('decided'),
  score_before: score.nullable(),
  score_after: score.nullable(),
  decided_at: z.iso.datetime({ offset: true }),
});
const withBonus = decided.extend({
  result: z.enum(['counted', 'renewed', 'already_counted']),
  points,
  bonus_points: points,
  valid_until: day,
  renewable_from: day,
});
const withoutBonus = decided.extend({
  result: z.enum(['at_top', 'no_effect', 'too_short', 'late_payment', 'overdue', 'not_scorable']),
  points: z.literal(0),
  last_late_month: month.nullish(),
});
const submission = z.union([z.object({ state: z.literal('reviewing') }), withBonus, withoutBonus]);

function toDecision(reply: z.output<typeof submission>): Decision | null {
  if (reply.state === 'reviewing') return null;
  const common = {
    outcome: reply.result,
    points: reply.points,
    scoreBefore: reply.score_before,
    scoreAfter: reply.score_after,
    decidedAt: new Date(reply.decided_at).toISOString(),
  };
  if (!('valid_until' in reply)) {
    return { ...common, bonus: null, lastLateMonth: reply.last_late_month ?? null };
  }
  const bonus = {
    points: reply.bonus_points,
    countedUntil: reply.valid_until,
    renewableFrom: reply.renewable_from,
  };
  return { ...common, bonus, lastLateMonth: null };
}

/** The bureau judges an id once, so this is safe to repeat. Null while it is reviewing. */
export async function submitRecord(
  context: Context,
  { id, ...json }: { id: string; ci: string; bureau: BureauName; document: string },
  signal: AbortSignal,
): Promise<Decision | null> {
  const path = `/v1/submissions/${id}`;
  const call = { method: 'PUT', path, party: `bureau:${json.bureau}`, json, signal } as const;
  return toDecision(await askProvider(context, 'bureau', call, submission));
}

/** Null while the bureau is reviewing. */
export async function readDecision(
  context: Context,
  { id, bureau }: { id: string; bureau: BureauName },
  signal: AbortSignal,
): Promise<Decision | null> {
  const path = `/v1/submissions/${id}`;
  const call = { path, party: `bureau:${bureau}`, query: { bureau }, signal } as const;
  return toDecision(await askProvider(context, 'bureau', call, submission));
}
