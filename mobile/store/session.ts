import type { SessionEnd } from '@csf/contract/auth/session-end';
import { missingRequiredConsent } from '@csf/contract/consents/rules';
import type { User } from '@csf/contract/members/schemas';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { homeApi } from '@/services/api/home';
import { membersApi } from '@/services/api/members';

/** Why the member is out, when they did not simply choose to be. */
export type SignOutReason = SessionEnd | 'idle' | 'unverified' | 'has_account' | 'wrong_pins';

export interface SignOutNote {
  reason: SignOutReason;
  /** The request that found the session ended was the one to delete the account. */
  wasDeleting?: boolean;
}

export interface SessionState {
  user: User | null;
  note?: SignOutNote;
}

const initialState: SessionState = { user: null };

/** A late reply must not bring back a member who has left. */
function follow(state: SessionState, user: User): void {
  if (state.user?.id === user.id) state.user = user;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    memberChanged(state, { payload }: PayloadAction<User | null>) {
      state.user = payload;
      if (payload) delete state.note;
    },
    signOutExplained(state, { payload }: PayloadAction<SignOutNote>) {
      state.note = payload;
    },
  },
  extraReducers(builder) {
    const { me, confirmCode, changeEmail, confirmNumber, saveConsents } = membersApi.endpoints;
    builder
      .addMatcher(homeApi.endpoints.home.matchFulfilled, (state, { payload }) =>
        follow(state, payload.user),
      )
      .addMatcher(
        isAnyOf(
          me.matchFulfilled,
          confirmCode.matchFulfilled,
          changeEmail.matchFulfilled,
          confirmNumber.matchFulfilled,
        ),
        (state, { payload }) => follow(state, payload),
      )
      .addMatcher(saveConsents.matchFulfilled, (state, { payload }) => {
        if (state.user) state.user.consents = payload;
      });
  },
});

export const { memberChanged, signOutExplained } = sessionSlice.actions;

/** How far someone has come, which decides the screens that exist for them. */
export type Stage = 'guest' | 'unverified' | 'unconsented' | 'member';

export function selectStage({ session: { user } }: { session: SessionState }): Stage {
  if (!user) return 'guest';
  if (!user.verifiedAt) return 'unverified';
  return missingRequiredConsent(user.consents) ? 'unconsented' : 'member';
}
