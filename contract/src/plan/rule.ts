import type { WorkingLine } from '../compare/refinance/working';
import { addDays } from '../time/seoul';
import type { Change } from './change';
import type { Debt, PlanFacts } from './facts';
import { inBoth, type Say } from './say';
import type { Sentence, Step, StepWords } from './schemas';

type Optional = 'card' | 'items' | 'amount' | 'wonPerYear' | 'rateBasis' | 'from';

/** A step before the bureau has priced it. It is worded only if it is shown. */
export interface Draft
  extends Pick<Step, 'by' | 'direction' | 'opens'>, Partial<Pick<Step, Optional>> {
  loan?: Debt;
  /** Tells apart two steps of one kind that are about no loan. */
  variant?: string;
  /** What to ask the bureau for points. With neither points nor won, a step ranks after those. */
  change?: Change | null;
  ko(say: Say): StepWords;
  en(say: Say): StepWords;
  working?(say: Say): WorkingLine[];
}

/** A step as the member last saw it. It is stored, so add only optional fields. */
export interface ShownStep extends Pick<
  Step,
  'id' | 'kind' | 'items' | 'amount' | 'points' | 'wonPerYear' | 'by'
> {
  title: Sentence;
  loan: (Pick<Debt, 'id' | 'position'> & { isFiled: boolean }) | null;
  score: PlanFacts['score'];
  /** The first and the last day on which it was in the plan. */
  since: string;
  until: string;
}

export interface Outcome {
  words: Sentence;
  wonPerYear?: number;
}

/** One kind of step. List it in `steps/index.ts`. */
export interface StepRule {
  kind: string;
  /** Lenders and bureaus refuse a `blocked` step during arrears, so it is then hidden. */
  inArrears: 'first' | 'shown' | 'blocked';
  /** A step that is done must not come again. Where the data cannot tell, `facts.doneIds` does. */
  propose(facts: PlanFacts): Draft[];
  /** What the data now shows of a step that was in the plan. Null until it is done. */
  outcome(shown: ShownStep, facts: PlanFacts): Outcome | null;
}

/** A step's date, brought forward to leave `leadDays` before the goal's. Never before today. */
export function dueBy({ today, goal }: PlanFacts, day: string, leadDays = 0): string {
  const latest = goal && goal.date > today ? addDays(goal.date, -leadDays) : day;
  const due = day < latest ? day : latest;
  return due > today ? due : today;
}

/** Before another month's interest is paid at the old rate. */
export function beforeNextPayment(facts: PlanFacts, { nextDueDate }: Debt): string {
  const isAhead = nextDueDate !== null && nextDueDate > facts.today;
  return dueBy(facts, isAhead ? nextDueDate : addDays(facts.today, 14));
}

export function loanNow({ loan }: ShownStep, { loans }: PlanFacts): Debt | undefined {
  return loans.find(({ id }) => id === loan?.id);
}

/** Only the bureau that listed a loan can say so by silence. Others are unlinked or deleted. */
export function isPaidOff(shown: ShownStep, facts: PlanFacts): boolean {
  const loan = loanNow(shown, facts);
  if (loan) return loan.outstanding === 0;
  return shown.loan?.isFiled === true && facts.score?.bureau === shown.score?.bureau;
}

export function rateFell(from: number, to: number): Sentence {
  return inBoth((say) =>
    say.either(
      `금리가 ${say.rate(from)}에서 ${say.rate(to)}로 내렸어요.`,
      `The rate went from ${say.rate(from)} to ${say.rate(to)}.`,
    ),
  );
}
