import type { Context } from '../../../platform/context';
import type { Sweep } from '../../../platform/jobs/job';
import { bureausOf } from '../../../providers/bureau';
import { queueChecks } from '../checks/background';
import { takeDueWatches } from './repository';

const BATCH = 500;

/** Says how many members it took. */
function queueBatch(context: Context): Promise<number> {
  const now = context.clock.now();
  return context.db.transaction(async (tx) => {
    const memberIds = await takeDueWatches(tx, now, BATCH);
    if (memberIds.length === 0) return 0;
    const askedAt = now.toISOString();
    const checks = memberIds.map((memberId) => ({ memberId, askedAt, isWatch: true }));
    for (const bureau of bureausOf(context)) await queueChecks(context, tx, bureau, checks);
    return memberIds.length;
  });
}

export const watchSweep: Sweep = {
  name: 'credit.watch',
  everyMinutes: 1,
  needs: ['bureau'],
  async run(context) {
    let taken = BATCH;
    while (taken === BATCH) taken = await queueBatch(context);
  },
};
