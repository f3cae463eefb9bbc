import type { KeptReport } from '@csf/contract/debts/report';
import { LOST } from '@csf/contract/freshness/combine';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import { loanReports } from './tables';

/** It closes no loan, and leaves the total marked as short. */
function damaged(sourceId: string): KeptReport {
  return { sourceId, kind: 'file', loans: [], wholeListAt: null, gaps: [LOST] };
}

export async function loadReports(db: Db, member: Account): Promise<KeptReport[]> {
  const rows = await db.select().from(loanReports).where(eq(loanReports.memberId, member.id));
  return rows.map(
    ({ sealed, sourceId }) =>
      member.vault.openIfIntact(sealed, loanReports, sourceId) ?? damaged(sourceId),
  );
}

export async function saveReport(tx: Db, member: Account, report: KeptReport): Promise<void> {
  const { sourceId } = report;
  const sealed = member.vault.seal(report, loanReports, sourceId);
  await tx
    .insert(loanReports)
    .values({ memberId: member.id, sourceId, sealed })
    .onConflictDoUpdate({ target: [loanReports.memberId, loanReports.sourceId], set: { sealed } });
}

/** Whether there was one. */
export async function deleteReport(tx: Db, member: Account, sourceId: string): Promise<boolean> {
  const deleted = await tx
    .delete(loanReports)
    .where(and(eq(loanReports.memberId, member.id), eq(loanReports.sourceId, sourceId)))
    .returning({ sourceId: loanReports.sourceId });
  return deleted.length > 0;
}
