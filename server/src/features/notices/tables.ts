import type { Notice } from '@csf/contract/notices/schemas';
import { index, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';

export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    targetId: uuid().notNull(),
    sealed: sealed<Omit<Notice, 'id' | 'targetId' | 'createdAt'>>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('notices_member').on(table.memberId, table.createdAt, table.id),
    uniqueIndex('notices_target').on(table.memberId, table.targetId),
  ],
);
