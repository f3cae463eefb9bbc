import { randomBytes } from 'node:crypto';
import type { PublicCall } from '../../platform/http/call';
import { identifySigner } from '../../providers/identity/signature-check';
import type { Credential } from './files/open';
import { refusal } from './files/refusals';
import { type Signer, signerOf } from './files/signed-data';

const REFUSALS = {
  bad_signature: 'certificate_damaged',
  untrusted: 'certificate_untrusted',
  expired: 'certificate_expired',
  revoked: 'certificate_revoked',
} as const;

export function newNonce(): string {
  return randomBytes(16).toString('base64url');
}

/** Has the authority say whose an opened certificate is. Neither key nor password is stored. */
export async function identify(
  { context, signal }: PublicCall,
  credential: Credential,
): Promise<{ ci: string; caCode: string; sign: Signer }> {
  const sign = signerOf(credential, context.clock.now());
  const nonce = newNonce();
  const check = await identifySigner(context, { nonce, signature: await sign(nonce) }, signal);
  if (!check.valid) throw refusal(REFUSALS[check.reason]);
  return { ci: check.ci, caCode: check.caCode, sign };
}
