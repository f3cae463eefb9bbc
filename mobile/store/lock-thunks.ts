import {
  loadLockSettings,
  lockChanged,
  lockSettingsChanged,
  MAX_WRONG_PINS,
  saveLockSettings,
  type LockSettings,
} from './lock';
import { signOutExplained } from './session';
import { signOut } from './session-thunks';
import type { AppThunk } from './store';

export function setLock(settings: LockSettings | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { vault }) => {
    await saveLockSettings(vault, settings);
    dispatch(lockSettingsChanged(settings));
  };
}

/** In memory first, so that storage which is full gives no endless tries. */
function countTries(settings: LockSettings): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { vault }) => {
    dispatch(lockSettingsChanged(settings));
    await saveLockSettings(vault, settings).catch(() => undefined);
  };
}

export function unlock(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { settings } = getState().lock;
    dispatch(lockChanged(false));
    if (settings?.wrongTries) await dispatch(countTries({ ...settings, wrongTries: 0 }));
  };
}

/** Wrong tries are stored, so that neither a restart nor another tab adds any. */
export function tryPin(pin: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { vault }) => {
    const stored = await loadLockSettings(vault).catch(() => null);
    const held = getState().lock.settings;
    const settings = stored ?? held;
    if (!settings || pin === settings.pin) return dispatch(unlock());
    const wrongTries = Math.max(settings.wrongTries, held?.wrongTries ?? 0) + 1;
    if (wrongTries < MAX_WRONG_PINS) return dispatch(countTries({ ...settings, wrongTries }));
    dispatch(signOutExplained({ reason: 'wrong_pins' }));
    await dispatch(signOut());
  };
}
