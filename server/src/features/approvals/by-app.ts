import type { Approval, ApprovalRequest } from '@csf/contract/approvals/schemas';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { newId } from '../../platform/db/ids';
import { AppError } from '../../platform/errors';
import type { MemberCall, ReadCall } from '../../platform/http/call';
import { identityOf } from '../../platform/members/member';
import { providerAddress } from '../../platform/provider-settings';
import { authoritySettings } from '../../providers/identity/authority-token';
import { requestSignatures, withdrawRequest } from '../../providers/identity/certificate-app';
import { authorityCodeAt } from '../../providers/mydata/portal/directory';
import { refusalOf } from '../../providers/mydata/refusals';
import { newConsentId, NO_ORG } from '../../providers/mydata/wire/transaction-ids';
import { refreshApproval, WATCH_SECONDS, watchJob } from './answer';
import { draftsFor, REQUEST_TITLES, requireConsentFor } from './drafts';
import { countPending, readApproval, saveApproval, type StoredApproval } from './repository';
import { approvalSettings } from './settings';
import { toApproval, WAIT_MS } from './status';

/** Only a bank needs to know which authority signed. */
async function authorityCode(context: Context, { purpose }: ApprovalRequest): Promise<string> {
  const given = context.read(authoritySettings).IDENTITY_CA_CODE;
  if (given !== undefined || purpose !== 'link') return given ?? NO_ORG;
  const { baseUrl } = providerAddress(context, 'identity');
  return authorityCodeAt(context, baseUrl).catch((error: unknown) => {
    throw refusalOf(context, error);
  });
}

export async function askForApproval(
  call: MemberCall<Approval>,
  request: ApprovalRequest,
): Promise<Approval> {
  const { context, member } = call;
  requireConsentFor(member, request.purpose);
  const createdAt = context.clock.now();
  const limit = context.read(approvalSettings).PENDING_APPROVALS_PER_MEMBER;
  if ((await countPending(context.db, member, later(createdAt, -WAIT_MS))) >= limit) {
    throw new AppError('approval_limit', { limit });
  }

  const addressed = await draftsFor(call, request, createdAt);
  const signing = {
    ourCode: context.read(authoritySettings).MYDATA_ORG_CODE,
    caCode: await authorityCode(context, request),
    at: createdAt,
  };
  const drafts = addressed.map(({ org, ...draft }) => ({
    ...draft,
    txId: newConsentId(signing, org),
  }));
  const title = REQUEST_TITLES[request.purpose][call.language];
  const asked = { ci: identityOf(member).ci, title, signing, consents: drafts };
  const approval: StoredApproval = {
    id: newId(),
    status: 'pending',
    createdAt,
    request,
    signing: { method: 'app', ...(await requestSignatures(context, asked, call.signal)) },
    consents: drafts.map((draft) => ({ ...draft, signature: null })),
    spentTargets: [],
    endings: {},
  };
  return call.commit(async (tx, locked) => {
    requireConsentFor(locked, request.purpose);
    await saveApproval(tx, locked, approval);
    if (request.proceed) {
      const address = { memberId: member.id, approvalId: approval.id };
      await context.jobs.enqueue(tx, watchJob, address, { delaySeconds: WATCH_SECONDS });
    }
    return toApproval(approval, context.clock.now(), call.language);
  });
}

export async function showApproval(call: ReadCall, approvalId: string): Promise<Approval> {
  const approval = await refreshApproval(call.context, call.member, approvalId, call.signal);
  return toApproval(approval, call.context.clock.now(), call.language);
}

export async function cancelApproval(
  call: MemberCall<Approval>,
  approvalId: string,
): Promise<Approval> {
  const { context } = call;
  const { status, signing } = await readApproval(context.db, call.member, approvalId);
  const reply = await call.commit(async (tx, member) => {
    const current = await readApproval(tx, member, approvalId);
    const cancelled: StoredApproval = { ...current, status: 'declined', consents: [] };
    await saveApproval(tx, member, cancelled);
    return toApproval(cancelled, context.clock.now(), call.language);
  });
  if (status === 'pending' && signing.method === 'app') {
    // This only tidies the member's phone: a signature made there now is never fetched.
    await withdrawRequest(context, signing, call.signal).catch((error: unknown) =>
      context.log.warn({ error }, 'approval not withdrawn from the certificate app'),
    );
  }
  return reply;
}
