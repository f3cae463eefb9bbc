import { createMemoryVault } from './memory';
import type { TokenStore, Vault } from './types';

/** Tokens that cannot be read count as none, or nobody could sign in or out again. */
export function forgivingTokens(store: TokenStore): TokenStore {
  return { write: store.write, read: () => store.read().catch(() => null) };
}

/** Where storage is blocked or full, the session lives in memory and ends with the page. */
export function orInMemory(stored: Vault): Vault {
  let vault = stored;
  return {
    async create() {
      try {
        await vault.create();
      } catch {
        vault = createMemoryVault();
        await vault.create();
      }
    },
    read: (name) => vault.read(name),
    write: (name, text) => vault.write(name, text),
    wipe: () => vault.wipe(),
  };
}
