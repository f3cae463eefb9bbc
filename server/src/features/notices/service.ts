import { findInstitution } from '@csf/contract/institutions/directory';
import type { Notice } from '@csf/contract/notices/schemas';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/db/ids';
import type { Account } from '../../platform/members/member';
import { refreshSummary } from '../../platform/summaries';
import { deleteNotices, loadNotices, saveNotice } from './repository';
import { noticesSummary } from './summary';

export { findNotice } from './repository';
export { noticesOf } from './summary';

export type NewNotice = Omit<Notice, 'id' | 'date' | 'createdAt'> & { date?: string };

/** Replaces any earlier notice about the same thing. Call it with the member locked. */
export async function addNotice(
  context: Context,
  tx: Db,
  member: Account,
  { date, ...notice }: NewNotice,
): Promise<void> {
  const createdAt = context.clock.now().toISOString();
  const ids = notice.institutionIds ?? (notice.institutionId ? [notice.institutionId] : []);
  const about = ids.flatMap((id) => findInstitution(id) ?? []);
  const names = about.length > 0 && {
    institutionName: about.map(({ name }) => name).join(', '),
    institutionNameEn: about.map(({ nameEn }) => nameEn).join(', '),
  };
  await saveNotice(tx, member, { ...notice, ...names, id: newId(), date: date ?? null, createdAt });
  await refreshSummary(context, tx, member, noticesSummary);
}

/** Call it with the member locked. It says whether any notice matched. */
export async function removeNotices(
  context: Context,
  tx: Db,
  member: Account,
  matches: (notice: Notice) => boolean,
): Promise<boolean> {
  const ids = (await loadNotices(tx, member)).filter(matches).map(({ id }) => id);
  if (ids.length === 0) return false;
  await deleteNotices(tx, member, ids);
  await refreshSummary(context, tx, member, noticesSummary);
  return true;
}
