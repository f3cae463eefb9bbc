import { z } from 'zod';
import type { ErrorCode } from '../errors';
import { id, instant } from '../route';
import { INQUIRY_CATEGORIES } from './categories';
import { MESSAGE_LIMIT, messageLength, tidyMessage } from './message';

/** Decomposed Hangul takes up to three code units for one character. */
const UNITS_PER_CHARACTER = 4;

/** Text that a person wrote, tidied and held to `limit` characters. */
export function writtenText(limit: number, tooLong: ErrorCode): z.ZodString {
  return z
    .string()
    .max(limit * UNITS_PER_CHARACTER, { error: tooLong, abort: true })
    .overwrite(tidyMessage)
    .refine((text) => messageLength(text) <= limit, tooLong);
}

const message = writtenText(MESSAGE_LIMIT, 'message_too_long').min(1, 'message_empty');

const inquiryCategory = z.enum(INQUIRY_CATEGORIES, { error: 'inquiry_category_unknown' });
const inquiryStatus = z.enum(['open', 'answered', 'closed']);
export type InquiryStatus = z.output<typeof inquiryStatus>;

export const inquiryInput = z.object({ category: inquiryCategory, body: message });
export type InquiryInput = z.output<typeof inquiryInput>;

export const replyInput = z.object({
  body: message,
  /** How many replies the agent has read. When given, any further one refuses this reply. */
  repliesSeen: z.int32().min(0).optional(),
});
export type ReplyInput = z.output<typeof replyInput>;

export const inquiry = z.object({
  id,
  userId: id,
  category: inquiryCategory,
  body: z.string(),
  status: inquiryStatus,
  createdAt: instant,
});
export type Inquiry = z.output<typeof inquiry>;

export const inquiryReply = z.object({
  id,
  inquiryId: id,
  /** Null once that agent's account is deleted. */
  agentId: id.nullable(),
  body: z.string(),
  at: instant,
});
export type InquiryReply = z.output<typeof inquiryReply>;

/** An inquiry with its replies, in the order in which they were written. */
export const inquiryThread = inquiry.extend({ replies: z.array(inquiryReply) });
export type InquiryThread = z.output<typeof inquiryThread>;

export const supportHours = z.object({
  /** `HH:mm` on a Seoul clock, on weekdays that are not public holidays. */
  opensAt: z.string(),
  closesAt: z.string(),
  /** Null while support is open. */
  nextOpenAt: instant.nullable(),
});
export type SupportHours = z.output<typeof supportHours>;
