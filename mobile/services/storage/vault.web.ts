import { clear, get, getMany, set } from 'idb-keyval';
import { orInMemory } from './forgiving';
import { inTurn } from './in-turn';
import { createMemoryVault } from './memory';
import type { Vault } from './types';

const KEY_NAME = 'key';
const NONCE_BYTES = 12;

const browserVault: Vault = {
  async create() {
    await clear();
    const algorithm = { name: 'AES-GCM', length: 256 };
    await set(KEY_NAME, await crypto.subtle.generateKey(algorithm, false, ['encrypt', 'decrypt']));
  },

  async read(name) {
    const [key, sealed] = await getMany([KEY_NAME, name]);
    if (!key || !sealed) return null;
    const bytes = await crypto.subtle.decrypt({ name: 'AES-GCM', iv: sealed.iv }, key, sealed.data);
    return new TextDecoder().decode(bytes);
  },

  async write(name, text) {
    const key = await get<CryptoKey>(KEY_NAME);
    if (!key) return;
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const bytes = new TextEncoder().encode(text);
    await set(name, { iv, data: await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, bytes) });
  },

  wipe: () => clear(),
};

/** Over plain HTTP a browser offers no encryption, so nothing is stored and a reload signs out. */
export const vault: Vault = isSecureContext
  ? inTurn(orInMemory(browserVault))
  : createMemoryVault();
