import { generateKeyPairSync } from 'node:crypto';
import fc from 'fast-check';
import forge from 'node-forge';
import { describe, expect, test } from 'vitest';
import { openCertificateFile } from './certificate-file';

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
const problem = (bytes, password = PASSWORD) => openCertificateFile(bytes, password).problem;

test.each(['3des', 'aes256'])('a file encrypted with %s signs', (algorithm) => {
  const signed = openCertificateFile(archive({ algorithm }), PASSWORD).sign('동의합니다');
  expect(Buffer.from(signed, 'base64url').includes('동의합니다')).toBe(true);
});

test("the key's own certificate is found behind an authority's", () => {
  const { sign } = openCertificateFile(
    archive({}, [identity().certificate, certificate]),
    PASSWORD,
  );
  const own = toBytes(forge.pki.certificateToAsn1(certificate));
  expect(Buffer.from(sign('text'), 'base64url').includes(own)).toBe(true);
});

test('a Hangul password opens a file whose cipher took it as UTF-8', () => {
  const options = { algorithm: 'aes256', useMac: false };
  const tree = forge.pkcs12.toPkcs12Asn1(
    key,
    certificate,
    forge.util.encodeUtf8('비밀1234'),
    options,
  );
  expect(openCertificateFile(toBytes(tree), '비밀1234').ok).toBe(true);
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

describe('each bad file gets its own answer', () => {
  test('a wrong password', () => {
    expect(problem(archive(), 'Correct horse!')).toBe('certificate_wrong_password');
  });

  test('signCert.der and signPri.key', () => {
    const encrypted = { type: 'pkcs8', format: 'der', cipher: 'aes-128-cbc', passphrase: PASSWORD };
    expect(problem(toBytes(forge.pki.certificateToAsn1(certificate)))).toBe(
      'certificate_needs_export',
    );
    expect(problem(pair.privateKey.export(encrypted))).toBe('certificate_needs_export');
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

test('no damage to a file makes the reader throw', () => {
  const whole = archive({ useMac: false, count: 1 });
  const edits = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  const answers = fc.property(edits, (changes) => {
    const bytes = Buffer.from(whole);
    for (const [index, value] of changes) bytes[index] = value;
    const opened = openCertificateFile(bytes, PASSWORD);
    expect(opened.ok ? opened.sign('text') : opened.problem).toMatch(/^MII|^certificate_/);
  });
  fc.assert(answers, { seed: 1, numRuns: 100 });
});
