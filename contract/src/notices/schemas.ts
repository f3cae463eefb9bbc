import { z } from 'zod';
import { day, id, instant } from '../route';

export const noticeKind = z.enum([
  'raise_finished',
  'bonus_lapsing',
  'bonus_lapsed',
  'renewal_ended',
  'link_expiring',
  'link_expired',
  'inquiry_answered',
  'report_published',
]);
export type NoticeKind = z.output<typeof noticeKind>;

export const notice = z.object({
  id,
  kind: noticeKind,
  /** The raise request, link, inquiry or report that the notice is about. */
  targetId: id,
  /** The day on which something lapses or expires. */
  date: day.nullable(),
  createdAt: instant,
});
export type Notice = z.output<typeof notice>;
