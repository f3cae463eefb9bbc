import { merchantKey } from '@csf/contract/cards/categorise';
import { MAX_CATEGORY_EDITS, withEdit } from '@csf/contract/transactions/category-edits';
import type { CategoryChange } from '@csf/contract/transactions/schemas';
import type { Db } from '../../../platform/db/database';
import { AppError } from '../../../platform/errors';
import type { Account } from '../../../platform/members/member';
import type { Ledger } from '../books';
import { findLine } from '../days/lines';
import { dropDigestsOf, dropEveryDigest } from '../months/repository';
import { loadEdits, saveEdits } from './repository';

/** Call it with the member locked. */
export async function editCategory(
  tx: Db,
  member: Account,
  ledger: Ledger,
  lineId: string,
  change: CategoryChange,
): Promise<void> {
  const edits = await loadEdits(tx, member);
  const { line, day } = await findLine(tx, member, ledger, lineId, edits);
  if (line.role !== 'purchase') throw new AppError('not_a_purchase');
  const isForMerchant = change.scope === 'merchant';
  if (isForMerchant && change.category && !merchantKey(line.entry.memo ?? ''))
    throw new AppError('merchant_unknown', { field: 'scope' });

  const changed = withEdit(edits, { line, day, present: line.edit }, change);
  if (changed.length > MAX_CATEGORY_EDITS)
    throw new AppError('category_edit_limit', { limit: MAX_CATEGORY_EDITS });
  await saveEdits(tx, member, changed);
  if (isForMerchant || line.edit?.scope === 'merchant') await dropEveryDigest(tx, member.id);
  else await dropDigestsOf(tx, [{ memberId: member.id, day: line.entry.day }]);
}
