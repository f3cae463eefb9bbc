import type { IncomingHttpHeaders } from 'node:http';
import type { ConnectionOptions } from 'node:tls';
import type { ProviderName } from '@csf/contract/config/offering';
import { Agent, type Dispatcher, errors, request } from 'undici';
import { z } from 'zod';
import { isRefusedAtOnce, type Party, watchCall } from './breakers';
import type { Context, Resource } from './context';
import { AppError } from './errors';
import { hasProvider, providerAddress } from './provider-settings';

export type ProviderFault =
  'unreachable' | 'timeout' | 'refused' | 'malformed' | 'too_large' | 'sandbox';

/** Left uncaught in a request, it becomes a retry message; in a job, a retry. */
export class ProviderError extends Error {
  constructor(
    readonly provider: ProviderName,
    readonly code: ProviderFault,
    readonly status?: number,
  ) {
    super(`${provider}: ${code}`);
  }

  asRefusal(): AppError {
    return new AppError(this.code === 'timeout' ? 'timeout' : 'provider_unavailable');
  }
}

export interface ProviderRequest {
  /** GET, or POST when there is a body. */
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** A path under the provider's address, which is sent its API key; or a whole URL, which is not. */
  path: string;
  /** Who answers, where several do behind one provider. */
  party?: Party;
  query?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  json?: unknown;
  form?: Record<string, string>;
  /** A call never outlasts `REQUEST_DEADLINE_MS`, with or without a signal. */
  signal?: AbortSignal;
  dispatcher?: Dispatcher;
}

export interface ProviderReply {
  status: number;
  headers: IncomingHttpHeaders;
  text: string;
}

/** A connection pool that caps replies. Make another only for other TLS options. */
export function providerPool(
  tls?: (context: Context) => ConnectionOptions | undefined,
): Resource<Dispatcher> {
  return {
    open: (context) =>
      new Agent({
        maxResponseSize: context.settings.PROVIDER_REPLY_LIMIT_KB * 1024,
        connect: { ...tls?.(context) },
      }),
    close: (pool) => pool.destroy(),
  };
}

const sharedPool = providerPool();
const OUT_OF_ORDER = [500, 502, 503, 504];

function encodeBody({ json, form }: ProviderRequest): { type: string; body: string } | undefined {
  if (form)
    return {
      type: 'application/x-www-form-urlencoded',
      body: new URLSearchParams(form).toString(),
    };
  return json === undefined
    ? undefined
    : { type: 'application/json; charset=UTF-8', body: JSON.stringify(json) };
}

function prepare(
  context: Context,
  provider: ProviderName,
  call: ProviderRequest,
): { url: URL; method: string; headers: Record<string, string>; body?: string } {
  const { baseUrl, apiKey } = providerAddress(context, provider);
  const isOwnPath = call.path.startsWith('/');
  const url = new URL(isOwnPath ? baseUrl + call.path : call.path);
  for (const [name, value] of Object.entries(call.query ?? {})) {
    if (value !== undefined) url.searchParams.set(name, value);
  }
  const content = encodeBody(call);
  const headers = {
    ...(isOwnPath && apiKey ? { 'x-api-key': apiKey } : {}),
    ...(content && { 'content-type': content.type }),
    ...call.headers,
  };
  return { url, method: call.method ?? (content ? 'POST' : 'GET'), headers, body: content?.body };
}

/** One exchange, whatever its status. Redirects are not followed. */
export async function sendToProvider(
  context: Context,
  provider: ProviderName,
  call: ProviderRequest,
): Promise<ProviderReply> {
  if (!hasProvider(context, provider)) throw new ProviderError(provider, 'unreachable');
  const party = call.party ?? provider;
  if (isRefusedAtOnce(context, party)) throw new ProviderError(provider, 'unreachable');
  const { url, ...options } = prepare(context, provider, call);
  // A plain timer, because Node 20 can collect an AbortSignal.timeout that is only held by `any`.
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), context.settings.REQUEST_DEADLINE_MS);
  const signal = call.signal ? AbortSignal.any([call.signal, limit.signal]) : limit.signal;
  const finish = context.metrics.providers.startTimer({ provider });
  const tellBreaker = watchCall(context, party);
  try {
    const dispatcher = call.dispatcher ?? context.use(sharedPool);
    const { statusCode, headers, body } = await request(url, { ...options, signal, dispatcher });
    const text = await body.text();
    if (headers['x-sandbox'] && !context.settings.STAGING)
      throw new ProviderError(provider, 'sandbox');
    finish({ outcome: String(statusCode) });
    tellBreaker(OUT_OF_ORDER.includes(statusCode) ? 'failed' : 'answered');
    return { status: statusCode, headers, text };
  } catch (error) {
    const fault = faultOf(error, signal);
    finish({ outcome: fault });
    tellBreaker(fault === 'too_large' ? 'answered' : 'failed');
    throw new ProviderError(provider, fault);
  } finally {
    clearTimeout(timer);
  }
}

function faultOf(error: unknown, signal: AbortSignal): ProviderFault {
  if (error instanceof ProviderError) return error.code;
  if (error instanceof errors.ResponseExceededMaxSizeError) return 'too_large';
  return signal.aborted ? 'timeout' : 'unreachable';
}

export function readReply<Value>(
  provider: ProviderName,
  reply: ProviderReply,
  schema: z.ZodType<Value>,
): Value {
  try {
    return z.parse(schema, JSON.parse(reply.text));
  } catch {
    throw new ProviderError(provider, 'malformed', reply.status);
  }
}

/** A call that must answer 2xx with JSON of this shape. */
export async function askProvider<Value>(
  context: Context,
  provider: ProviderName,
  call: ProviderRequest,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const reply = await sendToProvider(context, provider, call);
  if (reply.status >= 300) throw new ProviderError(provider, 'refused', reply.status);
  return readReply(provider, reply, schema);
}
