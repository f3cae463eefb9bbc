import { missingRequiredConsent } from '@csf/contract/consents/rules';
import { nextTextTime } from '@csf/contract/texts/hours';
import { defineJob } from '../../platform/jobs/job';
import { type Account, identityOf, loadMember } from '../../platform/members/member';
import { operatorSettings } from '../../platform/settings';
import { sendText } from '../../providers/identity';
import { TEXTS, type Wording } from './words';

/** A waiting text looks at the clock this often, and so follows one that has been moved. */
const LONGEST_WAIT_SECONDS = 600;

/** The queue is not sealed, and a topic would tell what happened to the member. */
export function topicIdOf({ vault }: Account, topic: string): string {
  return vault.stableId('text-topic', topic);
}

function wordingOf(member: Account, topicId: string): Wording | undefined {
  return Object.entries(TEXTS).find(([topic]) => topicIdOf(member, topic) === topicId)?.[1];
}

export const sendJob = defineJob<{ memberId: string; textId: string; topicId: string }>({
  name: 'texts.send',
  lane: 'bulk',
  party: 'identity',
  needs: ['identity'],
  attempts: 12,
  retrySeconds: 10,
  async run(context, { memberId, textId, topicId }, { signal }) {
    const member = await loadMember(context, context.db, memberId);
    const wording = member && wordingOf(member, topicId);
    if (!member || !wording) return;
    if (!wording.isAboutSignIn) {
      if (missingRequiredConsent(member.consents)) return;
      const now = context.clock.now();
      const seconds = (nextTextTime(now).getTime() - now.getTime()) / 1000;
      if (seconds > 0) return { againInSeconds: Math.min(seconds, LONGEST_WAIT_SECONDS) };
    }
    const text = `[${context.read(operatorSettings).OPERATOR_NAME}] ${wording.text}`;
    const phone = identityOf(member)[wording.toFormerNumber ? 'formerPhone' : 'phone'];
    if (phone) await sendText(context, { id: textId, phone, text }, signal);
  },
});
