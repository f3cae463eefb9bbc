import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, sealed } from '../../platform/db/columns';
import type { Identity } from '../../platform/members/member';
import { members } from '../../platform/tables';
import type { SignRequest } from '../../providers/identity/certificate-app';

export interface ChallengeSecret {
  identity: Identity;
  code: string;
  /** The token that the device gave, when the code is a sign-in's second factor. */
  deviceToken?: string;
  /** Set once a reset's code has been proved, and the certificate app asked. */
  signing?: SignRequest;
}

/** A code that was texted. A password reset's belongs to no account, so the service key seals them. */
export const challenges = pgTable(
  'challenges',
  {
    id: uuid().primaryKey(),
    memberId: uuid().references(() => members.id, { onDelete: 'cascade' }),
    sealed: sealed<ChallengeSecret>().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [index('challenges_by_member').on(table.memberId)],
);
