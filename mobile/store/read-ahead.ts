import { openingMonth } from '@csf/contract/cards/known';
import type { Home } from '@csf/contract/home/schemas';
import { accountsApi } from '@/services/api/accounts';
import { cardsApi } from '@/services/api/cards';
import { creditApi } from '@/services/api/credit';
import { homeApi } from '@/services/api/home';
import { loansApi } from '@/services/api/loans';
import { planApi } from '@/services/api/plan';
import { upcomingApi } from '@/services/api/upcoming';
import { selectStage } from './session';
import type { AppDispatch, AppStore } from './store';

/** Lets Home draw first, and makes one reading of a burst of changes. */
const PAUSE_MS = 500;

const selectHome = homeApi.endpoints.home.select();

/** Each with the arguments that its screen opens with. Unless forced, only what is missing is read. */
function readScreens(dispatch: AppDispatch, forceRefetch: boolean): void {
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

/** Keeps the main screens on the device, opened or not, and as new as Home. */
export function readAhead({ dispatch, getState, subscribe }: AppStore): void {
  let repliedAt = selectHome(getState()).fulfilledTimeStamp;
  let readFor: Home | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function read(): void {
    const { data } = selectHome(getState());
    // RTK Query keeps the same object for a reply that has not changed.
    if (data) readScreens(dispatch, data !== readFor);
    // A deletion drops Home with the rest, and no screen asks for it again unless Home is open.
    else if (selectStage(getState()) === 'member')
      dispatch(homeApi.util.prefetch('home', undefined, {}));
    readFor = data;
  }

  subscribe(() => {
    const { fulfilledTimeStamp } = selectHome(getState());
    if (fulfilledTimeStamp === repliedAt) return;
    repliedAt = fulfilledTimeStamp;
    clearTimeout(timer);
    timer = setTimeout(read, PAUSE_MS);
  });
}
