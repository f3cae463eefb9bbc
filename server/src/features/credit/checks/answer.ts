import type {
  BureauName,
  CheckDelay,
  CheckOutcome,
  SnapshotCause,
} from '@csf/contract/credit/schemas';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { type Account, identityOf } from '../../../platform/members/member';
import { ProviderError } from '../../../platform/provider-client';
import { type BureauReport, softInquiry } from '../../../providers/bureau';
import { keepFile } from '../files/keep';
import { loadFile } from '../files/repository';
import { recordReport } from './record';

export interface Question {
  bureau: BureauName;
  askedAt: string;
}
export interface Reported extends Question {
  report: BureauReport;
}
export type Answer = Reported | (Question & { error: ProviderError });

export function isReported(answer: Answer | undefined): answer is Reported {
  return answer !== undefined && 'report' in answer;
}

export async function ask(
  context: Context,
  member: Account,
  bureau: BureauName,
  signal: AbortSignal,
): Promise<Answer> {
  const question = { bureau, askedAt: context.clock.now().toISOString() };
  try {
    const report = await softInquiry(context, identityOf(member).ci, signal, bureau);
    return { ...question, report };
  } catch (error) {
    if (error instanceof ProviderError) return { ...question, error };
    throw error;
  }
}

/** Call it with the member locked. */
export async function recordAnswer(
  context: Context,
  tx: Db,
  member: Account,
  { bureau, askedAt, report }: Reported,
  { cause = 'check', isAwaited }: { cause?: SnapshotCause; isAwaited?: boolean },
): Promise<CheckOutcome> {
  const { latest } = await loadFile(tx, member, bureau);
  // A raise or a lapse that landed meanwhile may be newer than this report, which must not undo it.
  const isOvertaken = latest && latest.cause !== 'check' && latest.fetchedAt > askedAt;
  return isOvertaken
    ? { status: 'scored', ...latest }
    : recordReport(context, tx, member, report, cause, { isAwaited });
}

/** Has the bureau's figure say why it is old, unless a later check got through. */
export async function recordDelay(
  context: Context,
  tx: Db,
  member: Account,
  { bureau, askedAt }: Question,
  kind: CheckDelay['kind'],
): Promise<void> {
  const file = await loadFile(tx, member, bureau);
  if (file.checkedAt && file.checkedAt > askedAt) return;
  await keepFile(context, tx, member, { ...file, delay: { kind, askedAt } });
}
