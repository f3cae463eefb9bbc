import { groupBy } from '../group-by';
import { total } from '../sums';
import type { Scenario } from './change';
import type { PlanFacts } from './facts';
import type { Draft, StepRule } from './rule';
import { inBoth } from './say';
import type { Plan, Points, Step } from './schemas';
import { isInArrears } from './signals';
import { STEP_RULES } from './steps';

/** More than a member would read, and a bound on what a bureau is asked. */
const MAX_STEPS = 20;

export interface Proposal {
  id: string;
  rule: StepRule;
  draft: Draft;
}

export interface Ranked extends Proposal {
  points: Points | null;
}

/** The bureau's answer, where it has given one. */
export type PointsOf = (scenario: Scenario) => Points | null;

export function proposalsOf(facts: PlanFacts): Proposal[] {
  return STEP_RULES.filter((rule) => !isInArrears(facts) || rule.inArrears !== 'blocked')
    .flatMap((rule) =>
      rule.propose(facts).map((draft) => {
        const id = [rule.kind, draft.loan?.id ?? draft.variant].filter(Boolean).join(':');
        return { id, rule, draft };
      }),
    )
    .filter(({ draft }) => (draft.wonPerYear ?? 1) > 0)
    .slice(0, MAX_STEPS);
}

/** Two steps about one loan are alternatives, so only the one that saves more counts. */
function oneForEachLoan(proposals: readonly Proposal[]): Proposal[] {
  const wonOf = ({ draft }: Proposal): number => draft.wonPerYear ?? 0;
  return [...groupBy(proposals, ({ id, draft }) => draft.loan?.id ?? id).values()].map((steps) =>
    steps.reduce((best, each) => (wonOf(each) > wonOf(best) ? each : best)),
  );
}

function allAtOnce(proposals: readonly Proposal[]): Scenario {
  const changing = proposals.filter(({ draft }) => draft.change);
  return oneForEachLoan(changing).flatMap(({ draft }) => draft.change ?? []);
}

/** What to ask the bureau: each step alone, and all of them at once. */
export function scenariosOf(proposals: readonly Proposal[]): Scenario[] {
  const alone = proposals.flatMap(({ draft }) => (draft.change ? [[draft.change]] : []));
  const together = allAtOnce(proposals);
  return together.length > 1 ? [...alone, together] : alone;
}

/** It saves nothing, and the bureau says that it gains nothing. */
function isPointless({ rule, draft, points }: Ranked): boolean {
  const maySave = draft.loan !== undefined;
  return rule.inArrears !== 'first' && !maySave && points !== null && points.high <= 0;
}

/** Fraud and arrears, then what can be done today: by points, or by won where the goal is less interest. */
export function rank(
  proposals: readonly Proposal[],
  facts: PlanFacts,
  pointsOf: PointsOf,
): Ranked[] {
  function weightsOf({ rule, draft, points }: Ranked): number[] {
    if (rule.inArrears === 'first') return [2];
    const gain = points ? points.low + points.high : 0;
    const won = draft.wonPerYear ?? 0;
    const isOpen = Number(!draft.from || draft.from <= facts.today);
    if (facts.goal?.kind !== 'less_interest') return [isOpen, gain, won];
    return [isOpen, won, Number(draft.loan !== undefined), gain];
  }
  return proposals
    .map((each) => ({ ...each, points: each.draft.change ? pointsOf([each.draft.change]) : null }))
    .filter((each) => !isPointless(each))
    .sort((first, second) => {
      const [one, other] = [weightsOf(first), weightsOf(second)];
      return other.map((weight, index) => weight - (one[index] ?? 0)).find(Boolean) ?? 0;
    });
}

export function togetherOf(proposals: readonly Proposal[], pointsOf: PointsOf): Plan['together'] {
  const savings = oneForEachLoan(proposals).flatMap(({ draft }) => draft.wonPerYear ?? []);
  return {
    points: pointsOf(allAtOnce(proposals)),
    wonPerYear: savings.length > 0 ? total(savings) : null,
  };
}

const COSTS_POINTS = {
  ko: '이자는 줄지만 점수는 내려갈 수 있어요. 대출이나 카드 심사를 앞두고 있다면 심사가 끝난 뒤에 하는 게 좋아요.',
  en: 'It saves interest but may lower your score. If you are about to apply for credit, do it afterwards.',
};

export function briefOf({ id, rule, draft, points }: Ranked): Omit<Step, 'working'> {
  // The bureau's estimate outranks a rule's own sense of the direction.
  const falls = points !== null && points.low + points.high < 0 && draft.wonPerYear;
  return {
    id,
    kind: rule.kind,
    loanId: draft.loan?.id ?? null,
    card: draft.card ?? null,
    items: draft.items ?? [],
    amount: draft.amount ?? null,
    points,
    direction: falls ? 'down' : draft.direction,
    wonPerYear: draft.wonPerYear ?? null,
    rateBasis: draft.rateBasis ?? null,
    from: draft.from ?? null,
    by: draft.by,
    opens: draft.opens,
    words: inBoth((say) => ({
      ...draft[say.language](say),
      ...(falls ? { why: COSTS_POINTS[say.language] } : {}),
    })),
  };
}

export function stepOf(ranked: Ranked): Step {
  return { ...briefOf(ranked), working: inBoth((say) => ranked.draft.working?.(say) ?? []) };
}
