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

export function unlock(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { settings } = getState().lock;
    dispatch(lockChanged(false));
    if (settings?.wrongTries) await dispatch(setLock({ ...settings, wrongTries: 0 }));
  };
}

/** Wrong tries are stored, so that neither a restart nor another tab adds any. */
export function tryPin(pin: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { vault }) => {
    const settings = (await loadLockSettings(vault)) ?? getState().lock.settings;
    if (!settings || pin === settings.pin) return dispatch(unlock());
    const wrongTries = settings.wrongTries + 1;
    if (wrongTries < MAX_WRONG_PINS) return dispatch(setLock({ ...settings, wrongTries }));
    dispatch(signOutExplained({ reason: 'wrong_pins' }));
    await dispatch(signOut());
  };
}
