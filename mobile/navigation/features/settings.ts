import type { Places } from '../place';

export type SettingsParams = {
  Settings: undefined;
};

export const settingsPlaces: Places<SettingsParams> = {
  Settings: { path: 'settings', audience: 'account' },
};
