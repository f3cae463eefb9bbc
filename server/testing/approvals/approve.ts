import { approval, type ApprovalRequestInput } from '@csf/contract/approvals/schemas';
import type { TestMember, TestSystem } from '../client';

export interface TestCertificate {
  file: string;
  /** The same certificate as two files. */
  signCert: string;
  signPri: string;
  password: string;
  serialNumber: string;
}

/** Asks, approves in the sandbox's certificate app, and returns the approval's id. */
export async function approve(
  system: TestSystem,
  member: TestMember,
  request: ApprovalRequestInput,
): Promise<string> {
  const { id } = await member.call('POST /approvals', { body: request });
  await system.control('POST /approve', { phone: member.person.phone });
  await member.call('GET /approvals/:id', { params: { id } });
  return id;
}

export function issueCertificate(
  system: TestSystem,
  phone: string,
  kind: 'valid' | 'expired' | 'revoked' | 'someone_else' = 'valid',
): Promise<TestCertificate> {
  return system.control('POST /certificates', { phone, kind });
}

/** The same with a newly issued certificate file. */
export async function approveByFile(
  system: TestSystem,
  member: TestMember,
  request: ApprovalRequestInput,
): Promise<string> {
  const { file, password } = await issueCertificate(system, member.person.phone);
  const reply = await member.call('POST /auth/cert', { body: { ...request, file, password } });
  return approval.parse(reply).id;
}
