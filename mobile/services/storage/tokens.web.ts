import { forgivingTokens } from './forgiving';
import type { TokenStore } from './types';
import { vault } from './vault';

const NAME = 'tokens';

/** Read afresh each time, because another tab may have refreshed them. */
export const tokenStore: TokenStore = forgivingTokens({
  read: async () => JSON.parse((await vault.read(NAME)) ?? 'null'),
  write: (tokens) => vault.write(NAME, JSON.stringify(tokens)),
});
