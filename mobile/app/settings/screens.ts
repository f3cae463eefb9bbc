import type { Screens } from '@/navigation/types';
import { ChangeEmailScreen } from './ChangeEmailScreen';
import { ChangeNumberScreen } from './ChangeNumberScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { PermissionsScreen } from './PermissionsScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  ChangeEmail: ChangeEmailScreen,
  ChangeNumber: ChangeNumberScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  Devices: DevicesScreen,
  Permissions: PermissionsScreen,
  Settings: SettingsScreen,
} satisfies Screens;
