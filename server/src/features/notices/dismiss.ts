import type { Notice, NoticeKind } from '@csf/contract/notices/schemas';
import { AppError } from '../../platform/errors';
import type { MemberCall } from '../../platform/http/call';
import { removeNotices } from './service';

/** Reading their subject is all that these ask for. A reminder stays until it is acted on. */
const NEWS: NoticeKind[] = [
  'raise_finished',
  'link_nothing_held',
  'inquiry_answered',
  'report_published',
];

export function dismissNotice(call: MemberCall<{ ok: true }>, id: string): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    const wasThere = await removeNotices(call.context, tx, member, (notice) => notice.id === id);
    if (!wasThere) throw new AppError('not_found');
    return { ok: true };
  });
}

export function markRead(
  call: MemberCall<{ hadNotice: boolean }>,
  targetId: string,
): Promise<{ hadNotice: boolean }> {
  const isRead = (notice: Notice): boolean =>
    notice.targetId === targetId && NEWS.includes(notice.kind);
  return call.commit(async (tx, member) => ({
    hadNotice: await removeNotices(call.context, tx, member, isRead),
  }));
}
