import type { RaiseStatus } from '@csf/contract/raise/outcomes';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { withUpgrades } from '../../platform/crypto/versions';
import { instant, sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';
import type { RaiseFile, RequestContents } from './model';

export const raiseRequests = pgTable(
  'raise_requests',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    status: text().$type<RaiseStatus>().notNull(),
    sealed: sealed<RequestContents>().notNull(),
    createdAt: instant().notNull(),
    finishedAt: instant(),
  },
  (table) => [
    index('raise_requests_member').on(table.memberId, table.createdAt, table.id),
    uniqueIndex('raise_requests_one_open')
      .on(table.memberId)
      .where(sql`${table.finishedAt} is null`),
  ],
);

/** A raw record, held only from its collection until the bureau has it. Its id is the submission's. */
export const raiseRecords = pgTable(
  'raise_records',
  { id: uuid().primaryKey(), memberId: owner(), sealed: sealed<string>().notNull() },
  (table) => [index('raise_records_member').on(table.memberId)],
);

export const raiseFiles = withUpgrades(
  pgTable(
    'raise_files',
    {
      memberId: owner().primaryKey(),
      sealed: sealed<RaiseFile>().notNull(),
      /** When a bonus or the standing approval next needs seeing to. */
      dueAt: instant(),
    },
    (table) => [index('raise_files_due').on(table.dueAt, table.memberId)],
  ),
  [(first: Omit<RaiseFile, 'recorded'>): RaiseFile => ({ ...first, recorded: [] })],
);
