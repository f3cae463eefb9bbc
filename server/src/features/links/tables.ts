import type { AccountState, HistoryProgress } from '@csf/contract/accounts/schemas';
import type { Industry, LinkConsent, LinkFailure, LinkStatus } from '@csf/contract/links/schemas';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, instant, sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';
import type { Lists } from '../../providers/mydata/holdings/holdings';
import type { RevocationCause } from '../../providers/mydata/consent/tokens';
import type {
  CallReason,
  Figures,
  Listing,
  Org,
  StreamName,
  Tokens,
} from '../../providers/mydata/types';

export interface LinkRecord {
  institutionId: string;
  consent: LinkConsent;
  pendingIndustries: Industry[];
}

export const links = pgTable(
  'links',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    institutionHash: bytes().notNull(),
    sealed: sealed<LinkRecord>().notNull(),
    status: text().$type<LinkStatus>().notNull(),
    failure: text().$type<LinkFailure>(),
    /** Syncs in a row that left something undone. */
    failureCount: integer().notNull().default(0),
    /** What the running sync has yet to do. Null when none is running. */
    syncPhase: text().$type<'balances' | 'history'>(),
    syncId: uuid(),
    /** Whoever holds this may write. A newer runner, a reconnect or an unlink shuts the old one out. */
    runnerId: uuid(),
    /** Of the running sync, or else of the next one. */
    syncReason: text().$type<CallReason>().notNull(),
    lastSyncAt: instant().notNull(),
    nextSyncAt: instant(),
    /** Null once the link has expired. */
    expiresAt: instant(),
    nextNoticeAt: instant(),
    /** When the member was last warned that staying away would remove it. */
    absenceWarnedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('links_member_institution').on(table.memberId, table.institutionHash),
    index('links_next_sync').on(table.nextSyncAt),
    index('links_expiry').on(table.expiresAt),
    index('links_next_notice').on(table.nextNoticeAt),
  ],
);

export interface GrantRecord {
  org: Org;
  tokens: Tokens;
  consent: LinkConsent;
  lists: Lists;
  /** Its tokens are of a newer consent than `consent`, which the next sync reads. */
  hasUnreadTerms?: boolean;
}

/** Access to one business of a linked institution. */
export const linkGrants = pgTable(
  'link_grants',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    linkId: uuid()
      .notNull()
      .references(() => links.id, { onDelete: 'cascade' }),
    /** The standard has operators check that no token is given out for two members. */
    tokenHash: bytes().notNull().unique('link_grants_token'),
    isRefused: boolean().notNull().default(false),
    sealed: sealed<GrantRecord>().notNull(),
  },
  (table) => [
    index('link_grants_member').on(table.memberId),
    index('link_grants_link').on(table.linkId),
  ],
);

export interface AssetRecord {
  institutionId: string;
  industry: Industry;
  listing: Listing;
  figures: Figures;
}

/**
 * What the next sync needs of an account, a loan or a card: the institution's key for it, and its
 * last replies, which it may answer with "unchanged". A reconnect keeps its id.
 */
export const linkAssets = pgTable(
  'holdings',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    linkId: uuid()
      .notNull()
      .references(() => links.id, { onDelete: 'cascade' }),
    state: text().$type<AccountState>().notNull(),
    /** Read only by the upgrade from format 1. The ledger keeps the member's edits. */
    excluded: boolean().notNull().default(false),
    /** Its place in the institution's own list. */
    position: integer().notNull(),
    syncedAt: instant(),
    sealed: sealed<AssetRecord>().notNull(),
  },
  (table) => [index('holdings_member').on(table.memberId), index('holdings_link').on(table.linkId)],
);

export const historyCursors = pgTable(
  'history_cursors',
  {
    holdingId: uuid()
      .notNull()
      .references(() => linkAssets.id, { onDelete: 'cascade' }),
    stream: text().$type<StreamName>().notNull(),
    memberId: owner(),
    linkId: uuid().notNull(),
    status: text().$type<HistoryProgress['status']>().notNull(),
    rowCount: integer().notNull().default(0),
    /** The oldest day ever asked for. */
    coveredFrom: date(),
    /** The day on which the last finished pass began. */
    coveredThrough: date(),
    /** An unfinished pass, which has stored its days after `remainingTo`. */
    passFrom: date(),
    passTo: date(),
    remainingTo: date(),
  },
  (table) => [
    primaryKey({ columns: [table.holdingId, table.stream] }),
    index('history_cursors_member').on(table.memberId, table.linkId),
  ],
);

export interface RevocationRecord {
  org: Org;
  tokens: Tokens;
  cause: RevocationCause;
}

/** Tokens to end at their institution. Sealed under the service key, so they outlive their member. */
export const linkRevocations = pgTable(
  'link_revocations',
  {
    id: uuid().primaryKey(),
    sealed: sealed<RevocationRecord>().notNull(),
    dueAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('link_revocations_due').on(table.dueAt)],
);
