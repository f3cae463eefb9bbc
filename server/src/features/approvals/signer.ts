import { randomBytes } from 'node:crypto';
import type { CertificateUpload } from '@csf/contract/approvals/schemas';
import type { PublicCall } from '../../platform/http/call';
import { offLoop } from '../../platform/threads/pool';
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

const openOffLoop = offLoop<CertificateUpload, Credential>(
  new URL('files/certificate.thread.ts', import.meta.url),
);

export function newNonce(): string {
  return randomBytes(16).toString('base64url');
}

/**
 * Opens the files, and has the authority say whose they are. Neither key nor password is stored.
 * The uploads of one sender, a member or a signed-out address, are opened one at a time.
 */
export async function signerOfUpload(
  { context, signal }: PublicCall,
  sender: string,
  upload: CertificateUpload,
): Promise<{ ci: string; caCode: string; sign: Signer }> {
  const credential = await openOffLoop(context, upload, { memberId: sender, signal });
  const sign = signerOf(credential, context.clock.now());
  const nonce = newNonce();
  const check = await identifySigner(context, { nonce, signature: await sign(nonce) }, signal);
  if (!check.valid) throw refusal(REFUSALS[check.reason]);
  return { ci: check.ci, caCode: check.caCode, sign };
}
