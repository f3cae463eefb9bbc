import { type KeyObject, sign, verify, X509Certificate } from 'node:crypto';
import type { CertificateUpload } from '@csf/contract/approvals/schemas';
import type { ErrorCode } from '@csf/contract/errors';
import { total } from '@csf/contract/sums';
import { openArchive, outlineOf } from './archive';
import { orRefuse, refusal } from './refusals';
import { openSeedKey } from './seed-key';

/** A checksum, certificates and a key, as Windows and OpenSSL export them. */
const ORDINARY_ROUNDS = 3 * 2048;
const MIN_KEY_BITS = 2048;
/** A 4,096-bit key takes about 3,300 characters. Signing with a far larger one takes seconds. */
const MAX_KEY_PEM_LENGTH = 3500;
/** A sequence, of any length, that opens with version 3. */
const PKCS12_START = /^30(80|81..|82....|83......)020103/;
/** A sequence that opens with a cipher's identifier, as an encrypted PKCS#8 key does. */
const ENCRYPTED_KEY_START = /^3082....30(81)?..06/;
/** A sequence whose first part opens with version 3 of X.509, or with a serial number. */
const CERTIFICATE_START = /^3082....30(81..|82....)(a003|02)/;

/** A key with its own certificate, both in PEM. It is never stored. */
export interface Credential {
  key: string;
  certificate: string;
}

function credentialOf(
  key: KeyObject,
  offered: X509Certificate[],
  ifNoneFits: ErrorCode,
): Credential {
  const pem = key.export({ type: 'pkcs8', format: 'pem' }).toString();
  const bits = key.asymmetricKeyDetails?.modulusLength ?? 0;
  if (key.asymmetricKeyType !== 'rsa' || bits < MIN_KEY_BITS || pem.length > MAX_KEY_PEM_LENGTH) {
    throw refusal('certificate_unsupported');
  }
  const own = offered.find((certificate) => certificate.checkPrivateKey(key));
  if (!own) throw refusal(ifNoneFits);
  // A key whose numbers are broken fails here, and not in the middle of a request.
  const trial = Buffer.from('trial');
  if (!verify('sha256', trial, own.publicKey, sign('sha256', trial, key))) {
    throw refusal('certificate_damaged');
  }
  return { key: pem, certificate: own.toString() };
}

function fileStarting(
  start: RegExp,
  { file, keyFile = '' }: CertificateUpload,
): Buffer | undefined {
  return [file, keyFile]
    .map((each) => Buffer.from(each, 'base64'))
    .find((bytes) => start.test(bytes.toString('hex', 0, 16)));
}

function openFiles(upload: CertificateUpload): Credential {
  const { password } = upload;
  const archive = fileStarting(PKCS12_START, upload);
  if (archive) {
    const { key, certificates } = openArchive(archive, password);
    return credentialOf(key, certificates, 'certificate_damaged');
  }
  const certificate = fileStarting(CERTIFICATE_START, upload);
  const key = fileStarting(ENCRYPTED_KEY_START, upload);
  if (!certificate && !key) throw refusal('certificate_wrong_kind');
  if (!certificate || !key) throw refusal('certificate_needs_export');
  const offered = [new X509Certificate(certificate)];
  return credentialOf(openSeedKey(key, password), offered, 'certificate_key_mismatch');
}

/** Judges files by their bytes, never by their names. It says nothing of whose the certificate is. */
export function openCertificate(upload: CertificateUpload): Credential {
  return orRefuse('certificate_damaged', () => openFiles(upload));
}

/** Whether it asks for more stretching than an ordinary export. A `signPri.key` is always quick. */
export function isCostly(upload: CertificateUpload): boolean {
  const archive = fileStarting(PKCS12_START, upload);
  const rounds = archive ? orRefuse('certificate_damaged', () => outlineOf(archive).rounds) : [];
  return total(rounds) > ORDINARY_ROUNDS;
}
