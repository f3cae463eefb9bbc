import { z } from 'zod';
import type { ProviderReply } from '../../../platform/provider-client';
import { faultOfOAuthError, MyDataError } from '../faults';
import { jsonOf, parseBody } from '../wire/transport';

const refusal = z.object({
  error: z.string().regex(/^\w{1,40}$/),
  error_description: z.unknown().optional(),
});

export const UNREGISTERED_REDIRECT = 'invalid_redirection';

/** The OAuth calls refuse with `{error}`, where every other call has an `rsp_code`. */
export function readOAuthReply<Value>(reply: ProviderReply, schema: z.ZodType<Value>): Value {
  const body = jsonOf(reply);
  if (reply.status === 200) return parseBody(schema, body, reply.status);
  const { error, error_description: detail } = parseBody(refusal, body, reply.status);
  throw new MyDataError(
    faultOfOAuthError(error),
    detail === UNREGISTERED_REDIRECT ? detail : error,
  );
}
