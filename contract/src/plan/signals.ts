// What weighs on a score. Steps, goals and reports all read it from here.
import type { HeldCard } from '../cards/held-card';
import { isOverdue } from '../loans/overdue';
import { sumOf } from '../sums';
import type { Change } from './change';
import type { Debt, PlanFacts, PlanPolicy } from './facts';

export interface CardUse {
  used: number;
  limit: number;
  usedPercent: number;
  /** The most that keeps within the policy's share. */
  target: number;
  isHigh: boolean;
}

/** The longest overdue first. */
export function overdueLoans({ loans }: PlanFacts): Debt[] {
  return loans.filter(isOverdue).sort((first, second) => second.daysPastDue - first.daysPastDue);
}

/** Lenders and bureaus go by the file, whoever took the loan. */
export function loansInName({ loans, disputes }: PlanFacts): Debt[] {
  return [...loans, ...disputes.flatMap(({ listed }) => listed?.loan ?? [])];
}

export function isInArrears(facts: PlanFacts): boolean {
  return loansInName(facts).some(isOverdue);
}

/** A bureau counts a stranger's card too, and the member cannot lower its use. */
export function cardUseChange(ownUse: number, { disputes }: PlanFacts): Change {
  return { kind: 'card_use', amount: ownUse + sumOf(disputes, ({ listed }) => listed?.used ?? 0) };
}

export function isDear(loan: Pick<Debt, 'kind' | 'rate'>, { highCostRate }: PlanPolicy): boolean {
  return loan.kind === 'card_loan' || (loan.rate ?? 0) >= highCostRate;
}

/** The loans that still owe something. */
export function dearestFirst({ loans, policy }: PlanFacts): Debt[] {
  const costOf = (loan: Debt): number => loan.rate ?? policy.highCostRate;
  return loans
    .filter(({ outstanding }) => outstanding > 0)
    .sort((first, second) => costOf(second) - costOf(first));
}

/** Over the cards whose limit and use are both known. Null where there is none. */
export function cardUseOf(
  cards: readonly HeldCard[],
  { cardUsePercent }: PlanPolicy,
): CardUse | null {
  const known = cards.filter(({ limit, used }) => limit !== null && used !== null);
  const limit = sumOf(known, (card) => card.limit ?? 0);
  const used = sumOf(known, (card) => card.used ?? 0);
  if (limit === 0) return null;
  const usedPercent = Math.round((used * 100) / limit);
  const target = Math.floor((limit * cardUsePercent) / 100);
  return { used, limit, usedPercent, target, isHigh: usedPercent > cardUsePercent };
}

/** At today's balances. Null while a loan's rate is unknown. */
export function interestPerYear(facts: PlanFacts): number | null {
  const loans = loansInName(facts);
  if (loans.some(({ rate, outstanding }) => rate === null && outstanding > 0)) return null;
  return Math.round(sumOf(loans, (loan) => (loan.outstanding * (loan.rate ?? 0)) / 100));
}
