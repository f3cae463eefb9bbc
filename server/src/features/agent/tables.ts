import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/db/columns';
import { members, owner } from '../../platform/tables';

export type AgentAction =
  | 'inquiry_listed'
  | 'inquiry_read'
  | 'inquiry_answered'
  | 'report_listed'
  | 'report_read'
  | 'report_saved'
  | 'report_published';

/** One row for each record of a member's that an agent was shown or wrote to. */
export const agentAccesses = pgTable(
  'agent_accesses',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    agentId: uuid().references(() => members.id, { onDelete: 'set null' }),
    action: text().$type<AgentAction>().notNull(),
    recordId: uuid().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    index('agent_accesses_member').on(table.memberId, table.at),
    index('agent_accesses_agent').on(table.agentId, table.at),
  ],
);
