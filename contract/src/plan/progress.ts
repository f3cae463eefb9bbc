// Steps tick themselves off: each one that was shown is kept until the data shows it done.
import { daysBetween } from '../time/seoul';
import type { PlanFacts } from './facts';
import { briefOf, type Ranked } from './plan';
import type { ShownStep } from './rule';
import type { DoneStep } from './schemas';
import { STEP_RULES } from './steps';

/** How long a step that has left the plan may still turn out done, and a done one is shown. */
const KEPT_DAYS = 180;
/** A bureau may hear of a change this much later than we do. */
const LAG_DAYS = 45;
const MAX_KEPT = 40;

interface KeptDone extends DoneStep {
  scoreBefore: PlanFacts['score'];
}

export interface Progress {
  shown: ShownStep[];
  /** Newest first. */
  done: KeptDone[];
}

export function isLately(day: string, today: string): boolean {
  return daysBetween(day, today) <= KEPT_DAYS;
}

function withGain(done: KeptDone, { score, today }: PlanFacts): KeptDone {
  const before = done.scoreBefore;
  const isSettled = Boolean(done.pointsGained) || daysBetween(done.doneOn, today) > LAG_DAYS;
  if (isSettled || !before || score?.bureau !== before.bureau) return done;
  const isReadAgain = score.asOf > before.asOf || score.score !== before.score;
  return isReadAgain ? { ...done, pointsGained: score.score - before.score } : done;
}

/** It counted a loan or card as the member's, whose leaving the plan is no deed of theirs. */
function restedOnStranger(step: ShownStep, { disputes }: PlanFacts): boolean {
  return disputes.some(({ id, type, saidOn }) =>
    type === 'loan' ? step.loan?.id === id : step.kind === 'cut_card_use' && step.until <= saidOn,
  );
}

/** Moves the steps that the data now shows done. */
export function tickOff({ shown, done }: Progress, facts: PlanFacts): Progress {
  const open: ShownStep[] = [];
  const ticked = new Map<string, KeptDone>();
  for (const step of shown.filter((each) => !restedOnStranger(each, facts))) {
    const outcome = STEP_RULES.find(({ kind }) => kind === step.kind)?.outcome(step, facts);
    if (!outcome) {
      if (isLately(step.until, facts.today)) open.push(step);
      continue;
    }
    // One deed can meet several wordings of a step. The one shown last comes first.
    const deed = step.loan?.id ?? (step.items.length > 0 ? step.kind : step.id);
    if (ticked.has(deed)) continue;
    ticked.set(deed, {
      id: step.id,
      kind: step.kind,
      title: step.title,
      outcome: outcome.words,
      doneOn: facts.today,
      estimate: { points: step.points, wonPerYear: step.wonPerYear },
      pointsGained: null,
      wonPerYear: outcome.wonPerYear ?? null,
      scoreBefore: step.score,
    });
  }
  const lately = [...ticked.values(), ...done].filter(({ doneOn }) =>
    isLately(doneOn, facts.today),
  );
  return { shown: open, done: lately.slice(0, MAX_KEPT).map((each) => withGain(each, facts)) };
}

/** Keeps today's steps, and those that have left the plan and may yet be done. */
export function remember(
  before: ShownStep[],
  steps: readonly Ranked[],
  facts: PlanFacts,
): ShownStep[] {
  const current = steps.map((step): ShownStep => {
    const { id, kind, items, amount, points, wonPerYear, by, words } = briefOf(step);
    const earlier = before.find((each) => each.id === id);
    const { loan } = step.draft;
    return {
      id,
      kind,
      items,
      amount,
      wonPerYear,
      by,
      // An outage must not erase the estimate that the member was given.
      points: points ?? earlier?.points ?? null,
      title: { ko: words.ko.title, en: words.en.title },
      loan: loan ? { id: loan.id, position: loan.position, isFiled: loan.filed !== null } : null,
      score: facts.score,
      since: earlier?.since ?? facts.today,
      until: facts.today,
    };
  });
  const gone = before.filter(({ id }) => !current.some((step) => step.id === id));
  return [...current, ...gone].slice(0, MAX_KEPT);
}
