import type { z } from 'zod';
import type { ErrorDetails } from './error';
import type { ErrorCode } from './errors';
import type { RouteKey, Routes } from './routes';

export const API_PREFIX = '/api/v1';
export const REQUEST_TIMEOUT_MS = 15_000;

type Part = 'params' | 'query' | 'body';

type SentPart<Spec, Name extends Part> =
  Spec extends Record<Name, infer Schema extends z.ZodType>
    ? object extends z.input<Schema>
      ? { [N in Name]?: z.input<Schema> }
      : { [N in Name]: z.input<Schema> }
    : { [N in Name]?: undefined };

/** What a caller sends to a route, as typed. */
export type RequestOf<Key extends RouteKey> = SentPart<Routes[Key], 'params'> &
  SentPart<Routes[Key], 'query'> &
  SentPart<Routes[Key], 'body'>;

/** What a route's handler receives, after validation. */
export type InputOf<Key extends RouteKey> = {
  [Name in Part]: Routes[Key] extends Record<Name, infer Schema extends z.ZodType>
    ? z.output<Schema>
    : undefined;
};

export type ReplyOf<Key extends RouteKey> = z.output<Routes[Key]['reply']>;

export interface ErrorReply extends ErrorDetails {
  code: ErrorCode;
  message: string;
}

export interface CallOptions {
  signal?: AbortSignal;
  /** Send the same key again when retrying a creating call, and it happens once. */
  idempotencyKey?: string;
  /** In place of the 15 seconds, for an upload or a download. */
  timeLimitMs?: number;
}

export interface ApiClient {
  call<Key extends RouteKey>(
    route: Key,
    request: RequestOf<Key>,
    options?: CallOptions,
  ): Promise<ReplyOf<Key>>;
}

export interface Address {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
}

/** True for a download's reply. Every other is JSON. */
export function isFile({ headers }: { headers: { get(name: string): string | null } }): boolean {
  return /^(application\/zip|text\/calendar)/.test(headers.get('content-type') ?? '');
}

/** The method and the URL (from the server's root) of one call. */
export function locate(route: string, { params, query }: Address): { method: string; url: string } {
  const [method = '', template = ''] = route.split(' ');
  const path = template.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params?.[name])),
  );
  const search = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { method, url: API_PREFIX + path + (search && `?${search}`) };
}
