import { RAISE_ITEMS } from '@csf/contract/raise/items';
import { RAISING_PEOPLE } from '@csf/sandbox/bureau-raising/people';
import { FICTIONAL } from '@csf/sandbox/people/fictional';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { type Harness, startHarness } from '../../../../testing/harness';
import { raise, STEADY_WORKER } from '../../../../testing/raise/helpers';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

async function raiseAll({
  name,
  birthDate,
  phone,
}: {
  name: string;
  birthDate: string;
  phone: string;
}) {
  const member = await harness.newMember({ person: { name, birthDate, phone } });
  const request = await raise(harness, member, [...RAISE_ITEMS]);
  const { items } = await member.call('GET /raise/overview');
  return {
    member,
    ...request,
    endings: request.progress.map(({ outcome, retryOn }) => [outcome, retryOn]),
    selectedNextTime: items.filter(({ canHelp }) => canHelp).map(({ item }) => item),
  };
}

describe('on 10 March 2027, the fictional person', () => {
  it('with mixed records gets a partial result, and a date only where waiting helps', async () => {
    expect(await raiseAll(RAISING_PEOPLE.partial)).toMatchObject({
      status: 'applied',
      pointsGained: 7,
      scoreMove: { before: { score: 763, grade: 5 }, after: { score: 770, grade: 4 } },
      endings: [
        ['counted', '2027-08-27'],
        ['late_payment', '2027-08-01'],
        ['budget_carrier', null],
        ['counted', '2027-08-27'],
      ],
      selectedNextTime: [],
    });
  });

  it('who is a dependant is rejected, and gets no snapshot', async () => {
    const result = await raiseAll(RAISING_PEOPLE.dependant);
    expect(result).toMatchObject({
      status: 'rejected',
      pointsGained: null,
      scoreMove: null,
      endings: [
        ['dependant', null],
        ['not_enrolled', null],
        ['other_name', null],
        ['no_income', '2027-05-01'],
      ],
    });
    expect((await result.member.call('GET /credit')).snapshots).toEqual([]);
  });

  it('with short records is told when each will be long enough', async () => {
    expect(await raiseAll(RAISING_PEOPLE.tooShort)).toMatchObject({
      status: 'rejected',
      progress: [4, 4, 2, null].map((monthsFound) => ({ monthsFound })),
      endings: [
        ['too_short', '2027-05-01'],
        ['too_short', '2027-05-01'],
        ['too_short', '2027-07-01'],
        ['no_income', '2027-05-01'],
      ],
    });
  });

  it('who used another app gains nothing, and learns when to renew', async () => {
    const result = await raiseAll(RAISING_PEOPLE.alreadyCounted);
    expect(result).toMatchObject({
      status: 'applied',
      pointsGained: 0,
      endings: Array(4).fill(['already_counted', '2027-06-26']),
    });
    expect((await result.member.call('GET /raise/overview')).pointsInForce).toBe(16);
  });

  it('at the top gains nothing, and the chart gets no marker', async () => {
    const result = await raiseAll(RAISING_PEOPLE.atTop);
    expect(result).toMatchObject({
      pointsGained: 0,
      endings: Array(4).fill(['at_top', null]),
      selectedNextTime: [],
    });
    expect((await result.member.call('GET /credit')).snapshots).toMatchObject([
      { score: 996, cause: 'check' },
    ]);
  });

  it('with a long history sees no change', async () => {
    expect(await raiseAll(RAISING_PEOPLE.noEffect)).toMatchObject({
      status: 'applied',
      pointsGained: 0,
      endings: Array(4).fill(['no_effect', '2027-06-08']),
    });
  });

  it('who is overdue is rejected', async () => {
    expect(await raiseAll(FICTIONAL.overdue)).toMatchObject({
      status: 'rejected',
      endings: Array(4).fill(['overdue', null]),
      selectedNextTime: [],
    });
  });

  it('with no score earns a first one', async () => {
    const { member, status, scoreMove } = await raiseAll(FICTIONAL.noScore);
    const { latest } = await member.call('GET /credit');

    expect(status).toBe('applied');
    expect(scoreMove?.before).toBeNull();
    expect(latest).toMatchObject({ score: scoreMove?.after.score, cause: 'raise', change: null });
  });
});

it('a number that the sandbox has not seen gains points', async () => {
  const { pointsGained } = await raise(harness, await harness.newMember());
  expect(pointsGained).toBeGreaterThan(0);
});

it('sending the same records twice gains nothing more, and the first request keeps the bonus', async () => {
  const member = await harness.newMember({ choices: STEADY_WORKER });
  await raise(harness, member, ['pension']);
  await raise(harness, member, ['pension']);

  expect((await member.call('GET /raise')).items).toMatchObject([
    { pointsGained: 0, progress: [{ outcome: 'already_counted', bonus: null }] },
    { pointsGained: 6, progress: [{ outcome: 'counted', bonus: 'in_force' }] },
  ]);
  expect((await member.call('GET /raise/overview')).pointsInForce).toBe(6);
});
