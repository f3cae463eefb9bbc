import type { Credentials, NewLink } from '@csf/contract/links/schemas';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import { AppError } from '../../../platform/errors';
import { identityOf } from '../../../platform/members/member';
import type { Errand } from '../../../platform/proceeding';
import type { Org } from '../../../providers/mydata/types';
import { readLinkApproval, spendLinkApproval } from '../../approvals/service';
import { callbackOf } from './callback';
import type { Attempt } from './connection';
import { isStateValid } from './state';

interface Proofs {
  attempts: Attempt[];
  /** Uses the proof up, in the transaction that saves the link. Until then it can be tried again. */
  spend(tx: Db): Promise<void>;
}

/** A code from a bank's page is good for the one business that its `state` was issued for. */
function fromCredentials(
  { context, member }: Omit<Errand, 'commit'>,
  { code, state, redirectUri }: Credentials,
  orgs: Org[],
): Proofs {
  const now = context.clock.now();
  const org = orgs.find((each) =>
    isStateValid(member, { orgCode: each.code, redirectUri }, state, now),
  );
  if (!org) throw new AppError('link_sign_in_invalid');
  const callback = callbackOf(context, state, redirectUri);
  return {
    attempts: [{ id: newId(), org, proof: { kind: 'code', code, redirectUri: callback } }],
    // The bank itself accepts a code only once.
    spend: () => Promise.resolve(),
  };
}

async function fromApproval(
  { context, member, signal }: Omit<Errand, 'commit'>,
  approvalId: string,
  institutionId: string,
  orgs: Org[],
): Promise<Proofs> {
  const { consents, ...signing } = await readLinkApproval(
    context,
    member,
    approvalId,
    institutionId,
    signal,
  );
  const attempts = orgs.flatMap((org): Attempt[] => {
    const signed = consents.find(({ business }) => business === org.industry);
    if (!signed) return [];
    return [
      {
        id: newId(),
        org,
        proof: { kind: 'signature', ci: identityOf(member).ci, consent: { ...signing, ...signed } },
      },
    ];
  });
  return {
    attempts,
    spend: (tx) => spendLinkApproval(context, tx, member, approvalId, institutionId),
  };
}

export async function prepareAttempts(
  call: Omit<Errand, 'commit'>,
  request: NewLink,
  orgs: Org[],
): Promise<Proofs> {
  if (request.credentials) return fromCredentials(call, request.credentials, orgs);
  if (request.approvalId)
    return fromApproval(call, request.approvalId, request.institutionId, orgs);
  throw new AppError('link_proof_required');
}
