import type { Approval } from '@csf/contract/approvals/schemas';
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
    ...changes,
  };
}

/** The member approves in the certificate app before the first poll. */
export function approvesInApp(client: FakeClient): FakeClient {
  return client
    .reply('POST /approvals', anApproval())
    .reply('GET /approvals/:id', anApproval({ status: 'approved' }));
}
