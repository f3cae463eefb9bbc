import { createHash } from 'node:crypto';
import { DAY_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestSandbox } from '../testing';
import { newKeyPem, storedKeys } from './keys';
import { openRequest, requestsOf, statusOf } from './requests';
import { signForTest } from './signing';
import { checkSignature, verifySignedConsent } from './verify';

let sandbox, world, person;
beforeAll(async () => {
  sandbox = await startTestSandbox();
  world = sandbox.world;
  person = world.people.create();
});
afterAll(() => sandbox.close());

test('a signature names its signer and its document', () => {
  const signed = verifySignedConsent(world, signForTest(world, person, '동의합니다'));
  expect([signed?.person.ci, signed?.document]).toEqual([person.ci, '동의합니다']);
});

test('a signed hash holds for its own document only', () => {
  const signature = signForTest(world, person, createHash('sha256').update('one').digest('hex'));
  expect(verifySignedConsent(world, signature, 'one')?.document).toBe('one');
  expect(verifySignedConsent(world, signature, 'another')).toBeUndefined();
});

test('a changed document and a text that is no signature are refused', () => {
  const der = Buffer.from(signForTest(world, person, 'one year'), 'base64url').toString('binary');
  const changed = Buffer.from(der.replace('one year', 'ten year'), 'binary').toString('base64url');
  expect(checkSignature(world, changed)).toEqual({ valid: false, reason: 'bad_signature' });
  expect(checkSignature(world, 'hello')).toEqual({ valid: false, reason: 'bad_signature' });
});

test("another authority's certificate is untrusted", async () => {
  const other = await startTestSandbox();
  storedKeys(other.world).set('authority', newKeyPem());
  const signature = signForTest(other.world, other.world.people.create(), 'text');
  await other.close();
  expect(checkSignature(world, signature)).toEqual({ valid: false, reason: 'untrusted' });
});

test('the phone page answers one request, and the rest expire after five minutes', async () => {
  const consents = [{ txId: '1', title: '건강보험', content: 'text' }];
  const first = openRequest(world, person, { signTxId: 'a', title: '첫째', consents });
  openRequest(world, person, { signTxId: 'b', title: '둘째', consents });
  const body = new URLSearchParams({ request: first.certTxId, answer: 'declined' });
  const page = await fetch(`${sandbox.url}/phone/answers?phone=${person.phone}`, {
    method: 'POST',
    body,
  });
  expect(await page.text()).toContain('둘째');
  const statuses = () => requestsOf(world, person).map((request) => statusOf(world, request));
  expect(statuses()).toEqual(['pending', 'declined']);
  sandbox.clock.advance(300_000);
  expect(statuses()).toEqual(['expired', 'declined']);
  expect((await sandbox.send('POST /control/approve', { phone: person.phone })).status).toBe(404);
});

test('a signature stops holding when its certificate expires', () => {
  const signature = signForTest(world, person, 'text');
  sandbox.clock.advance(4 * 365 * DAY_MS);
  expect(checkSignature(world, signature)).toEqual({ valid: false, reason: 'expired' });
});
