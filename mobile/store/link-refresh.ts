import type { Link } from '@csf/contract/links/schemas';
import { offers } from '@csf/contract/config/offering';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api } from '@/services/api/api';
import { serverNow } from '@/services/clock';
import { selectIsOnline } from './device';
import { poll } from './polling';
import { memberChanged } from './session';
import type { AppThunk } from './store';

const FRESH_MS = 60_000;

const initialState = { isRunning: false, startedAt: 0 };

/** Every screen shares the one refresh. */
export const linkRefreshSlice = createSlice({
  name: 'linkRefresh',
  initialState,
  reducers: {
    started: (_state, { payload }: PayloadAction<number>) => ({
      isRunning: true,
      startedAt: payload,
    }),
    ended: (state) => ({ ...state, isRunning: false }),
  },
  extraReducers: (builder) => builder.addCase(memberChanged, () => initialState),
});

const { started, ended } = linkRefreshSlice.actions;

function haveEnded({ items }: { items: Link[] }): boolean {
  return items.every(({ syncing }) => !syncing);
}

/**
 * Syncs every link, and then has whatever shows linked data read again. It is no mutation, because
 * RTK Query holds back every invalidation for as long as one is pending.
 */
export function refreshLinks(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { client }) => {
    const { device, linkRefresh } = getState();
    if (linkRefresh.isRunning || !offers(device.preferences.offering, 'mydata')) return;
    dispatch(started(Date.now()));
    try {
      if (haveEnded(await client.call('POST /links/sync', {}))) return;
      const readLinks = (): Promise<boolean> =>
        client.call('GET /links', { query: { limit: 100 } }).then(haveEnded, () => false);
      await dispatch(poll('everyLink', readLinks));
    } finally {
      dispatch(ended());
      dispatch(api.util.invalidateTags(['Assets']));
    }
  };
}

/** Banks allow background syncs only weekly, so fresh figures come from asking while the member looks. */
export function refreshOldLinks(lastSyncAt: string | null | undefined): AppThunk<void> {
  return (dispatch, getState) => {
    const isOld = lastSyncAt && serverNow() - Date.parse(lastSyncAt) >= FRESH_MS;
    const justAsked = Date.now() - getState().linkRefresh.startedAt < FRESH_MS;
    // Nobody asked for it, and each figure shows its age, so a failure goes unsaid.
    if (isOld && !justAsked && selectIsOnline(getState()))
      dispatch(refreshLinks()).catch(() => undefined);
  };
}
