import pLimit, { type LimitFunction } from 'p-limit';
import type { Context, Resource } from '../context';
import { Turns } from '../turns';
import type { Lane } from './job';

/** The rest of the pool is left to quick jobs, sweeps and leases. */
const limits: Resource<Partial<Record<Lane, LimitFunction>>> = {
  open({ settings }) {
    const limitTo = (share: number): LimitFunction =>
      pLimit(Math.max(1, Math.floor(settings.DATABASE_POOL_SIZE * share)));
    return { bulk: limitTo(0.4), background: limitTo(0.2) };
  },
};
const memberTurns: Resource<Turns> = { open: () => new Turns() };

/**
 * Hundreds of parties' shares can run at once, so a lane's transactions are limited. A limit on its
 * jobs would be filled by those that wait on a hung party. A member takes one place at most.
 */
export function withinLaneLimit<Result>(
  context: Context,
  memberId: string,
  transaction: () => Promise<Result>,
): Promise<Result> {
  const lane = context.caller?.lane;
  const limit = lane && context.use(limits)[lane];
  if (!limit) return transaction();
  return context.use(memberTurns).take(`${lane} ${memberId}`, () => limit(transaction));
}
