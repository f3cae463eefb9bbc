import type { PublishReceipt } from '@csf/contract/agent/schemas';
import { isSameContent } from '@csf/contract/reports/content';
import type { ReportContent, ReportDraft } from '@csf/contract/reports/schemas';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { AppError, found } from '../../platform/errors';
import type { Account } from '../../platform/members/member';
import { addNotice } from '../notices/service';
import { findDraft, updateReport } from './repository';

export { findRequester, listReportQueue } from './repository';

/** The draft as an agent last saw it. */
export type SeenDraft = Pick<ReportDraft, 'id' | 'revision'>;

export async function readDraft(db: Db, member: Account, id: string): Promise<ReportDraft> {
  return found(await findDraft(db, member, id));
}

function requireUnchanged(draft: ReportDraft, revision: number): void {
  if (draft.status === 'published') throw new AppError('report_published');
  if (draft.revision !== revision) throw new AppError('report_changed');
}

/** Call it with the member who asked locked. */
export async function saveDraft(
  tx: Db,
  member: Account,
  { id, revision, factors, tips, agentNote }: SeenDraft & ReportContent,
): Promise<ReportDraft> {
  const draft = await readDraft(tx, member, id);
  // The retry of a save whose reply was lost.
  const isSaved = draft.status === 'drafting' && draft.revision === revision + 1;
  if (isSaved && isSameContent(draft, { factors, tips, agentNote })) return draft;
  requireUnchanged(draft, revision);
  const saved: ReportDraft = {
    ...draft,
    factors,
    tips,
    agentNote: agentNote || null,
    status: 'drafting',
    revision: revision + 1,
  };
  await updateReport(tx, member, saved);
  return saved;
}

/** Call it with the member who asked locked. */
export async function publishDraft(
  context: Context,
  tx: Db,
  member: Account,
  seen: SeenDraft,
): Promise<PublishReceipt> {
  const draft = await readDraft(tx, member, seen.id);
  requireUnchanged(draft, seen.revision);
  const receipt: PublishReceipt = {
    id: draft.id,
    status: 'published',
    publishedAt: context.clock.now().toISOString(),
  };
  await updateReport(tx, member, { ...draft, ...receipt });
  await addNotice(context, tx, member, { kind: 'report_published', targetId: draft.id });
  return receipt;
}
