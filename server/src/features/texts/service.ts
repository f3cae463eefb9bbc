import type { Context } from '../../platform/context';
import { addToCount } from '../../platform/counters';
import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/db/ids';
import type { Account } from '../../platform/members/member';
import { hasProvider } from '../../platform/provider-settings';
import { SAME_TOPIC, sendJob, topicIdOf } from './send';
import { TEXTS, type TextTopic, type Wording } from './words';

/**
 * Texts the member if the transaction commits: between 08:00 and 21:00, and once in twelve hours
 * for a topic. It does nothing without the `identity` provider.
 */
export async function queueText(
  context: Context,
  tx: Db,
  member: Account,
  topic: TextTopic,
): Promise<void> {
  if (!member.identity || !hasProvider(context, 'identity')) return;
  const topicId = topicIdOf(member, topic);
  const { isAboutSignIn }: Wording = TEXTS[topic];
  if (!isAboutSignIn && (await addToCount(context, tx, SAME_TOPIC, topicId)).count > 1) return;
  await context.jobs.enqueue(tx, sendJob, { memberId: member.id, textId: newId(), topicId });
}
