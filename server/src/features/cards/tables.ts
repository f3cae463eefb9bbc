import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';
import { holdings } from '../links/tables';

/** Kept apart from the card, so no sync overwrites it. It goes when the card is unlinked. */
export const cardTargets = pgTable(
  'card_targets',
  {
    cardId: uuid()
      .primaryKey()
      .references(() => holdings.id, { onDelete: 'cascade' }),
    memberId: owner(),
    sealed: sealed<{ monthlyTarget: number }>().notNull(),
  },
  (table) => [index('card_targets_member').on(table.memberId)],
);
