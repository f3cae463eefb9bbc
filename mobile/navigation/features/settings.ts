import type { Places } from '../place';

export type SettingsParams = {
  Settings: undefined;
  Permissions: undefined;
  ChangePassword: undefined;
  ChangeEmail: undefined;
  ChangeNumber: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
};

export const settingsPlaces: Places<SettingsParams> = {
  Settings: { path: 'settings', audience: 'account' },
  Permissions: { path: 'settings/permissions', audience: 'account', needs: ['identity'] },
  ChangePassword: { path: 'settings/password', audience: 'account' },
  ChangeEmail: { path: 'settings/email', audience: 'verified' },
  ChangeNumber: { path: 'settings/number', audience: 'verified', needs: ['identity'] },
  Devices: { path: 'settings/devices', audience: 'account' },
  DeleteAccount: { path: 'settings/delete-account', audience: 'account' },
};
