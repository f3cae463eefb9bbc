import type { DeviceStore } from '@/services/storage/types';

export function createMemoryDeviceStore(): DeviceStore {
  const held = new Map<string, string>();
  return {
    read: async (name) => held.get(name) ?? null,
    write: async (name, text) => void held.set(name, text),
  };
}
