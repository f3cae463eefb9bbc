import type { ApprovalStatus } from '@csf/contract/approvals/schemas';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/db/ids';
import { found } from '../../platform/errors';
import type { Account } from '../../platform/members/member';
import {
  type ApprovalContents,
  approvals,
  certificateSignIns,
  type KeptConsent,
  signedConsents,
} from './tables';

export interface StoredApproval extends ApprovalContents {
  id: string;
  /** As last written. `statusAt` adds the passing of time. */
  status: ApprovalStatus;
  createdAt: Date;
}

export async function findApproval(
  db: Db,
  member: Account,
  id: string,
): Promise<StoredApproval | undefined> {
  const [row] = await db
    .select()
    .from(approvals)
    .where(and(eq(approvals.id, id), eq(approvals.memberId, member.id)));
  if (!row) return undefined;
  const { status, createdAt, sealed } = row;
  const contents = member.vault.openIfIntact(sealed, approvals, id);
  return contents && { id, status, createdAt, ...contents };
}

/** In a transaction, call it with the member locked. Someone else's approval is not found. */
export async function readApproval(db: Db, member: Account, id: string): Promise<StoredApproval> {
  return found(await findApproval(db, member, id));
}

export async function saveApproval(
  tx: Db,
  member: Account,
  { id, status, createdAt, ...contents }: StoredApproval,
): Promise<void> {
  const changes = { status, sealed: member.vault.seal(contents, approvals, id) };
  await tx
    .insert(approvals)
    .values({ id, memberId: member.id, createdAt, ...changes })
    .onConflictDoUpdate({ target: approvals.id, set: changes });
}

export async function countPending(db: Db, member: Account, askedAfter: Date): Promise<number> {
  const isWaiting = and(eq(approvals.status, 'pending'), gt(approvals.createdAt, askedAfter));
  return db.$count(approvals, and(eq(approvals.memberId, member.id), isWaiting));
}

export async function declineAll(tx: Db, member: Account): Promise<void> {
  await tx.update(approvals).set({ status: 'declined' }).where(eq(approvals.memberId, member.id));
}

export async function deleteApprovalsUpTo(db: Db, createdAt: Date): Promise<void> {
  await db.delete(approvals).where(lte(approvals.createdAt, createdAt));
}

export async function keepConsents(
  tx: Db,
  member: Account,
  spending: { approvalId: string; spentAt: Date },
  consents: KeptConsent[],
): Promise<void> {
  const rows = consents.map((consent) => {
    const id = newId();
    const sealed = member.vault.seal(consent, signedConsents, id);
    return { id, memberId: member.id, sealed, ...spending };
  });
  await tx.insert(signedConsents).values(rows);
}

export async function hasOptedIn(db: Db, member: Account): Promise<boolean> {
  return (await db.$count(certificateSignIns, eq(certificateSignIns.memberId, member.id))) > 0;
}

export async function optIn(tx: Db, member: Account, enabledAt: Date): Promise<void> {
  await tx
    .insert(certificateSignIns)
    .values({ memberId: member.id, enabledAt })
    .onConflictDoNothing();
}

export async function optOut(tx: Db, member: Account): Promise<void> {
  await tx.delete(certificateSignIns).where(eq(certificateSignIns.memberId, member.id));
}

/** Oldest first, and without the signatures' hashes. */
export async function loadSignedConsents(
  db: Db,
  member: Account,
): Promise<(Omit<KeptConsent, 'signatureHash'> & { spentAt: Date })[]> {
  const rows = await db
    .select()
    .from(signedConsents)
    .where(eq(signedConsents.memberId, member.id))
    .orderBy(signedConsents.id);
  return rows.flatMap(({ id, sealed, spentAt }) => {
    const kept = member.vault.openIfIntact(sealed, signedConsents, id);
    return kept
      ? { target: kept.target, document: kept.document, method: kept.method, spentAt }
      : [];
  });
}
