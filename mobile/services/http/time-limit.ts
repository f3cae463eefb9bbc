import { REQUEST_TIMEOUT_MS, type ApiClient } from '@csf/contract/client';
import type { Language } from '@csf/contract/language';
import { ApiError, localFailure } from './failure';

/** Ends every call of a client, real or fake, at 15 seconds or its own limit, any token refresh included. */
export function withTimeLimit(client: ApiClient, language: () => Language): ApiClient {
  return {
    call(route, request, options) {
      const controller = new AbortController();
      options?.signal?.addEventListener('abort', () => controller.abort());
      return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
          reject(new ApiError(localFailure('timeout', language())));
          controller.abort();
        }, options?.timeLimitMs ?? REQUEST_TIMEOUT_MS);
        client
          .call(route, request, { ...options, signal: controller.signal })
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      });
    },
  };
}
