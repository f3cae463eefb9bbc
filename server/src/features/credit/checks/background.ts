import { missingRequiredConsent } from '@csf/contract/consents/rules';
import type { BureauName } from '@csf/contract/credit/schemas';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { defineJob, type Job } from '../../../platform/jobs/job';
import { type Account, loadMember, withMember } from '../../../platform/members/member';
import { bureausOf } from '../../../providers/bureau';
import { loadFile } from '../files/repository';
import { nextCheckOf } from '../watch/repository';
import { ask, isReported, recordAnswer, recordDelay } from './answer';

/** The watch's daily check, or the rest of a member's own, from a bureau that was late for it. */
type Check = { memberId: string; askedAt: string; isWatch: boolean };

export function allowsChecks(member: Account): boolean {
  return !missingRequiredConsent(member.consents);
}

async function isWanted(
  db: Db,
  member: Account,
  bureau: BureauName,
  check: Check,
): Promise<boolean> {
  if (!allowsChecks(member)) return false;
  const { checkedAt, delay } = await loadFile(db, member, bureau);
  if (checkedAt && checkedAt > check.askedAt) return false;
  // Of a member's own checks, only the last one is carried on.
  return check.isWatch
    ? (await nextCheckOf(db, member)) !== null
    : delay?.askedAt === check.askedAt;
}

function checkJob(bureau: BureauName): Job<Check> {
  return defineJob<Check>({
    name: `credit.check.${bureau}`,
    party: `bureau:${bureau}`,
    needs: ['bureau'],
    attempts: 10,
    retrySeconds: 30,
    async run(context, check, { signal }) {
      const asker = await loadMember(context, context.db, check.memberId);
      if (!asker || !bureausOf(context).includes(bureau)) return;
      if (!(await isWanted(context.db, asker, bureau, check))) return;

      const answer = await ask(context, asker, bureau, signal);
      signal.throwIfAborted();
      const cause = check.isWatch ? 'watch' : 'check';
      await withMember(context, asker.id, async (tx, member) => {
        if (!(await isWanted(tx, member, bureau, check))) return;
        if (isReported(answer)) await recordAnswer(context, tx, member, answer, { cause });
        else await recordDelay(context, tx, member, { bureau, askedAt: check.askedAt }, 'failed');
      });
      if (!isReported(answer)) throw answer.error;
    },
  });
}

export const CHECK_JOBS = { KCB: checkJob('KCB'), NICE: checkJob('NICE') };

export function queueChecks(
  context: Context,
  tx: Db,
  bureau: BureauName,
  checks: Check[],
): Promise<void> {
  const lane = checks.every(({ isWatch }) => isWatch) ? 'background' : 'quick';
  return context.jobs.enqueue(tx, CHECK_JOBS[bureau], checks, { lane });
}
