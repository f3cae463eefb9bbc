import { offers, PROVIDERS, type Offering } from '@csf/contract/config/offering';
import type { Language } from '@csf/contract/language';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LanguageChoice = Language | 'system';
export type PermissionName = 'phone' | 'storage';
export type PermissionState = 'undecided' | 'granted' | 'denied';

/** What belongs to the device and outlives a sign-out. None of it is personal. */
export interface Preferences extends Record<PermissionName, PermissionState> {
  language: LanguageChoice;
  /** The server's last word on whether its figures come from a sandbox. */
  demoData: boolean;
  /** And on what it has. Until it has spoken, nothing is hidden. */
  offering: Offering;
}

export interface DeviceState {
  isOnline: boolean;
  systemLanguage: Language;
  preferences: Preferences;
}

export const initialDevice: DeviceState = {
  isOnline: true,
  systemLanguage: 'ko',
  preferences: {
    language: 'system',
    phone: 'undecided',
    storage: 'undecided',
    demoData: false,
    offering: { providers: [...PROVIDERS], hasAgents: true, hasProducts: true },
  },
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState: initialDevice,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state.preferences, payload);
    },
  },
});

export const { connectionChanged, preferencesChanged } = deviceSlice.actions;

/** A server without `identity` runs on this computer, where it needs no network. */
export function selectIsOnline({ device }: { device: DeviceState }): boolean {
  return device.isOnline || !offers(device.preferences.offering, 'identity');
}

export function selectLanguage({ device }: { device: DeviceState }): Language {
  const { language } = device.preferences;
  return language === 'system' ? device.systemLanguage : language;
}
