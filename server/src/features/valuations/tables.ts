import type { Appraisal } from '@csf/contract/valuations/schemas';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';

export const valuations = pgTable(
  'valuations',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    sealed: sealed<Appraisal>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('valuations_member').on(table.memberId, table.createdAt, table.id)],
);
