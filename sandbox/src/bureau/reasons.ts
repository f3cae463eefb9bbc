import { seoulMonth } from '@csf/contract/time/seoul';
import type { Factors } from './factors';
import type { Assessment, Bonus } from './score';

export interface Reason {
  code: string;
  month: string;
  points: number;
}

/** The codes of a factor's rise and of its fall. */
const CODES: [keyof Factors, string, string][] = [
  ['payments', 'on_time_payments', 'other'],
  ['arrears', 'overdue_cleared', 'overdue_started'],
  ['cardUse', 'card_use_down', 'card_use_up'],
  ['loans', 'loan_repaid', 'new_loan'],
  ['length', 'longer_history', 'other'],
  ['costlyLoans', 'loan_repaid', 'high_cost_loan'],
];

/** Why the score moved from one month to the next. The points add up to the movement exactly. */
export function reasonsBetween(
  before: Assessment,
  after: Assessment,
  bonuses: readonly Bonus[],
  now: Date,
): Reason[] {
  if (before.score === null || after.score === null) return [];
  const month = after.day.slice(0, 7);
  const pointsByCode = new Map<string, number>();
  let explained = 0;
  function add(code: string, points: number): void {
    pointsByCode.set(code, (pointsByCode.get(code) ?? 0) + points);
    explained += points;
  }
  const fellInMonth = (at: string): boolean => seoulMonth(at) === month && new Date(at) <= now;

  for (const [factor, rise, fall] of CODES) {
    const points = after.factors[factor] - before.factors[factor];
    add(points > 0 ? rise : fall, points);
  }
  add('on_time_payments', Math.max(0, after.fit - before.fit));
  for (const bonus of bonuses) {
    if (fellInMonth(bonus.from)) add('bonus_applied', bonus.points);
    if (fellInMonth(bonus.until)) add('bonus_lapsed', -bonus.points);
  }
  add('other', after.score - before.score - explained);

  return [...pointsByCode]
    .map(([code, points]) => ({ code, month, points }))
    .filter((reason) => reason.points !== 0)
    .sort((one, other) => Math.abs(other.points) - Math.abs(one.points));
}
