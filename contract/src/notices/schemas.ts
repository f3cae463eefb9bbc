import { z } from 'zod';
import { RAISE_ITEMS } from '../raise/items';
import { day, id, instant } from '../route';

export const noticeKind = z.enum([
  'raise_finished',
  'bonus_lapsing',
  'bonus_lapsed',
  'renewal_ended',
  'raise_not_sent',
  'renewal_not_started',
  'link_failed',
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
  /** The institution that it is about. */
  institutionId: z.string().optional(),
  institutionName: z.string().optional(),
  institutionNameEn: z.string().optional(),
  /** The records that were approved and not sent. */
  items: z.array(z.enum(RAISE_ITEMS)).optional(),
  createdAt: instant,
});
export type Notice = z.output<typeof notice>;
