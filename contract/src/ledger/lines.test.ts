import { expect, test } from 'vitest';
import { figuresOf } from '../transactions/month-figures';
import { lineIds, linesOf } from './lines';
import { aCard, anAccount, bought, row } from './test-rows';

const [account, savings] = [anAccount('account'), anAccount('savings')];
const [debit, credit] = [aCard('debit', 'debit'), aCard('credit', 'credit', 'samsung-card')];

function read(...told) {
  const day = told.map(([book, ...entries]) => ({ book, entries }));
  const books = day.map(({ book }) => book);
  const lines = linesOf(day, books, new Set());
  const counted = lines.map((line) => ({
    ...line,
    category: line.role === 'purchase' ? 'cafe' : undefined,
  }));
  return {
    roles: lines.map(({ book, role }) => `${book.id} ${role}`),
    ...figuresOf(counted, books),
  };
}

test("a purchase that the bank's debit card shows is on the card alone, and its twin stays", () => {
  const { roles, spent } = read(
    [account, bought(-4_500, '08:12:05'), bought(-4_500, '08:12:05')],
    [debit, bought(-4_500, '08:11:58')],
  );
  expect([roles, spent]).toEqual([['account purchase', 'debit purchase'], 9_000]);
});

test('another card needs the same minute, and so does a withdrawal with no mark', () => {
  expect(
    read([account, bought(-4_500, '08:12:05')], [credit, bought(-4_500, '13:00:00')]).spent,
  ).toBe(9_000);
  const withdrawals = [account, row(-4_500, '13:00:40'), row(-7_000, '09:00:00')];
  expect(
    read(withdrawals, [debit, bought(-4_500, '13:00:00'), bought(-7_000, '10:00:00')]),
  ).toMatchObject({ spent: 11_500, payments: 7_000 });
});

test("a linked account's refund is no income, and counts once whether or not its card is known", () => {
  const rows = [
    account,
    row(4_500, '10:00:00', { channel: '체크카드' }),
    row(-4_500, '09:00:00', { channel: '체크카드' }),
  ];
  const nothing = { spent: 0, payments: 0, income: 0 };
  expect(read(rows)).toMatchObject(nothing);
  expect(read(rows, [debit, bought(-4_500, '09:00:00', { refunded: 4_500 })])).toMatchObject(
    nothing,
  );
});

test('a debit purchase that was partly cancelled counts once, at what is left', () => {
  const rows = [
    account,
    row(1_000, '10:00:00', { channel: '체크카드' }),
    row(-8_500, '09:00:00', { channel: '체크카드' }),
  ];
  const corrected = bought(-7_500, '09:00:00', { firstAmount: -8_500 });
  expect(read(rows, [debit, corrected])).toMatchObject({ spent: 7_500, payments: 0, income: 0 });
});

test('transfers and bills are in no sum, but the bill of an unknown card is told', () => {
  const paying = [
    account,
    row(-50_000, '09:00:00'),
    row(-300, '08:00:00', { memo: '삼성카드' }),
    row(-20, '07:00:00', { memo: '현대카드' }),
    row(1_000, '06:00:00'),
  ];
  expect(read(paying, [savings, row(50_000, '09:00:01')], [credit, bought(-7)])).toMatchObject({
    spent: 7,
    payments: 0,
    income: 1_000,
    unknownCardBills: 20,
  });
});

test('a row posted late changes no other id', () => {
  const [noon, dawn] = [row(-1, '12:00:00'), row(-2, '06:00:00')];
  expect(lineIds('a', [noon, row(-3, '09:00:00'), dawn])).toEqual(
    expect.arrayContaining(lineIds('a', [noon, dawn])),
  );
});
