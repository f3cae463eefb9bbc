import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import forge from 'node-forge';
import { describe, expect, test } from 'vitest';
import { at, readDer, writeDer } from './der';
import { isCostly, openCertificate } from './open';
import { signerOf } from './signed-data';

const PASSWORD = 'correct horse!';
const toBytes = (node) => Buffer.from(forge.asn1.toDer(node).getBytes(), 'binary');

function identity(modulusLength = 2048) {
  const pair = generateKeyPairSync('rsa', { modulusLength });
  const key = forge.pki.privateKeyFromPem(pair.privateKey.export({ type: 'pkcs1', format: 'pem' }));
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.setRsaPublicKey(key.n, key.e);
  certificate.setSubject([{ shortName: 'CN', value: '홍길동()0001' }]);
  certificate.sign(key, forge.md.sha256.create());
  return { pair, key, certificate };
}

const { pair, key, certificate } = identity();
const archive = (options = {}, certificates = [certificate], ownKey = key) =>
  toBytes(forge.pkcs12.toPkcs12Asn1(ownKey, certificates, PASSWORD, options));
const open = (file, password = PASSWORD, keyFile?) =>
  openCertificate({
    file: file.toString('base64'),
    keyFile: keyFile?.toString('base64'),
    password,
  });
function problem(...upload) {
  try {
    return void open(...upload);
  } catch (error) {
    return error.code;
  }
}
const rawOf = (credential) => new X509Certificate(credential.certificate).raw;
const ownCertificate = toBytes(forge.pki.certificateToAsn1(certificate));

// One fictional, self-signed certificate with a Hangul issuer. OpenSSL encrypted its key each way.
const made = (name) =>
  readFileSync(new URL(`../../../../testing/approvals/npki/${name}`, import.meta.url));
const signCert = made('signCert.der');

test.each(['3des', 'aes256'])('an archive encrypted with %s opens', (algorithm) => {
  expect(rawOf(open(archive({ algorithm })))).toEqual(ownCertificate);
});

test.each(['aes.pfx', 'rc2.pfx'])("OpenSSL's %s opens with a Hangul password", (name) => {
  expect(rawOf(open(made(name), '비밀1234'))).toEqual(signCert);
  expect(problem(made(name), '비밀1235')).toBe('certificate_wrong_password');
});

test.each(['pbes2.key', 'fixed-iv.key', 'derived-iv.key'])('signCert.der opens with %s', (name) => {
  expect(rawOf(open(signCert, 'test1234!', made(name)))).toEqual(signCert);
  expect(rawOf(open(made(name), 'test1234!', signCert))).toEqual(signCert);
  expect(problem(signCert, 'test1234?', made(name))).toBe('certificate_wrong_password');
});

test("the key's own certificate is found behind an authority's", () => {
  expect(rawOf(open(archive({}, [identity().certificate, certificate])))).toEqual(ownCertificate);
});

test("a signature names a Hangul issuer by the certificate's own bytes", async () => {
  const sign = signerOf(open(made('aes.pfx'), '비밀1234'), new Date('2027-03-10'));
  const signed = readDer(Buffer.from(await sign('동의합니다'), 'base64url'));
  const named = writeDer(at(signed, 1, 0, 4, 0, 1, 0));
  expect(named.includes('가상인증원')).toBe(true);
  expect(signCert.includes(named)).toBe(true);
});

test("a file as costly as Java's opens, and one with many such parts is refused", () => {
  const tree = forge.asn1.fromDer(archive({ useMac: false, count: 10_000 }).toString('binary'));
  const content = tree.value[1].value[1].value[0];
  const safes = forge.asn1.fromDer(content.value);
  const withKeys = (count) => {
    const value = [safes.value[0], ...Array(count).fill(safes.value[1])];
    content.value = toBytes({ ...safes, value }).toString('binary');
    return toBytes(tree);
  };
  expect(problem(withKeys(3))).toBeUndefined();
  expect(problem(withKeys(4))).toBe('certificate_too_costly');
});

test('an ordinary export is told from a costly one without its password', () => {
  const weigh = (file) => isCostly({ file: file.toString('base64'), password: 'guess' });
  const files = [made('aes.pfx'), made('rc2.pfx'), signCert, archive({ count: 10_000 })];
  expect(files.map(weigh)).toEqual([false, false, false, true]);
});

describe('each bad file gets its own answer', () => {
  test('a wrong password', () => {
    expect(problem(archive(), 'Correct horse!')).toBe('certificate_wrong_password');
  });

  test("half of a pair, another certificate's key, and a key that is not under SEED", () => {
    expect(problem(signCert)).toBe('certificate_needs_export');
    expect(problem(made('pbes2.key'))).toBe('certificate_needs_export');
    expect(problem(ownCertificate, 'test1234!', made('pbes2.key'))).toBe(
      'certificate_key_mismatch',
    );
    const encrypted = { type: 'pkcs8', format: 'der', cipher: 'aes-128-cbc', passphrase: PASSWORD };
    expect(problem(ownCertificate, PASSWORD, pair.privateKey.export(encrypted))).toBe(
      'certificate_unsupported',
    );
  });

  test.each(['', '%PDF-1.7 통장 사본', '0'])('a file that reads "%s"', (text) => {
    expect(problem(Buffer.from(text))).toBe('certificate_wrong_kind');
  });

  test('one cut short, one without a key, and one whose key fits no certificate', () => {
    expect(problem(archive().subarray(0, 900))).toBe('certificate_damaged');
    expect(problem(archive({}, [certificate], null))).toBe('certificate_damaged');
    expect(problem(archive({}, [certificate], identity().key))).toBe('certificate_damaged');
  });

  test('a short key, and an unknown cipher', () => {
    const weak = identity(1024);
    expect(problem(archive({}, [weak.certificate], weak.key))).toBe('certificate_unsupported');
    const tripleDes = '2a864886f70d010c0103';
    const hex = archive({ algorithm: '3des', useMac: false }).toString('hex');
    const unknown = Buffer.from(hex.replace(tripleDes, '2a864886f70d010c0101'), 'hex');
    expect(problem(unknown)).toBe('certificate_unsupported');
  });

  test('two billion rounds for the checksum, or 32,767 for the key', () => {
    const tree = forge.asn1.fromDer(archive().toString('binary'));
    tree.value[2].value[2].value = '\x7f\xff\xff\xff';
    expect(problem(toBytes(tree))).toBe('certificate_too_costly');
    const hex = archive({ useMac: false }).toString('hex');
    expect(problem(Buffer.from(hex.replace('02020800', '02027fff'), 'hex'))).toBe(
      'certificate_too_costly',
    );
  });
});

test('any damage to a file is answered in our own words', () => {
  const whole = archive({ useMac: false, count: 1 });
  const edits = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  const answers = fc.property(edits, (changes) => {
    const bytes = Buffer.from(whole);
    for (const [index, value] of changes) bytes[index] = value;
    expect(problem(bytes) ?? 'opened').toMatch(/^opened$|^certificate_/);
  });
  fc.assert(answers, { seed: 1, numRuns: 100 });
});
