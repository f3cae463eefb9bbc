import type { Habits } from '@csf/contract/upcoming/habits';
import type { Correction } from '@csf/contract/upcoming/input';
import { boolean, date, index, pgTable } from 'drizzle-orm/pg-core';
import { sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';

export interface ChoicesRecord {
  /** By item id. Kept apart from what any source says, so that none overwrites them. */
  corrections: Record<string, Correction>;
  /** The reminders already sent for shortfalls that are still ahead. */
  texted: string[];
}

export const upcomingChoices = pgTable(
  'upcoming_choices',
  {
    memberId: owner().primaryKey(),
    wantsTexts: boolean().notNull().default(false),
    /** The Seoul day on which shortfalls were last looked for, to be texted. */
    checkedOn: date(),
    sealed: sealed<ChoicesRecord>().notNull(),
  },
  (table) => [index('upcoming_choices_due').on(table.wantsTexts, table.checkedOn)],
);

export interface HabitsRecord {
  /** Of the ledger that they were found in. */
  fingerprint: string;
  habits: Habits;
}

/** Derived from the ledger's rows, so that no route has to read those. */
export const upcomingHabits = pgTable('upcoming_habits', {
  memberId: owner().primaryKey(),
  sealed: sealed<HabitsRecord>().notNull(),
});
