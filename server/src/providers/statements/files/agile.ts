// Agile encryption, by [MS-OFFCRYPTO] 2.3.4.10 to 2.3.4.15. officecrypto-tool stretches the
// password three times over, which takes longer than all the rest of an import.
import { createDecipheriv, hash } from 'node:crypto';
import { Parser } from 'htmlparser2';
import { z } from 'zod';
import { AppError } from '../../../platform/errors';

const AGILE_VERSION = 0x00040004;
const SEGMENT_BYTES = 4096;
const AES_BLOCK_BYTES = 16;
/** Excel uses 100,000. */
const MAX_SPINS = 1_000_000;

const BLOCK_KEYS = {
  verifier: Buffer.from('fea7d2763b4b9e79', 'hex'),
  verifierHash: Buffer.from('d7aa0f6d3061344e', 'hex'),
  secret: Buffer.from('146e0be7abacd0d6', 'hex'),
};

const base64 = z.string().transform((text) => Buffer.from(text, 'base64'));
const cipher = z.object({
  cipherAlgorithm: z.literal('AES'),
  cipherChaining: z.literal('ChainingModeCBC'),
  hashAlgorithm: z.string(),
  keyBits: z.enum(['128', '192', '256']).transform(Number),
  saltValue: base64,
});
const description = z.object({
  keyData: cipher,
  encryptedKey: cipher.extend({
    spinCount: z.coerce.number(),
    encryptedVerifierHashInput: base64,
    encryptedVerifierHashValue: base64,
    encryptedKeyValue: base64,
  }),
});
type Description = z.output<typeof description>;

export function isAgile(info: Buffer): boolean {
  return info.readUInt32LE(0) === AGILE_VERSION;
}

function describe(info: Buffer): Description {
  const tags = new Map<string, unknown>();
  const onopentag = (name: string, attributes: unknown): void => {
    tags.set(name.replace(/^.*:/, ''), attributes);
  };
  new Parser({ onopentag }, { xmlMode: true }).end(info.toString('utf8', 8));
  return description.parse(Object.fromEntries(tags));
}

function digest(algorithm: string, ...parts: Buffer[]): Buffer {
  return hash(algorithm, Buffer.concat(parts), 'buffer');
}

function fitted(bytes: Buffer, length: number): Buffer {
  const result = Buffer.alloc(length, 0x36);
  bytes.copy(result);
  return result;
}

function decrypt(key: Buffer, iv: Buffer, bytes: Buffer): Buffer {
  return createDecipheriv(`aes-${key.length * 8}-cbc`, key, fitted(iv, AES_BLOCK_BYTES))
    .setAutoPadding(false)
    .update(bytes);
}

function stretch(password: string, lock: Description['encryptedKey']): Buffer {
  const first = digest(lock.hashAlgorithm, lock.saltValue, Buffer.from(password, 'utf16le'));
  const block = Buffer.concat([Buffer.alloc(4), first]);
  for (let spin = 0; spin < lock.spinCount; spin++) {
    block.writeUInt32LE(spin);
    // A string costs far less to make than a Buffer.
    block.write(hash(lock.hashAlgorithm, block, 'binary'), 4, 'binary');
  }
  return block.subarray(4);
}

function secretFor(password: string, lock: Description['encryptedKey']): Buffer | null {
  const stretched = stretch(password, lock);
  const open = (blockKey: Buffer, bytes: Buffer): Buffer => {
    const key = fitted(digest(lock.hashAlgorithm, stretched, blockKey), lock.keyBits / 8);
    return decrypt(key, lock.saltValue, bytes);
  };
  const verifier = open(BLOCK_KEYS.verifier, lock.encryptedVerifierHashInput);
  const actual = digest(lock.hashAlgorithm, verifier.subarray(0, lock.saltValue.length));
  const expected = open(BLOCK_KEYS.verifierHash, lock.encryptedVerifierHashValue);
  if (!actual.equals(expected.subarray(0, actual.length))) return null;
  return open(BLOCK_KEYS.secret, lock.encryptedKeyValue);
}

/** The function gives the workbook, or null for a wrong password. */
export function agileOpener(info: Buffer, sealed: Buffer): (password: string) => Buffer | null {
  const { keyData, encryptedKey } = describe(info);
  if (encryptedKey.spinCount > MAX_SPINS) throw new AppError('file_too_demanding');
  return (password) => {
    const secret = secretFor(password, encryptedKey)?.subarray(0, keyData.keyBits / 8);
    if (!secret) return null;
    const segments: Buffer[] = [];
    const index = Buffer.alloc(4);
    for (let at = 8; at < sealed.length; at += SEGMENT_BYTES) {
      index.writeUInt32LE(segments.length);
      const iv = digest(keyData.hashAlgorithm, keyData.saltValue, index);
      segments.push(decrypt(secret, iv, sealed.subarray(at, at + SEGMENT_BYTES)));
    }
    return Buffer.concat(segments).subarray(0, sealed.readUInt32LE(0));
  };
}
