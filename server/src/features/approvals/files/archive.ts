import { createHmac, createPrivateKey, type KeyObject, X509Certificate } from 'node:crypto';
import forge from 'node-forge';
import {
  at,
  bytesOf,
  childrenOf,
  type Node,
  numberOf,
  oidOf,
  readDer,
  sequence,
  writeDer,
} from './der';
import { MAX_ROUNDS, orRefuse, refusal, requireAffordable } from './refusals';
import { PBES2 } from './seed-key';

declare module 'node-forge' {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- forge's types lack this setting
  namespace pki {
    const pbe: { maxIterations: number };
  }
}
forge.pki.pbe.maxIterations = MAX_ROUNDS;

const ENCRYPTED_DATA = '1.2.840.113549.1.7.6';
const SHROUDED_KEY = '1.2.840.113549.1.12.10.1.2';
const CHECKSUM_KEY = 3;

/** What forge can decrypt: 3DES and RC2-40 by PKCS#12's own scheme, and AES, 3DES and DES by PBES2. */
const CIPHERS = new Set([
  '1.2.840.113549.1.12.1.3',
  '1.2.840.113549.1.12.1.6',
  '2.16.840.1.101.3.4.1.2',
  '2.16.840.1.101.3.4.1.22',
  '2.16.840.1.101.3.4.1.42',
  '1.2.840.113549.3.7',
  '1.3.14.3.2.7',
]);
const DIGESTS: Partial<Record<string, 'md5' | 'sha1' | 'sha256' | 'sha384' | 'sha512'>> = {
  '1.2.840.113549.2.5': 'md5',
  '1.3.14.3.2.26': 'sha1',
  '2.16.840.1.101.3.4.2.1': 'sha256',
  '2.16.840.1.101.3.4.2.2': 'sha384',
  '2.16.840.1.101.3.4.2.3': 'sha512',
};

interface Encryption {
  isPbes2: boolean;
  rounds: number;
}

function encryptionOf(algorithm: Node): Encryption {
  const scheme = oidOf(at(algorithm, 0));
  const isPbes2 = scheme === PBES2;
  const cipher = isPbes2 ? oidOf(at(algorithm, 1, 1, 0)) : scheme;
  if (!CIPHERS.has(cipher)) throw refusal('certificate_unsupported');
  const rounds = numberOf(isPbes2 ? at(algorithm, 1, 0, 1, 1) : at(algorithm, 1, 1));
  return { isPbes2, rounds };
}

/** The encrypted parts that show without the password. Any inside them meet forge's own limit. */
function encryptedParts(contents: Buffer): Encryption[] {
  return childrenOf(readDer(contents)).flatMap((safe) => {
    if (oidOf(at(safe, 0)) === ENCRYPTED_DATA) return encryptionOf(at(safe, 1, 0, 1, 1));
    return childrenOf(readDer(bytesOf(at(safe, 1, 0))))
      .filter((bag) => oidOf(at(bag, 0)) === SHROUDED_KEY)
      .map((bag) => encryptionOf(at(bag, 1, 0, 0)));
  });
}

function checksumRounds(checksum: Node): number {
  const given = childrenOf(checksum)[2];
  return given ? numberOf(given) : 1;
}

/** Checked here, since forge's errors do not tell a wrong password from a damaged file. */
function requirePassword(checksum: Node, contents: Buffer, password: string): void {
  const name = DIGESTS[oidOf(at(checksum, 0, 0, 0))];
  if (!name) throw refusal('certificate_unsupported');
  const digest = forge.md[name].create();
  const salt = forge.util.createBuffer(bytesOf(at(checksum, 1)).toString('binary'));
  const rounds = checksumRounds(checksum);
  const key = forge.pkcs12.generateKey(
    password,
    salt,
    CHECKSUM_KEY,
    rounds,
    digest.digestLength,
    digest,
  );
  const expected = createHmac(name, Buffer.from(key.getBytes(), 'binary'))
    .update(contents)
    .digest();
  if (!expected.equals(bytesOf(at(checksum, 0, 1)))) throw refusal('certificate_wrong_password');
}

interface Outline {
  file: Node;
  contents: Buffer;
  checksum: Node | undefined;
  parts: Encryption[];
  /** What the checksum and each part ask for. */
  rounds: number[];
}

/** Reads what shows without stretching the password, and refuses a file that asks for too much. */
export function outlineOf(bytes: Buffer): Outline {
  const file = readDer(bytes);
  const contents = bytesOf(at(file, 1, 1, 0));
  const checksum = childrenOf(file)[2];
  const parts = encryptedParts(contents);
  const rounds = [checksum ? checksumRounds(checksum) : 0, ...parts.map((part) => part.rounds)];
  requireAffordable(rounds);
  return { file, contents, checksum, parts, rounds };
}

/** Opens a `.pfx` or `.p12`. It may hold its authorities' certificates too. */
export function openArchive(
  bytes: Buffer,
  password: string,
): { key: KeyObject; certificates: X509Certificate[] } {
  const { file, contents, checksum, parts } = outlineOf(bytes);
  if (checksum) requirePassword(checksum, contents, password);

  // PBES2 takes a password as UTF-8 and PKCS#12's own scheme as UTF-16, and forge converts neither.
  const spelled = parts.some(({ isPbes2 }) => isPbes2) ? forge.util.encodeUtf8(password) : password;
  const archive = orRefuse(checksum ? 'certificate_damaged' : 'certificate_wrong_password', () =>
    forge.pkcs12.pkcs12FromAsn1(sequence(at(file, 0), at(file, 1)), spelled),
  );
  const bags = archive.safeContents.flatMap(({ safeBags }) => safeBags);
  const key = bags.find((bag) => bag.key !== undefined)?.key;
  if (key === undefined) throw refusal('certificate_damaged');
  // forge leaves a key that is not RSA as null.
  if (key === null) throw refusal('certificate_unsupported');
  return {
    key: createPrivateKey(forge.pki.privateKeyToPem(key)),
    certificates: bags.flatMap(({ cert }) =>
      cert ? new X509Certificate(writeDer(forge.pki.certificateToAsn1(cert))) : [],
    ),
  };
}
