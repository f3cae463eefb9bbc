import { joinPeriods } from '@csf/contract/ledger/periods';
import { marksFor, purchaseWindow, type RefundMark } from '@csf/contract/ledger/refunds';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import type { StoredHolding } from '../sources/repository';
import { mergedDays } from './merged';

/** Settles the refunds whose purchase only another of the account's sources shows. */
export async function findLateRefunds(
  db: Db,
  member: Account,
  group: readonly StoredHolding[],
): Promise<RefundMark[]> {
  if (group.length < 2) return [];
  const refundDays = group.flatMap(({ openRefundDays = [] }) => openRefundDays);
  const unmarked = group.map((holding) => ({ ...holding, account: null }));
  const marks: RefundMark[] = [];
  for (const period of joinPeriods(refundDays.map(purchaseWindow))) {
    const days = await mergedDays(db, member, unmarked, period);
    marks.push(...marksFor([...days.values()].flat()));
  }
  return marks;
}
