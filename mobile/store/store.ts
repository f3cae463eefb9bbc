import type { ApiClient } from '@csf/contract/client';
import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '@/services/api/api';
import { withIdempotencyKeys } from '@/services/http/idempotency';
import { withTimeLimit } from '@/services/http/time-limit';
import type { DeviceStore, TokenStore, Vault } from '@/services/storage/types';
import { deviceSlice, selectLanguage } from './device';
import { draftsSlice } from './drafts';
import { keepLastReplies } from './last-replies';
import { linkRefreshSlice } from './link-refresh';
import { lockSlice } from './lock';
import { reactions } from './reactions';
import { sessionSlice } from './session';

/** What the store needs of the outside. Tests hand it fakes. */
export interface Services {
  client: ApiClient;
  tokens: TokenStore;
  vault: Vault;
  deviceStore: DeviceStore;
  onMemberChange: () => void;
}

const reducer = combineSlices(
  api,
  deviceSlice,
  draftsSlice,
  linkRefreshSlice,
  lockSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services, preloadedState: Partial<RootState>): AppStore {
  const limited = withTimeLimit(services.client, () => selectLanguage(store.getState()));
  const extraArgument: Services = { ...services, client: withIdempotencyKeys(limited) };
  const store: AppStore = configureStore({
    reducer,
    preloadedState,
    middleware: (getDefault) =>
      // The two development checks walk every cached reply on every action.
      getDefault({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(keepLastReplies, api.middleware, reactions),
    devTools: __DEV__,
  });
  return store;
}
