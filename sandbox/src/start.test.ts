import { afterAll, beforeAll, expect, test } from 'vitest';
import { PROVIDERS } from './core/part';
import { startSandbox } from './start';
import { startTestSandbox } from './testing';

let sandbox;
beforeAll(async () => {
  sandbox = await startTestSandbox();
});
afterAll(() => sandbox.close());

const json = async (route, body?) => (await sandbox.send(route, body)).json();
const sendCode = (claim, code = '123456') => json('POST /identity/v1/codes', { ...claim, code });

test.each(PROVIDERS)('%s declares itself a sandbox', async (provider) => {
  const reply = await sandbox.send(`GET /${provider}/health`);
  expect([reply.status, reply.headers.get('x-sandbox')]).toEqual([200, 'true']);
});

test('a new number belongs to whoever is named first, and only they get a text', async () => {
  const claim = { name: '홍길동', birthDate: '1990-01-01', phone: '01023456789' };
  const first = await sendCode(claim, '111111');
  expect(first.ci).toHaveLength(88);
  expect(await sendCode({ ...claim, name: '홍길순' })).toEqual({ matched: false });
  expect(await sendCode({ ...claim, birthDate: '1990-01-02' })).toEqual({ matched: false });
  expect(await sendCode(claim, '222222')).toEqual(first);
  const inbox = await json('GET /control/sms?phone=010-2345-6789');
  expect(inbox.items.map(({ text }) => text.match(/\d{6}/)[0])).toEqual(['222222', '111111']);
});

test("a line in another's name does not match", async () => {
  const claim = { name: '한유나', birthDate: '2001-09-17', phone: '01000000006' };
  expect(await sendCode(claim)).toEqual({ matched: false });
});

test('a second line gives the same CI', async () => {
  const { name, birthDate, phone, ci } = await json('POST /control/people', {});
  const line = await json(`POST /control/people/${phone}/lines`);
  expect(await sendCode({ name, birthDate, phone: line.phone })).toEqual({ matched: true, ci });
});

test('the demo offers its people in order, and a sample that nobody has', async () => {
  const { people, sample } = await json('GET /control/demo');
  expect(people[0].name).toBe('김하늘');
  expect(people.filter((person) => person.isAgent)).toHaveLength(1);
  expect((await sandbox.send(`GET /control/people/${sample.phone}`)).status).toBe(404);
});

test.each([
  [{ life: { loans: [{ institutionId: 'nowhere' }] } }, 'No institution has this id'],
  [{ life: { incom: 1 } }, 'incom'],
  [{ traits: { unheardOf: {} } }, 'unheardOf'],
  [{ phone: '021234567' }, 'Not a mobile number'],
])('a person chosen as %j is refused with the cause', async (choices, cause) => {
  const reply = await sandbox.send('POST /control/people', choices);
  expect(reply.status).toBe(400);
  expect((await reply.json()).message).toContain(cause);
});

test('people, messages and the clock survive a restart', async () => {
  const first = await startTestSandbox();
  const person = first.world.people.create();
  const { name, birthDate, phone } = person;
  await first.send('POST /identity/v1/codes', { name, birthDate, phone, code: '654321' });
  await first.send('POST /control/clock', { advanceMs: 86_400_000 });

  const second = await startSandbox({ dataDir: first.world.dataDir });
  expect(second.clock.now().toISOString().slice(0, 10)).toBe('2027-03-11');
  expect(second.world.people.byCi(person.ci)?.life).toEqual(person.life);
  expect(await (await fetch(`${second.url}/control/sms?phone=${phone}`)).text()).toContain(
    '654321',
  );
  await second.close();
  await first.close();
});

test('a secret guards the controls and the phone page, and not the providers', async () => {
  const guarded = await startTestSandbox({ secret: 'open-sesame' });
  const status = async (path, headers?) => (await fetch(guarded.url + path, { headers })).status;
  expect(await status('/control/demo')).toBe(401);
  expect(await status('/phone?secret=wrong')).toBe(401);
  expect(await status('/phone/certificate?phone=01000000001')).toBe(401);
  expect(await status('/control/demo', { authorization: 'Bearer open-sesame' })).toBe(200);
  expect(await status('/bureau/health')).toBe(200);
  const page = await (await guarded.send('GET /phone?secret=open-sesame')).text();
  expect(page).toContain('/phone?lang=ko&amp;secret=open-sesame&amp;phone=01000000001');

  const cookie = (await guarded.send('GET /phone?secret=open-sesame')).headers.get('set-cookie');
  expect(await status('/phone?phone=01000000001', { cookie })).toBe(200);
  expect(await status('/control/demo', { cookie })).toBe(401);
  expect(await (await guarded.send('GET /phone?lang=en')).text()).toContain('The secret that');
  await guarded.close();
});

test('the phone page shows names and typed numbers as text', async () => {
  const { phone } = sandbox.world.people.create({ name: '<img src=x>' });
  const page = await (await sandbox.send(`GET /phone?lang=en&phone=${phone}`)).text();
  expect(page).toContain('&lt;img src=x&gt;’s phone');
  const mistyped = await (await sandbox.send('GET /phone?lang=en&phone="><b>')).text();
  expect(mistyped).toContain('value="&quot;&gt;&lt;b&gt;"');
  expect(mistyped).toContain('Enter 11 digits');
});
