import { DAY_MS, MINUTE_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { signInFully, TEST_PASSWORD, TestClient } from '../../../../testing/client';
import { startHarness } from '../../../../testing/harness';
import { withMember } from '../../../platform/members/member';
import { setPasswordHash } from '../../members/service';
import { hashPassword } from '../password/hashing';

let harness;
beforeAll(async () => {
  harness = await startHarness({ settings: { DEVICE_IDLE_DAYS: undefined } });
});
afterAll(() => harness.close());

const post = (path, body) => harness.stranger.send(`POST /auth/${path}`, { body });
const refresh = ({ refreshToken }) => post('refresh', { refreshToken });
const statusOf = async (session) =>
  (await new TestClient(harness.url, session).send('GET /me')).status;

describe('signing up and in', () => {
  test('an email is the same in any letter case or spacing', async () => {
    const { body } = await post('sign-up', {
      email: ' Mina@Members.Example ',
      password: TEST_PASSWORD,
    });
    expect(body.user).toMatchObject({
      email: 'mina@members.example',
      verifiedAt: null,
      isAgent: false,
    });
    expect(Object.values(body.user.consents)).toEqual([false, false, false, false]);
    expect(
      (await post('sign-in', { email: 'MINA@members.example', password: TEST_PASSWORD })).status,
    ).toBe(200);
  });

  test.each([
    ['short', 'password_length'],
    ['x'.repeat(129), 'password_length'],
    ['Password123', 'password_common'],
    ['zzzzzzzzzzzzzzzzzzz', 'password_common'],
    ['Weak2027!', 'password_personal'],
  ])('the password %s is refused', async (password, code) => {
    expect(await post('sign-up', { email: 'weak@members.example', password })).toMatchObject({
      status: 400,
      body: { code, field: 'password' },
    });
  });

  test('a Hangul password works whether it arrives composed or decomposed', async () => {
    const email = 'hangul@members.example';
    await post('sign-up', { email, password: '파란 하늘 아래 산책' });
    expect(
      (await post('sign-in', { email, password: '파란 하늘 아래 산책'.normalize('NFD') })).status,
    ).toBe(200);
  });

  test('ten guesses are all that an email gets in 15 minutes, known or not', async () => {
    const { credentials } = await harness.newAccount();
    for (const email of [credentials.email, 'nobody@members.example']) {
      const replies = await Promise.all(
        Array.from({ length: 14 }, () => post('sign-in', { email, password: 'a wrong guess' })),
      );
      expect(replies.map(({ status }) => status).sort()).toEqual([
        ...Array(10).fill(401),
        ...Array(4).fill(429),
      ]);
    }
    expect((await post('sign-in', credentials)).body.code).toBe('password_locked');
    harness.advance(15 * MINUTE_MS);
    expect((await post('sign-in', credentials)).status).toBe(200);
  });

  test('an account never verified expires in a day', async () => {
    const [abandoned, member] = [await harness.newAccount(), await harness.newMember()];
    harness.advance(DAY_MS);
    expect((await post('sign-in', abandoned.credentials)).status).toBe(401);
    expect((await post('sign-up', abandoned.credentials)).status).toBe(200);
    await harness.runSweeps();
    expect((await post('sign-in', member.credentials)).status).toBe(200);
  });

  test('an expired account is called expired, swept or not, until its email signs up again', async () => {
    const { credentials } = await harness.newAccount();
    const refusalOf = async (password) =>
      (await post('sign-in', { ...credentials, password })).body.code;
    harness.advance(DAY_MS);
    expect(await refusalOf(TEST_PASSWORD)).toBe('account_expired');
    await harness.runSweeps();
    expect(await refusalOf(TEST_PASSWORD)).toBe('account_expired');
    await post('sign-up', credentials);
    expect(await refusalOf('a wrong guess')).toBe('wrong_credentials');
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes, and a refresh gives another', async () => {
    const { session } = await harness.newAccount();
    harness.advance(14 * MINUTE_MS);
    expect(await statusOf(session)).toBe(200);
    harness.advance(MINUTE_MS);
    expect(await statusOf(session)).toBe(401);
    expect(await statusOf((await refresh(session)).body)).toBe(200);
  });

  test('a refresh whose reply was lost can be repeated', async () => {
    const { session } = await harness.newAccount();
    const replies = await Promise.all([refresh(session), refresh(session), refresh(session)]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await refresh(replies[1].body)).status).toBe(200);
  });

  test.each(['the token before it', 'its twin'])(
    'once a refresh token is used, using %s ends the session',
    async (which) => {
      const { session } = await harness.newAccount();
      const [twin, second] = [(await refresh(session)).body, (await refresh(session)).body];
      const third = (await refresh(second)).body;
      const refusal = { status: 401, body: { reason: 'token_reused' } };
      expect(await refresh(which === 'its twin' ? twin : session)).toMatchObject(refusal);
      expect(await refresh(third)).toMatchObject(refusal);
      expect(await statusOf(third)).toBe(401);
    },
  );

  test('a session ends after 30 days without use', async () => {
    const { session } = await harness.newMember();
    harness.advance(29 * DAY_MS);
    const renewed = await refresh(session);
    expect(renewed.status).toBe(200);
    harness.advance(30 * DAY_MS);
    expect((await refresh(renewed.body)).status).toBe(401);
  });

  test('a session ends after 90 days however much it is used, and its device stays known', async () => {
    const member = await harness.newMember();
    let { session } = member;
    for (const days of [29, 29, 29]) {
      harness.advance(days * DAY_MS);
      session = (await refresh(session)).body;
    }
    expect(await statusOf(session)).toBe(200);
    harness.advance(3 * DAY_MS);
    expect(await refresh(session)).toMatchObject({ status: 401, body: { reason: 'too_old' } });
    expect((await post('sign-in', member.credentials)).status).toBe(200);
  });

  test('a device unused for 90 days needs the code again, and leaves the list', async () => {
    const member = await harness.newMember();
    for (const days of [89, 89]) {
      harness.advance(days * DAY_MS);
      await harness.runSweeps();
      expect((await post('sign-in', member.credentials)).status).toBe(200);
    }
    harness.advance(90 * DAY_MS);
    expect((await post('sign-in', member.credentials)).body.code).toBe('second_factor_required');
    const { deviceToken } = await signInFully(harness.url, member.credentials, member.readCode);
    member.credentials.deviceToken = deviceToken;
    await harness.runSweeps();
    expect((await member.call('GET /devices')).items).toMatchObject([{ isCurrent: true }]);
    expect((await member.call('GET /notices')).items).toMatchObject([{ kind: 'new_device' }]);
  });

  test('a sign-out that arrives days late needs only the expired access token', async () => {
    const { session } = await harness.newMember();
    harness.advance(3 * DAY_MS);
    await post('sign-out', { accessToken: session.accessToken });
    expect((await refresh(session)).status).toBe(401);
  });

  test("a deleted account's devices are told so, even one whose last refresh was lost", async () => {
    const member = await harness.newMember();
    const other = (await post('sign-in', member.credentials)).body;
    await refresh(other);
    await member.call('DELETE /me');
    for (const session of [member.session, other])
      expect((await refresh(session)).body).toMatchObject({
        code: 'unauthenticated',
        reason: 'account_deleted',
      });
  });

  test('signing out ends that session alone, even with an expired token', async () => {
    const { session, credentials } = await harness.newAccount();
    const other = (await post('sign-in', credentials)).body;
    harness.advance(16 * MINUTE_MS);
    await new TestClient(harness.url, session).call('POST /auth/sign-out');
    expect([(await refresh(session)).status, (await refresh(other)).status]).toEqual([401, 200]);
  });
});

