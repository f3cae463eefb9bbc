import { MINUTE_MS } from '@csf/contract/time/seoul';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { issueCertificate } from '../../../testing/approvals/approve';
import { type Harness, startHarness } from '../../../testing/harness';
import { loadMember } from '../../platform/members/member';
import { approvals } from './tables';

const RAISE = { purpose: 'raise', items: ['pension'] };
const SIGN_IN = { purpose: 'sign_in' };

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

const present = (client, request, { file, keyFile, password }, headers?) =>
  client.send('POST /auth/cert', { body: { ...request, file, keyFile, password } }, headers);
const outcome = async (...parts) => {
  const { status, body } = await present(...parts);
  return [status, body.code];
};
const setSignIn = (member, enabled) => member.call('PUT /auth/cert/sign-in', { body: { enabled } });

async function memberWithFile(kind?) {
  const member = await harness.newMember();
  return { member, certificate: await issueCertificate(harness, member.person.phone, kind) };
}

describe('approving with a file', () => {
  test.each([
    ['expired', 400, 'certificate_expired'],
    ['revoked', 400, 'certificate_revoked'],
    ['someone_else', 403, 'certificate_not_yours'],
  ])('a certificate that is %s is refused in its own words', async (kind, status, code) => {
    const { member, certificate } = await memberWithFile(kind);
    expect(await outcome(member, RAISE, certificate)).toEqual([status, code]);
  });

  test('a wrong password, another kind of file and an oversized one name their field', async () => {
    const { member, certificate } = await memberWithFile();
    const refusal = async (changes) =>
      (await present(member, RAISE, { ...certificate, ...changes })).body;
    expect(await refusal({ password: 'guess' })).toMatchObject({
      code: 'certificate_wrong_password',
      field: 'password',
    });
    expect(await refusal({ file: 'not base64 at all ✓' })).toMatchObject({
      code: 'certificate_wrong_kind',
      field: 'file',
    });
    expect(await refusal({ file: 'A'.repeat(62_000) })).toMatchObject({
      code: 'certificate_too_large',
      field: 'file',
    });
  });

  test('it needs a signed-in member', async () => {
    const { certificate } = await memberWithFile();
    expect(await outcome(harness.stranger, RAISE, certificate)).toEqual([401, 'unauthenticated']);
    expect(await outcome(await harness.newAccount(), RAISE, certificate)).toEqual([
      403,
      'verification_required',
    ]);
  });

  test('sent again with its Idempotency-Key, even at once, it is one approval', async () => {
    const { member, certificate } = await memberWithFile();
    const key = { 'idempotency-key': 'once' };
    const send = async () => (await present(member, RAISE, certificate, key)).body.id;
    const ids = [...(await Promise.all([send(), send()])), await send()];

    const rows = await harness.context.db
      .select()
      .from(approvals)
      .where(eq(approvals.memberId, member.id));
    expect(ids).toEqual(Array(3).fill(rows[0].id));
    expect(rows).toHaveLength(1);
    const other = await present(member, { ...RAISE, items: ['income'] }, certificate, key);
    expect(other.body.code).toBe('idempotency_key_reused');
  });

  test('revocation is checked on every use', async () => {
    const { member, certificate } = await memberWithFile();
    expect((await present(member, RAISE, certificate)).body.status).toBe('approved');
    await harness.control(`POST /certificates/${certificate.serialNumber}/revoke`);
    expect(await outcome(member, RAISE, certificate)).toEqual([400, 'certificate_revoked']);
  });

  test('neither the key nor its password is stored, even sealed, or logged', async () => {
    const { member, certificate } = await memberWithFile();
    const { signCert: file, signPri: keyFile, password } = certificate;
    await present(member, RAISE, { file, keyFile, password });
    const { db } = harness.context;
    const [row] = await db.select().from(approvals).where(eq(approvals.memberId, member.id));
    const { vault } = await loadMember(harness.context, db, member.id);
    const traces = JSON.stringify(vault.open(row.sealed, approvals, row.id)) + harness.logs.join();
    expect(traces).toContain('pension');
    expect(traces).not.toContain(certificate.password);
    expect(traces).not.toContain(keyFile.slice(-500, -480));
  });
});

describe('signing in with a file', () => {
  test('it works only between opting in and opting out', async () => {
    const { member, certificate } = await memberWithFile();
    const refused = [403, 'certificate_sign_in_off'];
    expect(await outcome(harness.stranger, SIGN_IN, certificate)).toEqual(refused);
    await setSignIn(member, true);
    expect((await present(harness.stranger, SIGN_IN, certificate)).body.user.id).toBe(member.id);
    await setSignIn(member, false);
    expect(await outcome(harness.stranger, SIGN_IN, certificate)).toEqual(refused);
  });

  test("a namesake's certificate does not open the account", async () => {
    const { member, certificate } = await memberWithFile('someone_else');
    await setSignIn(member, true);
    expect(await outcome(harness.stranger, SIGN_IN, certificate)).toEqual([
      403,
      'certificate_sign_in_off',
    ]);
  });

  test('a password reset ends it', async () => {
    const { member, certificate } = await memberWithFile();
    await setSignIn(member, true);
    harness.advance(5 * MINUTE_MS);
    const { resetId } = await harness.stranger.call('POST /auth/reset/start', {
      body: member.person,
    });
    const code = await harness.lastCode(member.person.phone);
    await harness.stranger.call('POST /auth/reset/confirm', {
      body: { resetId, code, password: 'another long passphrase' },
    });
    expect(await outcome(harness.stranger, SIGN_IN, certificate)).toEqual([
      403,
      'certificate_sign_in_off',
    ]);
  });
});

test('60 signed-out uploads leave a real sign-in from the same address its turn', async () => {
  const { member, certificate } = await memberWithFile();
  await setSignIn(member, true);
  const guess = { ...certificate, password: 'guess' };
  const flood = Promise.all(
    Array.from({ length: 60 }, () => outcome(harness.stranger, SIGN_IN, guess)),
  );
  expect((await member.send('GET /home')).status).toBe(200);
  expect(await flood).toEqual(Array(60).fill([400, 'certificate_wrong_password']));
  expect((await present(harness.stranger, SIGN_IN, certificate)).body.user.id).toBe(member.id);
});
