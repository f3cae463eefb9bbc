import { missingRequiredConsent } from '@csf/contract/consents/rules';
import type { BureauName } from '@csf/contract/credit/schemas';
import type { Context } from '../../../platform/context';
import { defineJob } from '../../../platform/jobs/job';
import { type Account, loadMember, withMember } from '../../../platform/members/member';
import { bureausOf } from '../../../providers/bureau';
import { loadFile } from '../files/repository';
import { ask, isReported, recordAnswer, recordDelay } from './answer';

export function allowsChecks(member: Account): boolean {
  return !missingRequiredConsent(member.consents);
}

/** Finishes a member's check of a bureau that did not answer while they waited. */
export const lateCheckJob = defineJob<{ memberId: string; bureau: BureauName; askedAt: string }>({
  name: 'credit.late-check',
  lane: 'bulk',
  needs: ['bureau'],
  attempts: 5,
  retrySeconds: 30,
  async run(context: Context, { memberId, bureau, askedAt }, { signal }) {
    const asker = await loadMember(context, context.db, memberId);
    if (!asker || !allowsChecks(asker) || !bureausOf(context).includes(bureau)) return;
    // A later check has either got through or left a job of its own.
    if ((await loadFile(context.db, asker, bureau)).delay?.askedAt !== askedAt) return;

    const answer = await ask(context, asker, bureau, signal);
    await withMember(context, memberId, async (tx, member) => {
      if (!allowsChecks(member)) return;
      if (isReported(answer)) await recordAnswer(context, tx, member, answer);
      else await recordDelay(context, tx, member, { bureau, askedAt }, 'failed');
    });
    if (!isReported(answer)) throw answer.error;
  },
});
