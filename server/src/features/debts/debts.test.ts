import { DAY_MS, daysBetween, seoulDay, weekday } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestMember } from '../../../testing/client';
import { type Harness, startHarness } from '../../../testing/harness';
import { Customer } from '../../../testing/links';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

const LOAN = { institutionId: 'k-bank', principal: 20_000_000, startDate: '2026-05-11' };
const AT_BANK = { number: '100200300', principal: LOAN.principal, openedOn: LOAN.startDate };

const today = (): string => seoulDay(harness.context.clock.now());

function advanceToWeekday(wanted: number): void {
  harness.advance(((wanted - weekday(today()) + 7) % 7) * DAY_MS);
}

/** Checked at the bureau, and linked to the bank that lent the money. */
async function borrower(facts: object): Promise<Customer> {
  const life = { loans: [{ ...LOAN, ...facts }], cards: [] };
  const customer = new Customer(harness, await harness.newMember({ choices: { life } }), 'k-bank');
  await customer.member.call('POST /credit/refresh');
  await customer.link();
  await harness.runJobs();
  return customer;
}

async function changeLoans({ person }: TestMember, loans: object[]): Promise<void> {
  await harness.control(`PATCH /people/${person.phone}`, { life: { loans } });
}

async function expire(customer: Customer): Promise<void> {
  await customer.bank('POST /end-consent');
  expect((await customer.sync()).status).toBe('expired');
}

/** What every screen says is owed, which must be one figure. */
async function expectOwed(member: TestMember, won: number): Promise<void> {
  const { loans } = await member.call('GET /credit');
  expect({
    manager: (await member.call('GET /loans')).outstanding,
    credit: loans.reduce((sum, loan) => sum + loan.outstanding, 0),
    home: (await member.call('GET /home')).assets?.loan,
    assets: (await member.call('GET /accounts')).totals?.loan,
  }).toEqual({ manager: won, credit: won, home: won, assets: won });
}

async function expectNothingLate(member: TestMember): Promise<void> {
  expect((await member.call('GET /home')).overdueLoans).toEqual([]);
}

test('a check 70 days after a link expired gives the balance and the due date', async () => {
  const customer = await borrower({ outstanding: 8_000_000 });
  const { member } = customer;
  await expire(customer);
  expect((await member.call('GET /loans')).items).toMatchObject([
    { outstanding: 8_000_000, freshness: { gaps: [{ kind: 'expired' }] } },
  ]);

  harness.advance(70 * DAY_MS);
  await changeLoans(member, [{ ...LOAN, outstanding: 5_000_000 }]);
  await member.call('POST /credit/refresh');
  const [loan] = (await member.call('GET /loans')).items;
  expect(loan).toMatchObject({ source: 'both', daysPastDue: 0, freshness: { gaps: [] } });
  expect(loan!.nextDueDate! >= today()).toBe(true);
  await expectOwed(member, 5_000_000);
});

test('a loan that moves to another bank counts once, though the bureau is behind', async () => {
  const oldBank = await borrower({ outstanding: 20_000_000 });
  const { member } = oldBank;
  const newBank = new Customer(harness, member, 'toss-bank');
  await newBank.bank('PUT /holdings', { accounts: [{}] });
  await newBank.link();
  await harness.runJobs();

  await oldBank.bank('PUT /holdings', { accounts: [{}] });
  await newBank.bank('POST /holdings', {
    loans: [{ principal: 20_000_000, outstanding: 20_000_000, openedOn: today() }],
  });
  await oldBank.sync();
  await newBank.sync();
  await expectOwed(member, 20_000_000);

  await member.call('POST /credit/refresh');
  expect((await member.call('GET /loans')).items).toMatchObject([{ institutionId: 'toss-bank' }]);
});

test.each([
  ['paid', [{ ...AT_BANK, outstanding: 3_700_000 }], 3_700_000],
  ['closed with its loan', [], 0],
])('an arrear that the bank shows %s raises no alert', async (_, loans, owed) => {
  const customer = await borrower({ outstanding: 4_000_000, daysPastDue: 3 });
  const { member } = customer;
  expect((await member.call('GET /home')).overdueLoans).toMatchObject([{ daysPastDue: 3 }]);

  await customer.bank('PUT /holdings', { accounts: [{}], loans });
  await customer.sync();
  await expectNothingLate(member);

  await member.call('POST /credit/refresh');
  await expectNothingLate(member);
  await expectOwed(member, owed);
});

test('a loan that was late when its link expired goes once the bureau drops it', async () => {
  advanceToWeekday(4);
  const customer = await borrower({ outstanding: 4_000_000, daysPastDue: 2 });
  const { member } = customer;
  await expire(customer);
  expect((await member.call('GET /home')).overdueLoans).toMatchObject([{ daysPastDue: 2 }]);

  harness.advance(DAY_MS);
  await changeLoans(member, []);
  await member.call('POST /credit/refresh');
  expect((await member.call('GET /loans')).items).toEqual([]);
  await expectNothingLate(member);
  await expectOwed(member, 0);
});

test('net worth counts a loan at a bank that is not linked', async () => {
  const loans = [{ ...LOAN, principal: 90_000_000, outstanding: 90_000_000 }];
  const member = await harness.newMember({ choices: { life: { loans } } });
  const customer = new Customer(harness, member);
  await customer.bank('PUT /holdings', { accounts: [{ opening: 20_230_000 }] });
  await customer.link();
  await member.call('POST /credit/refresh');
  expect((await member.call('GET /home')).assets).toMatchObject({ netWorth: -69_770_000 });
});

test("a Sunday's due date, seen on Wednesday, is one date everywhere, with a count that agrees", async () => {
  advanceToWeekday(3);
  const life = { loans: [{ ...LOAN, outstanding: 4_000_000, daysPastDue: 3 }] };
  const member = await harness.newMember({ choices: { life } });
  await new Customer(harness, member, 'k-bank').link();

  async function expectLate(days: number, overdueIsEstimate: boolean): Promise<void> {
    const [loan] = (await member.call('GET /loans')).items;
    const { nextDueDate, accountId } = loan!;
    expect(daysBetween(nextDueDate!, today())).toBe(days);
    const shown = { nextDueDate, daysPastDue: days, overdueIsEstimate };
    expect(loan).toMatchObject(shown);
    expect((await member.call('GET /home')).overdueLoans).toMatchObject([shown]);
    const account = await member.call('GET /accounts/:id', { params: { id: accountId! } });
    expect(account.debt).toMatchObject({ nextDueDate });
  }

  await expectLate(2, true);
  await member.call('POST /credit/refresh');
  await expectLate(3, false);
});
