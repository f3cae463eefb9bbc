import type { PlanFacts } from '../plan/facts';
import type { OutlineStep } from '../raise/schemas';

/** What a report says about the member's credit. What weighs on it comes from the plan. */
export type Finding =
  | Extract<OutlineStep, { kind: 'clear_arrears' | 'lower_card_use' | 'repay_high_cost' }>
  | { kind: 'no_score' }
  | { kind: 'no_arrears' }
  | { kind: 'modest_card_use' }
  | { kind: 'no_credit_in_use' }
  | { kind: 'trend'; points: number; since: string };

/** This month and the twelve before it. */
const TREND_MONTHS = 13;

function trendOf({ history }: PlanFacts): Finding | null {
  const [first, last] = [history.slice(-TREND_MONTHS).at(0), history.at(-1)];
  if (!first || !last || first.score === last.score) return null;
  return { kind: 'trend', points: last.score - first.score, since: first.month };
}

function paymentsOf({ loans, cards }: PlanFacts): Finding {
  const usesCredit = loans.length > 0 || cards.some((card) => card.kind === 'credit');
  return { kind: usesCredit ? 'no_arrears' : 'no_credit_in_use' };
}

/** Weightiest first, and never empty. */
export function findingsOf(facts: PlanFacts, plan: OutlineStep[]): Finding[] {
  const arrears = plan.find((step) => step.kind === 'clear_arrears');
  const cardUse = plan.find((step) => step.kind === 'lower_card_use');
  const hasCardLimit = facts.cards.some((card) => card.limit && card.used !== null);
  const findings: (Finding | null | undefined)[] = [
    arrears ?? (facts.score ? paymentsOf(facts) : { kind: 'no_score' }),
    cardUse ?? (hasCardLimit ? { kind: 'modest_card_use' } : null),
    plan.find((step) => step.kind === 'repay_high_cost'),
    trendOf(facts),
  ];
  return findings.filter((finding) => finding !== null && finding !== undefined);
}
