import { DAY_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { signForTest } from '../approvals/signing';
import type { Person } from '../people/person';
import { startTestSandbox, type TestSandbox } from '../testing';
import { readDocument } from './document';

let sandbox: TestSandbox;
beforeAll(async () => {
  sandbox = await startTestSandbox();
});
afterAll(() => sandbox.close());

function consentOf(person: Person, items: string[], daysLeft = 30) {
  const now = sandbox.clock.now();
  const validUntil = new Date(now.getTime() + daysLeft * DAY_MS).toISOString();
  const document = JSON.stringify({
    purpose: 'raise',
    items,
    signedAt: now.toISOString(),
    validUntil,
  });
  return JSON.stringify({ document, signature: signForTest(sandbox.world, person, document) });
}

async function collect(person: Person, kind: string, consent = consentOf(person, [kind])) {
  const body = { ci: person.ci, kind, months: 36, signed_consent: consent };
  return JSON.parse(await (await sandbox.send('POST /records/v1/collections', body)).text());
}

describe('a record', () => {
  it("follows from the person's job and pay, and grows with the clock", async () => {
    const person = sandbox.world.people.create({
      life: { job: 'employee', monthsInJob: 2, annualIncome: 48_000_000 },
    });
    expect(readDocument((await collect(person, 'pension')).document)?.payments).toEqual([
      { month: '2027-01', amount: 190_000, on_time: true },
      { month: '2027-02', amount: 190_000, on_time: true },
    ]);

    sandbox.clock.advance(30 * DAY_MS);
    expect((await collect(person, 'pension')).months_found).toBe(3);
  });

  it("is refused without the person's own consent, in date and for that kind", async () => {
    const [person, other] = [sandbox.world.people.create(), sandbox.world.people.create()];
    const consents = [
      consentOf(other, ['pension']),
      consentOf(person, ['telecom']),
      consentOf(person, ['pension'], -1),
      'yes',
    ];
    for (const consent of consents) {
      expect((await collect(person, 'pension', consent)).code).toBe('consent_refused');
    }
  });
});
