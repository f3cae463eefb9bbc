import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type ServerOptions } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TLSSocket } from 'node:tls';
import forge from 'node-forge';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { freePort } from '../../../../../scripts/free-port';
import { type Harness, startHarness } from '../../../../testing/harness';
import { send } from './transport';

const BUSINESS_NUMBER = '1234567890';

function selfSigned(commonName: string) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const key = privateKey.export({ type: 'pkcs1', format: 'pem' }).toString();
  const signer = forge.pki.privateKeyFromPem(key);
  const subject = [
    { name: 'commonName', value: commonName },
    { name: 'serialNumber', value: BUSINESS_NUMBER },
  ];
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.setRsaPublicKey(signer.n, signer.e);
  certificate.validity = { notBefore: new Date('2020-01-01'), notAfter: new Date('2099-01-01') };
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }]);
  certificate.sign(signer, forge.md.sha256.create());
  return { key, cert: forge.pki.certificateToPem(certificate) };
}

const [operator, bank] = [selfSigned('operator'), selfSigned('bank')];
const folder = mkdtempSync(join(tmpdir(), 'csf-tls-'));

function saved(name: string, pem: string) {
  writeFileSync(join(folder, name), pem);
  return join(folder, name);
}

let harness: Harness;
beforeAll(async () => {
  const settings = {
    MYDATA_TLS_CERT_FILE: saved('operator.crt', operator.cert),
    MYDATA_TLS_KEY_FILE: saved('operator.key', operator.key),
    MYDATA_TLS_CA_FILE: saved('bank.crt', bank.cert),
  };
  harness = await startHarness({ settings });
});
afterAll(async () => {
  await harness.close();
  rmSync(folder, { recursive: true });
});

/** Calls a bank that demands our certificate, and answers with its subject. */
async function callBank(options: ServerOptions) {
  const port = await freePort();
  const server = createServer(
    { ...options, ca: operator.cert, requestCert: true },
    ({ socket }, reply) => {
      reply.end(socket instanceof TLSSocket ? socket.getPeerX509Certificate()?.subject : '');
    },
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return send(harness.context, { path: `https://127.0.0.1:${port}/` });
}

it("presents the operator's certificate", async () => {
  expect((await callBank(bank)).text).toContain(`serialNumber=${BUSINESS_NUMBER}`);
});

it('refuses a bank that offers less than TLS 1.3', async () => {
  await expect(callBank({ ...bank, maxVersion: 'TLSv1.2' })).rejects.toMatchObject({
    fault: 'unavailable',
  });
});

it('refuses a bank whose certificate is not trusted', async () => {
  await expect(callBank(selfSigned('bank'))).rejects.toMatchObject({ fault: 'unavailable' });
});
