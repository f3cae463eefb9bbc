import type { AccountState, HistoryProgress } from '@csf/contract/accounts/schemas';
import type { Billing, Collection } from '@csf/contract/ledger/bills';
import type { KeyPair, Pairing } from '@csf/contract/ledger/grouping';
import type { LedgerSourceKind, SourcedHolding } from '@csf/contract/ledger/holdings';
import type { RefundMark } from '@csf/contract/ledger/refunds';
import type { LinkStatus } from '@csf/contract/links/schemas';
import type { CategoryEdit } from '@csf/contract/transactions/category-edits';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, instant, sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';

export interface SourceRecord {
  institutionId: string | null;
  /** Of a source that goes on telling. A file or a typed entry has none. */
  feed: { status: LinkStatus; lastSyncAt: string; validUntil: string | null } | null;
  /** Of a link to a card issuer, as of its last sync. */
  billing?: Billing | undefined;
}

/** A link, an import or a typed entry, under the id that its own feature gives it. */
export const ledgerSources = pgTable(
  'ledger_sources',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    kind: text().$type<LedgerSourceKind>().notNull(),
    sealed: sealed<SourceRecord>().notNull(),
  },
  (table) => [index('ledger_sources_member').on(table.memberId)],
);

/** An account or a card as the member knows it. It lasts while any source tells of it. */
export const ledgerAccounts = pgTable(
  'ledger_accounts',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    excluded: boolean().notNull().default(false),
    /** Rows that a second source tells again. */
    repeatedRows: integer().notNull().default(0),
    /** The refunds that one source shows of another's purchases. Null while there are none. */
    sealed: sealed<RefundMark[]>(),
  },
  (table) => [index('ledger_accounts_member').on(table.memberId)],
);

export interface HoldingRecord extends Pick<
  SourcedHolding,
  'key' | 'institutionId' | 'last4' | 'facts' | 'opening' | 'hasPurchases' | 'holes' | 'lastRowAt'
> {
  /** Its days hold an issuer's events, and not finished rows. */
  hasEvents?: boolean;
  /** The days on which a file shows a refund without its purchase. */
  openRefundDays?: string[];
  /** The member's consent leaves out memos or merchants, though an earlier one stored them. */
  hidesText?: boolean;
  /** Its link goes on without it, until the member signs in to this business again. */
  needsSignIn?: boolean;
  collection?: Collection;
}

/** What one source says of one account. Sources never overwrite each other, so each can be undone. */
export const ledgerHoldings = pgTable(
  'ledger_holdings',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    sourceId: uuid()
      .notNull()
      .references(() => ledgerSources.id, { onDelete: 'cascade' }),
    /** Null only between its first writing and the regrouping in the same transaction. */
    accountId: uuid().references(() => ledgerAccounts.id),
    /** Its place in the source's own list. */
    position: integer().notNull(),
    state: text().$type<AccountState>().notNull(),
    asOf: instant(),
    coveredFrom: date(),
    coveredTo: date(),
    historyStatus: text().$type<HistoryProgress['status']>().notNull(),
    historyPercent: integer().notNull(),
    rowCount: integer().notNull(),
    sealed: sealed<HoldingRecord>().notNull(),
  },
  (table) => [
    index('ledger_holdings_member').on(table.memberId),
    index('ledger_holdings_source').on(table.sourceId),
    index('ledger_holdings_account').on(table.accountId),
  ],
);

export interface PairingRecord {
  answers: Pairing[];
  questions: KeyPair[];
}

export const ledgerPairings = pgTable('ledger_pairings', {
  memberId: owner().primaryKey(),
  sealed: sealed<PairingRecord>().notNull(),
});

export const categoryEdits = pgTable('category_edits', {
  memberId: owner().primaryKey(),
  sealed: sealed<CategoryEdit[]>().notNull(),
});

/** Derived from a month's days; see `months/digests.ts`. Its parts are null while it is being built. */
export const monthDigests = pgTable(
  'month_digests',
  {
    memberId: owner(),
    month: text().notNull(),
    /** Names the reader that is building it. */
    claim: uuid().notNull(),
    /** A keyed hash of what it rests on besides the days. */
    basis: text(),
    figures: bytes(),
    balances: bytes(),
    words: bytes(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.month] })],
);

// The next two have no foreign key to the tables above, which a member of format 1 has yet to fill.

/**
 * A holding's transactions of one Seoul day, sealed together. No source gives a transaction an id,
 * but a whole day can simply be written again, so nothing is doubled and no twins are merged.
 */
export const historyDays = pgTable(
  'history_days',
  {
    holdingId: uuid().notNull(),
    day: date().notNull(),
    memberId: owner(),
    rowCount: integer().notNull(),
    /** A link's purchase abroad has no won amount yet, so syncs come back to this day. */
    awaitsWon: boolean().notNull().default(false),
    /** A reader found it damaged. Writing the day again clears this. */
    isLost: boolean().notNull().default(false),
    sealed: bytes().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.holdingId, table.day] }),
    index('history_days_member').on(table.memberId),
    index('history_days_lost')
      .on(table.holdingId)
      .where(sql`${table.isLost}`),
  ],
);

/** Kept apart from what any source says, so that none overwrites it. */
export const cardTargets = pgTable(
  'card_targets',
  {
    cardId: uuid().primaryKey(),
    memberId: owner(),
    sealed: sealed<{ monthlyTarget: number }>().notNull(),
  },
  (table) => [index('card_targets_member').on(table.memberId)],
);
