import { z } from 'zod';
import type { Context, Resource } from '../../platform/context';
import {
  askProvider,
  type ProviderReply,
  type ProviderRequest,
  sendToProvider,
} from '../../platform/provider-client';
import { defineSettings } from '../../platform/settings-group';
import { newCallId, NO_ORG } from '../mydata/wire/transaction-ids';

const orgCode = z.string().regex(/^[A-Za-z0-9]{10}$/, 'needs the 10-character org code');

export const authoritySettings = defineSettings({
  IDENTITY_CLIENT_ID: z.string().describe('At the certificate authority'),
  IDENTITY_CLIENT_SECRET: z.string().describe('Its secret'),
  IDENTITY_CA_CODE: orgCode
    .optional()
    .describe("The authority's org code, unless the portal lists it at `IDENTITY_URL`'s host"),
  IDENTITY_RETURN_URL: z
    .url()
    .max(1000)
    .default('creditscorefinance://approval/return')
    .describe('What the certificate app opens afterwards'),
  IDENTITY_DECLINED_CODES: z
    .string()
    .regex(/^\s*\w{5}(\s*,\s*\w{5})*\s*$/, 'needs 5-character codes, with commas between')
    .transform((list) => list.split(',').map((code) => code.trim()))
    .default([])
    .describe("The authority's `rsp_code`s for a declined request, comma-separated"),
  /** An operator without a MyData licence has none. */
  MYDATA_ORG_CODE: orgCode.default(NO_ORG),
});

const tokenReply = z.object({ access_token: z.string().min(1) });
const cache: Resource<{ token?: string }> = { open: () => ({}) };

function callHeader(context: Context): Record<string, string> {
  return { 'x-api-tran-id': newCallId(context.read(authoritySettings).MYDATA_ORG_CODE) };
}

async function newToken(context: Context, signal: AbortSignal | undefined): Promise<string> {
  const settings = context.read(authoritySettings);
  const form = {
    grant_type: 'client_credentials',
    scope: 'ca',
    client_id: settings.IDENTITY_CLIENT_ID,
    client_secret: settings.IDENTITY_CLIENT_SECRET,
  };
  const call = { path: '/oauth/2.0/token', headers: callHeader(context), form, signal };
  const { access_token: token } = await askProvider(context, 'identity', call, tokenReply);
  context.use(cache).token = token;
  return token;
}

/** One exchange with the certificate authority. Its token is kept until the authority refuses it. */
export async function sendToAuthority(
  context: Context,
  call: ProviderRequest,
): Promise<ProviderReply> {
  function sendWith(token: string): Promise<ProviderReply> {
    const headers = { ...callHeader(context), authorization: `Bearer ${token}` };
    return sendToProvider(context, 'identity', { ...call, headers });
  }

  const reply = await sendWith(context.use(cache).token ?? (await newToken(context, call.signal)));
  return reply.status === 401 ? sendWith(await newToken(context, call.signal)) : reply;
}
