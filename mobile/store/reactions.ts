import { isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';
import { configApi } from '@/services/api/config';
import { homeApi } from '@/services/api/home';
import { membersApi } from '@/services/api/members';
import { isFailure } from '@/services/http/failure';
import { preferencesChanged } from './device';
import { endSession } from './session-thunks';
import type { AppDispatch, RootState } from './store';

/** Acts on what any reply says about the session, whichever screen asked. */
export const reactions: Middleware<object, RootState, AppDispatch> =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const result = next(action);
    if (
      configApi.endpoints.config.matchFulfilled(action) ||
      homeApi.endpoints.home.matchFulfilled(action)
    ) {
      const { demoData, providers, hasAgents, hasProducts } = action.payload;
      const said = { demoData, offering: { providers, hasAgents, hasProducts } };
      // Home is polled, and most screens draw again when this changes.
      const { preferences } = getState().device;
      if (JSON.stringify({ ...preferences, ...said }) !== JSON.stringify(preferences))
        dispatch(preferencesChanged(said));
    }
    if (isRejectedWithValue(action) && isFailure(action.payload) && getState().session.user) {
      const { code } = action.payload;
      if (code === 'unauthenticated') void dispatch(endSession());
      // A consent was withdrawn on another device.
      if (code === 'consent_required') {
        const options = { subscribe: false, forceRefetch: true };
        void dispatch(membersApi.endpoints.me.initiate(undefined, options));
      }
    }
    return result;
  };
