import type { Notice } from '@csf/contract/notices/schemas';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/db/ids';
import { AppError } from '../../platform/errors';
import type { MemberCall } from '../../platform/http/call';
import type { Account } from '../../platform/members/member';
import { defineSummary, readSummary, type Summaries, writeSummary } from '../../platform/summaries';

const MAX_NOTICES = 20;
const noticesSummary = defineSummary<Notice[]>('notices');

export type NewNotice = Pick<Notice, 'kind' | 'targetId'> & { date?: string };

export function noticesOf(summaries: Summaries): Notice[] {
  return summaries.get(noticesSummary) ?? [];
}

/** Replaces any earlier notice about the same thing. Call it with the member locked. */
export async function addNotice(
  { clock }: Context,
  tx: Db,
  member: Account,
  { kind, targetId, date }: NewNotice,
): Promise<void> {
  const earlier = (await readSummary(tx, member, noticesSummary)) ?? [];
  const others = earlier.filter((notice) => notice.targetId !== targetId);
  const added = {
    id: newId(),
    kind,
    targetId,
    date: date ?? null,
    createdAt: clock.now().toISOString(),
  };
  await writeSummary(tx, member, noticesSummary, [added, ...others].slice(0, MAX_NOTICES));
}

/** Call it with the member locked. It says whether any notice matched. */
export async function removeNotices(
  tx: Db,
  member: Account,
  matches: (notice: Notice) => boolean,
): Promise<boolean> {
  const notices = (await readSummary(tx, member, noticesSummary)) ?? [];
  if (!notices.some(matches)) return false;
  await writeSummary(
    tx,
    member,
    noticesSummary,
    notices.filter((notice) => !matches(notice)),
  );
  return true;
}

export function dismissNotice(call: MemberCall<{ ok: true }>, id: string): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    const wasThere = await removeNotices(tx, member, (notice) => notice.id === id);
    if (!wasThere) throw new AppError('not_found');
    return { ok: true };
  });
}
