import type {
  ApprovalMethod,
  ApprovalRequest,
  ApprovalStatus,
} from '@csf/contract/approvals/schemas';
import type { ErrorDetails } from '@csf/contract/error';
import type { ErrorCode } from '@csf/contract/errors';
import type { Industry } from '@csf/contract/links/schemas';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { withUpgrades } from '../../platform/crypto/versions';
import { instant, sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';
import type { SignRequest } from '../../providers/identity/certificate-app';

export interface ConsentDraft {
  /** What it is spent on: an institution's id, or `RECORDS_TARGET`. A bank's two businesses share one. */
  target: string;
  business: Industry | null;
  title: string;
  document: string;
}

/** A UCPID request signed with a certificate file, by which an institution identifies the signer. */
export interface SignerProof {
  /** The one inside that request. */
  nonce: string;
  signature: string;
  /** The one that is signed with each consent. */
  consentNonce: string;
  caCode: string;
}

export type Ending = { id: string | null } | { code: ErrorCode; details: ErrorDetails };

export interface ApprovalContents {
  request: ApprovalRequest;
  signing: ({ method: 'app' } & SignRequest) | ({ method: 'file' } & SignerProof);
  /** Those not spent yet. A signature is null until the member approves. */
  consents: (ConsentDraft & { signature: string | null; txId?: string })[];
  spentTargets: string[];
  /** By target, what came of going ahead with it. */
  endings: Partial<Record<string, Ending>>;
}

interface FirstContents extends Omit<ApprovalContents, 'endings' | 'signing'> {
  signing:
    | ({ method: 'app'; consentCount: number } & Omit<SignRequest, 'appLinks' | 'txIds'>)
    | ({ method: 'file' } & Omit<SignerProof, 'consentNonce'>);
}

function fromFirst({ signing, ...first }: FirstContents): ApprovalContents {
  if (signing.method === 'file') {
    return { ...first, signing: { ...signing, consentNonce: signing.nonce }, endings: {} };
  }
  const { consentCount: length, ...request } = signing;
  const txIds = Array.from({ length }, (_, index) => `${request.signTxId}_${index}`);
  const appLinks = { ios: null, android: null };
  return { ...first, signing: { ...request, txIds, appLinks }, endings: {} };
}

export const approvals = withUpgrades(
  pgTable(
    'approvals',
    {
      id: uuid().primaryKey(),
      memberId: owner(),
      status: text().$type<ApprovalStatus>().notNull(),
      sealed: sealed<ApprovalContents>().notNull(),
      createdAt: instant().notNull(),
    },
    (table) => [
      index('approvals_member').on(table.memberId, table.createdAt),
      index('approvals_age').on(table.createdAt),
    ],
  ),
  [fromFirst],
);

/** It holds the signature's hash only: the signature itself could get a token from a bank. */
export interface KeptConsent {
  target: string;
  document: string;
  method: ApprovalMethod;
  signatureHash: string;
}

/** What a member signed and the service acted on, kept until the member leaves. */
export const signedConsents = pgTable(
  'signed_consents',
  {
    id: uuid().primaryKey(),
    memberId: owner(),
    approvalId: uuid().notNull(),
    sealed: sealed<KeptConsent>().notNull(),
    spentAt: instant().notNull(),
  },
  (table) => [index('signed_consents_member').on(table.memberId)],
);

/** A row means that the member has opted in. */
export const certificateSignIns = pgTable('certificate_sign_ins', {
  memberId: owner().primaryKey(),
  enabledAt: instant().notNull(),
});
