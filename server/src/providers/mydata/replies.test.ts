import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { faultOfResponseCode } from './faults';
import { depositPage } from './history/history-replies';
import { accountList, depositTerms, loanBalance } from './holdings/holding-replies';
import { amountOf } from './wire/scalars';

const row = {
  trans_dtime: '20270310120000',
  trans_type: '02',
  trans_amt: '4500.000',
  balance_amt: '500000.000',
};
const read = (changes: object) =>
  depositPage.safeParse({ trans_list: [{ ...row, ...changes }] }).data?.[0];

describe('amounts', () => {
  it.each([
    ['500000.000', 500_000],
    ['-23.5', -24],
    ['0.499', 0],
    ['-0', 0],
    ['999999999999999', 999_999_999_999_999],
  ])('reads %s as %i won', (digits, won) => {
    expect(amountOf(digits)).toBe(won);
  });

  it('reads every whole amount exactly, with or without decimals', () => {
    const largest = 999_999_999_999_999n;
    fc.assert(
      fc.property(
        fc.bigInt(-largest, largest),
        fc.constantFrom('', '.0', '.000'),
        (won, decimals) => {
          expect(BigInt(amountOf(`${won}${decimals}`))).toBe(won);
        },
      ),
      { seed: 4 },
    );
  });
});

describe('a transaction', () => {
  it.each([
    ['01', 4_500],
    ['02', -4_500],
    ['03', 4_500],
    ['04', 4_500],
    ['05', -4_500],
    ['06', 4_500],
    ['07', -4_500],
    ['98', 4_500],
    ['99', -4_500],
  ])('of type %s moves %i won', (type, amount) => {
    expect(read({ trans_type: type })?.amount).toBe(amount);
  });

  it('may have native numbers, a signed amount, nulls and blanks', () => {
    const loose = {
      trans_dtime: 20270310120000,
      trans_amt: -4500,
      balance_amt: 500000,
      trans_no: null,
      currency_code: '',
    };
    expect(read(loose)).toEqual(read({}));
  });

  it.each([
    { trans_dtime: '20270230' },
    { trans_dtime: '20270310250000' },
    { trans_dtime: '00000101' },
    { trans_amt: '1e9' },
    { trans_amt: '4,500' },
    { trans_amt: '' },
    { balance_amt: '9'.repeat(16) },
    { currency_code: 'dollars' },
  ])('is refused with %o', (changes) => {
    expect(read(changes)).toBeUndefined();
  });
});

describe('holdings', () => {
  it('reads "false" as false, and passes over funds and operating leases', () => {
    const account = { account_num: '1', is_consent: 'false', is_minus: 'false', prod_name: '통장' };
    const listed = ['1001', '2001', '3710', '3998'].map((type) => ({
      ...account,
      account_type: type,
    }));
    expect(accountList.parse({ account_list: listed })).toMatchObject([
      { type: 'deposit', consented: false, overdraft: false },
      { type: 'loan', loanKind: 'other' },
    ]);
  });

  it('takes 99991231 for no date', () => {
    const reply = { basic_list: [{ issue_date: '20260101', exp_date: '99991231' }] };
    expect(depositTerms.parse(reply)).toEqual({ openedOn: '2026-01-01', maturesOn: null });
  });

  it('takes a debt of either sign', () => {
    expect(
      loanBalance.parse({ balance_amt: '-1200000', loan_principal: '3000000' }).outstanding,
    ).toBe(1_200_000);
  });
});

it.each([
  ['40404', 'asset_closed'],
  ['42902', 'busy'],
  ['50010', 'unavailable'],
  ['40099', 'operator_fault'],
  ['12345', 'bad_reply'],
])('judges the unlisted code %s as %s', (code, fault) => {
  expect(faultOfResponseCode(code)).toBe(fault);
});
