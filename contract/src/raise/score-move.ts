import { gradeOf } from '../credit/grade';
import type { BureauName } from '../credit/schemas';
import { sumOf } from '../sums';
import type { ScoreMove } from './schemas';

/** One decision of the bureau. `scoreBefore` is null for a member who had no score. */
export interface ScoredDecision {
  points: number;
  scoreBefore: number | null;
  scoreAfter: number | null;
  decidedAt: string;
}

/**
 * Before and after, so that the gap between them is exactly what the bureau attributes to the
 * request. Whatever else moved the score since the member last saw it is reported apart.
 */
export function scoreMoveOf(
  decisions: readonly ScoredDecision[],
  lastSeenScore: number | null,
  bureau: BureauName,
): ScoreMove | null {
  // Decisions made in one instant are ordered by their scores, which a bonus only ever raises.
  const last = decisions
    .filter(({ scoreAfter }) => scoreAfter !== null)
    .sort(
      (a, b) =>
        a.decidedAt.localeCompare(b.decidedAt) || Number(a.scoreAfter) - Number(b.scoreAfter),
    )
    .at(-1);
  if (!last || last.scoreAfter === null) return null;

  const after = { score: last.scoreAfter, grade: gradeOf(last.scoreAfter, bureau) };
  const isFirstScore = decisions.some(
    ({ scoreBefore, scoreAfter }) => scoreBefore === null && scoreAfter !== null,
  );
  if (isFirstScore) return { before: null, after, otherChange: 0 };

  const gained = sumOf(decisions, ({ points }) => points);
  const score = Math.max(0, after.score - gained);
  return {
    before: { score, grade: gradeOf(score, bureau) },
    after,
    otherChange: score - (lastSeenScore ?? score),
  };
}
