import type { ApiClient } from '@csf/contract/client';
import { nanoid } from '@reduxjs/toolkit';
import { ApiError } from './failure';

const RETRY_WINDOW_MS = 10 * 60 * 1000;

function mayHaveHappened(error: unknown): boolean {
  return !(error instanceof ApiError) || error.failure.status === 0 || error.failure.status >= 500;
}

/** Gives each POST or DELETE that has none a key, and the same key again to a retry of one whose outcome is unknown. */
export function withIdempotencyKeys(client: ApiClient): ApiClient {
  const unsettled = new Map<string, { key: string; sentAt: number }>();
  return {
    async call(route, request, options) {
      const needsKey = /^(POST|DELETE) /.test(route) && options?.idempotencyKey === undefined;
      if (!needsKey) return client.call(route, request, options);
      for (const [name, { sentAt }] of unsettled) {
        if (Date.now() - sentAt > RETRY_WINDOW_MS) unsettled.delete(name);
      }
      const name = route + JSON.stringify(request);
      const attempt = unsettled.get(name) ?? { key: nanoid(), sentAt: Date.now() };
      unsettled.set(name, attempt);
      try {
        const reply = await client.call(route, request, {
          idempotencyKey: attempt.key,
          ...options,
        });
        unsettled.delete(name);
        return reply;
      } catch (error) {
        if (!mayHaveHappened(error)) unsettled.delete(name);
        throw error;
      }
    },
  };
}
