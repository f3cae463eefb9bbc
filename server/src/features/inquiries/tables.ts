import type { InquiryInput, InquiryStatus, ReplyInput } from '@csf/contract/inquiries/schemas';
import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sealed } from '../../platform/db/columns';
import { members, owner } from '../../platform/tables';

export const inquiries = pgTable(
  'inquiries',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    status: text().$type<InquiryStatus>().notNull(),
    sealed: sealed<InquiryInput>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('inquiries_member').on(table.memberId, table.createdAt, table.id),
    index('inquiries_waiting')
      .on(table.createdAt, table.id)
      .where(sql`status = 'open'`),
    index('inquiries_done')
      .on(table.createdAt, table.id)
      .where(sql`status <> 'open'`),
  ],
);

/** A reply belongs to the member who asked: it is sealed under their key and goes with them. */
export const inquiryReplies = pgTable(
  'inquiry_replies',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    inquiryId: uuid()
      .notNull()
      .references(() => inquiries.id, { onDelete: 'cascade' }),
    agentId: uuid().references(() => members.id, { onDelete: 'set null' }),
    /** The order of writing, which the clocks of two API processes could get wrong. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    sealed: sealed<ReplyInput>().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    index('inquiry_replies_thread').on(table.inquiryId, table.position),
    index('inquiry_replies_member').on(table.memberId),
    index('inquiry_replies_agent').on(table.agentId),
  ],
);
