import type { Account as LinkedAccount } from '@csf/contract/accounts/schemas';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { loadCursors } from '../history/repository';
import { isSyncing, loadLink, loadLinks } from '../repository';
import { writeAssetsSummary } from '../summary';
import { asAccount } from './present';
import { loadHoldings, setExcluded } from './repository';

export async function readAccounts(
  db: Db,
  member: Account,
  only: { linkId?: string | undefined; id?: string },
): Promise<LinkedAccount[]> {
  // Links first, so that once one says its sync is over, its cursors are final.
  const syncing = (await loadLinks(db, member)).filter(isSyncing).map(({ id }) => id);
  const holdings = await loadHoldings(db, member, only);
  const cursors = await loadCursors(db, member, only.linkId);
  return holdings.flatMap((holding) =>
    asAccount(holding, cursors, syncing.includes(holding.linkId)),
  );
}

export async function excludeFromTotals(
  tx: Db,
  member: Account,
  account: LinkedAccount,
  excluded: boolean,
): Promise<void> {
  await setExcluded(tx, account.id, excluded);
  await writeAssetsSummary(tx, member);
}

export async function mayShowMemos(
  db: Db,
  member: Account,
  { linkId }: LinkedAccount,
): Promise<boolean> {
  return (await loadLink(db, member, linkId))?.consent.memos ?? false;
}
