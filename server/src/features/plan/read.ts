import { isDeepStrictEqual } from 'node:util';
import { combineFreshness } from '@csf/contract/freshness/combine';
import { withoutDisputed } from '@csf/contract/plan/facts';
import { goalOf } from '@csf/contract/plan/goals/index';
import {
  briefOf,
  proposalsOf,
  rank,
  scenariosOf,
  stepOf,
  togetherOf,
} from '@csf/contract/plan/plan';
import { outlineOf } from '@csf/contract/plan/outline';
import { remember, tickOff } from '@csf/contract/plan/progress';
import { isInArrears } from '@csf/contract/plan/signals';
import type { NextStep, Plan } from '@csf/contract/plan/schemas';
import type { BankRates } from '@csf/contract/products/rules';
import type { RaiseOverview } from '@csf/contract/raise/schemas';
import type { Context } from '../../platform/context';
import type { ReadCall } from '../../platform/http/call';
import { withMember } from '../../platform/members/member';
import type { Summaries } from '../../platform/summaries';
import { disputesOf, leadingStandingOf } from '../credit/service';
import { debtsOf } from '../debts/service';
import { raiseOverview } from '../raise/service';
import { canEstimate, completeEstimates, keptEstimates, pointsIn, unasked } from './estimates';
import { bureauFactsOf, factsFrom, factsOf, goalFactsOf } from './facts';
import { loadPlan } from './repository';
import { changePlan } from './summary';
import type { KeptPlan } from './tables';

/** Of two readings at once, the one that finds the plan already changed leaves it so. */
async function keepReading(
  { context, member }: ReadCall,
  before: KeptPlan,
  after: KeptPlan,
): Promise<void> {
  if (JSON.stringify(before) === JSON.stringify(after)) return;
  await withMember(context, member.id, async (tx, locked) => {
    if (isDeepStrictEqual(await loadPlan(tx, locked), before))
      await changePlan(context, tx, locked, after);
  });
}

/** It keeps the bureau's estimates for Home, and the steps shown, so that they can be ticked off. */
export async function readPlan(call: ReadCall): Promise<Plan> {
  const { context, member } = call;
  const summaries = await call.summaries();
  const known = await factsOf(context, summaries);
  const kept = await loadPlan(context.db, member);
  const { shown, done } = tickOff(kept, known);
  const facts = { ...known, doneIds: done.map(({ id }) => id) };

  const proposals = proposalsOf(facts);
  const { estimates, state } = await completeEstimates(call, facts, scenariosOf(proposals));
  const steps = rank(proposals, facts, pointsIn(estimates));
  await keepReading(call, kept, {
    goal: kept.goal,
    estimates,
    shown: remember(shown, steps, facts),
    done,
  });

  const { latest } = leadingStandingOf(summaries);
  const goalFacts = goalFactsOf(facts, summaries, member);
  return {
    goal: facts.goal && goalOf(facts.goal, goalFacts),
    steps: steps.map(stepOf),
    done: done.map(({ scoreBefore: _before, ...step }) => step),
    score: latest && { bureau: latest.bureau, score: latest.score },
    estimates: state,
    together: togetherOf(proposals, pointsIn(estimates)),
    isHeldByArrears: isInArrears(facts),
    areDebtsKnown: goalFacts.areDebtsKnown,
    income: goalFacts.profile.income,
    freshness: combineFreshness([
      debtsOf(summaries).freshness,
      ...(latest ? [latest.freshness] : []),
    ]),
  };
}

/** From summaries and the estimates last kept, with no call to the bureau. */
export function nextStepOf(
  context: Context,
  summaries: Summaries,
  bankRates: BankRates | null,
): NextStep | null {
  const facts = factsFrom(context, summaries, bankRates);
  const proposals = proposalsOf(facts);
  const estimates = keptEstimates(context, summaries, facts);
  const steps = rank(proposals, facts, pointsIn(estimates));
  if (!steps[0]) return null;
  const awaitsPoints =
    canEstimate(context, summaries) && unasked(estimates, scenariosOf(proposals)).length > 0;
  return { ...briefOf(steps[0]), stepCount: steps.length, awaitsPoints };
}

export async function overviewWithOutline(call: ReadCall): Promise<RaiseOverview> {
  const summaries = await call.summaries();
  const facts = withoutDisputed(
    await bureauFactsOf(call.context, summaries),
    disputesOf(summaries),
  );
  return { ...(await raiseOverview(call)), plan: outlineOf(facts) };
}
