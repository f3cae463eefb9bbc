import { addDays, addMonths, seoulInstant } from '@csf/contract/time/seoul';
import type { BureauName } from '../bureau/factors';
import type { Bonus } from '../bureau/score';
import type { World } from '../core/world';
import type { Person } from '../people/person';
import type { RecordKind } from '../records/document';
import { submissionsAt } from './submissions';
import { raisingTraitsOf } from './traits';

export interface RecordBonus extends Bonus {
  kind: RecordKind;
}

const POINTS_ELSEWHERE = 4;

function startOf(day: string): string {
  return seoulInstant(day).toISOString();
}

/** Every bonus that the bureau has granted this person, lapsed ones included, oldest first. */
export function bonusesOf(world: World, person: Person, bureau: BureauName): RecordBonus[] {
  const bonuses = raisingTraitsOf(person).countedElsewhere.map((kind) => ({
    kind,
    points: POINTS_ELSEWHERE,
    from: startOf(addMonths(person.since, -2)),
    until: startOf(addMonths(person.since, 4)),
  }));
  for (const { kind, decision } of submissionsAt(world, person.ci, bureau)) {
    if (decision.valid_until === null) continue;
    const until = startOf(addDays(decision.valid_until, 1));
    const earlier = bonuses.findLast((bonus) => bonus.kind === kind);
    if (decision.result === 'renewed' && earlier) earlier.until = until;
    if (decision.result === 'counted') {
      bonuses.push({ kind, points: decision.points, from: decision.decided_at, until });
    }
  }
  return bonuses;
}
