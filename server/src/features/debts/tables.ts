import type { KeptReport } from '@csf/contract/debts/report';
import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';

/** What each source last said of a member's loans. */
export const loanReports = pgTable(
  'loan_reports',
  {
    memberId: owner(),
    sourceId: text().notNull(),
    sealed: sealed<KeptReport>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.sourceId] })],
);
