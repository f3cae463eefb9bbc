import { expect, test } from 'vitest';
import { row } from '../ledger/test-rows';
import { instalmentParts } from './instalments';
import { monthBalanceOf, trendOf, worthByMonth } from './net-worth';

const MONTHS = ['2026-12', '2027-01', '2027-02', '2027-03'];

function worthOf(balances, { facts, ...changes } = {}) {
  return worthByMonth(MONTHS, {
    facts: { kind: 'deposit', product: 'checking', balance: 70, openedOn: null, ...facts },
    asOf: '2027-03-10',
    isClosed: false,
    covered: [{ from: '2027-01-05', to: '2027-03-10' }],
    balances,
    ...changes,
  });
}

test("a month's balances bridge a row that gives none", () => {
  expect(monthBalanceOf([row(5), row(-10, undefined, { balance: 90 }), row(20)])).toEqual([
    80, 95, 15,
  ]);
});

test('a month before the history is unknown, and a quiet one keeps its balance', () => {
  expect(worthOf([undefined, undefined, [100, 70, -30], undefined])).toEqual([null, 100, 70, 70]);
  expect(worthOf([undefined, [0, 100, 100], undefined, [100, 70, -30]])).toEqual([
    null,
    100,
    100,
    70,
  ]);
});

test('a file says nothing of the months after it, and rows without balances of none', () => {
  const file = { asOf: '2027-01-31', covered: [{ from: '2026-12-01', to: '2027-01-31' }] };
  expect(worthOf([[0, 70, 70], undefined, undefined, undefined], file)).toEqual([
    70,
    70,
    null,
    null,
  ]);
  expect(worthOf([undefined, [null, null, 5], [null, null, 5], [null, null, 5]])).toEqual([
    null,
    null,
    null,
    70,
  ]);
});

test('a loan is owed from the day that it began, and an overdraft whichever sign its bank uses', () => {
  const loan = { kind: 'loan', product: 'loan', openedOn: '2027-01-20' };
  expect(worthOf([undefined, [0, 90, 90], [90, 80, -10], [80, 70, -10]], { facts: loan })).toEqual([
    0, -90, -80, -70,
  ]);
  const overdraft = { kind: 'loan', product: 'overdraft' };
  expect(
    worthOf([undefined, [0, 10, 10], [10, 40, -50], [40, 70, -30]], { facts: overdraft }),
  ).toEqual([null, 10, -40, -70]);
});

test('the trend sums one set of accounts, so that a new source is no rise', () => {
  const [long, short, typed] = [
    [100, 110, 120, 130],
    [null, null, 5, 5],
    [null, null, null, 9_000],
  ].map((worth) => ({ worth }));
  expect(trendOf([long, short, typed], 4)).toEqual({ sums: [100, 110, 120, 130], counted: [long] });
  const large = { worth: [null, 900, 900, 900] };
  expect(trendOf([long, large], 4).sums).toEqual([null, 1_010, 1_020, 1_030]);
  expect(trendOf([typed], 4).sums).toEqual([null, null, null, null]);
});

test('instalments add up to the price', () => {
  expect(instalmentParts(100_000, 3)).toEqual({ first: 33_334, later: 33_333 });
});
