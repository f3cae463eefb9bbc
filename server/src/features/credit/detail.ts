import { mergeCards } from '@csf/contract/cards/merge';
import type { CreditDetail } from '@csf/contract/credit/schemas';
import { withComingDueDate } from '@csf/contract/loans/own-word';
import { seoulDay } from '@csf/contract/time/seoul';
import type { ReadCall } from '../../platform/http/call';
import { debtsOf } from '../debts/service';
import { assetsOf } from '../ledger/service';
import { loadOwnScores } from './own-scores/repository';
import { listSnapshots } from './snapshots/repository';
import { creditFileOf, standingOf } from './summary';

export async function creditDetail(call: ReadCall): Promise<CreditDetail> {
  const { context, member } = call;
  const summaries = await call.summaries();
  const { reasons, cards, latest, unscored } = creditFileOf(summaries);
  const asOf = latest?.fetchedAt ?? unscored?.checkedAt ?? null;
  const today = seoulDay(context.clock.now());
  return {
    ...standingOf(summaries),
    snapshots: (await listSnapshots(context, member, {})).items,
    ownScores: await loadOwnScores(context.db, member),
    reasons,
    loans: debtsOf(summaries).loans.map((loan) => withComingDueDate(loan, today)),
    cards: mergeCards({ cards, asOf }, assetsOf(summaries)?.cards ?? []),
  };
}
