import type { Quote } from '@csf/contract/compare/refinance/position';
import type { OwnTerms } from '@csf/contract/compare/refinance/schemas';
import type { BorrowerProfile, Comparison, Offer } from '@csf/contract/compare/schemas';
import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant, sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';

export type StoredOffer = Omit<Offer, 'comparisonId' | 'expired'> & { reference: string };
export type Outline = Omit<Comparison, 'id' | 'userId' | 'offers' | 'createdAt'>;

export const comparisons = pgTable(
  'comparisons',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    sealed: sealed<Outline & { bestOffers: StoredOffer[] }>().notNull(),
    /** Apart, so that a list of comparisons need not open every offer. */
    sealedOffers: sealed<StoredOffer[]>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('comparisons_member').on(table.memberId, table.createdAt, table.id)],
);

/** What a member has told us in order to borrow, and what lenders last offered for each loan. */
export interface Borrower {
  profile: BorrowerProfile;
  loans: Record<string, { terms?: OwnTerms; quote?: Quote }>;
}

export const borrowers = pgTable(
  'borrowers',
  { memberId: owner(), sealed: sealed<Borrower>().notNull() },
  (table) => [primaryKey({ columns: [table.memberId] })],
);
