import { RECORDS_TARGET } from '@csf/contract/approvals/limits';
import type {
  Approval,
  ApprovalOutcome,
  ApprovalRequestInput,
} from '@csf/contract/approvals/schemas';
import { toFailure } from '@/services/http/failure';
import type { FakeClient } from './fake-client';

export const APPROVAL_ID = '00000000-0000-4000-8000-00000000a001';

export function anApproval(changes: Partial<Approval> = {}): Approval {
  return {
    id: APPROVAL_ID,
    status: 'pending',
    purpose: 'raise',
    method: 'app',
    expiresAt: '2027-01-06T03:05:00.000Z',
    secondsLeft: 300,
    appUrl: null,
    appLinks: null,
    outcomes: [],
    ...changes,
  };
}

async function spend(
  client: FakeClient,
  request: ApprovalRequestInput,
  target: string,
): Promise<string | null> {
  const approvalId = APPROVAL_ID;
  if (request.purpose === 'link')
    return (await client.call('POST /links', { body: { institutionId: target, approvalId } })).id;
  if (request.purpose === 'raise')
    return (await client.call('POST /raise', { body: { items: request.items, approvalId } })).id;
  await client.call('PUT /raise/renewal', { body: { approvalId } });
  return null;
}

/** The member approves before the first poll. The server goes ahead, as the fake's spending route says. */
export function approvesInApp(client: FakeClient): FakeClient {
  const outcomes = new Map<string, ApprovalOutcome>();

  function goAhead(request: ApprovalRequestInput, target: string): void {
    const working = { target, status: 'working', id: null, error: null } as const;
    outcomes.set(target, working);
    spend(client, request, target).then(
      (id) => outcomes.set(target, { ...working, status: 'done', id }),
      (error: unknown) =>
        outcomes.set(target, { ...working, status: 'failed', error: toFailure(error, 'en') }),
    );
  }

  return client
    .handle('POST /approvals', ({ body }) => {
      const targets = body.purpose === 'link' ? body.institutionIds : [RECORDS_TARGET];
      outcomes.clear();
      if (body.proceed) for (const target of targets) goAhead(body, target);
      return anApproval();
    })
    .handle('GET /approvals/:id', () =>
      anApproval({ status: 'approved', outcomes: [...outcomes.values()] }),
    );
}
