import { createPrivateKey, privateEncrypt, X509Certificate } from 'node:crypto';
import type { ErrorCode } from '@csf/contract/errors';
import forge from 'node-forge';

/** Windows and OpenSSL export with about 2,000 rounds, and Java with 10,000. */
export const MAX_ROUNDS = 10_000;
/** Enough for Java's checksum, certificates and key. Each round holds the event loop. */
const MAX_ROUNDS_IN_ALL = 3 * MAX_ROUNDS;

/** The part of forge, left out of its types, that opens each encrypted part of a file. */
interface PasswordEncryption {
  maxIterations: number;
  getCipher(oid: string, params: unknown, password: string, done?: { iterations: number }): unknown;
}

// forge's own limit for a whole file is ten parts' worth. Parts can hide inside encrypted ones,
// so they can be counted only as forge comes to them.
const encryption: PasswordEncryption = Reflect.get(forge.pki, 'pbe');
const openPart = encryption.getCipher.bind(encryption);
encryption.maxIterations = MAX_ROUNDS;
encryption.getCipher = (oid, params, password, done) => {
  if (done && done.iterations + MAX_ROUNDS > MAX_ROUNDS_IN_ALL) {
    throw new Error("The parts' iteration counts are too large");
  }
  return openPart(oid, params, password, done);
};

/** A 4,096-bit key takes about 3,300 characters. Signing with a far larger one takes seconds. */
const MAX_KEY_PEM_LENGTH = 3500;
const MIN_KEY_BITS = 2048;
const SHA256_OID = '2.16.840.1.101.3.4.2.1';
/** The DER that goes before a SHA-256 digest in an RSA signature (RFC 8017, section 9.2). */
const DIGEST_INFO = Buffer.from('3031300d060960864801650304020105000420', 'hex');
/** A sequence, of any length, that opens with version 3. */
const PKCS12_START = /^30(80|81..|82....|83......)020103/;
/** A sequence that opens with a cipher's identifier, as an encrypted PKCS#8 key does. */
const ENCRYPTED_KEY_START = /^3082....30(81)?..06/;

/** Turns a text into CMS SignedData in base64url. The key lives only as long as this function. */
export type Signer = (content: string) => string;

export type OpenedFile = { ok: true; sign: Signer } | { ok: false; problem: ErrorCode };

function isLoneCertificate(bytes: Buffer): boolean {
  try {
    return new X509Certificate(bytes).raw.length > 0;
  } catch {
    return false;
  }
}

/** forge's errors have no codes, so their texts are read here, and a test pins each one. */
function problemOf(error: unknown): ErrorCode {
  const text = error instanceof Error ? error.message : '';
  if (/iteration counts? .*(maximum|too large)/.test(text)) return 'certificate_too_costly';
  if (/password\?|Failed to decrypt/.test(text)) return 'certificate_wrong_password';
  return /supported/i.test(text) ? 'certificate_unsupported' : 'certificate_damaged';
}

function signerOf(key: forge.pki.rsa.PrivateKey, certificate: forge.pki.Certificate): Signer {
  // OpenSSL does the arithmetic, which is faster than forge's and hardened against timing.
  const native = createPrivateKey(forge.pki.privateKeyToPem(key));
  function signDigest(digest: forge.md.MessageDigest): string {
    const hash = Buffer.from(digest.digest().getBytes(), 'binary');
    return privateEncrypt(native, Buffer.concat([DIGEST_INFO, hash])).toString('binary');
  }

  return (content) => {
    const message = forge.pkcs7.createSignedData();
    message.content = content;
    message.addCertificate(certificate);
    message.addSigner({
      key: { ...key, sign: signDigest },
      certificate,
      digestAlgorithm: SHA256_OID,
    });
    message.sign();
    const der = forge.asn1.toDer(message.toAsn1()).getBytes();
    return Buffer.from(der, 'binary').toString('base64url');
  };
}

function decrypt(bytes: Buffer, password: string): forge.pkcs12.Pkcs12Pfx {
  const tree = forge.asn1.fromDer(bytes.toString('binary'));
  try {
    return forge.pkcs12.pkcs12FromAsn1(tree, password);
  } catch (error) {
    // A file with AES takes its password as UTF-16 for the checksum and as UTF-8 for the cipher,
    // where forge uses one form for both. So once the checksum has held, it is read again without.
    const asUtf8 = forge.util.encodeUtf8(password);
    if (asUtf8 === password || /MAC|iteration/.test(String(error))) throw error;
    const unchecked = { ...tree, value: tree.value.slice(0, 2) };
    return forge.pkcs12.pkcs12FromAsn1(unchecked, asUtf8);
  }
}

function openArchive(bytes: Buffer, password: string): OpenedFile {
  const archive = decrypt(bytes, password);
  const bags = archive.safeContents.flatMap((contents) => contents.safeBags);
  const key = bags.find((bag) => bag.key !== undefined)?.key;
  if (key === undefined) return { ok: false, problem: 'certificate_damaged' };
  // forge leaves a key that is not RSA as null.
  const isUsable =
    key !== null &&
    key.n.bitLength() >= MIN_KEY_BITS &&
    forge.pki.privateKeyToPem(key).length <= MAX_KEY_PEM_LENGTH;
  if (!isUsable) return { ok: false, problem: 'certificate_unsupported' };

  // The file may hold its authorities' certificates too.
  const publicKey = forge.pki.publicKeyToPem(forge.pki.setRsaPublicKey(key.n, key.e));
  const certificate = bags
    .flatMap((bag) => bag.cert ?? [])
    .find((candidate) => forge.pki.publicKeyToPem(candidate.publicKey) === publicKey);
  if (!certificate) return { ok: false, problem: 'certificate_damaged' };

  const sign = signerOf(key, certificate);
  // A key whose numbers are broken fails here, and not in the middle of a request.
  sign('trial');
  return { ok: true, sign };
}

/** Judges a file by its bytes, never by its name. It says nothing of whose the certificate is. */
export function openCertificateFile(bytes: Buffer, password: string): OpenedFile {
  const start = bytes.subarray(0, 16).toString('hex');
  if (!PKCS12_START.test(start)) {
    const isHalf = ENCRYPTED_KEY_START.test(start) || isLoneCertificate(bytes);
    return { ok: false, problem: isHalf ? 'certificate_needs_export' : 'certificate_wrong_kind' };
  }
  try {
    return openArchive(bytes, password);
  } catch (error) {
    return { ok: false, problem: problemOf(error) };
  }
}
