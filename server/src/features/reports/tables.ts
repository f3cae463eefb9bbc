import type { ReportContent, ReportDraft, ReportStatus } from '@csf/contract/reports/schemas';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';

const isOpen = sql`status <> 'published'`;

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    status: text().$type<ReportStatus>().notNull(),
    revision: integer().notNull(),
    sealed: sealed<ReportContent & Pick<ReportDraft, 'basis' | 'language'>>().notNull(),
    createdAt: instant().notNull(),
    publishedAt: instant(),
  },
  (table) => [
    index('reports_member').on(table.memberId, table.createdAt, table.id),
    uniqueIndex('reports_one_open').on(table.memberId).where(isOpen),
    index('reports_waiting').on(table.createdAt, table.id).where(isOpen),
    index('reports_done')
      .on(table.createdAt, table.id)
      .where(sql`status = 'published'`),
  ],
);
