import { readFileSync } from 'node:fs';
import type { ConnectionOptions } from 'node:tls';
import type { z } from 'zod';
import type { Context } from '../../../platform/context';
import {
  ProviderError,
  providerPool,
  type ProviderReply,
  type ProviderRequest,
  sendToProvider,
} from '../../../platform/provider-client';
import { faultOfStatus, MyDataError } from '../faults';
import { mydataSettings } from '../settings';
import { newCallId } from './transaction-ids';

function tlsOptions(context: Context): ConnectionOptions {
  const settings = context.read(mydataSettings);
  const read = (path: string | undefined): Buffer | undefined =>
    path ? readFileSync(path) : undefined;
  return {
    minVersion: 'TLSv1.3',
    cert: read(settings.MYDATA_TLS_CERT_FILE),
    key: read(settings.MYDATA_TLS_KEY_FILE),
    ca: read(settings.MYDATA_TLS_CA_FILE),
  };
}

const pool = providerPool(tlsOptions);

/** One exchange with the portal or a provider, whatever its status. */
export async function send(context: Context, request: ProviderRequest): Promise<ProviderReply> {
  const limit = new AbortController();
  const timer = setTimeout(
    () => limit.abort(),
    context.read(mydataSettings).MYDATA_CALL_TIMEOUT_MS,
  );
  try {
    return await sendToProvider(context, 'mydata', {
      ...request,
      headers: {
        ...request.headers,
        'x-api-tran-id': newCallId(context.read(mydataSettings).MYDATA_ORG_CODE),
      },
      signal: request.signal ? AbortSignal.any([request.signal, limit.signal]) : limit.signal,
      dispatcher: context.use(pool),
    });
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    if (error.code === 'sandbox') throw new MyDataError('operator_fault', error.code);
    throw new MyDataError(error.code === 'too_large' ? 'bad_reply' : 'unavailable', error.code);
  } finally {
    clearTimeout(timer);
  }
}

/** Undefined for anything that is not JSON, such as a gateway's error page. */
export function jsonOf(reply: ProviderReply): unknown {
  try {
    return JSON.parse(reply.text);
  } catch {
    return undefined;
  }
}

/** A body that does not fit is judged by the HTTP status that came with it. */
export function parseBody<Value>(schema: z.ZodType<Value>, body: unknown, status: number): Value {
  const result = schema.safeParse(body);
  if (!result.success) throw new MyDataError(faultOfStatus(status), `unreadable_${status}`);
  return result.data;
}
