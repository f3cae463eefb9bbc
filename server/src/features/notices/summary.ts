import type { Home } from '@csf/contract/home/schemas';
import { defineSummary, type Summaries } from '../../platform/summaries';
import { countNotices, loadNotices } from './repository';

const ON_HOME = 20;

type NewestNotices = Pick<Home, 'notices' | 'noticeCount'>;

export const noticesSummary = defineSummary<NewestNotices>({
  name: 'notices',
  version: 2,
  async build(_context, db, member) {
    const notices = await loadNotices(db, member, ON_HOME);
    const noticeCount = notices.length < ON_HOME ? notices.length : await countNotices(db, member);
    return { notices, noticeCount };
  },
});

export function noticesOf(summaries: Summaries): NewestNotices {
  return summaries.get(noticesSummary) ?? { notices: [], noticeCount: 0 };
}
