import { AppError } from '../../platform/errors';
import type { MemberCall } from '../../platform/http/call';
import { removeNotices } from './service';

export function dismissNotice(call: MemberCall<{ ok: true }>, id: string): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    const wasThere = await removeNotices(call.context, tx, member, (notice) => notice.id === id);
    if (!wasThere) throw new AppError('not_found');
    return { ok: true };
  });
}
