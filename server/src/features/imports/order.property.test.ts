import { addDays, seoulInstant } from '@csf/contract/time/seoul';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHarness } from '../../../testing/harness';
import { spentIn, transactionsHeld } from '../../../testing/imports';
import { newCustomer } from '../../../testing/links';
import { cellsOf, csvOf, workbookOf } from '../../../testing/statements/write';

const DAYS = 8;
const FIRST_DAY = '2027-01-28';
const OPENING = 5_000_000;
const WHOLE = { from: FIRST_DAY, to: addDays(FIRST_DAY, DAYS - 1) };

let harness;
beforeAll(async () => {
  harness = await startHarness({ settings: { MEMBER_REQUESTS_PER_MINUTE: '100000' } });
});
afterAll(() => harness.close());

/** Few times and amounts, so that twins are common. */
const row = fc.record({
  time: fc.constantFrom('09:00:00', '09:00:30', '18:45:10'),
  amount: fc.constantFrom(-4_500, -12_000, 30_000),
});
const history = fc
  .array(fc.array(row, { minLength: 3, maxLength: 4 }), { minLength: DAYS, maxLength: DAYS })
  .map((days) => {
    let balance = OPENING;
    return days.flatMap((rows, index) =>
      rows
        .toSorted((one, other) => one.time.localeCompare(other.time))
        .map((it) => ({ ...it, day: addDays(FIRST_DAY, index), balance: (balance += it.amount) })),
    );
  });

const dayIndex = fc.integer({ min: 0, max: DAYS - 1 });
const file = fc
  .tuple(fc.constantFrom('bank', 'bank', 'banksalad'), dayIndex, dayIndex)
  .map(([kind, one, other]) => ({
    kind,
    from: addDays(FIRST_DAY, Math.min(one, other)),
    to: addDays(FIRST_DAY, Math.max(one, other)),
  }));
const step = fc.oneof(
  { arbitrary: fc.record({ file }), weight: 4 },
  { arbitrary: fc.record({ undo: fc.nat(5) }), weight: 2 },
  { arbitrary: fc.constantFrom({ sync: true }, { sync: true }, { unlink: true }), weight: 2 },
);

const memoOf = ({ amount }) => (amount > 0 ? '용돈' : '편의점');
const holds = ({ from, to }, { day }) => from <= day && day <= to;

function bankFile(rows, { from, to }) {
  const cells = cellsOf(
    '카카오뱅크 거래내역',
    `성명|선우가람|조회기간|${from} - ${to}`,
    '계좌번호|****-**-***4072',
    '거래일시|구분|거래금액|거래 후 잔액|거래구분|내용|메모',
    ...rows.map((it) => {
      const [direction, channel] = it.amount > 0 ? ['입금', '일반입금'] : ['출금', '체크카드'];
      return `${it.day} ${it.time}|${direction}|${it.amount}|${it.balance}|${channel}|${memoOf(it)}|`;
    }),
  );
  return { fileName: 'kakaobank.csv', file: Buffer.from(csvOf(cells)).toString('base64') };
}

function banksaladFile(rows, { from, to }) {
  const cells = cellsOf(
    '날짜|시간|타입|대분류|소분류|내용|금액|화폐|결제수단|메모',
    ...rows.toReversed().map((it) => {
      const type = it.amount > 0 ? '수입' : '지출';
      return `${it.day}|${it.time}|${type}|생활|미분류|${memoOf(it)}|#${it.amount}|KRW|입출금통장|`;
    }),
  );
  const workbook = workbookOf({ '가계부 내역': cells });
  return { fileName: `${from}~${to}.xlsx`, file: workbook.toString('base64') };
}

/** One account's true history, and the member's sources of it. */
async function newWorld(rows) {
  const entries = rows.map((it) => ({
    at: seoulInstant(it.day, it.time).toISOString(),
    amount: it.amount,
    memo: memoOf(it),
  }));
  const account = { number: '3333011234072', opening: OPENING, entries };
  const customer = await newCustomer(harness, { accounts: [account] });
  const { member } = customer;
  const world = {
    files: [],
    isLinked: false,
    told: () => rows.filter((it) => world.isLinked || world.files.some((each) => holds(each, it))),

    async take({ file, undo, sync, unlink }) {
      if (file) {
        const before = world.told().length;
        const write = file.kind === 'bank' ? bankFile : banksaladFile;
        const body = write(
          rows.filter((it) => holds(file, it)),
          file,
        );
        const { id, added } = await member.call('POST /imports', { body });
        world.files.push({ ...file, id });
        expect(added).toBe(world.told().length - before);
      } else if (sync) {
        await (world.isLinked ? customer.sync() : customer.link());
        await harness.runJobs();
        world.isLinked = true;
      } else if (unlink && world.isLinked) {
        await customer.unlink();
        world.isLinked = false;
      } else if (undo !== undefined && world.files.length > 0) {
        const [{ id }] = world.files.splice(undo % world.files.length, 1);
        await member.call('DELETE /imports/:id', { params: { id } });
      }
    },

    async ledger() {
      const { items, totals } = await member.call('GET /accounts');
      const held = await transactionsHeld(member);
      return {
        accounts: items
          .map((it) => `${it.name} ${it.balance} ${it.history.transactionCount}`)
          .sort(),
        netWorth: totals?.netWorth,
        rows: held.map(({ postedAt, amount }) => `${postedAt} ${amount}`).sort(),
        spent: await spentIn(member, WHOLE),
      };
    },
  };
  return world;
}

test('any order and overlap of imports, undos and syncs gives the same ledger', async () => {
  const steps = fc.array(step, { minLength: 4, maxLength: 9 });
  const property = fc.asyncProperty(history, steps, async (rows, taken) => {
    const world = await newWorld(rows);
    for (const each of taken) await world.take(each);
    const ledger = await world.ledger();
    const lineOf = (it) => `${seoulInstant(it.day, it.time).toISOString()} ${it.amount}`;
    expect(ledger.rows).toEqual(world.told().map(lineOf).sort());

    // The sources that are left, alone and in the opposite order.
    const again = await newWorld(rows);
    for (const file of world.files.toReversed()) await again.take({ file });
    if (world.isLinked) await again.take({ sync: true });
    expect(await again.ledger()).toEqual(ledger);
  });
  await fc.assert(property, { seed: 10, numRuns: 12, endOnFailure: true });
}, 120_000);
