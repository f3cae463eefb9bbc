import type { Consents } from '@csf/contract/consents/schemas';
import { isNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, instant, sealed } from './db/columns';
import type { Profile } from './members/member';

export const serviceKeys = pgTable('service_keys', {
  name: text().primaryKey(),
  wrappedKey: bytes().notNull(),
  /** Set while members' keys are still being moved off this master key. */
  retiringMasterId: text(),
});

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey(),
    wrappedKey: bytes().notNull(),
    /** Until the account is verified, it stands for the email and the password together. */
    emailHash: bytes().notNull().unique('members_email'),
    ciHash: bytes().unique('members_ci'),
    phoneHash: bytes(),
    passwordHash: text().notNull(),
    sealed: sealed<Profile>().notNull(),
    consents: jsonb().$type<Consents>().notNull(),
    isAgent: boolean().notNull().default(false),
    /** See `members/format.ts`. The default is for the rows that were there before the column. */
    format: integer().notNull().default(1),
    verifiedAt: instant(),
    lastSeenAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('members_phone').on(table.phoneHash),
    index('members_unverified').on(table.createdAt).where(isNull(table.verifiedAt)),
  ],
);

/** The `memberId` of every row that is a member's. The row goes when the member does. Index it. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builder's own type.
export function owner() {
  return uuid()
    .notNull()
    .references(() => members.id, { onDelete: 'cascade' });
}

/** Where a member has signed in. Its token stands in for the texted code there. */
export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    tokenHash: bytes().notNull().unique('devices_token'),
    sealed: sealed<{ name: string | null }>().notNull(),
    lastUsedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('devices_member').on(table.memberId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    /** The pair whose refresh token was used last. It and its successors still refresh. */
    lastUsedPairId: uuid(),
    /** Null only in a first-release session, until its member is upgraded. */
    deviceId: uuid().references(() => devices.id, { onDelete: 'cascade' }),
    startedAt: instant().notNull().defaultNow(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('sessions_member').on(table.memberId),
    index('sessions_device').on(table.deviceId),
    index('sessions_expiry').on(table.expiresAt),
  ],
);

export const tokenPairs = pgTable(
  'token_pairs',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    parentId: uuid(),
    accessHash: bytes().notNull().unique('token_pairs_access'),
    refreshHash: bytes().notNull().unique('token_pairs_refresh'),
    accessExpiresAt: instant().notNull(),
  },
  (table) => [
    index('token_pairs_member').on(table.memberId),
    index('token_pairs_session').on(table.sessionId),
  ],
);

export const summaries = pgTable(
  'summaries',
  {
    memberId: owner(),
    part: text().notNull(),
    version: integer().notNull().default(1),
    settings: text().notNull().default(''),
    sealed: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.part] })],
);

export const idempotentReplies = pgTable(
  'idempotent_replies',
  {
    memberId: owner(),
    keyHash: bytes().notNull(),
    /** The id in the reply, so that deleting the record deletes this copy too. */
    recordId: text(),
    sealed: sealed<{ request: string; reply: unknown }>().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.keyHash] }),
    index('idempotent_replies_expiry').on(table.expiresAt),
  ],
);

/** See `receipts.ts`. They outlive the member, so the service key seals them. */
export const receipts = pgTable(
  'receipts',
  {
    keyHash: bytes().primaryKey(),
    sealed: sealed<string>().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('receipts_expiry').on(table.expiresAt)],
);

export const counters = pgTable(
  'counters',
  {
    keyHash: bytes().primaryKey(),
    count: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('counters_expiry').on(table.expiresAt)],
);
