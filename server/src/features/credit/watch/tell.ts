import { findingsOf } from '@csf/contract/credit/findings';
import { type Holding, holdingOf } from '@csf/contract/credit/holding';
import { reasonForMove, withMove } from '@csf/contract/credit/moves';
import { DAY_MS, seoulMonth } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { addNotice, findNotice, type NewNotice, removeNotices } from '../../notices/service';
import type { BureauFile, ReadFile } from '../files/file';

/** The weightiest first. */
const KINDS = ['new_loan', 'new_card', 'new_arrear', 'score_moved'] as const;
export type News = (typeof KINDS)[number];

/** A second bureau's move, this soon after the first one's, is the same news. */
const SAME_NEWS_MS = DAY_MS / 2;

function noticeOf({ vault }: Account, kind: News, holding: Holding): NewNotice {
  const { id, institutionId, institutionName, name, amount, since } = holding;
  return {
    kind,
    targetId: vault.stableId(kind, id),
    institutionId: institutionId ?? undefined,
    institutionName,
    holding: { id, name, amount, since },
  };
}

function holdingNotices(member: Account, file: ReadFile, earlier: BureauFile[]): NewNotice[] {
  const read = earlier.flatMap(({ checkedAt, ...rest }) =>
    checkedAt ? { ...rest, checkedAt } : [],
  );
  const { newLoans, newCards, newArrears } = findingsOf(file, read);
  return [
    ...newLoans.map((loan) => noticeOf(member, 'new_loan', holdingOf(loan))),
    ...newCards.map((card) => noticeOf(member, 'new_card', holdingOf(card))),
    ...newArrears.map((loan) =>
      noticeOf(member, 'new_arrear', { ...holdingOf(loan), amount: null, since: loan.nextDueDate }),
    ),
  ];
}

/** One notice holds every unread move. Says whether this one is news of its own. */
async function tellMove(
  context: Context,
  tx: Db,
  member: Account,
  { bureau, latest, reasons }: ReadFile,
  before: BureauFile | undefined,
): Promise<boolean> {
  if (!latest || !before?.latest || latest.score === before.latest.score) return false;
  // A raise and a lapse have notices of their own.
  if (latest.cause === 'raise' || latest.cause === 'lapse') return false;
  const [from, to] = [before.latest.score, latest.score];
  const reason = reasonForMove(
    to - from,
    seoulMonth(before.latest.fetchedAt),
    before.reasons,
    reasons,
  );

  const targetId = member.vault.stableId('score_moved', 'unread');
  const unread = await findNotice(tx, member, targetId);
  const moves = withMove(unread?.moves ?? [], { bureau, from, to, reason });
  if (moves.length === 0) {
    await removeNotices(context, tx, member, (notice) => notice.targetId === targetId);
    return false;
  }
  await addNotice(context, tx, member, { kind: 'score_moved', targetId, moves });
  return !unread || Date.parse(latest.fetchedAt) - Date.parse(unread.createdAt) > SAME_NEWS_MS;
}

/** Leaves a notice for each thing that a file shows for the first time, and names the weightiest. */
export async function tellFindings(
  context: Context,
  tx: Db,
  member: Account,
  file: ReadFile,
  earlier: BureauFile[],
): Promise<News | undefined> {
  const before = earlier.find(({ bureau }) => bureau === file.bureau);
  const hasMoved = await tellMove(context, tx, member, file, before);
  const notices = holdingNotices(member, file, earlier);
  for (const notice of notices) await addNotice(context, tx, member, notice);
  const told = [...notices.map(({ kind }) => kind), ...(hasMoved ? ['score_moved'] : [])];
  return KINDS.find((kind) => told.includes(kind));
}
