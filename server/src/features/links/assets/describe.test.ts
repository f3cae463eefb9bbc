import { expect, it } from 'vitest';
import type { DepositListing, Figures } from '../../../providers/mydata/types';
import { describeAccount, maskNumber } from './describe';

const listing: DepositListing = {
  type: 'deposit',
  key: 'key',
  name: '입출금통장',
  number: '3333012345678',
  consented: true,
  form: 'demand',
  foreign: false,
  overdraft: false,
};

function figures(won: number, instalmentsPaid: number | null = null): Figures {
  return {
    depositTerms: { stamp: '0', value: { openedOn: '2026-01-31', maturesOn: '2028-01-31' } },
    depositBalance: {
      stamp: '0',
      value: { balances: [{ currency: 'KRW', amount: won }], rate: 2, instalmentsPaid },
    },
  };
}

it.each<[string, Partial<DepositListing>, string]>([
  ['kakaobank', { name: '세이프박스' }, 'parking'],
  ['kakaobank', { name: '세이프 박스', form: 'other' }, 'parking'],
  ['kakaobank', { name: '제주 여행', number: '7979012345678' }, 'group'],
  ['k-bank', { name: '플러스박스' }, 'parking'],
  ['toss-bank', { name: '나눠모으기 통장' }, 'parking'],
  ['shinhan-bank', { name: '세이프박스' }, 'checking'],
  ['shinhan-bank', { name: '정기예금', form: 'time' }, 'time_deposit'],
])('at %s takes %o for %s', (institutionId, changes, product) => {
  expect(describeAccount(institutionId, { ...listing, ...changes }, figures(1))).toMatchObject({
    product,
    kind: 'deposit',
  });
});

it.each([
  ['26주적금 with 춘식이', 9, { paid: 9, total: 26 }],
  ['자유적금', 9, { paid: 9, total: 24 }],
  ['자유적금', 90, null],
])('shows the progress of %s after %i payments', (name, paid, instalments) => {
  const plan = describeAccount(
    'kakaobank',
    { ...listing, name, form: 'instalment' },
    figures(1, paid),
  );
  expect([plan.kind, plan.instalments]).toEqual(['savings', instalments]);
});

it.each([
  [3_000_000, '입출금통장 · 비상금대출'],
  [20_000_000, '입출금통장 · 마이너스통장'],
])('names a credit line of %i won %s', (principal, name) => {
  const loanBalance = {
    stamp: '0',
    value: { currency: 'KRW', principal, outstanding: 5, nextDueDate: null },
  };
  const account = describeAccount(
    'kakaobank',
    { ...listing, overdraft: true },
    { ...figures(-5), loanBalance },
  );
  expect(account).toMatchObject({ name, kind: 'loan', balance: 5 });
});

it.each([
  ['3333012345678', '3333*****5678'],
  ['123456******7890', '1234********7890'],
  ['12345678', '****5678'],
  ['123', '***'],
])('masks %s as %s', (number, masked) => {
  expect(maskNumber(number)).toBe(masked);
});
