import type { Places } from '../place';

export type SettingsParams = {
  Settings: undefined;
  Permissions: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const settingsPlaces: Places<SettingsParams> = {
  Settings: { path: 'settings', audience: 'account' },
  Permissions: { path: 'settings/permissions', audience: 'account', needs: ['identity'] },
  ChangePassword: { path: 'settings/password', audience: 'account' },
  DeleteAccount: { path: 'settings/delete-account', audience: 'account' },
};
