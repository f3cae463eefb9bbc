import { setTimeout as delay } from 'node:timers/promises';
import type { BureauName, CheckOutcome } from '@csf/contract/credit/schemas';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { MemberCall } from '../../../platform/http/call';
import { type Member, withMember } from '../../../platform/members/member';
import { bureausOf } from '../../../providers/bureau';
import { loadFiles } from '../files/repository';
import { type Answer, ask, isReported, recordAnswer, recordDelay } from './answer';
import { allowsChecks, queueChecks } from './background';

/** How long one bureau's answer waits for the other's, so that the two are stored together. */
const PATIENCE_MS = 1000;

type CheckCall = Pick<MemberCall<CheckOutcome>, 'context' | 'member' | 'signal' | 'commit'>;
type Write = (tx: Db, member: Member) => Promise<void>;

/** A write that the reply does not depend on, and that a failed request keeps. */
async function writeAside({ context, member }: CheckCall, write: Write): Promise<void> {
  await withMember(context, member.id, async (tx, locked) => {
    if (allowsChecks(locked)) await write(tx, locked);
  });
}

/** The answers that have come once all have, or soon after the first that brings a file. */
async function promptAnswers(asked: Promise<Answer>[]): Promise<(Answer | undefined)[]> {
  const answers: (Answer | undefined)[] = asked.map(() => undefined);
  const all = Promise.all(asked.map(async (each, index) => (answers[index] = await each)));
  const patience = asked.map(async (each) =>
    isReported(await each) ? delay(PATIENCE_MS, undefined, { ref: false }) : all,
  );
  await Promise.race([all, ...patience]);
  return [...answers];
}

/** The member is not told to retry the second bureau, so the worker does it for them. */
function keepSecond(context: Context, bureau: BureauName, answer: Answer | undefined): Write {
  return async (tx, member) => {
    if (isReported(answer)) {
      await recordAnswer(context, tx, member, answer, { isAwaited: true });
      return;
    }
    const askedAt = context.clock.now().toISOString();
    await recordDelay(context, tx, member, { bureau, askedAt }, answer ? 'failed' : 'fetching');
    await queueChecks(context, tx, bureau, [{ memberId: member.id, askedAt, isWatch: false }]);
  };
}

/** With no file there is no figure to call old, and a failed check then stores nothing. */
function noteFailures(context: Context, answers: (Answer | undefined)[]): Write {
  return async (tx, member) => {
    if ((await loadFiles(tx, member)).length === 0) return;
    for (const answer of answers) {
      if (answer && !isReported(answer)) await recordDelay(context, tx, member, answer, 'failed');
    }
  };
}

/** Asks the bureaus side by side. The reply, or the error, is the main one's. */
export async function checkScore(call: CheckCall): Promise<CheckOutcome> {
  const { context } = call;
  const [main, second] = bureausOf(context);
  const askedMain = ask(context, call.member, main, call.signal);
  const askedSecond = second ? [ask(context, call.member, second, call.signal)] : [];
  const [promptMain, promptSecond] = await promptAnswers([askedMain, ...askedSecond]);

  const isSecondAhead = !isReported(promptMain) && isReported(promptSecond);
  const writeSecond = second && keepSecond(context, second, promptSecond);
  if (isSecondAhead && writeSecond) await writeAside(call, writeSecond);

  const answer = await askedMain;
  if (!isReported(answer)) {
    await writeAside(call, noteFailures(context, [answer, promptSecond]));
    throw answer.error;
  }
  return call.commit(async (tx, member) => {
    const outcome = await recordAnswer(context, tx, member, answer, { isAwaited: true });
    if (!isSecondAhead) await writeSecond?.(tx, member);
    return outcome;
  });
}
