import { bureauName } from '@csf/contract/credit/schemas';
import { z } from 'zod';
import { defineSettings, wholeNumber } from './settings-group';

const masterKey = z
  .string()
  .regex(/^([A-Za-z0-9+/]{43}=|[0-9a-fA-F]{64})$/, 'needs 32 random bytes: openssl rand -base64 32')
  .transform((text) => Buffer.from(text, text.length === 64 ? 'hex' : 'base64'));

export const coreSettings = defineSettings({
  MASTER_KEY: masterKey,
  NEXT_MASTER_KEY: masterKey.optional(),
  BUREAU: z.string().toUpperCase().pipe(bureauName).default('KCB'),
  /** Asks the other bureau as well. `BUREAU` is then the main one. */
  BOTH_BUREAUS: z.stringbool().default(false),
  /** Lets sandboxes stand in for providers, and labels every screen as demo data. */
  STAGING: z.stringbool().default(false),
  /** False where nobody answers inquiries or writes reports. */
  SUPPORT_AGENTS: z.stringbool().default(true),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  /** How many reverse proxies stand in front, so that the caller's address can be trusted. */
  TRUSTED_PROXIES: wholeNumber(0, 0),
  REQUEST_DEADLINE_MS: wholeNumber(13_000),
  /** For a route that takes files, whose sending counts too. */
  UPLOAD_DEADLINE_MS: wholeNumber(300_000),
  BODY_LIMIT_KB: wholeNumber(64),
  PROVIDER_REPLY_LIMIT_KB: wholeNumber(5 * 1024),
  PAGE_LIMIT: wholeNumber(100),
  MEMBER_REQUESTS_PER_MINUTE: wholeNumber(600),
  ADDRESS_REQUESTS_PER_MINUTE: wholeNumber(600),
  JOB_CONCURRENCY: wholeNumber(8),
  CHECK_CONCURRENCY: wholeNumber(2),
  JOB_LEASE_SECONDS: wholeNumber(20),
});
export type CoreSettings = z.output<typeof coreSettings>;

export const databaseSettings = defineSettings({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'needs a postgres:// URL' }),
  DATABASE_POOL_SIZE: wholeNumber(10, 2),
});

/** What every process that answers members or runs their jobs needs. */
export const operatorSettings = defineSettings({
  /** Where members reach this server, without a trailing slash. */
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  OPERATOR_NAME: z.string(),
  OPERATOR_CONTACT: z.string(),
});

/** The server speaks plain HTTP, so an HTTPS address means a proxy, which would pass for every caller. */
export const proxyDeclared = defineSettings({
  PUBLIC_URL: z.string().optional(),
  TRUSTED_PROXIES: z.string().optional(),
}).refine(
  ({ PUBLIC_URL = '', TRUSTED_PROXIES }) => TRUSTED_PROXIES || !/^https:/i.test(PUBLIC_URL),
  {
    error: 'an https:// PUBLIC_URL needs TRUSTED_PROXIES, the number of proxies in front',
  },
);
