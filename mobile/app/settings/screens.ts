import type { Screens } from '@/navigation/types';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PermissionsScreen } from './PermissionsScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  Permissions: PermissionsScreen,
  Settings: SettingsScreen,
} satisfies Screens;
