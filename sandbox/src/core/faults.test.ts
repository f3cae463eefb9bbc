import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestSandbox } from '../testing';

let sandbox;
beforeEach(async () => {
  sandbox = await startTestSandbox();
});
afterEach(() => sandbox.close());

const inquire = (person) => sandbox.send('POST /bureau/v1/soft-inquiries', { ci: person.ci });

test('down refuses one provider until it is switched back', async () => {
  const person = sandbox.world.people.create();
  await sandbox.send('PUT /control/faults/bureau', { mode: 'down' });
  expect((await inquire(person)).status).toBe(503);
  expect((await sandbox.send('GET /bureau/health')).status).toBe(503);
  expect((await sandbox.send('GET /identity/health')).status).toBe(200);
  await sandbox.send('PUT /control/faults/bureau', { mode: 'ok' });
  expect((await inquire(person)).status).toBe(200);
});

test('a fault can be limited to one person', async () => {
  const [unlucky, other] = [sandbox.world.people.create(), sandbox.world.people.create()];
  await sandbox.send('PUT /control/faults/bureau', { mode: 'down', only: unlucky.ci });
  expect((await inquire(unlucky)).status).toBe(503);
  expect((await inquire(other)).status).toBe(200);
});

test('a slow request does not hold up shutdown', async () => {
  const slow = await startTestSandbox();
  await slow.send('PUT /control/faults/bureau', { mode: 'slow', delayMs: 600_000 });
  const held = slow.send('POST /bureau/v1/soft-inquiries', { ci: 'x' }).catch(() => 'hung up');
  await slow.send('GET /bureau/health');
  await slow.close();
  expect(await held).toBe('hung up');
});

test('flaky loses a reply after the work is done', async () => {
  const { name, birthDate, phone } = sandbox.world.people.create();
  const setting = { mode: 'flaky', failureRate: 0, lostReplyRate: 1 };
  await sandbox.send('PUT /control/faults/identity', setting);
  const claim = { name, birthDate, phone, code: '123456' };
  await expect(sandbox.send('POST /identity/v1/codes', claim)).rejects.toThrow('fetch failed');
  const inbox = await (await sandbox.send(`GET /control/sms?phone=${phone}`)).json();
  expect(inbox.items).toHaveLength(1);
});

test('flaky fails the same requests for the same seed', async () => {
  const person = sandbox.world.people.create();
  async function run() {
    await sandbox.send('PUT /control/faults/bureau', { mode: 'flaky', seed: 7, failureRate: 0.4 });
    const outcomes = [];
    for (let count = 0; count < 20; count += 1) {
      outcomes.push(
        await inquire(person).then(
          ({ status }) => status,
          () => 'lost',
        ),
      );
    }
    return outcomes;
  }
  const first = await run();
  expect(new Set(first)).toEqual(new Set([200, 503, 'lost']));
  expect(await run()).toEqual(first);
});
