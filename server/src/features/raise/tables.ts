import type { RaiseStatus } from '@csf/contract/raise/outcomes';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { withUpgrades } from '../../platform/crypto/versions';
import { instant, sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';
import type { RaiseFile, RequestContents } from './model';
import { upgradeFirstFile, upgradeFirstRequest } from './upgrades';

export const raiseRequests = withUpgrades(
  pgTable(
    'raise_requests',
    {
      id: uuid().primaryKey(),
      memberId: owner(),
      leadId: uuid(),
      status: text().$type<RaiseStatus>().notNull(),
      sealed: sealed<RequestContents>().notNull(),
      createdAt: instant().notNull(),
      finishedAt: instant(),
    },
    (table) => [
      index('raise_requests_member').on(table.memberId, table.createdAt, table.id),
      index('raise_requests_lead')
        .on(table.leadId)
        .where(sql`${table.leadId} is not null`),
      index('raise_requests_open')
        .on(table.memberId)
        .where(sql`${table.finishedAt} is null`),
    ],
  ),
  [upgradeFirstRequest],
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
  [upgradeFirstFile],
);
