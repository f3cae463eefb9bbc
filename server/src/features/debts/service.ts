import { keepReport } from '@csf/contract/debts/keep';
import type { LoanReport } from '@csf/contract/debts/report';
import type { Loan } from '@csf/contract/loans/schemas';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import { readSummary, refreshSummary } from '../../platform/summaries';
import { deleteReport, loadReports, saveReport } from './repository';
import { debtsSummary } from './summary';

export { loadReports as loadLoanReports } from './repository';
export { debtsOf, debtsSummary } from './summary';

export async function findLoan(
  context: Context,
  db: Db,
  member: Account,
  id: string,
): Promise<Loan | undefined> {
  const debts = await readSummary(context, db, member, debtsSummary);
  return debts?.loans.find((loan) => loan.id === id);
}

/** Replaces what the source said before. Call it with the member locked. */
export async function reportLoans(
  context: Context,
  tx: Db,
  member: Account,
  report: LoanReport,
): Promise<void> {
  await saveReport(tx, member, keepReport(await loadReports(tx, member), report));
  await refreshSummary(context, tx, member, debtsSummary);
}

/** Leaves what the other sources said. Call it with the member locked. */
export async function forgetLoans(
  context: Context,
  tx: Db,
  member: Account,
  sourceId: string,
): Promise<void> {
  if (await deleteReport(tx, member, sourceId)) {
    await refreshSummary(context, tx, member, debtsSummary);
  }
}
