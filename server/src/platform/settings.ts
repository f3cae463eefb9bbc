import { bureauName } from '@csf/contract/credit/schemas';
import { z } from 'zod';
import { defineSettings, wholeNumber } from './settings-group';

const masterKey = z
  .string()
  .regex(/^([A-Za-z0-9+/]{43}=|[0-9a-fA-F]{64})$/, 'needs 32 random bytes: openssl rand -base64 32')
  .transform((text) => Buffer.from(text, text.length === 64 ? 'hex' : 'base64'));

export const coreSettings = defineSettings({
  MASTER_KEY: masterKey.describe(
    '`openssl rand -base64 32`. Keep it outside the database and its backups',
  ),
  NEXT_MASTER_KEY: masterKey.optional().describe('Only during a rotation'),
  BUREAU: z
    .string()
    .toUpperCase()
    .pipe(bureauName)
    .default('KCB')
    .describe('Or `NICE`: the main bureau'),
  BOTH_BUREAUS: z
    .stringbool()
    .default(false)
    .describe('Asks the other bureau too, at the same address'),
  STAGING: z
    .stringbool()
    .default(false)
    .describe('Allows sandboxes as providers, and labels every screen as demo data'),
  SUPPORT_AGENTS: z.stringbool().default(true).describe('`false` hides inquiries and reports'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('JSON lines on standard output'),
  TRUSTED_PROXIES: wholeNumber(0, 0).describe(
    'Proxies in front. Required with an HTTPS `PUBLIC_URL`',
  ),
  REQUEST_DEADLINE_MS: wholeNumber(13_000).describe("Keep it under the app's 15 seconds"),
  UPLOAD_DEADLINE_MS: wholeNumber(300_000).describe('For an import, its sending included'),
  BODY_LIMIT_KB: wholeNumber(64).describe("A request's size, imports aside"),
  PROVIDER_REPLY_LIMIT_KB: wholeNumber(5 * 1024).describe("A provider's reply"),
  PAGE_LIMIT: wholeNumber(100).describe('Items in a page'),
  MEMBER_REQUESTS_PER_MINUTE: wholeNumber(600).describe(
    'Each further process can let a few dozen more through',
  ),
  ADDRESS_REQUESTS_PER_MINUTE: wholeNumber(600).describe(
    'For each signed-out route. A refresh counts against its session',
  ),
  DATABASE_POOL_SIZE: wholeNumber(10, 2).describe(
    'Connections for each process. Long jobs may take 40%, and background ones 20%',
  ),
  JOB_CONCURRENCY: wholeNumber(8).describe(
    'Short jobs at once for each worker and party, and as many long ones',
  ),
  BACKGROUND_CONCURRENCY: wholeNumber(2).describe(
    'The same for jobs that nobody waits for: renewals, weekly syncs, the watch',
  ),
  JOB_LEASE_SECONDS: wholeNumber(20).describe("Until a dead worker's jobs return"),
});
export type CoreSettings = z.output<typeof coreSettings>;

export const databaseSettings = defineSettings({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'needs a postgres:// URL' })
    .describe("As the application's role"),
});

/** What every process that answers members or runs their jobs needs. */
export const operatorSettings = defineSettings({
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => url.replace(/\/+$/, ''))
    .describe('Where members reach the server'),
  OPERATOR_NAME: z.string().describe('Shown in consents'),
  OPERATOR_CONTACT: z.string().describe('Shown when verification cannot succeed'),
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
