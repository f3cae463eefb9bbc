import { randomInt } from 'node:crypto';
import type { Watch } from '@csf/contract/credit/schemas';
import { DAY_MS } from '@csf/contract/time/seoul';
import { later } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { MemberCall } from '../../../platform/http/call';
import type { Account } from '../../../platform/members/member';
import { bureausOf } from '../../../providers/bureau';
import { recordDelay } from '../checks/answer';
import { queueChecks } from '../checks/background';
import { loadFile, loadFiles } from '../files/repository';
import { deleteWatch, insertWatch, nextCheckOf } from './repository';

export async function watchOf(db: Db, member: Account): Promise<Watch> {
  const next = await nextCheckOf(db, member);
  return { enabled: next !== null, nextCheckAt: next?.toISOString() ?? null };
}

async function start(context: Context, tx: Db, member: Account): Promise<void> {
  const now = context.clock.now();
  // A random time of day spreads the members over the day.
  await insertWatch(tx, member, later(now, randomInt(1, DAY_MS)));
  for (const bureau of bureausOf(context)) {
    // A first check only shows what is there, so tomorrow's needs one to compare with.
    if ((await loadFile(tx, member, bureau)).checkedAt) continue;
    const askedAt = now.toISOString();
    await queueChecks(context, tx, bureau, [{ memberId: member.id, askedAt, isWatch: true }]);
  }
}

export function setWatch(call: MemberCall<Watch>, enabled: boolean): Promise<Watch> {
  return call.commit(async (tx, member) => {
    if (!enabled) await deleteWatch(tx, member);
    else if (!(await nextCheckOf(tx, member))) await start(call.context, tx, member);
    return watchOf(tx, member);
  });
}

/** Checks that are waiting end by themselves, so none of them is still being fetched. */
export async function stopChecking(context: Context, tx: Db, member: Account): Promise<void> {
  await deleteWatch(tx, member);
  for (const { bureau, delay } of await loadFiles(tx, member)) {
    if (delay) await recordDelay(context, tx, member, { ...delay, bureau }, 'failed');
  }
}
