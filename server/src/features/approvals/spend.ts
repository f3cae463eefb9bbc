import { hash } from 'node:crypto';
import { RECORDS_TARGET } from '@csf/contract/approvals/limits';
import type { ApprovalMethod, ApprovalPurpose } from '@csf/contract/approvals/schemas';
import type { BureauName } from '@csf/contract/credit/schemas';
import type { Industry } from '@csf/contract/links/schemas';
import { disclosuresOf } from '@csf/contract/raise/disclosure';
import { inItemOrder, type RaiseItem } from '@csf/contract/raise/items';
import type { ItemDisclosure } from '@csf/contract/raise/schemas';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { AppError, found } from '../../platform/errors';
import type { Account } from '../../platform/members/member';
import { refreshApproval } from './answer';
import { keepConsents, readApproval, saveApproval, type StoredApproval } from './repository';
import { recipientsOf, recordsValidUntil } from './records-document';
import { statusAt } from './status';

interface SignedConsent {
  /** Null for a raise or a renewal. */
  business: Industry | null;
  document: string;
  /** CMS SignedData in base64url: over the document's SHA-256 by an app, or over its text by a file. */
  signature: string;
  /** What a certificate app's authority knows it by. */
  txId: string | null;
}

export interface SignedLinkConsent {
  method: ApprovalMethod;
  caCode: string;
  /** An app's only. */
  certTxId: string | null;
  /** A file's only. */
  signedPersonInfo: string | null;
  ucpidNonce: string | null;
  consentNonce: string | null;
  /** One for each of the institution's businesses. */
  consents: SignedConsent[];
}

export interface RecordsApproval {
  approvalId: string;
  method: ApprovalMethod;
  bureaus: BureauName[];
  /** The document and its signature, as the record holders take them. */
  evidence: string;
  disclosures: ItemDisclosure[];
  at: string;
  validUntil: string;
}

export type RecordsSpending = { approvalId: string } & (
  { purpose: 'raise'; items: readonly RaiseItem[] } | { purpose: 'renewal' }
);

function usableConsents(
  context: Context,
  approval: StoredApproval,
  purpose: ApprovalPurpose,
  target: string,
): SignedConsent[] {
  if (approval.request.purpose !== purpose) throw new AppError('approval_mismatch');
  if (approval.spentTargets.includes(target)) throw new AppError('approval_spent');
  const status = statusAt(approval, context.clock.now());
  if (status !== 'approved') throw new AppError(`approval_${status}`);
  const consents = approval.consents
    .filter((consent) => consent.target === target)
    .flatMap(({ business, document, signature, txId = null }) =>
      signature === null ? [] : { business, document, signature, txId },
    );
  if (consents.length === 0) throw new AppError('approval_mismatch');
  return consents;
}

async function spend(
  context: Context,
  tx: Db,
  member: Account,
  approval: StoredApproval,
  { purpose, target }: { purpose: ApprovalPurpose; target: string },
): Promise<SignedConsent[]> {
  const signed = usableConsents(context, approval, purpose, target);
  await saveApproval(tx, member, {
    ...approval,
    consents: approval.consents.filter((consent) => consent.target !== target),
    spentTargets: [...approval.spentTargets, target],
  });
  const kept = signed.map(({ document, signature }) => ({
    target,
    document,
    method: approval.signing.method,
    signatureHash: hash('sha256', signature),
  }));
  await keepConsents(tx, member, { approvalId: approval.id, spentAt: context.clock.now() }, kept);
  return signed;
}

/** Call it with the member locked, and `refreshApproval` before that. A rollback unspends it. */
export async function spendRecordsApproval(
  context: Context,
  tx: Db,
  member: Account,
  spending: RecordsSpending,
): Promise<RecordsApproval> {
  const approval = await readApproval(tx, member, spending.approvalId);
  const { request, createdAt } = approval;
  if (request.purpose === 'link') throw new AppError('approval_mismatch');
  if (spending.purpose === 'raise' && inItemOrder(spending.items).join() !== request.items.join()) {
    throw new AppError('approval_mismatch');
  }
  const use = { purpose: spending.purpose, target: RECORDS_TARGET };
  const { document, signature } = found((await spend(context, tx, member, approval, use)).at(0));
  return {
    approvalId: approval.id,
    method: approval.signing.method,
    bureaus: recipientsOf(document),
    evidence: JSON.stringify({ document, signature }),
    disclosures: disclosuresOf(request.items),
    at: createdAt.toISOString(),
    validUntil: recordsValidUntil(request.purpose, createdAt).toISOString(),
  };
}

/** The signatures for one institution. It spends nothing, so a link that fails can try again. */
export async function readLinkApproval(
  context: Context,
  member: Account,
  approvalId: string,
  institutionId: string,
  signal?: AbortSignal,
): Promise<SignedLinkConsent> {
  const approval = await refreshApproval(context, member, approvalId, signal);
  const { signing } = approval;
  const byFile = signing.method === 'file' ? signing : undefined;
  return {
    method: signing.method,
    caCode: signing.caCode,
    certTxId: signing.method === 'app' ? signing.certTxId : null,
    signedPersonInfo: byFile?.signature ?? null,
    ucpidNonce: byFile?.nonce ?? null,
    consentNonce: byFile?.consentNonce ?? null,
    consents: usableConsents(context, approval, 'link', institutionId),
  };
}

/** Call it with the member locked, in the transaction that stores the link. */
export async function spendLinkApproval(
  context: Context,
  tx: Db,
  member: Account,
  approvalId: string,
  institutionId: string,
): Promise<void> {
  const approval = await readApproval(tx, member, approvalId);
  await spend(context, tx, member, approval, { purpose: 'link', target: institutionId });
}
