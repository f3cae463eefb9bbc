import { z } from 'zod';
import { inquiryReply } from '../inquiries/schemas';
import { report } from '../reports/schemas';
import { pageQuery } from '../route';

/** A queue is what waits for an agent, oldest first. What is done comes newest first. */
export const queueQuery = pageQuery.extend({
  view: z.enum(['waiting', 'done']).default('waiting'),
});
export type QueueQuery = z.output<typeof queueQuery>;
export type QueueView = QueueQuery['view'];

// The answer to a POST is kept for retries under the caller's key, where deleting the member would
// not reach it. So what an agent's POST answers holds nothing of the member's.
export const replyReceipt = inquiryReply.pick({ id: true, inquiryId: true, at: true });
export type ReplyReceipt = z.output<typeof replyReceipt>;

export const publishReceipt = report.pick({ id: true, status: true, publishedAt: true });
export type PublishReceipt = z.output<typeof publishReceipt>;
