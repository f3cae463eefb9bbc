import type { Session } from '@csf/contract/auth/schemas';
import { api } from '@/services/api/api';
import type { DeviceStore } from '@/services/storage/types';
import { saveCache } from './cache';
import { inquiryDrafted, keepInquiryDraft, loadInquiryDraft, saveInquiryDraft } from './drafts';
import { memberChanged } from './session';
import type { AppThunk } from './store';

export function startSession({
  user,
  accessToken,
  refreshToken,
  deviceToken,
}: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokens, vault, deviceStore, onMemberChange }) => {
    // Without storage the next sign-in asks for a code again, and nothing else is lost.
    if (deviceToken) await deviceStore.write('device-token', deviceToken).catch(() => undefined);
    const draft = await loadInquiryDraft(vault);
    await vault.create();
    await tokens.write({ memberId: user.id, accessToken, refreshToken, receivedAt: Date.now() });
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

export function readDeviceToken(): AppThunk<Promise<string | undefined>> {
  return async (_dispatch, _getState, { deviceStore }) =>
    (await deviceStore.read('device-token').catch(() => null)) ?? undefined;
}

async function readOwed(deviceStore: DeviceStore): Promise<string[]> {
  const text = await deviceStore.read('owed-sign-outs').catch(() => null);
  return text ? text.split(' ') : [];
}

function writeOwed(deviceStore: DeviceStore, accessTokens: string[]): Promise<void> {
  return deviceStore.write('owed-sign-outs', accessTokens.join(' ')).catch(() => undefined);
}

function tellServer(accessToken: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { client, deviceStore }) => {
    const reply = await client
      .call('POST /auth/sign-out', { body: { accessToken } })
      .catch(() => null);
    if (!reply) return;
    const owed = await readOwed(deviceStore);
    await writeOwed(
      deviceStore,
      owed.filter((token) => token !== accessToken),
    );
  };
}

/** Tells the server of the sign-outs that it could not be told of at the time. */
export function sendOwedSignOuts(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceStore }) => {
    for (const accessToken of await readOwed(deviceStore)) await dispatch(tellServer(accessToken));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokens, deviceStore }) => {
    // Within 15 minutes this token opens nothing, yet it still names its session.
    const accessToken = (await tokens.read())?.accessToken;
    if (accessToken) await writeOwed(deviceStore, [...(await readOwed(deviceStore)), accessToken]);
    dispatch(inquiryDrafted(null));
    await dispatch(endSession());
    if (accessToken) await dispatch(tellServer(accessToken));
  };
}
