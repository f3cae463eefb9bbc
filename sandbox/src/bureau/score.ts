import { sumOf, total } from '@csf/contract/sums';
import { lastDayOfMonth, seoulDay, shiftMonth } from '@csf/contract/time/seoul';
import { bonusesOf } from '../bureau-raising/bonuses';
import { today, type World } from '../core/world';
import { ageOn, monthsBetween } from '../life/age';
import type { Person } from '../people/person';
import { factorsOn, type BureauName, type Factors } from './factors';

export const MAX_SCORE = 1000;

/** Points for non-financial records, in force from one ISO instant until another. */
export interface Bonus {
  points: number;
  from: string;
  until: string;
}

export type UnscoredReason = 'no_history' | 'under_age' | 'over_age';

export interface Assessment {
  day: string;
  /** Null when `unscoredReason` is set. */
  score: number | null;
  unscoredReason: UnscoredReason | null;
  /** What the file is worth before any bonus, even where it is too thin to be scored. */
  baseScore: number;
  factors: Factors;
  /** What bends the score through the values that were chosen for this person. */
  fit: number;
}

function bounded(score: number): number {
  return Math.min(MAX_SCORE, Math.max(1, score));
}

/** A straight line, month by month, between the corrections that the chosen scores need. */
function fitter(world: World, person: Person, bureau: BureauName): (day: string) => number {
  const { score, pastScores = [], frozen, niceLead = 0 } = person.choices;
  // What the person has done since must move the score, and not be fitted away.
  const asChosen = { ...person, life: person.chosenLife };
  const lead = bureau === 'NICE' ? niceLead : 0;
  const chosen = pastScores.map((past) => ({
    day: lastDayOfMonth(shiftMonth(person.since.slice(0, 7), -past.monthsAgo)),
    score: past.score,
  }));
  if (score !== undefined) chosen.push({ day: frozen ? today(world) : person.since, score });
  const monthNumber = (day: string): number => monthsBetween('1900-01-01', day);
  const anchors = chosen
    .map((entry) => ({
      month: monthNumber(entry.day),
      points: entry.score + lead - total(Object.values(factorsOn(asChosen, entry.day, bureau))),
    }))
    .sort((one, other) => one.month - other.month);

  return (day) => {
    const month = monthNumber(day);
    const before = anchors.findLast((anchor) => anchor.month <= month);
    const after = anchors.find((anchor) => anchor.month > month);
    if (!before || !after) return (before ?? after)?.points ?? 0;
    const progress = (month - before.month) / (after.month - before.month);
    return Math.round(before.points + (after.points - before.points) * progress);
  };
}

function unscoredReasonOn(person: Person, day: string, hasBonus: boolean): UnscoredReason | null {
  const age = ageOn(person.birthDate, day);
  if (age < 18) return 'under_age';
  if (age >= 100) return 'over_age';
  const { creditSince } = person.life;
  const hasHistory = creditSince !== null && creditSince <= day;
  return hasHistory || hasBonus ? null : 'no_history';
}

/** Scores one person at any number of instants. */
export function assessor(
  world: World,
  person: Person,
  bureau: BureauName,
): (at: Date) => Assessment {
  const fitOn = fitter(world, person, bureau);
  const bonuses = bonusesOf(world, person, bureau);

  return (at) => {
    const day = seoulDay(at);
    const factors = factorsOn(person, day, bureau);
    const fit = fitOn(day);
    const shifts = person.scoreShifts.filter(
      (shift) => shift.day <= day && (shift.bureau ?? bureau) === bureau,
    );
    const shifted = sumOf(shifts, (shift) => shift.points);
    const baseScore = bounded(total(Object.values(factors)) + fit + shifted);
    const inForce = bonuses.filter(
      ({ from, until }) => new Date(from) <= at && at < new Date(until),
    );
    const unscoredReason = unscoredReasonOn(person, day, inForce.length > 0);
    const score = bounded(baseScore + sumOf(inForce, (bonus) => bonus.points));
    return { day, score: unscoredReason ? null : score, unscoredReason, baseScore, factors, fit };
  };
}

/** How the person stands now, with the bonuses in force. */
export function assess(world: World, person: Person, bureau: BureauName = 'KCB'): Assessment {
  return assessor(world, person, bureau)(world.clock.now());
}
