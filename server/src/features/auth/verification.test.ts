import { DAY_MS, MINUTE_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHarness } from '../../../testing/harness';
import { lockAccount } from '../../platform/members/member';
import { recordIdentity } from '../members/service';

let harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

const start = (account, body) => account.send('POST /auth/verify/start', { body });
const confirm = (account, code) => account.send('POST /auth/verify/confirm', { body: { code } });

async function waitingForCode(person) {
  const account = await harness.newAccount();
  person ??= await harness.newPerson();
  await account.call('POST /auth/verify/start', { body: person });
  const code = await harness.lastCode(person.phone);
  return { account, person, code, wrong: code === '000000' ? '000001' : '000000' };
}

test('details as people type them give the same identity as clean ones', async () => {
  await harness.newPerson({ name: '홍길동', birthDate: '1990-01-01', phone: '01023456789' });
  const account = await harness.newAccount();
  await start(account, {
    name: ' 홍 길동'.normalize('NFD'),
    birthDate: '1990. 1. 1.',
    phone: '+82 10-2345-6789',
  });
  const code = await harness.lastCode('01023456789');
  const { body } = await confirm(account, `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(body).toMatchObject({ name: '홍길동', birthDate: '1990-01-01', phone: '01023456789' });
  expect(body).not.toHaveProperty('ci');
});

test.each([
  [{ name: 'ㅎㄱㄷ' }, 'name', 'name_invalid'],
  [{ phone: '011-234-5678' }, 'phone', 'phone_retired'],
  [{ birthDate: '900229' }, 'birthDate', 'birth_date_invalid'],
  [{ birthDate: '2015-06-01' }, 'birthDate', 'under_age'],
  [{ birthDate: '900101-1234567' }, 'birthDate', 'resident_number_refused'],
])('%o is refused, naming the field and the cause', async (change, field, code) => {
  const reply = await start(await harness.newAccount(), {
    name: '홍길동',
    birthDate: '900101',
    phone: '01099990000',
    ...change,
  });
  expect(reply).toMatchObject({ status: 400, body: { code, field } });
});

test("a line in someone else's name gets the reason and the operator's contact, and no text", async () => {
  const person = await harness.newPerson({ name: '오미경' });
  const { body } = await start(await harness.newAccount(), { ...person, name: '한유나' });
  expect(body).toMatchObject({
    code: 'subscriber_mismatch',
    message: expect.stringContaining('support@credit-score-finance.example'),
  });
  expect(await harness.control(`GET /sms?phone=${person.phone}`)).toMatchObject({ items: [] });
});

test('a code lasts three minutes', async () => {
  const { account, code } = await waitingForCode();
  harness.advance(3 * MINUTE_MS);
  expect((await confirm(account, code)).body.code).toBe('code_expired');
  expect(await account.call('GET /auth/verify')).toEqual({ pending: null, lockedUntil: null });
});

test('twenty wrong codes sent at once use up five tries, no more', async () => {
  const { account, person, code, wrong } = await waitingForCode();
  const replies = await Promise.all(Array.from({ length: 20 }, () => confirm(account, wrong)));
  expect(replies.flatMap(({ body }) => body.triesLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
  const locked = replies.filter(({ status }) => status === 429);
  expect(locked).toHaveLength(16);
  // Had a sixth guess been counted, it would have moved the end of the lock.
  expect(new Set(locked.map(({ body }) => body.retryAt)).size).toBe(1);
  expect(locked[0].body.minutes).toBe(10);
  expect(Number(locked[0].headers.get('retry-after'))).toBeGreaterThan(540);

  expect([(await confirm(account, code)).status, (await start(account, person)).status]).toEqual([
    429, 429,
  ]);
  expect((await account.call('GET /auth/verify')).lockedUntil).toBe(locked[0].body.retryAt);

  harness.advance(10 * MINUTE_MS);
  await start(account, person);
  expect((await confirm(account, await harness.lastCode(person.phone))).status).toBe(200);
});

test('neither a resend nor another account adds tries for a number', async () => {
  const first = await waitingForCode();
  await confirm(first.account, first.wrong);
  await confirm(first.account, first.wrong);
  await start(first.account, first.person);
  expect((await confirm(first.account, first.wrong)).body.triesLeft).toBe(2);

  const second = await waitingForCode(first.person);
  expect((await confirm(second.account, second.wrong)).body.triesLeft).toBe(1);
  expect((await confirm(second.account, second.wrong)).status).toBe(429);
  expect(
    (await harness.stranger.send('POST /auth/reset/start', { body: first.person })).status,
  ).toBe(429);
});

test.each(['verifies', 'finds an account'])(
  'a right code that %s forgives the wrong ones',
  async (what) => {
    const known = what === 'verifies' ? undefined : (await harness.newMember()).person;
    const { account, person, code, wrong } = await waitingForCode(known);
    for (let tries = 0; tries < 4; tries += 1) await confirm(account, wrong);
    await confirm(account, code);
    const next = await waitingForCode(person);
    expect((await confirm(next.account, next.wrong)).body.triesLeft).toBe(4);
  },
);

test('a number is texted ten times a day, and an outage uses up none of them', async () => {
  const [account, person] = [await harness.newAccount(), await harness.newPerson()];
  await harness.control('PUT /faults/identity', { mode: 'down' });
  expect((await start(account, person)).status).toBe(502);
  await harness.control('PUT /faults/identity', { mode: 'ok' });

  const replies = await Promise.all(Array.from({ length: 12 }, () => start(account, person)));
  expect(replies.map(({ body }) => body.code).filter(Boolean)).toEqual(['sms_limit', 'sms_limit']);
  harness.advance(DAY_MS);
  expect((await start(await harness.newAccount(), person)).status).toBe(200);
});

test('a person has one account, even on another line', async () => {
  const member = await harness.newMember();
  const { phone } = await harness.control(`POST /people/${member.person.phone}/lines`);
  const { account, code } = await waitingForCode({ ...member.person, phone });
  expect(await confirm(account, code)).toMatchObject({
    status: 409,
    body: { code: 'person_has_account' },
  });
  expect((await account.call('GET /me')).verifiedAt).toBeNull();
});

test("a verified account cannot take another person's identity", async () => {
  const member = await harness.newMember();
  expect((await start(member, await harness.newPerson())).body.code).toBe('already_verified');
});

test("neither retries in an outage nor a stranger's guesses lock the subscriber out", async () => {
  const [account, stranger, person] = [
    await harness.newAccount(),
    await harness.newAccount(),
    await harness.newPerson(),
  ];
  await harness.control('PUT /faults/identity', { mode: 'down' });
  for (let retry = 0; retry < 31; retry += 1)
    expect((await start(account, person)).status).toBe(502);
  await harness.control('PUT /faults/identity', { mode: 'ok' });

  const guesses = [];
  for (let guess = 0; guess < 31; guess += 1)
    guesses.push((await start(stranger, { ...person, name: '아무개' })).body.code);
  expect(guesses).toEqual([...Array(30).fill('subscriber_mismatch'), 'identity_attempts_limit']);
  expect((await start(account, person)).status).toBe(200);
});

test('an agent whose number passes to someone else is no longer an agent', async () => {
  const [agent, { session }] = [await harness.newAgent(), await harness.newAccount()];
  const { context } = harness;
  await context.db.transaction(async (tx) => {
    const newHolder = await lockAccount(context, tx, session.user.id);
    await recordIdentity(context, tx, newHolder, { ...agent.person, ci: 'another person' });
  });
  expect((await agent.send('GET /agent/inquiries')).status).toBe(403);
});
