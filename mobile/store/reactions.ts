import { SESSION_ENDS } from '@csf/contract/auth/session-end';
import { isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';
import { configApi } from '@/services/api/config';
import { homeApi } from '@/services/api/home';
import { membersApi } from '@/services/api/members';
import { settingsApi } from '@/services/api/settings';
import { isFailure } from '@/services/http/failure';
import { preferencesChanged } from './device';
import { signOutExplained } from './session';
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
    const { user, note } = getState().session;
    if (isRejectedWithValue(action) && isFailure(action.payload) && user) {
      const { code, reason: given } = action.payload;
      if (code === 'unauthenticated') {
        const unsaid = user.verifiedAt ? 'idle' : 'unverified';
        const reason = SESSION_ENDS.find((end) => end === given) ?? unsaid;
        const wasDeleting = settingsApi.endpoints.deleteAccount.matchRejected(action);
        // Other calls may be refused in the same moment.
        if (!note?.wasDeleting) dispatch(signOutExplained({ reason, wasDeleting }));
        void dispatch(endSession());
      }
      // A consent was withdrawn on another device.
      if (code === 'consent_required') {
        const options = { subscribe: false, forceRefetch: true };
        void dispatch(membersApi.endpoints.me.initiate(undefined, options));
      }
    }
    return result;
  };
