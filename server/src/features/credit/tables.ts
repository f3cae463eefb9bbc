import type { Dispute } from '@csf/contract/credit/disputes';
import type { BureauName, OwnScore, Snapshot } from '@csf/contract/credit/schemas';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';
import type { BureauFile } from './files/file';

export const snapshots = pgTable(
  'snapshots',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    sealed: sealed<Pick<Snapshot, 'score' | 'grade' | 'bureau' | 'cause'>>().notNull(),
    /** Null only until its member's rows have been upgraded from format 1. */
    bureau: text().$type<BureauName>(),
    fetchedAt: instant().notNull(),
  },
  (table) => [index('snapshots_member').on(table.memberId, table.fetchedAt, table.id)],
);

export const creditFiles = pgTable(
  'credit_files',
  {
    memberId: owner(),
    bureau: text().$type<BureauName>().notNull(),
    sealed: sealed<BureauFile>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.bureau] })],
);

/** Scores that the member typed or imported. */
export const ownScores = pgTable(
  'own_scores',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    sourceId: text().notNull(),
    sealed: sealed<Omit<OwnScore, 'id'>>().notNull(),
  },
  (table) => [index('own_scores_member').on(table.memberId)],
);

/** A row for each member whose watch is on. */
export const watches = pgTable(
  'watches',
  { memberId: owner().primaryKey(), dueAt: instant().notNull() },
  (table) => [index('watches_due').on(table.dueAt)],
);

/** The loans and cards that a member says are not theirs. */
export const disputes = pgTable('disputes', {
  memberId: owner().primaryKey(),
  sealed: sealed<Dispute[]>().notNull(),
});
