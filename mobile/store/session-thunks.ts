import type { Session } from '@csf/contract/auth/schemas';
import { api } from '@/services/api/api';
import { saveCache } from './cache';
import { inquiryDrafted, keepInquiryDraft, loadInquiryDraft, saveInquiryDraft } from './drafts';
import { memberChanged } from './session';
import type { AppThunk } from './store';

export function startSession({
  user,
  accessToken,
  refreshToken,
}: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokens, vault, onMemberChange }) => {
    const draft = await loadInquiryDraft(vault);
    await vault.create();
    await tokens.write({ memberId: user.id, accessToken, refreshToken });
    await saveCache(vault, user, {});
    // Whatever was still on its way for the last member may have arrived since they left.
    dispatch(api.util.resetApiState());
    dispatch(memberChanged(user));
    if (draft?.memberId === user.id) await dispatch(keepInquiryDraft(draft.inquiry));
    onMemberChange();
  };
}

/** Forgets the member on this device, but for an inquiry that they were writing. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokens, vault, onMemberChange }) => {
    const { session, drafts } = getState();
    await Promise.allSettled([tokens.write(null), vault.wipe()]);
    dispatch(memberChanged(null));
    dispatch(api.util.resetApiState());
    if (session.user && drafts.inquiry?.body) {
      await Promise.allSettled([
        vault.create(),
        saveInquiryDraft(vault, { memberId: session.user.id, inquiry: drafts.inquiry }),
      ]);
    }
    onMemberChange();
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { client, tokens }) => {
    const body = { refreshToken: (await tokens.read())?.refreshToken };
    dispatch(inquiryDrafted(null));
    await dispatch(endSession());
    // Offline the server never hears of it, and the forgotten tokens lapse by themselves.
    await client.call('POST /auth/sign-out', { body }).catch(() => undefined);
  };
}
