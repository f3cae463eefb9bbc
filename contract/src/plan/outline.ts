import { nextGrade } from '../credit/grade';
import type { OutlineStep } from '../raise/schemas';
import type { PlanFacts } from './facts';
import { cardUseOf, dearestFirst, isDear, isInArrears, overdueLoans } from './signals';

/** What weighs on the score, weightiest first, with no points, won or dates. Never empty. */
export function outlineOf(facts: PlanFacts): OutlineStep[] {
  const { policy, score } = facts;
  const overdue = overdueLoans(facts);
  const use = cardUseOf(facts.cards, policy);
  const dearest = dearestFirst(facts).find((loan) => isDear(loan, policy));
  const items = facts.records.filter(({ canHelp }) => canHelp).map(({ item }) => item);
  const next = score && nextGrade(score.score, score.bureau);

  const steps: OutlineStep[] = [];
  if (overdue[0]) {
    const { institutionName, daysPastDue } = overdue[0];
    steps.push({ kind: 'clear_arrears', institutionName, daysPastDue, loanCount: overdue.length });
  }
  if (use?.isHigh) {
    const { usedPercent, used, target } = use;
    const targetPercent = policy.cardUsePercent;
    steps.push({ kind: 'lower_card_use', usedPercent, targetPercent, reduceBy: used - target });
  }
  if (dearest) {
    const { institutionName, rate, outstanding } = dearest;
    steps.push({ kind: 'repay_high_cost', institutionName, rate, outstanding });
  }
  if (items.length > 0 && !isInArrears(facts)) steps.push({ kind: 'send_items', items });
  if (next) steps.push({ kind: 'next_grade', ...next });
  return steps.length > 0 ? steps : [{ kind: 'keep_going' }];
}
