import { Command } from 'commander';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TestClient, type TestMember } from '../../../../testing/client';
import { type Harness, startHarness } from '../../../../testing/harness';
import { defineSessionsCommand } from './command';

const UNTOUCHED = [200, undefined, undefined];
const ENDED = [401, 'operator_ended', 'second_factor_required'];

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

async function end(...args: string[]) {
  const program = new Command();
  defineSessionsCommand(program, (_command, work) => work(harness.context));
  await program.parseAsync(['sessions', 'end', ...args], { from: 'user' });
}

async function standingOf({ session, credentials }: TestMember) {
  const client = new TestClient(harness.url, session);
  return [
    (await client.send('GET /me')).status,
    (await client.send('POST /auth/refresh', { body: session })).body.reason,
    (await client.send('POST /auth/sign-in', { body: credentials })).body.code,
  ];
}

test.each([
  ['number', ({ person: { phone } }: TestMember) => [phone.slice(0, 3), phone.slice(3)]],
  ['email', ({ credentials }: TestMember) => [credentials.email.toUpperCase()]],
])(
  'an account named by its %s loses its sessions and devices, and no other does',
  async (_, argsOf) => {
    const [member, other] = [await harness.newMember(), await harness.newMember()];
    await end(...argsOf(member));
    expect([await standingOf(member), await standingOf(other)]).toEqual([ENDED, UNTOUCHED]);
  },
);

test('everyone is signed out by --all, and only when nothing else is given', async () => {
  const members = [await harness.newMember(), await harness.newAgent()];
  await expect(end()).rejects.toThrow('Give either');
  await expect(end('--all', '01012345678')).rejects.toThrow('Give either');
  await expect(end('nobody@members.example')).rejects.toThrow('No verified account');
  expect(await standingOf(members[0])).toEqual(UNTOUCHED);
  await end('--all');
  expect(await Promise.all(members.map(standingOf))).toEqual([ENDED, ENDED]);
});
