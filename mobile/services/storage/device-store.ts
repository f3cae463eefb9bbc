import * as SecureStore from 'expo-secure-store';
import type { DeviceStore } from './types';
import { THIS_DEVICE_ONLY } from './vault';

export const deviceStore: DeviceStore = {
  read: (name) => SecureStore.getItemAsync(name),
  write: (name, text) => SecureStore.setItemAsync(name, text, THIS_DEVICE_ONLY),
};
