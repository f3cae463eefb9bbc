import { locate, isFile, type Address, type CallOptions, type ReplyOf } from '@csf/contract/client';
import type { Language } from '@csf/contract/language';
import type { RouteKey } from '@csf/contract/routes';
import { noteServerDate } from '@/services/clock';
import { ApiError, localFailure } from './failure';

export interface SendOptions extends CallOptions {
  baseUrl: string;
  language: Language;
  accessToken?: string;
}

/** One HTTP exchange. It throws only `ApiError`. */
export async function send<Key extends RouteKey>(
  route: Key,
  request: Address & { body?: unknown },
  { baseUrl, language, accessToken, idempotencyKey, signal }: SendOptions,
): Promise<ReplyOf<Key>> {
  const { method, url } = locate(route, request);
  const body = method === 'GET' || method === 'DELETE' ? request.body : (request.body ?? {});
  const headers = {
    'Accept-Language': language,
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    ...(body !== undefined && { 'Content-Type': 'application/json' }),
  };

  let response, reply;
  try {
    response = await fetch(baseUrl + url, { method, headers, signal, body: JSON.stringify(body) });
    // A captive portal or a proxy answers with a page, which counts as no answer.
    reply = isFile(response) ? new Uint8Array(await response.arrayBuffer()) : await response.json();
  } catch {
    throw new ApiError(localFailure('network', language));
  }
  noteServerDate(response.headers.get('Date'));
  if (response.ok) return reply;
  if (typeof reply?.code !== 'string') throw new ApiError(localFailure('network', language));
  throw new ApiError({ ...reply, status: response.status });
}
