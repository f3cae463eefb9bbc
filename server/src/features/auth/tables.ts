import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, sealed } from '../../platform/db/columns';
import type { Identity } from '../../platform/members/member';
import { members } from '../../platform/tables';

/** A code that was texted. A password reset's belongs to no account, so the service key seals them. */
export const challenges = pgTable('challenges', {
  id: uuid().primaryKey(),
  memberId: uuid()
    .unique('challenges_member')
    .references(() => members.id, { onDelete: 'cascade' }),
  sealed: sealed<{ identity: Identity; code: string }>().notNull(),
  sentAt: instant().notNull(),
});
