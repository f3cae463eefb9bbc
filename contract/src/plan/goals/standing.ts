import type { BorrowerProfile } from '../../compare/schemas';
import type { BureauName } from '../../credit/schemas';
import type { PlanFacts } from '../facts';
import type { Goal } from '../schemas';

/** What a goal's conditions go by, beyond what the steps do. Null is unknown. */
export interface GoalFacts extends PlanFacts {
  scores: Partial<Record<BureauName, number>>;
  age: number | null;
  profile: BorrowerProfile;
  netWorth: number | null;
  areDebtsKnown: boolean;
}

export type Standing = Pick<
  Goal,
  'title' | 'distance' | 'pointsToGo' | 'progress' | 'isReached' | 'conditions'
>;

/** How much of the way from `start` to `end` has been gone. */
export function shareOfWay(start: number, now: number, end: number): number {
  if (now >= end) return 1;
  return start < now ? (now - start) / (end - start) : 0;
}
