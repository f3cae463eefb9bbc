import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { inTurn } from './in-turn';
import type { Vault } from './types';

const KEY_NAME = 'vault-key';
const PREFIX = 'vault:';
const NONCE_AND_TAG_BYTES = 12 + 16;

export const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

async function readKey(): Promise<AESEncryptionKey | null> {
  const hex = await SecureStore.getItemAsync(KEY_NAME);
  return hex ? AESEncryptionKey.import(hex, 'hex') : null;
}

const deviceVault: Vault = {
  async create() {
    await deviceVault.wipe();
    const key = await AESEncryptionKey.generate();
    await SecureStore.setItemAsync(KEY_NAME, await key.encoded('hex'), THIS_DEVICE_ONLY);
  },

  async read(name) {
    const [key, stored] = await Promise.all([readKey(), AsyncStorage.getItem(PREFIX + name)]);
    if (!key || !stored) return null;
    // Its types allow base64, but the Android module takes only bytes.
    const sealed = Uint8Array.from(atob(stored), (character) => character.charCodeAt(0));
    const bytes = await aesDecryptAsync(AESSealedData.fromCombined(sealed), key);
    // Some Android versions hand back a buffer that is longer than the text.
    return new TextDecoder().decode(bytes.subarray(0, sealed.length - NONCE_AND_TAG_BYTES));
  },

  async write(name, text) {
    const key = await readKey();
    if (!key) return;
    const sealed = await aesEncryptAsync(new TextEncoder().encode(text), key);
    await AsyncStorage.setItem(PREFIX + name, await sealed.combined('base64'));
  },

  async wipe() {
    await SecureStore.deleteItemAsync(KEY_NAME);
    const names = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(names.filter((name) => name.startsWith(PREFIX)));
  },
};

export const vault: Vault = inTurn(deviceVault);
