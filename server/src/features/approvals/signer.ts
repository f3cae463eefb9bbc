import { randomBytes } from 'node:crypto';
import type { CertificateUpload } from '@csf/contract/approvals/schemas';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import { LRUCache } from 'lru-cache';
import type { Context, Resource } from '../../platform/context';
import { AppError } from '../../platform/errors';
import type { PublicCall } from '../../platform/http/call';
import { identifySigner } from '../../providers/identity/signature-check';
import { MAX_ROUNDS, openCertificateFile, type Signer } from './certificate-file';
import { approvalSettings } from './settings';
import type { SignerProof } from './tables';

const REFUSALS = {
  bad_signature: 'certificate_damaged',
  untrusted: 'certificate_untrusted',
  expired: 'certificate_expired',
  revoked: 'certificate_revoked',
} as const;

const millisecondsSpent: Resource<LRUCache<string, number>> = {
  open: () => new LRUCache({ max: 10_000 }),
};

/** Stretching a password holds the event loop, so each caller has a budget of time for it. */
function openWithinBudget(
  context: Context,
  caller: string,
  { file, password }: CertificateUpload,
): Signer {
  const minute = Math.floor(context.clock.now().getTime() / MINUTE_MS);
  const key = `${minute}:${caller}`;
  const spent = context.use(millisecondsSpent).get(key) ?? 0;
  if (spent >= context.read(approvalSettings).CERTIFICATE_MS_PER_MINUTE) {
    throw new AppError('rate_limited', {
      retryAt: new Date((minute + 1) * MINUTE_MS).toISOString(),
    });
  }
  const startedAt = performance.now();
  const opened = openCertificateFile(Buffer.from(file, 'base64'), password);
  context.use(millisecondsSpent).set(key, spent + performance.now() - startedAt);

  if (opened.ok) return opened.sign;
  throw new AppError(opened.problem, {
    field: opened.problem === 'certificate_wrong_password' ? 'password' : 'file',
    ...(opened.problem === 'certificate_too_costly' && { limit: MAX_ROUNDS }),
  });
}

/** Opens the file, and has the authority say whose it is. Neither key nor password is stored. */
export async function signerOfUpload(
  call: PublicCall,
  caller: string,
  upload: CertificateUpload,
): Promise<{ ci: string; sign: Signer; proof: SignerProof }> {
  const sign = openWithinBudget(call.context, caller, upload);
  const nonce = randomBytes(16).toString('base64url');
  const signed = { nonce, signature: sign(nonce) };
  const check = await identifySigner(call.context, signed, call.signal);
  if (!check.valid) throw new AppError(REFUSALS[check.reason], { field: 'file' });
  return { ci: check.ci, sign, proof: { ...signed, caCode: check.caCode } };
}
