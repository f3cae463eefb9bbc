import { addDays, addMonths, seoulDay } from '@csf/contract/time/seoul';
import type { BureauName } from '../bureau/factors';
import { assessor, MAX_SCORE, type Assessment } from '../bureau/score';
import type { World } from '../core/world';
import { monthsBetween } from '../life/age';
import { isOverdueOn } from '../life/loans';
import type { Person } from '../people/person';
import type { RecordContents } from '../records/document';
import { bonusesOf } from './bonuses';
import { policyOf, type RaisingPolicy } from './policy';
import type { Decision, Result } from './submissions';
import { raisingTraitsOf } from './traits';

const THIN_FILE_MONTHS = 24;

/** No bureau publishes a formula. Longer records earn more, and a thin file earns double. */
function pointsFor({ kind, payments }: RecordContents, creditMonths: number): number {
  const onTime = payments.filter((payment) => payment.on_time).length;
  const points = {
    health_insurance: 2 + Math.floor(onTime / 12),
    pension: 2 + Math.floor(onTime / 9),
    telecom: 1 + Math.floor(onTime / 12),
    income: 2,
  }[kind];
  return creditMonths < THIN_FILE_MONTHS ? points * 2 : points;
}

function flawIn(record: RecordContents, policy: RaisingPolicy): Partial<Decision> | null {
  if (record.income) return null;
  const late = record.payments.slice(-policy.minMonths).findLast((payment) => !payment.on_time);
  if (late) return { result: 'late_payment', last_late_month: late.month };
  return record.payments.length < policy.minMonths ? { result: 'too_short' } : null;
}

function bar(person: Person, { day, unscoredReason }: Assessment): Result | null {
  if (unscoredReason === 'under_age' || unscoredReason === 'over_age') return 'not_scorable';
  return isOverdueOn(person.life, day) ? 'overdue' : null;
}

/** A record is judged as it arrives, and the decision takes effect after the bureau's delay. */
export function decide(
  world: World,
  person: Person,
  record: RecordContents,
  bureau: BureauName,
): Decision {
  const policy = policyOf(world);
  const delayMs = raisingTraitsOf(person).decisionMs ?? policy.decisionMs;
  const at = new Date(world.clock.now().getTime() + delayMs);
  const standing = assessor(world, person, bureau)(at);
  const { day, score } = standing;
  const unchanged: Decision = {
    result: 'no_effect',
    points: 0,
    bonus_points: 0,
    score_before: score,
    score_after: score,
    valid_until: null,
    renewable_from: null,
    last_late_month: null,
    decided_at: at.toISOString(),
  };
  const endingOn = (lapseDay: string): Pick<Decision, 'valid_until' | 'renewable_from'> => ({
    valid_until: addDays(lapseDay, -1),
    renewable_from: addDays(lapseDay, -policy.renewalDays),
  });
  const newTerm = endingOn(addMonths(day, policy.bonusMonths));

  const barred = bar(person, standing);
  if (barred) return { ...unchanged, result: barred };

  const held = bonusesOf(world, person, bureau).find(
    ({ kind, until }) => kind === record.kind && at < new Date(until),
  );
  if (held && day < addDays(seoulDay(held.until), -policy.renewalDays)) {
    const term = endingOn(seoulDay(held.until));
    return { ...unchanged, ...term, result: 'already_counted', bonus_points: held.points };
  }

  const flaw = flawIn(record, policy);
  if (flaw) return { ...unchanged, ...flaw };
  if (held) return { ...unchanged, ...newTerm, result: 'renewed', bonus_points: held.points };

  const startingScore = score ?? standing.baseScore;
  if (startingScore >= policy.topScore) return { ...unchanged, result: 'at_top' };
  const creditMonths = monthsBetween(person.life.creditSince ?? day, day);
  if (creditMonths >= policy.richHistoryMonths) return unchanged;

  const points = Math.min(pointsFor(record, creditMonths), MAX_SCORE - startingScore);
  const gain = { points, bonus_points: points, score_after: startingScore + points };
  return { ...unchanged, ...newTerm, ...gain, result: 'counted' };
}
