import { gradeOf } from '@csf/contract/credit/grade';
import type { CheckOutcome, LatestScore, SnapshotCause } from '@csf/contract/credit/schemas';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/db/ids';
import type { MemberCall } from '../../platform/http/call';
import { identityOf, type Member } from '../../platform/members/member';
import { readSummary } from '../../platform/summaries';
import { type BureauReport, softInquiry } from '../../providers/bureau';
import type { CreditFile } from './files/file';
import { asLatest, keepFile } from './files/keep';
import { insertSnapshot, latestSnapshot } from './snapshots/repository';
import { creditSummary } from './summary';

function holdingsOf({ vault }: Member, report: BureauReport): Pick<CreditFile, 'loans' | 'cards'> {
  return {
    loans: report.loans.map(({ reference, ...loan }) => ({
      ...loan,
      id: vault.stableId('bureau-loan', reference),
    })),
    cards: report.cards.map(({ reference, ...card }) => ({
      ...card,
      id: vault.stableId('bureau-card', reference),
      source: 'bureau',
    })),
  };
}

async function takeSnapshot(
  context: Context,
  tx: Db,
  member: Member,
  score: number,
  cause: SnapshotCause,
): Promise<LatestScore> {
  const bureau = context.settings.BUREAU;
  const previous = await latestSnapshot(tx, member);
  // Another process's clock may run a little ahead; the newest snapshot must still sort last.
  const fetchedAt = Math.max(
    context.clock.now().getTime(),
    previous ? Date.parse(previous.fetchedAt) + 1 : 0,
  );
  const snapshot = {
    id: newId(),
    userId: member.id,
    score,
    grade: gradeOf(score, bureau),
    bureau,
    cause,
    fetchedAt: new Date(fetchedAt).toISOString(),
  };
  await insertSnapshot(tx, member, snapshot);
  // Two bureaus' scores are on different scales, so a change between them would mean nothing.
  return asLatest(snapshot, previous?.bureau === bureau ? score - previous.score : null);
}

/** Stores what the bureau said, with a snapshot if it gave a score. Call it with the member locked. */
export async function recordReport(
  context: Context,
  tx: Db,
  member: Member,
  report: BureauReport,
  cause: SnapshotCause,
): Promise<CheckOutcome> {
  const { history, reasons } = report;
  const facts = {
    bureau: context.settings.BUREAU,
    history,
    reasons,
    ...holdingsOf(member, report),
  };
  const checkedAt = context.clock.now().toISOString();
  if (report.score === null) {
    const unscored = { reason: report.unscoredReason ?? 'no_history', checkedAt };
    await keepFile(context, tx, member, { ...facts, checkedAt, latest: null, unscored });
    return { status: 'unscored', ...unscored };
  }
  const latest = await takeSnapshot(context, tx, member, report.score, cause);
  await keepFile(context, tx, member, { ...facts, checkedAt, latest, unscored: null });
  return { status: 'scored', ...latest };
}

export async function checkScore(call: MemberCall<CheckOutcome>): Promise<CheckOutcome> {
  const { context } = call;
  const askedAt = context.clock.now().toISOString();
  const report = await softInquiry(context, identityOf(call.member).ci, call.signal);
  return call.commit(async (tx, member) => {
    const latest = (await readSummary(context, tx, member, creditSummary))?.latest;
    // A raise or a lapse that landed meanwhile may be newer than this report, which must not undo it.
    const isOvertaken = latest && latest.cause !== 'check' && latest.fetchedAt > askedAt;
    return isOvertaken
      ? { status: 'scored', ...latest }
      : recordReport(context, tx, member, report, 'check');
  });
}
