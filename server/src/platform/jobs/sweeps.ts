import { MINUTE_MS } from '@csf/contract/time/seoul';
import { lte } from 'drizzle-orm';
import type { Context } from '../context';
import { addToCount } from '../counters';
import { isOffered } from '../offered';
import { counters, receipts, idempotentReplies } from '../tables';
import type { Sweep } from './job';

const dropExpiredRows: Sweep = {
  name: 'platform.expired-rows',
  everyMinutes: 10,
  async run({ db, clock }) {
    await db.delete(counters).where(lte(counters.expiresAt, clock.now()));
    await db.delete(receipts).where(lte(receipts.expiresAt, clock.now()));
    await db.delete(idempotentReplies).where(lte(idempotentReplies.expiresAt, clock.now()));
  },
};

function sweepsOf(context: Context): Sweep[] {
  const sweeps = context.features.flatMap((feature) => feature.sweeps ?? []);
  return [dropExpiredRows, ...sweeps.filter(({ needs }) => isOffered(context, needs))];
}

/** Runs every sweep now, as is needed after the clock has been moved. */
export async function runSweeps(context: Context): Promise<void> {
  for (const sweep of sweepsOf(context)) await sweep.run(context);
}

/** The first worker to count a sweep in its period runs it. */
export async function runDueSweeps(context: Context): Promise<void> {
  for (const sweep of sweepsOf(context)) {
    try {
      const period = { name: 'sweep', windowMs: sweep.everyMinutes * MINUTE_MS };
      const { count } = await addToCount(context, context.db, period, sweep.name);
      if (count === 1) await sweep.run(context);
    } catch (error) {
      context.log.error({ sweep: sweep.name, error }, 'sweep failed');
    }
  }
}
