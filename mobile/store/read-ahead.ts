import { openingMonth } from '@csf/contract/cards/known';
import { accountsApi } from '@/services/api/accounts';
import { cardsApi } from '@/services/api/cards';
import { creditApi } from '@/services/api/credit';
import { loansApi } from '@/services/api/loans';
import { planApi } from '@/services/api/plan';
import { upcomingApi } from '@/services/api/upcoming';
import type { AppDispatch } from './store';

/**
 * Puts the main screens on the device, each read with the arguments that it opens with. Unless
 * forced, only what is missing is read.
 */
export function readAhead(dispatch: AppDispatch, forceRefetch: boolean): void {
  const options = { subscribe: false, forceRefetch };
  void dispatch(planApi.endpoints.plan.initiate(undefined, options));
  void dispatch(creditApi.endpoints.credit.initiate(undefined, options));
  void dispatch(creditApi.endpoints.snapshots.initiate(undefined, options));
  void dispatch(accountsApi.endpoints.holdings.initiate(undefined, options));
  void dispatch(loansApi.endpoints.loans.initiate(undefined, options));
  void dispatch(upcomingApi.endpoints.upcoming.initiate(undefined, options));
  void dispatch(cardsApi.endpoints.cards.initiate({ query: {} }, options)).then(({ data }) => {
    const opening = { query: { month: data && openingMonth(data) } };
    if (opening.query.month) void dispatch(cardsApi.endpoints.cards.initiate(opening, options));
    void dispatch(cardsApi.endpoints.cardTransactions.initiate(opening, options));
  });
}
