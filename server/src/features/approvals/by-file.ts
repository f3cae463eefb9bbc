import { approvalsRoutes } from '@csf/contract/approvals/routes';
import type {
  Approval,
  ApprovalRequest,
  CertificateInput,
  CertificateUpload,
} from '@csf/contract/approvals/schemas';
import type { Session } from '@csf/contract/auth/schemas';
import { newId } from '../../platform/db/ids';
import { AppError } from '../../platform/errors';
import type { PublicCall } from '../../platform/http/call';
import { requireAccess } from '../../platform/members/access';
import { authenticate } from '../../platform/members/bearer';
import { type Account, lockAccount } from '../../platform/members/member';
import { draftsFor, requireConsentFor } from './drafts';
import { saveApproval, type StoredApproval } from './repository';
import { signInByFile } from './sign-in';
import { signerOfUpload } from './signer';
import { toApproval } from './status';

/** The route is public for signing in, so approving checks what `POST /approvals` would. */
function requireApprover(account: Account, request: ApprovalRequest): void {
  requireAccess(account, approvalsRoutes['POST /approvals']);
  requireConsentFor(account, request.purpose);
}

async function approveByFile(
  call: PublicCall,
  request: ApprovalRequest,
  upload: CertificateUpload,
): Promise<Approval> {
  const { context } = call;
  const { account } = await authenticate(context, call.bearerToken, false);
  requireApprover(account, request);
  const { ci, sign, proof } = await signerOfUpload(call, account.id, upload);
  if (ci !== account.identity?.ci) throw new AppError('certificate_not_yours', { field: 'file' });

  const createdAt = context.clock.now();
  const drafts = await draftsFor(call, request, createdAt);
  const approval: StoredApproval = {
    id: newId(),
    status: 'approved',
    createdAt,
    request,
    signing: { method: 'file', ...proof },
    consents: drafts.map((draft) => ({ ...draft, signature: sign(draft.document) })),
    spentTargets: [],
  };
  return call.transaction(async (tx) => {
    const member = await lockAccount(context, tx, account.id);
    if (!member) throw new AppError('unauthenticated');
    requireApprover(member, request);
    await saveApproval(tx, member, approval);
    return toApproval(approval, createdAt);
  });
}

export function presentCertificate(
  call: PublicCall,
  { file, password, ...request }: CertificateInput,
): Promise<Approval | Session> {
  return request.purpose === 'sign_in'
    ? signInByFile(call, { file, password })
    : approveByFile(call, request, { file, password });
}
