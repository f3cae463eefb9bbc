import type { Session } from '@csf/contract/auth/schemas';
import { api } from '@/services/api/api';
import { saveCache } from './cache';
import { memberChanged } from './session';
import type { AppThunk } from './store';

export function startSession({
  user,
  accessToken,
  refreshToken,
}: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokens, vault, onMemberChange }) => {
    await vault.create();
    await tokens.write({ memberId: user.id, accessToken, refreshToken });
    await saveCache(vault, user, {});
    // Whatever was still on its way for the last member may have arrived since they left.
    dispatch(api.util.resetApiState());
    dispatch(memberChanged(user));
    onMemberChange();
  };
}

/** Forgets the member on this device. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokens, vault, onMemberChange }) => {
    await Promise.allSettled([tokens.write(null), vault.wipe()]);
    dispatch(memberChanged(null));
    dispatch(api.util.resetApiState());
    onMemberChange();
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { client, tokens }) => {
    const body = { refreshToken: (await tokens.read())?.refreshToken };
    await dispatch(endSession());
    // Offline the server never hears of it, and the forgotten tokens lapse by themselves.
    await client.call('POST /auth/sign-out', { body }).catch(() => undefined);
  };
}
