import type { Middleware } from '@reduxjs/toolkit';
import { api } from '@/services/api/api';
import { recordsErased } from '@/services/api/base-query';
import { isTransient } from './cache';
import type { RootState } from './store';

/**
 * RTK Query drops an outdated reply that no screen is showing. Offline it is all that there is, and
 * a screen asks again as it opens, so it stays, unless it may hold something erased since.
 */
export const keepLastReplies: Middleware<object, RootState> = ({ getState }) => {
  let erasedAt = 0;
  return (next) => (action) => {
    if (recordsErased.match(action)) erasedAt = Date.now();
    if (!api.internalActions.removeQueryResult.match(action)) return next(action);
    const { queries, provided } = getState().api;
    const key = action.payload.queryCacheKey;
    const { startedTimeStamp = 0, fulfilledTimeStamp = 0 } = queries[key] ?? {};
    // The start is that of the last try, which may have failed and left an older reply.
    const askedAt = Math.min(startedTimeStamp, fulfilledTimeStamp);
    return askedAt <= erasedAt || isTransient(provided.keys[key]) ? next(action) : action;
  };
};
