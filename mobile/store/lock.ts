import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Vault } from '@/services/storage/types';
import { memberChanged } from './session';

export const PIN_LENGTH = 6;
export const MAX_WRONG_PINS = 5;
export const LOCK_AFTER_MS = 60_000;

/** Kept in the encrypted vault, so it goes with the session. */
export interface LockSettings {
  pin: string;
  usesBiometrics: boolean;
  wrongTries: number;
}

export interface LockState {
  settings: LockSettings | null;
  isLocked: boolean;
}

const initialState: LockState = { settings: null, isLocked: false };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockSettingsChanged(state, { payload }: PayloadAction<LockSettings | null>) {
      state.settings = payload;
    },
    lockChanged(state, { payload }: PayloadAction<boolean>) {
      state.isLocked = payload && state.settings !== null;
    },
  },
  extraReducers: (builder) => builder.addCase(memberChanged, () => initialState),
});

export const { lockSettingsChanged, lockChanged } = lockSlice.actions;

export async function loadLockSettings(vault: Vault): Promise<LockSettings | null> {
  return JSON.parse((await vault.read('lock')) ?? 'null');
}

export function saveLockSettings(vault: Vault, settings: LockSettings | null): Promise<void> {
  return vault.write('lock', JSON.stringify(settings));
}
