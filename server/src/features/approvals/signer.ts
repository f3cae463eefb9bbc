import { randomBytes } from 'node:crypto';
import type { CertificateUpload } from '@csf/contract/approvals/schemas';
import type { Context } from '../../platform/context';
import { AppError } from '../../platform/errors';
import type { PublicCall } from '../../platform/http/call';
import { identifySigner } from '../../providers/identity/signature-check';
import { MAX_ROUNDS, openCertificateFile, type Signer } from './certificate-file';
import type { SignerProof } from './tables';
import { type Opener, withinBudget } from './time-budget';

const REFUSALS = {
  bad_signature: 'certificate_damaged',
  untrusted: 'certificate_untrusted',
  expired: 'certificate_expired',
  revoked: 'certificate_revoked',
} as const;

function openUpload(
  context: Context,
  opener: Opener,
  { file, password }: CertificateUpload,
): Signer {
  const opened = withinBudget(context, opener, () =>
    openCertificateFile(Buffer.from(file, 'base64'), password),
  );
  if (opened.ok) return opened.sign;
  throw new AppError(opened.problem, {
    field: opened.problem === 'certificate_wrong_password' ? 'password' : 'file',
    ...(opened.problem === 'certificate_too_costly' && { limit: MAX_ROUNDS }),
  });
}

/** Opens the file, and has the authority say whose it is. Neither key nor password is stored. */
export async function signerOfUpload(
  call: PublicCall,
  opener: Opener,
  upload: CertificateUpload,
): Promise<{ ci: string; sign: Signer; proof: SignerProof }> {
  const sign = openUpload(call.context, opener, upload);
  const nonce = randomBytes(16).toString('base64url');
  const signed = { nonce, signature: sign(nonce) };
  const check = await identifySigner(call.context, signed, call.signal);
  if (!check.valid) throw new AppError(REFUSALS[check.reason], { field: 'file' });
  return { ci: check.ci, sign, proof: { ...signed, caCode: check.caCode } };
}
