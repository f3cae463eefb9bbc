import { z } from 'zod';
import { bureauName, scoreMove } from '../credit/schemas';
import { RAISE_ITEMS } from '../raise/items';
import { day, id, instant, won } from '../route';

const noticeKind = z.enum([
  'raise_finished',
  'bonus_lapsing',
  'bonus_lapsed',
  'renewal_ended',
  'raise_not_sent',
  'renewal_not_started',
  'link_failed',
  'link_nothing_held',
  'link_expiring',
  'link_expired',
  'links_ended',
  'inquiry_answered',
  'report_published',
  'score_moved',
  'new_loan',
  'new_card',
  'new_arrear',
  'new_device',
  'password_reset',
  'number_changed',
  'email_changed',
  'record_damaged',
]);
export type NoticeKind = z.output<typeof noticeKind>;

export const notice = z.object({
  id,
  kind: noticeKind,
  /** The raise request, link, inquiry or report that the notice is about. */
  targetId: id,
  /** The day on which something lapses or expires. */
  date: day.nullable(),
  /** The day is reckoned from what the member recorded, and no bureau gave it. */
  isEstimate: z.boolean().optional(),
  /** The institution that it is about. */
  institutionId: z.string().optional(),
  institutionName: z.string().optional(),
  institutionNameEn: z.string().optional(),
  /** The institutions of one approval at which the member holds nothing. */
  institutionIds: z.array(z.string()).optional(),
  /** Where a bonus lapses. */
  bureaus: z.array(bureauName).optional(),
  /** The records that were approved and not sent. */
  items: z.array(z.enum(RAISE_ITEMS)).optional(),
  /** How each bureau's score has moved since the member last read of it. */
  moves: z.array(scoreMove).optional(),
  /** What a bureau newly lists: a loan's principal or a card's limit, and the day that it began. */
  holding: z
    .object({ id: id.optional(), name: z.string(), amount: won.nullable(), since: day.nullable() })
    .optional(),
  createdAt: instant,
});
export type Notice = z.output<typeof notice>;
