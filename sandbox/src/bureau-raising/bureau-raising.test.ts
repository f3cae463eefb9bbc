import { randomUUID } from 'node:crypto';
import { seoulInstant } from '@csf/contract/time/seoul';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { assess } from '../bureau/score';
import { today } from '../core/world';
import type { Person } from '../people/person';
import { issueDocument } from '../records/document';
import { findRecord } from '../records/find';
import { startTestSandbox, type TestSandbox } from '../testing';

let sandbox: TestSandbox;
let person: Person;

beforeEach(async () => {
  sandbox = await startTestSandbox();
  const life = {
    job: 'employee',
    monthsInJob: 60,
    creditMonths: 80,
    score: 760,
    frozen: true,
  } as const;
  person = sandbox.world.people.create({ life });
});
afterEach(() => sandbox.close());

const score = () => assess(sandbox.world, person).score;

function pensionOf(holder: Person) {
  const finding = findRecord(holder, 'pension', today(sandbox.world), 36);
  return 'record' in finding ? issueDocument(finding.record) : '';
}

async function submit(id: string = randomUUID(), document = pensionOf(person)) {
  const reply = await sandbox.send(`PUT /bureau/v1/submissions/${id}`, {
    ci: person.ci,
    bureau: 'KCB',
    document,
  });
  return JSON.parse(await reply.text());
}

function moveTo(day: string, time: string) {
  sandbox.clock.advance(seoulInstant(day, time).getTime() - sandbox.clock.now().getTime());
}

describe('the bureau', () => {
  it('decides after its delay, and judges an id once', async () => {
    await sandbox.send('PUT /control/raising', { decisionMs: 600_000 });
    expect(await submit('one')).toEqual({ id: 'one', state: 'reviewing' });
    expect(score()).toBe(760);

    sandbox.clock.advance(600_000);
    expect(await submit('one')).toMatchObject({
      result: 'counted',
      points: 6,
      score_before: 760,
      score_after: 766,
    });
    expect(score()).toBe(766);
  });

  it('counts a record once when it comes under two ids before either is decided', async () => {
    await Promise.all([submit(), submit()]);
    sandbox.clock.advance(3000);
    expect(score()).toBe(766);
  });

  it("lets a bonus lapse at Seoul's midnight after its last day", async () => {
    await submit();
    moveTo('2027-09-09', '23:50:00');
    expect(score()).toBe(766);
    moveTo('2027-09-10', '00:00:00');
    expect(score()).toBe(760);
  });

  it('renews a bonus only in its last two weeks', async () => {
    await sandbox.send('PUT /control/raising', { decisionMs: 0 });
    await submit();
    moveTo('2027-08-26', '12:00:00');
    expect(await submit()).toMatchObject({
      result: 'already_counted',
      renewable_from: '2027-08-27',
    });
    moveTo('2027-08-27', '12:00:00');
    expect(await submit()).toMatchObject({
      result: 'renewed',
      points: 0,
      valid_until: '2028-02-26',
    });
    moveTo('2027-12-01', '12:00:00');
    expect(score()).toBe(766);
  });

  it("refuses an altered record, and another person's", async () => {
    expect((await submit('a', `x${pensionOf(person)}`)).code).toBe('bad_document');
    expect((await submit('b', pensionOf(sandbox.world.people.create()))).code).toBe('bad_document');
  });
});
