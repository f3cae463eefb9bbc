import { missingRequiredConsent } from '@csf/contract/consents/rules';
import { nextTextTime } from '@csf/contract/texts/hours';
import { DAY_MS } from '@csf/contract/time/seoul';
import { clearCount } from '../../platform/counters';
import { defineJob } from '../../platform/jobs/job';
import { type Account, identityOf, loadMember, withMember } from '../../platform/members/member';
import { operatorSettings } from '../../platform/settings';
import { sendText } from '../../providers/identity';
import { TEXTS, type Wording } from './words';

/** A waiting text looks at the clock this often, and so follows one that has been moved. */
const LONGEST_WAIT_SECONDS = 600;

export const SAME_TOPIC = { name: 'text', windowMs: DAY_MS / 2 };

/** The queue is not sealed, and a topic would tell what happened to the member. */
export function topicIdOf({ vault }: Account, topic: string): string {
  return vault.stableId('text-topic', topic);
}

function findTopic(member: Account, topicId: string): [string, Wording] | [] {
  return Object.entries(TEXTS).find(([topic]) => topicIdOf(member, topic) === topicId) ?? [];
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
    const wording = member && findTopic(member, topicId)[1];
    if (!member || !wording) return;
    if (!wording.isAboutSignIn) {
      if (!wording.isAboutDeletion && missingRequiredConsent(member.consents)) return;
      const now = context.clock.now();
      const seconds = (nextTextTime(now).getTime() - now.getTime()) / 1000;
      if (seconds > 0) return { againInSeconds: Math.min(seconds, LONGEST_WAIT_SECONDS) };
    }
    const text = `[${context.read(operatorSettings).OPERATOR_NAME}] ${wording.text}`;
    const phone = identityOf(member)[wording.toFormerNumber ? 'formerPhone' : 'phone'];
    if (phone) await sendText(context, { id: textId, phone, text }, signal);
  },
  async giveUp(context, { memberId, topicId }) {
    await withMember(context, memberId, async (tx, member) => {
      const [topic] = findTopic(member, topicId);
      if (!topic) return;
      await clearCount(context, tx, SAME_TOPIC, topicId);
      for (const feature of context.features)
        await feature.onTextFailed?.(context, tx, member, topic);
    });
  },
});
