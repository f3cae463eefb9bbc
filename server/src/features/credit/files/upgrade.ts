import type { Snapshot } from '@csf/contract/credit/schemas';
import { bureauLoan } from '@csf/contract/loans/schemas';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { takeFormat1Summary } from '../../../platform/members/format';
import type { Account } from '../../../platform/members/member';
import type { CreditFile } from './file';
import { asLatest, keepReadFile } from './keep';

interface Format1File extends Omit<CreditFile, 'latest'> {
  latest: (Snapshot & { change: number | null }) | null;
}

/** Format 1 kept the bureau's file in its summary and nowhere else. */
export async function moveFileOutOfSummary(
  context: Context,
  tx: Db,
  member: Account,
): Promise<void> {
  const old = await takeFormat1Summary<Format1File>(tx, member, 'credit');
  const checkedAt = old?.latest?.fetchedAt ?? old?.unscored?.checkedAt;
  if (!old || !checkedAt) return;
  await keepReadFile(context, tx, member, {
    ...old,
    bureau: old.latest?.bureau ?? context.settings.BUREAU,
    checkedAt,
    latest: old.latest && asLatest(old.latest, old.latest.change),
    loans: old.loans.map((loan) => bureauLoan.parse(loan)),
  });
}
