import type { Vault } from './types';

export function createMemoryVault(): Vault {
  let values: Map<string, string> | undefined;
  return {
    async create() {
      values = new Map();
    },
    read: async (name) => values?.get(name) ?? null,
    async write(name, text) {
      values?.set(name, text);
    },
    async wipe() {
      values = undefined;
    },
  };
}
