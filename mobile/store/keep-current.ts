import { homeApi } from '@/services/api/home';
import { planApi } from '@/services/api/plan';
import { selectIsOnline } from './device';
import { refreshOldLinks } from './link-refresh';
import { readAhead } from './read-ahead';
import { selectStage } from './session';
import type { AppStore } from './store';

/** Lets Home draw first, and makes one reading of a burst of changes. */
const PAUSE_MS = 500;

const selectHome = homeApi.endpoints.home.select();

/** Subscribes to Home as a screen would, so that it is read again whenever it is outdated, open or not. */
function holdHome({ dispatch, getState, subscribe }: AppStore): void {
  let heldFor: string | undefined;
  let hold: { unsubscribe: () => void } | undefined;
  function follow(): void {
    const state = getState();
    const memberId = selectStage(state) === 'member' ? state.session.user?.id : undefined;
    if (memberId === heldFor) return;
    heldFor = memberId;
    hold?.unsubscribe();
    hold = memberId ? dispatch(homeApi.endpoints.home.initiate()) : undefined;
  }
  subscribe(follow);
  follow();
}

/**
 * Home is the app's pulse. Its first reply after an opening or a return starts a sync of old links,
 * and a reply that has changed has the other main screens read again, for use offline.
 */
export function keepCurrent(store: AppStore): void {
  const { dispatch, getState, subscribe } = store;
  let { data: readFor, fulfilledTimeStamp: repliedAt } = selectHome(getState());
  let wasAway = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function catchUp(): void {
    const { data: home } = selectHome(getState());
    if (!home) return;
    if (wasAway) dispatch(refreshOldLinks(home.assets?.lastSyncAt));
    wasAway = false;
    // RTK Query keeps the same object for a reply that has not changed. A sync ends in a new one.
    const isOutdated = home !== readFor && !getState().linkRefresh.isRunning;
    if (isOutdated) readFor = home;
    if (home.nextStep?.awaitsPoints)
      dispatch(planApi.util.prefetch('plan', undefined, { force: true }));
    readAhead(dispatch, isOutdated);
  }

  subscribe(() => {
    const state = getState();
    wasAway ||= !state.api.config.focused || !selectIsOnline(state) || !state.session.user;
    const { fulfilledTimeStamp } = selectHome(state);
    if (fulfilledTimeStamp === repliedAt) return;
    repliedAt = fulfilledTimeStamp;
    clearTimeout(timer);
    timer = setTimeout(catchUp, PAUSE_MS);
  });
  holdHome(store);
}
