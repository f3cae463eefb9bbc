import {
  type Address,
  type ErrorReply,
  locate,
  type ReplyOf,
  type RequestOf,
} from '@csf/contract/client';
import type { RouteKey } from '@csf/contract/routes';

export class ApiRefusal extends Error {
  readonly code: string;

  constructor(
    route: string,
    readonly status: number,
    readonly body: ErrorReply,
  ) {
    super(`${route} answered ${status} ${body.code}: ${body.message}`);
    this.code = body.code;
  }
}

export type UncheckedRequest = Address & { body?: unknown };

export function sendToApi(
  baseUrl: string,
  route: string,
  request: UncheckedRequest,
  headers: Record<string, string> = {},
): Promise<Response> {
  const { method, url } = locate(route, request);
  const body = request.body === undefined ? undefined : JSON.stringify(request.body);
  return fetch(baseUrl + url, {
    method,
    body,
    headers: { ...(body && { 'content-type': 'application/json' }), ...headers },
  });
}

/** Calls this product's own API over HTTP, as the demo's set-up and the tests do. */
export async function callApi<Key extends RouteKey>(
  baseUrl: string,
  route: Key,
  request: RequestOf<Key>,
  headers?: Record<string, string>,
): Promise<ReplyOf<Key>> {
  const response = await sendToApi(baseUrl, route, request, headers);
  const reply = JSON.parse(await response.text());
  if (!response.ok) throw new ApiRefusal(route, response.status, reply);
  return reply;
}
