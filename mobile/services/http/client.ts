import type { ApiClient } from '@csf/contract/client';
import type { Tokens } from '@/services/storage/types';
import { ApiError } from './failure';
import { createRenewal, type HttpOptions } from './renewal';
import { send, type SendOptions } from './send';

function isUnauthenticated(error: unknown): boolean {
  return error instanceof ApiError && error.failure.code === 'unauthenticated';
}

/** Sends the bearer token and renews it silently. `unauthenticated` escapes only when that is refused. */
export function createHttpClient({ baseUrl, tokens, language }: HttpOptions): ApiClient {
  const { renew, readFresh } = createRenewal({ baseUrl, tokens, language });

  function bearing(held: Tokens | null): SendOptions {
    return { baseUrl, language: language(), accessToken: held?.accessToken };
  }

  return {
    async call(route, request, options) {
      const held = await readFresh();
      try {
        return await send(route, request, { ...options, ...bearing(held) });
      } catch (error) {
        if (!held || !isUnauthenticated(error)) throw error;
        const renewed = await renew(held);
        if (renewed?.memberId !== held.memberId) throw error;
        return send(route, request, { ...options, ...bearing(renewed) });
      }
    },
  };
}
