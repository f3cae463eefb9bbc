import type { ApiClient } from '@csf/contract/client';
import type { Language } from '@csf/contract/language';
import { withTabLock } from '@/services/device/tabs';
import type { Tokens, TokenStore } from '@/services/storage/types';
import { ApiError } from './failure';
import { send } from './send';
import { withTimeLimit } from './time-limit';

interface HttpClientOptions {
  baseUrl: string;
  tokens: TokenStore;
  language: () => Language;
}

function isUnauthenticated(error: unknown): boolean {
  return error instanceof ApiError && error.failure.code === 'unauthenticated';
}

/** Sends the bearer token and renews it silently. `unauthenticated` escapes only when that is refused. */
export function createHttpClient({ baseUrl, tokens, language }: HttpClientOptions): ApiClient {
  // A refresh is shared by every waiting call, so it has a time limit of its own.
  const anonymous = withTimeLimit(
    { call: (route, request, options) => send(route, request, { ...options, ...common() }) },
    language,
  );
  let renewal: Promise<Tokens | null> | undefined;

  function common(): { baseUrl: string; language: Language } {
    return { baseUrl, language: language() };
  }

  async function renew(expired: Tokens): Promise<Tokens | null> {
    const held = await tokens.read();
    if (held?.accessToken !== expired.accessToken) return held;
    const body = { refreshToken: held.refreshToken };
    const { accessToken, refreshToken } = await anonymous.call('POST /auth/refresh', { body });
    // The member may have signed out while the reply was on its way.
    if ((await tokens.read())?.refreshToken !== held.refreshToken) return null;
    const renewed = { memberId: held.memberId, accessToken, refreshToken };
    await tokens.write(renewed);
    return renewed;
  }

  return {
    async call(route, request, options) {
      const held = await tokens.read();
      try {
        return await send(route, request, {
          ...options,
          ...common(),
          accessToken: held?.accessToken,
        });
      } catch (error) {
        if (!held || !isUnauthenticated(error)) throw error;
        renewal ??= withTabLock(() => renew(held)).finally(() => {
          renewal = undefined;
        });
        const renewed = await renewal;
        if (renewed?.memberId !== held.memberId) throw error;
        return send(route, request, { ...options, ...common(), accessToken: renewed.accessToken });
      }
    },
  };
}
