import { PermissionsAndroid } from 'react-native';
import type { PermissionName } from '@/store/device';
import type { SystemPermission } from './permissions';

const PHONE_NUMBERS = 'android.permission.READ_PHONE_NUMBERS';

/** The document picker needs no storage permission, so only the phone's is the system's. */
export const systemPermissions: Partial<Record<PermissionName, SystemPermission>> = {
  phone: {
    check: () => PermissionsAndroid.check(PHONE_NUMBERS),
    async request() {
      const answer = await PermissionsAndroid.request(PHONE_NUMBERS);
      return answer === 'never_ask_again' ? 'blocked' : answer;
    },
  },
};
