import type { DeviceStore } from './types';

export const deviceStore: DeviceStore = {
  read: async (name) => localStorage.getItem(name),
  write: async (name, text) => localStorage.setItem(name, text),
};
