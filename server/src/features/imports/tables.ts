import type { FileFigures } from '@csf/contract/imports/schemas';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';

/** One uploaded file. Its id names it as a source to the ledger, the debts and the credit file. */
export const imports = pgTable(
  'imports',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    sealed: sealed<FileFigures>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('imports_member').on(table.memberId, table.createdAt, table.id)],
);
