import type { Diagnosis } from '@csf/contract/rate-cut/schemas';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';

export const diagnoses = pgTable(
  'rate_cut_diagnoses',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    sealed: sealed<Omit<Diagnosis, 'id' | 'userId' | 'createdAt'>>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('rate_cut_diagnoses_member').on(table.memberId, table.createdAt, table.id)],
);
