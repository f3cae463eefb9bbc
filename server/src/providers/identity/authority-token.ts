import { z } from 'zod';
import type { Context, Resource } from '../../platform/context';
import { askProvider, ProviderError, type ProviderRequest } from '../../platform/provider-client';
import { defineSettings } from '../../platform/settings-group';

export const authoritySettings = defineSettings({
  IDENTITY_CLIENT_ID: z.string(),
  IDENTITY_CLIENT_SECRET: z.string(),
});

const tokenReply = z.object({ access_token: z.string().min(1) });
const cache: Resource<{ token?: string }> = { open: () => ({}) };

async function newToken(context: Context, signal: AbortSignal | undefined): Promise<string> {
  const settings = context.read(authoritySettings);
  const form = {
    grant_type: 'client_credentials',
    scope: 'ca',
    client_id: settings.IDENTITY_CLIENT_ID,
    client_secret: settings.IDENTITY_CLIENT_SECRET,
  };
  const call = { path: '/oauth/2.0/token', form, signal };
  const { access_token: token } = await askProvider(context, 'identity', call, tokenReply);
  context.use(cache).token = token;
  return token;
}

/** A call to the certificate authority. Its token is kept until the authority refuses it. */
export async function askAuthority<Value>(
  context: Context,
  call: ProviderRequest,
  schema: z.ZodType<Value>,
): Promise<Value> {
  function askWith(token: string): Promise<Value> {
    const headers = { authorization: `Bearer ${token}` };
    return askProvider(context, 'identity', { ...call, headers }, schema);
  }

  try {
    return await askWith(context.use(cache).token ?? (await newToken(context, call.signal)));
  } catch (error) {
    if (!(error instanceof ProviderError && error.status === 401)) throw error;
    return askWith(await newToken(context, call.signal));
  }
}
