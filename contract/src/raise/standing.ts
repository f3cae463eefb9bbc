import { sumOf } from '../sums';
import type { RaiseItem } from './items';
import type { Outcome } from './outcomes';
import type { ItemStanding } from './schemas';

export interface Attempt {
  outcome: Outcome;
  retryOn: string | null;
  finishedAt: string;
  /** The score that the bureau reported with its decision. */
  score: number | null;
}

export interface BonusDates {
  countedUntil: string;
  renewableFrom: string;
}

export interface Bonus extends BonusDates {
  points: number;
}

export function bonusPhase(bonus: BonusDates, today: string): 'counted' | 'renewable' | 'lapsed' {
  if (today > bonus.countedUntil) return 'lapsed';
  return today < bonus.renewableFrom ? 'counted' : 'renewable';
}

export interface ItemHistory {
  item: RaiseItem;
  inProgress: boolean;
  lastAttempt: Attempt | null;
  bonus: Bonus | null;
}

export interface LastCheck {
  at: string;
  score: number | null;
  overdue: boolean;
}

const NEEDS_A_LIFE_CHANGE: readonly Outcome[] = [
  'dependant',
  'not_enrolled',
  'other_name',
  'budget_carrier',
];

/** Whether the last outcome still stands in the way, as far as a later score check can tell. */
function isBlocked(attempt: Attempt, check: LastCheck | null): boolean {
  const later = check && check.at > attempt.finishedAt ? check : null;
  switch (attempt.outcome) {
    case 'overdue':
      return later?.overdue ?? true;
    case 'at_top':
      return (later?.score ?? Infinity) >= (attempt.score ?? 0);
    case 'not_scorable':
      return (later?.score ?? null) === null;
    default:
      return NEEDS_A_LIFE_CHANGE.includes(attempt.outcome);
  }
}

export function standingOf(
  { item, inProgress, lastAttempt, bonus: lastBonus }: ItemHistory,
  check: LastCheck | null,
  today: string,
): ItemStanding {
  const bonus = lastBonus && bonusPhase(lastBonus, today) !== 'lapsed' ? lastBonus : null;
  const blocked = lastAttempt !== null && isBlocked(lastAttempt, check);
  const futureDays = [lastAttempt?.retryOn, bonus?.renewableFrom].filter(
    (day): day is string => typeof day === 'string' && day > today,
  );
  const retryOn = blocked ? null : (futureDays.sort().at(-1) ?? null);
  const canHelp = !inProgress && !blocked && retryOn === null;

  function state(): ItemStanding['state'] {
    if (inProgress) return 'in_progress';
    if (bonus) return canHelp ? 'renewable' : 'counted';
    if (!lastAttempt) return 'never_sent';
    if (blocked) return 'blocked';
    return canHelp ? 'ready' : 'waiting';
  }

  return {
    item,
    state: state(),
    canHelp,
    lastOutcome: lastAttempt?.outcome ?? null,
    bonusPoints: bonus?.points ?? 0,
    countedUntil: bonus?.countedUntil ?? null,
    retryOn,
  };
}

export function pointsInForce(standings: readonly ItemStanding[]): number {
  return sumOf(standings, ({ bonusPoints }) => bonusPoints);
}

export function helpfulItems(standings: readonly ItemStanding[]): RaiseItem[] {
  return standings.filter(({ canHelp }) => canHelp).map(({ item }) => item);
}

export function isHeldUpByArrears({ canHelp, lastOutcome }: ItemStanding): boolean {
  return !canHelp && lastOutcome === 'overdue';
}
