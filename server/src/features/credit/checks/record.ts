import type { CheckOutcome, SnapshotCause } from '@csf/contract/credit/schemas';
import { seoulMonth } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { type BureauReport, bureausOf } from '../../../providers/bureau';
import { forgetLoans } from '../../debts/service';
import type { BureauFile, CreditFile } from '../files/file';
import { keepFile, keepReadFile } from '../files/keep';
import { deleteFilesExcept, loadFile } from '../files/repository';
import { type NewScore, takeSnapshot } from '../snapshots/take';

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
async function dropFormerBureaus(context: Context, tx: Db, member: Account): Promise<void> {
  for (const former of await deleteFilesExcept(tx, member, bureausOf(context))) {
    await forgetLoans(context, tx, member, former);
  }
}

/**
 * Stores what a bureau said, with a snapshot if it gave a score. `completes` names a snapshot of
 * `recordDecidedScore`, which is not repeated while it holds. Call it with the member locked.
 */
export async function recordReport(
  context: Context,
  tx: Db,
  member: Account,
  report: BureauReport,
  cause: SnapshotCause,
  { completes }: { completes?: string } = {},
): Promise<CheckOutcome> {
  const { bureau, score, history, reasons } = report;
  const before = await loadFile(tx, member, bureau);
  const checkedAt = context.clock.now().toISOString();
  const facts = { bureau, checkedAt, history, reasons, ...holdingsOf(member, report, before) };
  await dropFormerBureaus(context, tx, member);

  if (score === null) {
    const unscored = { reason: report.unscoredReason ?? 'no_history', checkedAt };
    await keepReadFile(context, tx, member, { ...facts, latest: null, unscored });
    return { status: 'unscored', ...unscored };
  }
  const latest =
    before.latest && before.latest.id === completes && before.latest.score === score
      ? before.latest
      : await takeSnapshot(context, tx, member, { bureau, score, cause });
  await keepReadFile(context, tx, member, { ...facts, latest, unscored: null });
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
  await keepFile(context, tx, member, { ...file, latest, unscored: null, history });
  return latest.id;
}
