import type { DoneStep } from '@csf/contract/plan/schemas';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import { defineSummary, refreshSummary, type Summaries } from '../../platform/summaries';
import { loadPlan, savePlan } from './repository';
import type { KeptPlan } from './tables';

export interface Planning extends Pick<KeptPlan, 'goal' | 'estimates'> {
  done: Pick<DoneStep, 'id' | 'doneOn'>[];
}

export const planSummary = defineSummary<Planning>({
  name: 'plan',
  version: 1,
  async build(_context, db, member) {
    const { goal, estimates, done } = await loadPlan(db, member);
    return { goal, estimates, done: done.map(({ id, doneOn }) => ({ id, doneOn })) };
  },
});

export function planningOf(summaries: Summaries): Planning {
  return summaries.get(planSummary) ?? { goal: null, estimates: null, done: [] };
}

/** Call it with the member locked. */
export async function changePlan(
  context: Context,
  tx: Db,
  member: Account,
  changes: Partial<KeptPlan>,
): Promise<void> {
  await savePlan(tx, member, { ...(await loadPlan(tx, member)), ...changes });
  await refreshSummary(context, tx, member, planSummary);
}
