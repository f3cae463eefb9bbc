import type { Middleware } from '@reduxjs/toolkit';
import { api } from '@/services/api/api';
import { recordsErased } from '@/services/api/base-query';
import { homeApi } from '@/services/api/home';
import { isTransient } from './cache';
import type { AppDispatch, RootState } from './store';

/**
 * RTK Query drops an outdated reply that no screen is showing. Offline it is all that there is, and
 * a screen asks again as it opens, so it stays, unless it may hold something erased since.
 */
export const keepLastReplies: Middleware<object, RootState, AppDispatch> = ({
  dispatch,
  getState,
}) => {
  let erasedAt = 0;
  return (next) => (action) => {
    if (recordsErased.match(action)) erasedAt = Date.now();
    if (!api.internalActions.removeQueryResult.match(action)) return next(action);
    const { queries, provided } = getState().api;
    const key = action.payload.queryCacheKey;
    const repliedAt = queries[key]?.fulfilledTimeStamp ?? 0;
    if (repliedAt <= erasedAt || isTransient(provided.keys[key])) return next(action);
    // Home alone trusts a reply of the last few seconds, so it is asked for now.
    if (queries[key]?.endpointName === 'home')
      dispatch(homeApi.util.prefetch('home', undefined, { force: true }));
    return action;
  };
};
