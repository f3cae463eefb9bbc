import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import { defineSummary, refreshSummary, type Summaries } from '../../platform/summaries';
import { loadBorrower, saveBorrower } from './repository';
import type { Borrower } from './tables';

const UNKNOWN: Borrower = { profile: { income: null, employment: null, housing: null }, loans: {} };

export const borrowerSummary = defineSummary<Borrower>({
  name: 'borrower',
  version: 1,
  build: (_context, db, member) => loadBorrower(db, member),
});

export function borrowerOf(summaries: Summaries): Borrower {
  return summaries.get(borrowerSummary) ?? UNKNOWN;
}

/** Call it with the member locked. */
export async function changeBorrower(
  context: Context,
  tx: Db,
  member: Account,
  change: (borrower: Borrower) => void,
): Promise<Borrower> {
  const borrower = (await loadBorrower(tx, member)) ?? structuredClone(UNKNOWN);
  change(borrower);
  await saveBorrower(tx, member, borrower);
  await refreshSummary(context, tx, member, borrowerSummary);
  return borrower;
}
