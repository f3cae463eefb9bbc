import { approvalsRoutes } from '@csf/contract/approvals/routes';
import {
  type Approval,
  approval as approvalReply,
  type ApprovalRequest,
  type CertificateInput,
  type CertificateUpload,
} from '@csf/contract/approvals/schemas';
import type { Session } from '@csf/contract/auth/schemas';
import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/db/ids';
import { AppError } from '../../platform/errors';
import type { PublicCall } from '../../platform/http/call';
import {
  earlierReply,
  type Idempotency,
  idempotencyOf,
  keepReply,
} from '../../platform/http/idempotency';
import { requireAccess } from '../../platform/members/access';
import { authenticate } from '../../platform/members/bearer';
import { type Account, lockAccount } from '../../platform/members/member';
import { operatorSettings } from '../../platform/settings';
import { draftsFor, requireConsentFor } from './drafts';
import { consentWithNonce, personInfoRequest } from './files/joint-messages';
import { openForMember } from './files/queue';
import { proceedIfApproved } from './proceed';
import { saveApproval, type StoredApproval } from './repository';
import { signInByFile } from './sign-in';
import { identify, newNonce } from './signer';
import { toApproval } from './status';

/** The route is public for signing in, so approving checks what `POST /approvals` would. */
function requireApprover(account: Account, request: ApprovalRequest): void {
  requireAccess(account, approvalsRoutes['POST /approvals']);
  requireConsentFor(account, request.purpose);
}

async function earlierApproval(db: Db, idempotency?: Idempotency): Promise<Approval | undefined> {
  return idempotency && approvalReply.optional().parse(await earlierReply(db, idempotency));
}

async function approveByFile(
  call: PublicCall,
  request: ApprovalRequest,
  upload: CertificateUpload,
): Promise<Approval> {
  const { context, idempotencyKey } = call;
  const { account } = await authenticate(context, call.bearerToken);
  requireApprover(account, request);
  // The file and its password stay out of the digest, so that no trace of them is stored.
  const idempotency = idempotencyKey ? idempotencyOf(account, idempotencyKey, request) : undefined;
  const replayed = await earlierApproval(context.db, idempotency);
  if (replayed) return replayed;

  const { ci, caCode, sign } = await identify(call, await openForMember(call, account.id, upload));
  if (ci !== account.identity?.ci) throw new AppError('certificate_not_yours', { field: 'file' });

  const createdAt = context.clock.now();
  const drafts = await draftsFor(call, request, createdAt);
  const [nonce, consentNonce] = [newNonce(), newNonce()];
  const { hostname } = new URL(context.read(operatorSettings).PUBLIC_URL);
  const signature = await sign(personInfoRequest(nonce, hostname));
  const consents = await Promise.all(
    drafts.map(async ({ org, ...draft }) => ({
      ...draft,
      signature: await sign(org ? consentWithNonce(draft.document, consentNonce) : draft.document),
    })),
  );
  const approval: StoredApproval = {
    id: newId(),
    status: 'approved',
    createdAt,
    request,
    signing: { method: 'file', caCode, nonce, signature, consentNonce },
    consents,
    spentTargets: [],
    endings: {},
  };
  return call.transaction(async (tx) => {
    const member = await lockAccount(context, tx, account.id);
    if (!member) throw new AppError('unauthenticated');
    requireApprover(member, request);
    const earlier = await earlierApproval(tx, idempotency);
    if (earlier) return earlier;

    await saveApproval(tx, member, approval);
    await proceedIfApproved(context, tx, member, approval);
    const reply = toApproval(approval, createdAt, call.language);
    if (idempotency) await keepReply(tx, idempotency, reply, createdAt);
    return reply;
  });
}

export function presentCertificate(
  call: PublicCall,
  { file, keyFile, password, ...request }: CertificateInput,
): Promise<Approval | Session> {
  const upload = { file, keyFile, password };
  return request.purpose === 'sign_in'
    ? signInByFile(call, upload, request.deviceToken)
    : approveByFile(call, request, upload);
}
