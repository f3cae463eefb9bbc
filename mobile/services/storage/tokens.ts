import * as SecureStore from 'expo-secure-store';
import { forgivingTokens } from './forgiving';
import type { TokenStore } from './types';
import { THIS_DEVICE_ONLY } from './vault';

const NAME = 'tokens';

export const tokenStore: TokenStore = forgivingTokens({
  read: async () => JSON.parse((await SecureStore.getItemAsync(NAME)) ?? 'null'),
  write: (tokens) =>
    tokens
      ? SecureStore.setItemAsync(NAME, JSON.stringify(tokens), THIS_DEVICE_ONLY)
      : SecureStore.deleteItemAsync(NAME),
});
