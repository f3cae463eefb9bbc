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
  MYDATA_ORG_CODE: z
    .string()
    .regex(/^[A-Za-z0-9]{10}$/, 'needs the 10-character org code')
    .describe("The operator's 10-character code"),
  MYDATA_CLIENT_ID: z.string().max(50).describe('At every institution'),
  MYDATA_CLIENT_SECRET: z.string().describe('Its secret'),
  MYDATA_PORTAL_CLIENT_ID: z.string().optional().describe("Where the portal's own differs"),
  MYDATA_PORTAL_CLIENT_SECRET: z.string().optional().describe('Its secret'),
  MYDATA_APP_SCHEME: z
    .string()
    .max(100)
    .default('creditscorefinance://link/return')
    .describe('As registered with the portal'),
  MYDATA_SERVER_CALLBACK: z
    .stringbool()
    .default(false)
    .describe('`true` once `PUBLIC_URL/link/callback` is registered'),
  MYDATA_RETURN_URLS: addresses
    .default([])
    .describe('Further addresses that the callback may hand on to, comma-separated'),
  MYDATA_PORTAL_TOKEN_PATH: path
    .default('/mgmts/oauth/2.0/token')
    .describe('Public sources disagree'),
  MYDATA_SIGNED_TOKEN_PATH: path.default('/oauth/2.0/token').describe('Public sources disagree'),
  MYDATA_SEND_UCPID_NONCE: z.stringbool().default(true).describe('Public sources disagree'),
  MYDATA_TLS_CERT_FILE: file.describe('PEM, for mutual TLS'),
  MYDATA_TLS_KEY_FILE: file.describe('Its key'),
  MYDATA_TLS_CA_FILE: file.describe('PEM, in place of the default roots'),
  MYDATA_CALL_TIMEOUT_MS: wholeNumber(10_000).describe(
    'One call. Leave a request time to save the other accounts',
  ),
}).refine((values) => !values.MYDATA_TLS_CERT_FILE === !values.MYDATA_TLS_KEY_FILE, {
  message: 'MYDATA_TLS_CERT_FILE and MYDATA_TLS_KEY_FILE go together',
});
