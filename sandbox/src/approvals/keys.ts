import { createPrivateKey, generateKeyPairSync, privateEncrypt } from 'node:crypto';
import forge from 'node-forge';
import { defineTable } from '../core/store';
import type { World } from '../core/world';

/** The DER that goes before a SHA-256 digest in an RSA signature (RFC 8017, section 9.2). */
const DIGEST_INFO = Buffer.from('3031300d060960864801650304020105000420', 'hex');

export const storedKeys = defineTable<string>('approvals-keys');
/** The sandboxes of one process, as in tests, start from the same keys. */
const madeKeys: Record<string, string> = {};

export function newKeyPem(): string {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return privateKey.export({ type: 'pkcs1', format: 'pem' }).toString();
}

/** A forge key that leaves the arithmetic to OpenSSL. It signs SHA-256 digests only. */
export function keyFromPem(pem: string): forge.pki.rsa.PrivateKey {
  const native = createPrivateKey(pem);
  return {
    ...forge.pki.privateKeyFromPem(pem),
    sign(digest: forge.md.MessageDigest) {
      const hash = Buffer.from(digest.digest().getBytes(), 'binary');
      return privateEncrypt(native, Buffer.concat([DIGEST_INFO, hash])).toString('binary');
    },
  };
}

/** Made at first use, since that is slow. The certificate app signs for everyone with one key. */
export function keyOf(world: World, owner: 'authority' | 'app'): forge.pki.rsa.PrivateKey {
  let pem = storedKeys(world).get(owner);
  if (pem === undefined) {
    pem = madeKeys[owner] ??= newKeyPem();
    storedKeys(world).set(owner, pem);
  }
  return keyFromPem(pem);
}

export function publicKeyOf(key: forge.pki.rsa.PrivateKey): forge.pki.rsa.PublicKey {
  return forge.pki.setRsaPublicKey(key.n, key.e);
}
