import type { HeldCard } from '../cards/held-card';
import { nextGrade } from '../credit/grade';
import type { BureauName } from '../credit/schemas';
import { isOverdue } from '../loans/overdue';
import type { BureauLoan } from '../loans/schemas';
import type { RaiseItem } from './items';
import type { PlanStep } from './schemas';

export interface PlanPolicy {
  /** Card use above this share of the limits is worth lowering. */
  cardUsePercent: number;
  /** A loan at this rate or more counts as high-cost. So does any card loan. */
  highCostRate: number;
}

export interface PlanFacts {
  bureau: BureauName;
  score: number | null;
  loans: readonly BureauLoan[];
  cards: readonly HeldCard[];
  /** The items that can help if sent today. */
  sendable: RaiseItem[];
}

function clearArrears(loans: readonly BureauLoan[]): PlanStep | null {
  const overdue = loans.filter(isOverdue).sort((a, b) => b.daysPastDue - a.daysPastDue);
  const [longest] = overdue;
  if (!longest) return null;
  const { institutionName, daysPastDue } = longest;
  return { kind: 'clear_arrears', institutionName, daysPastDue, loanCount: overdue.length };
}

function lowerCardUse(cards: readonly HeldCard[], targetPercent: number): PlanStep | null {
  const known = cards.filter(({ limit, used }) => limit !== null && used !== null);
  const limit = known.reduce((total, card) => total + (card.limit ?? 0), 0);
  const used = known.reduce((total, card) => total + (card.used ?? 0), 0);
  if (limit === 0) return null;
  const usedPercent = Math.round((used * 100) / limit);
  if (usedPercent <= targetPercent) return null;
  const reduceBy = used - Math.floor((limit * targetPercent) / 100);
  return { kind: 'lower_card_use', usedPercent, targetPercent, reduceBy };
}

function repayHighCost(loans: readonly BureauLoan[], highCostRate: number): PlanStep | null {
  const costOf = (loan: BureauLoan): number => loan.rate ?? highCostRate;
  const [dearest] = loans
    .filter(({ outstanding }) => outstanding > 0)
    .filter(({ kind, rate }) => kind === 'card_loan' || (rate ?? 0) >= highCostRate)
    .sort((a, b) => costOf(b) - costOf(a));
  if (!dearest) return null;
  const { institutionName, rate, outstanding } = dearest;
  return { kind: 'repay_high_cost', institutionName, rate, outstanding };
}

/** What to do next, weightiest first. Never empty. */
export function planOf(facts: PlanFacts, policy: PlanPolicy): PlanStep[] {
  const goal = facts.score === null ? null : nextGrade(facts.score, facts.bureau);
  const candidates: (PlanStep | null)[] = [
    clearArrears(facts.loans),
    lowerCardUse(facts.cards, policy.cardUsePercent),
    repayHighCost(facts.loans, policy.highCostRate),
    facts.sendable.length > 0 ? { kind: 'send_items', items: facts.sendable } : null,
    goal && { kind: 'next_grade', ...goal },
  ];
  const steps = candidates.filter((step) => step !== null);
  return steps.length > 0 ? steps : [{ kind: 'keep_going' }];
}
