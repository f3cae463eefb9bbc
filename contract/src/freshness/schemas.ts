import { z } from 'zod';
import { id, instant, type Page } from '../route';

/** Who said so. `file` is a bank's or an issuer's own statement, and `app` another app's export. */
export const sourceKind = z.enum(['link', 'file', 'app', 'typed', 'bureau']);
export type SourceKind = z.output<typeof sourceKind>;

/** Why a figure may be short of the truth, and where that can be mended. */
export const gap = z.object({
  /**
   * `fetching` mends itself, `failed` is retried, and `expired` and `needs_sign_in` wait for the
   * member. `unread` was never read at all, and `missing_rows` has holes in its history.
   */
  kind: z.enum(['fetching', 'failed', 'expired', 'needs_sign_in', 'unread', 'missing_rows']),
  linkId: id.nullable(),
  institutionId: z.string().nullable(),
});
export type Gap = z.output<typeof gap>;

/** What goes with every balance, total and score. A figure with no gaps is whole. */
export const freshness = z.object({
  sources: z.array(sourceKind),
  /** Of its oldest part. Null when nothing has been read. */
  asOf: instant.nullable(),
  /** In a total of several sources, the oldest part of each. */
  asOfBySource: z.partialRecord(sourceKind, instant).optional(),
  gaps: z.array(gap),
});
export type Freshness = z.output<typeof freshness>;

/** On a page of transactions, and only where some that belong there cannot be read. */
export const rowGaps = { gaps: z.array(gap).optional() };
export type PageOfRows<Row> = Page<Row> & { gaps?: Gap[] | undefined };
