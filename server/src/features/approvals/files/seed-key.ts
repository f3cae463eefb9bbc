import { createPrivateKey, hash, type KeyObject, pbkdf2Sync } from 'node:crypto';
import { KISA_SEED_CBC } from 'kisa-seed';
import forge from 'node-forge';
import { at, bytesOf, childrenOf, type Node, numberOf, oidOf, readDer } from './der';
import { orRefuse, refusal, requireAffordable } from './refusals';

export const PBES2 = '1.2.840.113549.1.5.13';
const SEED_CBC = '1.2.410.200004.1.4';
const SEED_CBC_WITH_SHA1 = '1.2.410.200004.1.15';
const FIXED_IV = Buffer.from('0123456789012345');
const BLOCK = 16;

const DIGEST_OF_HMAC: Partial<Record<string, string>> = {
  '1.2.840.113549.2.7': 'sha1',
  '1.2.840.113549.2.9': 'sha256',
};

interface Secret {
  key: Buffer;
  iv: Buffer;
}

const sha1 = (bytes: Buffer): Buffer => hash('sha1', bytes, 'buffer');

function saltAndRounds(parameters: Node): [Buffer, number] {
  const rounds = numberOf(at(parameters, 1));
  requireAffordable([rounds]);
  return [bytesOf(at(parameters, 0)), rounds];
}

function byPbes2(parameters: Node, password: string): Secret {
  const [derivation, cipher] = [at(parameters, 0, 1), at(parameters, 1)];
  const hmac = childrenOf(derivation).find(({ type }) => type === forge.asn1.Type.SEQUENCE);
  const digest = hmac ? DIGEST_OF_HMAC[oidOf(at(hmac, 0))] : 'sha1';
  if (!digest || oidOf(at(cipher, 0)) !== SEED_CBC) throw refusal('certificate_unsupported');
  const key = pbkdf2Sync(password, ...saltAndRounds(derivation), BLOCK, digest);
  return { key, iv: bytesOf(at(cipher, 1)) };
}

/** KISA's two older schemes stretch the password with PBKDF1, and differ in their IV. */
function secretOf(algorithm: Node, password: string): Secret {
  const scheme = oidOf(at(algorithm, 0));
  if (scheme === PBES2) return byPbes2(at(algorithm, 1), password);
  if (scheme !== SEED_CBC && scheme !== SEED_CBC_WITH_SHA1)
    throw refusal('certificate_unsupported');
  const [salt, rounds] = saltAndRounds(at(algorithm, 1));
  let derived: Buffer = Buffer.concat([Buffer.from(password), salt]);
  for (let round = 0; round < rounds; round += 1) derived = sha1(derived);
  const iv = scheme === SEED_CBC ? FIXED_IV : sha1(derived.subarray(BLOCK)).subarray(0, BLOCK);
  return { key: derived.subarray(0, BLOCK), iv };
}

/** Opens `signPri.key`: PKCS#8 under SEED. It has no checksum, so damage inside looks like a wrong password. */
export function openSeedKey(bytes: Buffer, password: string): KeyObject {
  const file = readDer(bytes);
  const { key, iv } = secretOf(at(file, 0), password);
  const sealed = bytesOf(at(file, 1));
  return orRefuse('certificate_wrong_password', () => {
    const plain = KISA_SEED_CBC.SEED_CBC_Decrypt(key, iv, sealed, 0, sealed.length);
    return createPrivateKey({ key: Buffer.from(plain), format: 'der', type: 'pkcs8' });
  });
}
