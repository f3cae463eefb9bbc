import type { Snapshot } from '@csf/contract/credit/schemas';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';

export const snapshots = pgTable(
  'snapshots',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    sealed: sealed<Pick<Snapshot, 'score' | 'grade' | 'bureau' | 'cause'>>().notNull(),
    fetchedAt: instant().notNull(),
  },
  (table) => [index('snapshots_member').on(table.memberId, table.fetchedAt, table.id)],
);
