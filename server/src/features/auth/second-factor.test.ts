import { MINUTE_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { signInFully, TEST_PASSWORD, TestClient } from '../../../testing/client';
import { startHarness } from '../../../testing/harness';
import { importSample } from '../../../testing/imports';
import { Customer } from '../../../testing/links';
import { textsTo } from '../../../testing/texts';
import { identityOf, withMember } from '../../platform/members/member';
import { recordIdentity } from '../members/service';
import { deviceNameOf } from './devices/name';

const NEW_PASSWORD = 'another long passphrase';

let harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

const post = (path, body, headers) =>
  harness.stranger.send(`POST /auth/${path}`, { body }, headers);
const KEYED = { 'idempotency-key': 'one request' };
const elsewhere = ({ credentials }) => ({ ...credentials, deviceToken: undefined });
const wrongly = (answer) => ({ ...answer, code: answer.code === '000000' ? '000001' : '000000' });
const noticesOf = async (member) =>
  (await member.call('GET /notices')).items.map(({ kind }) => kind);

async function challenge(member) {
  const { body } = await post('sign-in', elsewhere(member));
  return { challenge: body.challenge, code: await member.readCode() };
}

async function texts(member) {
  await harness.runJobs(3);
  return textsTo(harness, member);
}

describe('a new device', () => {
  test('needs the texted code once, is announced, and is known from then on', async () => {
    const member = await harness.newMember();
    expect(await post('sign-in', elsewhere(member))).toMatchObject({
      status: 401,
      body: { code: 'second_factor_required', challenge: expect.any(String) },
    });
    const answer = await challenge(member);
    const replies = await Promise.all([1, 2].map(() => post('sign-in/confirm', answer)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);

    const { deviceToken } = replies.find(({ status }) => status === 200).body;
    expect((await post('sign-in', { ...member.credentials, deviceToken })).status).toBe(200);
    expect(await noticesOf(member)).toEqual(['new_device']);
    expect(await texts(member)).toEqual([expect.stringContaining('새 기기')]);
  });

  test('whose reply was lost gets the same session again, by its Idempotency-Key alone', async () => {
    const member = await harness.newMember();
    const answer = await challenge(member);
    const { body } = await post('sign-in/confirm', answer, KEYED);
    expect(await post('sign-in/confirm', answer, KEYED)).toMatchObject({ status: 200, body });
    for (const headers of [{}, { 'idempotency-key': 'another request' }])
      expect((await post('sign-in/confirm', answer, headers)).body.code).toBe('code_expired');
    expect((await member.call('GET /devices')).items).toHaveLength(2);
    expect(await texts(member)).toHaveLength(1);

    harness.advance(3 * MINUTE_MS);
    expect((await post('sign-in/confirm', answer, KEYED)).body.code).toBe('code_expired');
  });

  test('stays out while no text can be sent, and a known one gets in', async () => {
    const member = await harness.newMember();
    await harness.control('PUT /faults/identity', { mode: 'down' });
    const replies = [
      await post('sign-in', elsewhere(member)),
      await post('sign-in', member.credentials),
    ];
    await harness.control('PUT /faults/identity', { mode: 'ok' });
    expect(replies).toMatchObject([{ body: { code: 'provider_unavailable' } }, { status: 200 }]);
    expect((await post('sign-in/confirm', await challenge(member))).status).toBe(200);
  });

  test("neither another account's token nor its challenge or code will do", async () => {
    const [member, other] = [await harness.newMember(), await harness.newMember()];
    const { deviceToken } = other.credentials;
    expect((await post('sign-in', { ...member.credentials, deviceToken })).status).toBe(401);

    const [own, others] = [await challenge(member), await challenge(other)];
    const spliced = others.challenge.replace(other.id, member.id);
    expect((await post('sign-in/confirm', { ...own, challenge: spliced })).body.code).toBe(
      'code_expired',
    );
    expect((await post('sign-in/confirm', { ...own, code: others.code })).body.code).toBe(
      'code_wrong',
    );
    const asNewNumber = await member.send('POST /auth/number/confirm', { body: own });
    expect(asNewNumber.body.code).toBe('code_expired');
    expect((await post('sign-in/confirm', own)).body.user.id).toBe(member.id);
  });

  test('five wrong codes lock it, but not a known device', async () => {
    const member = await harness.newMember();
    const answer = await challenge(member);
    for (let tries = 0; tries < 5; tries += 1) await post('sign-in/confirm', wrongly(answer));
    expect((await post('sign-in/confirm', answer)).body.code).toBe('verification_locked');
    expect((await post('sign-in', elsewhere(member))).body.code).toBe('verification_locked');
    expect((await post('sign-in', member.credentials)).status).toBe(200);
  });

  test('keeps its own code while another signs in, and is told when it has the wrong text', async () => {
    const member = await harness.newMember();
    const [first, second] = [await challenge(member), await challenge(member)];
    expect((await post('sign-in/confirm', wrongly(first))).body).toMatchObject({
      code: 'code_wrong',
      message: expect.stringContaining('Several were texted'),
    });
    for (const answer of [first, second])
      expect((await post('sign-in/confirm', answer)).status).toBe(200);
  });

  test('gets no more guesses from having several challenges', async () => {
    const member = await harness.newMember();
    const [first, second] = [await challenge(member), await challenge(member)];
    const refusals = [];
    for (const answer of [...[first, second, first, second, first].map(wrongly), second])
      refusals.push((await post('sign-in/confirm', answer)).body.code);
    expect(refusals).toEqual([
      ...Array(4).fill('code_wrong'),
      ...Array(2).fill('verification_locked'),
    ]);
  });

  test('a change of password voids a waiting challenge, and forgets the other devices', async () => {
    const member = await harness.newMember();
    const { deviceToken } = (await post('sign-in/confirm', await challenge(member))).body;
    const waiting = await challenge(member);
    const body = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };
    await member.call('POST /auth/password', { body });
    expect((await post('sign-in/confirm', waiting)).body.code).toBe('code_expired');
    const renewed = { ...member.credentials, password: NEW_PASSWORD };
    expect((await post('sign-in', { ...renewed, deviceToken })).body.code).toBe(
      'second_factor_required',
    );
  });

  test('an agent needs the code on a known device too', async () => {
    const agent = await harness.newAgent();
    expect((await post('sign-in', agent.credentials)).body.code).toBe('second_factor_required');
    await signInFully(harness.url, agent.credentials, agent.readCode);
    expect(await noticesOf(agent)).toEqual([]);
  });

  test('is listed, and once ended is signed out and unknown', async () => {
    const member = await harness.newMember();
    harness.advance(MINUTE_MS);
    const session = (await post('sign-in/confirm', await challenge(member))).body;
    const { items } = await member.call('GET /devices');
    expect(items).toMatchObject([{ isCurrent: false, isSignedIn: true }, { isCurrent: true }]);

    await member.call('DELETE /devices/:id', { params: { id: items[0].id } });
    expect((await new TestClient(harness.url, session).send('GET /me')).status).toBe(401);
    expect((await post('refresh', session)).body.reason).toBe('device_ended');
    const { deviceToken } = session;
    expect((await post('sign-in', { ...member.credentials, deviceToken })).status).toBe(401);
  });

  test.each([
    ['Mozilla/5.0 (Windows NT 10.0) Chrome/130.0 Safari/537.36 Edg/130.0', 'Edge · Windows'],
    ['Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Safari/604.1', 'Safari · iOS'],
    ['okhttp/4.12.0', 'Android'],
    ['Call this number', null],
  ])('%s is named %s', (userAgent, name) => {
    expect(deviceNameOf(userAgent)).toBe(name);
  });
});

describe('signing up with a taken email', () => {
  async function signUpAs({ credentials: { email } }) {
    const { body } = await post('sign-up', { email, password: NEW_PASSWORD });
    return new TestClient(harness.url, body);
  }

  test('is answered like a free one, and the clash is named after verification', async () => {
    const member = await harness.newMember();
    const { email } = member.credentials;
    const newcomer = await signUpAs(member);
    expect(newcomer.session.user).toMatchObject({ email, verifiedAt: null });
    const again = await post('sign-in', { email, password: NEW_PASSWORD });
    expect(again.body.user.id).toBe(newcomer.session.user.id);

    const person = await harness.newPerson();
    await newcomer.call('POST /auth/verify/start', { body: person });
    const code = await harness.lastCode(person.phone);
    const confirm = (body) => newcomer.send('POST /auth/verify/confirm', { body });
    expect(await confirm({ code })).toMatchObject({ status: 409, body: { code: 'email_taken' } });
    expect((await confirm({ code, email: 'own@members.example' })).body).toMatchObject({
      email: 'own@members.example',
      name: person.name,
    });
    expect((await post('sign-in', member.credentials)).body.user.id).toBe(member.id);
  });

  test('neither blocks nor replaces a sign-up that is under way', async () => {
    const [account, person] = [await harness.newAccount(), await harness.newPerson()];
    await signUpAs(account);
    await account.call('POST /auth/verify/start', { body: person });
    const body = { code: await harness.lastCode(person.phone) };
    expect((await account.call('POST /auth/verify/confirm', { body })).id).toBe(
      account.session.user.id,
    );
  });

  test("buys no more guesses at the holder's password", async () => {
    const member = await harness.newMember();
    const newcomer = await signUpAs(member);
    const signIn = (password) => post('sign-in', { ...member.credentials, password });
    for (let guess = 0; guess < 9; guess += 1) await signIn('a wrong guess');
    const body = { currentPassword: NEW_PASSWORD, newPassword: 'a third long passphrase' };
    await newcomer.call('POST /auth/password', { body });
    expect((await signIn(body.newPassword)).status).toBe(200);
    expect((await signIn('a wrong guess')).body.code).toBe('password_locked');
  });

  test('counts as one guess, however often it signs in', async () => {
    const { email } = (await harness.newMember()).credentials;
    const statuses = [];
    for (const guess of [0, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]) {
      const credentials = { email, password: `guess number ${guess}` };
      await post('sign-up', credentials);
      statuses.push((await post('sign-in', credentials)).status);
    }
    expect(statuses).toEqual([...Array(11).fill(200), 429]);
  });
});

describe('a reset', () => {
  async function startReset({ person, credentials: { deviceToken } }) {
    const { resetId } = (await post('reset/start', person)).body;
    const code = await harness.lastCode(person.phone);
    return () => post('reset/confirm', { resetId, code, password: NEW_PASSWORD, deviceToken });
  }

  test('of an account with a file shows and changes nothing until it is approved', async () => {
    const member = await harness.newMember();
    await importSample(member, 'kb-business.csv');
    const confirm = await startReset(member);
    for (const reply of [await confirm(), await confirm()])
      expect(reply).toMatchObject({ status: 409, body: { code: 'reset_needs_approval' } });
    expect((await post('sign-in', member.credentials)).status).toBe(200);

    harness.advance(4 * MINUTE_MS);
    await harness.control('POST /approve', { phone: member.person.phone });
    expect((await confirm()).body).toEqual({ email: member.credentials.email });
    member.credentials.password = NEW_PASSWORD;
    expect(await noticesOf(member)).toEqual(['password_reset']);
    expect(await texts(member)).toEqual([expect.stringContaining('재설정됐어요')]);
  });

  test('lets someone who has changed their name sign in on a new device again', async () => {
    const member = await harness.newMember();
    const { context } = harness;
    await withMember(context, member.id, (tx, account) =>
      recordIdentity(context, tx, account, { ...identityOf(account), name: '옛이름' }),
    );
    expect((await post('sign-in', elsewhere(member))).body.code).toBe('number_lost');
    await (
      await startReset(member)
    )();
    member.credentials.password = NEW_PASSWORD;
    const { body } = await post('sign-in/confirm', await challenge(member));
    expect(body).toMatchObject({ user: { name: member.person.name } });
    expect(await noticesOf(member)).not.toContain('number_changed');
  });

  test('of an account with a link, or an agent, needs the approval too', async () => {
    const member = await harness.newMember();
    await new Customer(harness, member).link();
    for (const account of [member, await harness.newAgent()])
      expect((await (await startReset(account))()).body.code).toBe('reset_needs_approval');
  });
});

describe('changing how one is reached', () => {
  test('an email needs the password, must be free, and can be tried only a few times', async () => {
    const [member, other] = [await harness.newMember(), await harness.newMember()];
    const change = async (email, password = TEST_PASSWORD) =>
      (await member.send('POST /auth/email', { body: { email, password } })).body;
    expect((await change('new@members.example', 'a wrong guess')).code).toBe('wrong_password');
    expect((await change(' New@Members.example')).email).toBe('new@members.example');
    expect((await post('sign-in', member.credentials)).body.code).toBe('wrong_credentials');
    const renamed = { ...member.credentials, email: 'new@members.example' };
    expect((await post('sign-in', renamed)).body.user.id).toBe(member.id);

    const refusals = [];
    for (let tries = 0; tries < 4; tries += 1)
      refusals.push((await change(other.credentials.email)).code);
    expect(refusals).toEqual([...Array(3).fill('email_taken'), 'email_attempts_limit']);
  });

  test("a number must be the member's own, and both lines are told", async () => {
    const member = await harness.newMember();
    const start = (phone) =>
      member.send('POST /auth/number/start', { body: { phone, password: TEST_PASSWORD } });
    expect((await start((await harness.newPerson()).phone)).body.code).toBe('subscriber_mismatch');

    const { phone } = await harness.control(`POST /people/${member.person.phone}/lines`);
    await start(phone);
    const body = { code: await harness.lastCode(phone) };
    const toOldNumber = await challenge(member);
    // The second is the repeat after a lost reply.
    for (let sent = 0; sent < 2; sent += 1)
      expect(await member.call('POST /auth/number/confirm', { body }, KEYED)).toMatchObject({
        phone,
        verifiedAt: member.session.user.verifiedAt,
      });
    expect((await post('sign-in/confirm', toOldNumber)).body.code).toBe('code_expired');
    expect(await noticesOf(member)).toEqual(['number_changed']);
    expect(await texts(member)).toContainEqual(expect.stringContaining('다른 번호로'));
    expect(await texts({ person: { phone } })).toContainEqual(expect.stringContaining('이 번호로'));
  });
});
