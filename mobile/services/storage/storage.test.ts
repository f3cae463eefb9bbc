import { orInMemory } from './forgiving';
import { createMemoryVault } from './memory';
import { tokenStore } from './tokens';
import { vault } from './vault';

const mockSecrets = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (name: string) => mockSecrets.get(name) ?? null,
  setItemAsync: async (name: string, value: string) => mockSecrets.set(name, value),
  deleteItemAsync: async (name: string) => mockSecrets.delete(name),
}));

// No cipher, only the Android module's framing: bytes in, and a padded buffer out.
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: {
    generate: async () => ({ encoded: async () => 'key' }),
    import: async () => ({}),
  },
  AESSealedData: { fromCombined: (bytes: Uint8Array) => bytes.subarray(12, -16) },
  aesEncryptAsync: async (bytes: Uint8Array) => ({
    combined: async () =>
      btoa(String.fromCharCode(...Array(12).fill(1), ...bytes, ...Array(16).fill(2))),
  }),
  aesDecryptAsync: async (bytes: Uint8Array) => Uint8Array.from([...bytes, ...Array(16).fill(0)]),
}));

test("the phone's vault gives back exactly what it was given, until it is wiped", async () => {
  await vault.create();
  await vault.write('cache', '{"name":"김하늘"}');
  expect(await vault.read('cache')).toBe('{"name":"김하늘"}');
  await vault.wipe();
  await vault.write('cache', 'late');
  expect([await vault.read('cache'), mockSecrets.size]).toEqual([null, 0]);
});

test('damaged tokens count as none', async () => {
  mockSecrets.set('tokens', '{"accessTo');
  expect(await tokenStore.read()).toBeNull();
});

test('a vault that cannot open is replaced by memory', async () => {
  const blocked = orInMemory({
    ...createMemoryVault(),
    create: () => Promise.reject(new Error('Blocked')),
  });
  await blocked.create();
  await blocked.write('tokens', 'held');
  expect(await blocked.read('tokens')).toBe('held');
});
