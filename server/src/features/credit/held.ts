// The loans and cards in a member's name, from every source, with those that they dispute marked.
import type { ListedCard } from '@csf/contract/cards/held-card';
import { cardsAtBureaus, mergeCards } from '@csf/contract/cards/merge';
import { withDisputes } from '@csf/contract/credit/disputes';
import { withComingDueDate } from '@csf/contract/loans/own-word';
import type { Loan } from '@csf/contract/loans/schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import { readSummary, type Summaries } from '../../platform/summaries';
import { debtsOf, debtsSummary } from '../debts/service';
import { assetsOf } from '../ledger/service';
import { loadDisputes } from './disputes/repository';
import { creditFilesOf, disputesOf } from './summary';

export function heldLoansOf({ clock }: Context, summaries: Summaries): Loan[] {
  const today = seoulDay(clock.now());
  const loans = debtsOf(summaries).loans.map((loan) => withComingDueDate(loan, today));
  return withDisputes(loans, disputesOf(summaries));
}

export function heldCardsOf(summaries: Summaries): ListedCard[] {
  const atBureaus = cardsAtBureaus(creditFilesOf(summaries));
  return withDisputes(
    mergeCards(atBureaus, assetsOf(summaries)?.cards ?? []),
    disputesOf(summaries),
  );
}

/** Those that are the member's to pay. */
export async function loadOwnLoans(context: Context, db: Db, member: Account): Promise<Loan[]> {
  const loans = (await readSummary(context, db, member, debtsSummary))?.loans ?? [];
  return withDisputes(loans, await loadDisputes(db, member)).filter(({ dispute }) => !dispute);
}
