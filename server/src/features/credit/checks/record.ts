import type { CheckOutcome, SnapshotCause } from '@csf/contract/credit/schemas';
import { seoulMonth } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { type BureauReport, bureausOf } from '../../../providers/bureau';
import { forgetLoans } from '../../debts/service';
import { queueText } from '../../texts/service';
import { type BureauFile, type CreditFile, emptyFile } from '../files/file';
import { keepFile, keepReadFile } from '../files/keep';
import { deleteFile, loadFile, loadFiles } from '../files/repository';
import { type NewScore, takeSnapshot } from '../snapshots/take';
import { nextCheckOf } from '../watch/repository';
import { tellFindings } from '../watch/tell';

/** Two bureaus may use one reference for different things, so a new id names its bureau. */
function holdingsOf(
  { vault }: Account,
  report: BureauReport,
  before: BureauFile,
): Pick<CreditFile, 'loans' | 'cards'> {
  const known = new Set([...before.loans, ...before.cards].map(({ id }) => id));
  function idOf(kind: string, reference: string): string {
    const released = vault.stableId(kind, reference);
    return known.has(released) ? released : vault.stableId(kind, `${report.bureau} ${reference}`);
  }
  return {
    loans: report.loans.map(({ reference, ...loan }) => ({
      ...loan,
      id: idOf('bureau-loan', reference),
    })),
    cards: report.cards.map(({ reference, ...card }) => ({
      ...card,
      id: idOf('bureau-card', reference),
      source: 'bureau',
    })),
  };
}

/** A bureau that the operator no longer asks would never close the loans that it listed. */
async function dropFormerBureaus(
  context: Context,
  tx: Db,
  member: Account,
  files: BureauFile[],
): Promise<void> {
  for (const { bureau } of files.filter((file) => !bureausOf(context).includes(file.bureau))) {
    await deleteFile(tx, member, bureau);
    await forgetLoans(context, tx, member, bureau);
  }
}

interface Circumstances {
  /** A snapshot of `recordDecidedScore`, which is not repeated while it holds. */
  completes?: string;
  /** The member is looking, and needs no text. */
  isAwaited?: boolean;
}

/**
 * Stores what a bureau said, with a snapshot if it gave a score, and tells the member what is new
 * in it. Call it with the member locked.
 */
export async function recordReport(
  context: Context,
  tx: Db,
  member: Account,
  report: BureauReport,
  cause: SnapshotCause,
  { completes, isAwaited }: Circumstances = {},
): Promise<CheckOutcome> {
  const { bureau, score, history, reasons } = report;
  const earlier = await loadFiles(tx, member);
  const before = earlier.find((file) => file.bureau === bureau) ?? emptyFile(bureau);
  const checkedAt = context.clock.now().toISOString();
  await dropFormerBureaus(context, tx, member, earlier);

  async function keep(standing: Pick<CreditFile, 'latest' | 'unscored'>): Promise<void> {
    const holdings = holdingsOf(member, report, before);
    const file = { bureau, checkedAt, history, reasons, ...holdings, ...standing };
    await keepReadFile(context, tx, member, file);
    const news = await tellFindings(context, tx, member, file, earlier);
    if (news && !isAwaited && (await nextCheckOf(tx, member))) {
      await queueText(context, tx, member, news);
    }
  }

  if (score === null) {
    const unscored = { reason: report.unscoredReason ?? 'no_history', checkedAt };
    await keep({ latest: null, unscored });
    return { status: 'unscored', ...unscored };
  }
  const latest =
    before.latest && before.latest.id === completes && before.latest.score === score
      ? before.latest
      : await takeSnapshot(context, tx, member, { bureau, score, cause });
  await keep({ latest, unscored: null });
  return { status: 'scored', ...latest };
}

/** Stores a score that came with a decision, and not with a file. Returns its snapshot's id. */
export async function recordDecidedScore(
  context: Context,
  tx: Db,
  member: Account,
  decided: NewScore,
): Promise<string> {
  const file = await loadFile(tx, member, decided.bureau);
  const latest = await takeSnapshot(context, tx, member, decided);
  const month = seoulMonth(latest.fetchedAt);
  const history = [
    ...file.history.filter((each) => each.month < month),
    { month, score: latest.score },
  ];
  await keepFile(context, tx, member, {
    ...file,
    latest,
    unscored: null,
    history,
    delay: undefined,
  });
  return latest.id;
}
