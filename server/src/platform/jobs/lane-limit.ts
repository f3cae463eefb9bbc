import pLimit, { type LimitFunction } from 'p-limit';
import type { Context, Resource } from '../context';
import { Turns } from '../turns';
import type { Lane } from './job';

/** Of the pool's ten connections, this leaves four for quick jobs, sweeps and leases. */
const limits: Resource<Partial<Record<Lane, LimitFunction>>> = {
  open: () => ({ bulk: pLimit(4), background: pLimit(2) }),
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
