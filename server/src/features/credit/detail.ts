import type { CreditDetail } from '@csf/contract/credit/schemas';
import type { ReadCall } from '../../platform/http/call';
import { cardsOf, loansOf } from '../loans/service';
import { creditFileOf } from './file';
import { listSnapshots } from './repository';

export async function creditDetail(call: ReadCall): Promise<CreditDetail> {
  const summaries = await call.summaries();
  const { items: snapshots } = await listSnapshots(call.context, call.member, {});
  return {
    ...creditFileOf(summaries),
    snapshots,
    loans: loansOf(summaries),
    cards: cardsOf(summaries),
  };
}
