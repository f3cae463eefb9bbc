import { existsSync } from 'node:fs';
import { z } from 'zod';
import { defineSettings, wholeNumber } from '../../platform/settings-group';

const file = z.string().refine(existsSync, 'needs the path of a file that exists').optional();
const path = z.string().startsWith('/', 'needs a path that starts with /');
const addresses = z
  .string()
  .transform((list) => list.split(',').map((each) => each.trim()))
  .pipe(z.array(z.url().max(100)).max(100));

/** What the portal issues to a licensed operator. `MYDATA_URL` is the portal's address. */
export const mydataSettings = defineSettings({
  MYDATA_ORG_CODE: z.string().regex(/^[A-Za-z0-9]{10}$/, 'needs the 10-character org code'),
  MYDATA_CLIENT_ID: z.string().max(50),
  MYDATA_CLIENT_SECRET: z.string(),
  /** Where the portal's own credentials differ from the service's. */
  MYDATA_PORTAL_CLIENT_ID: z.string().optional(),
  MYDATA_PORTAL_CLIENT_SECRET: z.string().optional(),
  MYDATA_APP_SCHEME: z.string().max(100).default('creditscorefinance://link/return'),
  /** True once `PUBLIC_URL/link/callback` is registered with the portal. */
  MYDATA_SERVER_CALLBACK: z.stringbool().default(false),
  /** Where that callback may hand on to, besides the web app and `MYDATA_APP_SCHEME`. */
  MYDATA_RETURN_URLS: addresses.default([]),
  /** The public sources disagree on these three. */
  MYDATA_PORTAL_TOKEN_PATH: path.default('/mgmts/oauth/2.0/token'),
  MYDATA_SIGNED_TOKEN_PATH: path.default('/oauth/2.0/token'),
  MYDATA_SEND_UCPID_NONCE: z.stringbool().default(true),
  /** PEM files for mutual TLS. A leased line or a VPN needs none. */
  MYDATA_TLS_CERT_FILE: file,
  MYDATA_TLS_KEY_FILE: file,
  MYDATA_TLS_CA_FILE: file,
  /** Short enough that one slow account leaves a request time to save the others. */
  MYDATA_CALL_TIMEOUT_MS: wholeNumber(10_000),
}).refine((values) => !values.MYDATA_TLS_CERT_FILE === !values.MYDATA_TLS_KEY_FILE, {
  message: 'MYDATA_TLS_CERT_FILE and MYDATA_TLS_KEY_FILE go together',
});
