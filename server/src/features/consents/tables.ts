import type { ConsentType } from '@csf/contract/consents/schemas';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/db/columns';
import { owner } from '../../platform/tables';

export const consentChanges = pgTable(
  'consent_changes',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    type: text().$type<ConsentType>().notNull(),
    granted: boolean().notNull(),
    at: instant().notNull(),
  },
  (table) => [index('consent_changes_member').on(table.memberId, table.at, table.id)],
);
