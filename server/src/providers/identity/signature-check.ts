import { z } from 'zod';
import type { Context } from '../../platform/context';
import { askProvider, ProviderError } from '../../platform/provider-client';
import { ci } from './index';

const refusal = z.object({
  valid: z.literal(false),
  reason: z.enum(['bad_signature', 'untrusted', 'expired', 'revoked']),
});
const checkReply = z.discriminatedUnion('valid', [
  z.object({ valid: z.literal(true), ci, content: z.string(), ca_code: z.string().max(10) }),
  refusal,
]);

export type SignerCheck = { valid: true; ci: string; caCode: string } | z.output<typeof refusal>;

/** Has the signature, the chain, the dates and revocation checked, and learns who signed. */
export async function identifySigner(
  context: Context,
  signed: { nonce: string; signature: string },
  signal: AbortSignal,
): Promise<SignerCheck> {
  const call = { path: '/v1/signatures/verify', json: { signed_data: signed.signature }, signal };
  const reply = await askProvider(context, 'identity', call, checkReply);
  if (!reply.valid) return reply;
  if (reply.content !== signed.nonce) throw new ProviderError('identity', 'malformed');
  return { valid: true, ci: reply.ci, caCode: reply.ca_code };
}
