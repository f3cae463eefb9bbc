import type { Tokens, TokenStore } from '@/services/storage/types';

export function createMemoryTokenStore(first: Tokens | null = null): TokenStore {
  let held = first;
  return {
    read: async () => held,
    async write(tokens) {
      held = tokens;
    },
  };
}
