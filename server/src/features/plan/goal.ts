import { goalOf } from '@csf/contract/plan/goals/index';
import { type GoalInput, MAX_GOAL_MONTHS } from '@csf/contract/plan/input';
import type { ChosenGoal, Goal } from '@csf/contract/plan/schemas';
import { interestPerYear } from '@csf/contract/plan/signals';
import { addMonths } from '@csf/contract/time/seoul';
import { AppError } from '../../platform/errors';
import type { MemberCall } from '../../platform/http/call';
import { changeBorrower } from '../compare/service';
import { factsOf, goalFactsOf } from './facts';
import { changePlan } from './summary';

export async function setGoal(call: MemberCall<Goal>, input: GoalInput): Promise<Goal> {
  const { context } = call;
  const summaries = await call.summaries();
  const facts = goalFactsOf(await factsOf(context, summaries), summaries, call.member);
  const { kind, date } = input;
  if (date <= facts.today || date > addMonths(facts.today, MAX_GOAL_MONTHS)) {
    throw new AppError('goal_date_range', { field: 'date' });
  }

  // Moving a goal's date or figure keeps the way already gone.
  const { setOn, start } =
    facts.goal?.kind === kind
      ? facts.goal
      : {
          setOn: facts.today,
          start: { score: facts.score?.score ?? null, interestPerYear: interestPerYear(facts) },
        };
  const goal: ChosenGoal = {
    kind,
    date,
    score: kind === 'score' ? (input.score ?? null) : null,
    deposit: kind === 'jeonse_loan' ? (input.deposit ?? null) : null,
    setOn,
    start,
  };
  const income = input.income ?? facts.profile.income;
  return call.commit(async (tx, member) => {
    await changePlan(context, tx, member, { goal });
    if (income !== facts.profile.income) {
      await changeBorrower(context, tx, member, ({ profile }) => (profile.income = income));
    }
    return goalOf(goal, { ...facts, profile: { ...facts.profile, income } });
  });
}

export function dropGoal(call: MemberCall<{ ok: true }>): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    await changePlan(call.context, tx, member, { goal: null });
    return { ok: true };
  });
}