describe('passwords', () => {
  const newPassword = 'another long passphrase';

  test('a change needs the current password, and ends every other session', async () => {
    const member = await harness.newMember();
    const other = (await post('sign-in', member.credentials)).body;
    const change = (currentPassword) =>
      member.send('POST /auth/password', { body: { currentPassword, newPassword } });
    expect((await change('not the password')).body).toMatchObject({
      code: 'wrong_password',
      field: 'currentPassword',
    });
    expect((await change(TEST_PASSWORD)).status).toBe(200);

    expect([await statusOf(member.session), await statusOf(other)]).toEqual([200, 401]);
    expect((await refresh(other)).body.reason).toBe('password_changed');
    expect((await post('sign-in', member.credentials)).status).toBe(401);
    expect((await post('sign-in', { ...member.credentials, password: newPassword })).status).toBe(
      200,
    );
  });

  test('the same password is no change, and a reset can go on with its code', async () => {
    const member = await harness.newMember();
    const body = { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD };
    expect(await member.send('POST /auth/password', { body })).toMatchObject({
      status: 400,
      body: { code: 'password_unchanged', field: 'newPassword' },
    });
    const { confirmation, reply } = await reset(member.person, TEST_PASSWORD);
    expect(reply.body).toMatchObject({ code: 'password_unchanged', field: 'password' });
    expect((await post('reset/confirm', { ...confirmation, password: newPassword })).status).toBe(
      200,
    );
  });

  test("a new one may not rest on the member's details, and an old one that does still works", async () => {
    const member = await harness.newMember();
    const password = `pw${member.person.phone.slice(3)}!`;
    const body = { currentPassword: TEST_PASSWORD, newPassword: password };
    expect((await member.send('POST /auth/password', { body })).body).toMatchObject({
      code: 'password_personal',
      field: 'newPassword',
    });
    const { confirmation, reply } = await reset(member.person, member.credentials.email);
    expect(reply.body).toMatchObject({ code: 'password_personal', field: 'password' });
    expect((await post('reset/confirm', { ...confirmation, password: newPassword })).status).toBe(
      200,
    );

    const { context } = harness;
    const passwordHash = await hashPassword(context, member.credentials.email, password);
    await withMember(context, member.id, (tx, account) =>
      setPasswordHash(context, tx, account, passwordHash),
    );
    const credentials = { ...member.credentials, password };
    expect((await signInFully(harness.url, credentials, member.readCode)).user.id).toBe(member.id);
  });

  async function reset(person, password = newPassword) {
    const { resetId } = (await post('reset/start', person)).body;
    const confirmation = {
      resetId,
      code: await harness.lastCode(person.phone),
      password,
    };
    return { confirmation, reply: await post('reset/confirm', confirmation) };
  }

  test('a reset finds the account by the person, on any of their lines, and works once', async () => {
    const member = await harness.newMember();
    const { phone } = await harness.control(`POST /people/${member.person.phone}/lines`);
    const { confirmation, reply } = await reset({ ...member.person, phone });
    expect(reply.body).toEqual({ email: member.credentials.email });
    expect(await statusOf(member.session)).toBe(401);
    const renewed = { ...member.credentials, password: newPassword };
    expect(
      (await signInFully(harness.url, renewed, () => harness.lastCode(phone))).user.phone,
    ).toBe(phone);
    const another = { ...confirmation, password: 'a third long passphrase' };
    expect((await post('reset/confirm', another)).body.code).toBe('code_expired');
  });

  test('a reset whose reply was lost answers its repeat, and ends no new session', async () => {
    const member = await harness.newMember();
    const { confirmation, reply } = await reset(member.person);
    const renewed = { ...member.credentials, password: newPassword };
    const since = await signInFully(harness.url, renewed, member.readCode);
    harness.advance(5 * MINUTE_MS);
    expect((await post('reset/confirm', confirmation)).body).toEqual(reply.body);
    expect(await statusOf(since)).toBe(200);
  });

  test('a person with no account is told so only after proving who they are', async () => {
    const { confirmation, reply } = await reset(await harness.newPerson());
    expect(reply.body.code).toBe('person_has_no_account');
    expect((await post('reset/confirm', confirmation)).body.code).toBe('person_has_no_account');
  });

  test("an account's own verification code resets nothing", async () => {
    const [account, person] = [await harness.newAccount(), await harness.newPerson()];
    await account.call('POST /auth/verify/start', { body: person });
    const code = await harness.lastCode(person.phone);
    expect(
      (
        await post('reset/confirm', {
          resetId: account.session.user.id,
          code,
          password: newPassword,
        })
      ).body.code,
    ).toBe('code_expired');
  });
});
