import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { LifeLoan } from './life';
import { loanOn, scheduleOf } from './loans';

function loanWith(fields: Partial<LifeLoan> = {}): LifeLoan {
  return {
    reference: '1',
    institutionId: 'k-bank',
    name: '신용대출',
    kind: 'credit',
    principal: 10_000_000,
    drawn: 10_000_000,
    rate: 5,
    startDate: '2026-01-31',
    months: 12,
    method: 'equal_payment',
    arrears: [],
    ...fields,
  };
}

test('equal payments are rounded to the won, and the last pays off the rest', () => {
  const payments = scheduleOf(loanWith()).map(({ principal, interest }) => principal + interest);
  expect([payments[0], payments[11]]).toEqual([856_075, 856_073]);
});

test('every schedule repays exactly what was drawn', () => {
  const loans = fc.record({
    drawn: fc.integer({ min: 0, max: 500_000_000 }),
    rate: fc.integer({ min: 0, max: 2000 }).map((hundredths) => hundredths / 100),
    months: fc.integer({ min: 1, max: 360 }),
    method: fc.constantFrom('equal_payment', 'equal_principal', 'bullet'),
  });
  const repaysAll = fc.property(loans, (fields) => {
    const schedule = scheduleOf(loanWith(fields));
    expect(schedule.reduce((sum, row) => sum + row.principal, 0)).toBe(fields.drawn);
    expect(schedule.every((row) => row.principal >= 0 && row.balance >= 0)).toBe(true);
  });
  fc.assert(repaysAll, { seed: 1, numRuns: 60 });
});

test('a loan is open from its start until its last instalment', () => {
  const loan = loanWith();
  expect(loanOn(loan, '2026-01-30').open).toBe(false);
  expect(loanOn(loan, '2026-01-31')).toMatchObject({
    outstanding: 10_000_000,
    nextDueDate: '2026-02-28',
  });
  // The last falls due on a Sunday, and leaves on the Monday.
  expect(loanOn(loan, '2027-01-31').open).toBe(true);
  expect(loanOn(loan, '2027-02-01')).toMatchObject({ open: false, outstanding: 0 });
});

test('an arrear stops the payments until it is paid', () => {
  const arrears = [{ from: '2026-03-31', until: '2026-05-10' }];
  const loan = loanWith({ method: 'equal_principal', months: 10, arrears });
  expect(loanOn(loan, '2026-05-09')).toMatchObject({
    outstanding: 9_000_000,
    nextDueDate: '2026-03-31',
    daysPastDue: 39,
  });
  expect(loanOn(loan, '2026-05-10')).toMatchObject({ outstanding: 7_000_000, daysPastDue: 0 });
});

test.each([
  ['Wednesday', '2027-01-06'],
  ['Saturday', '2027-01-09'],
  ['holiday', '2027-03-01'],
])('a loan that is repaid early on a %s is closed that day', (_, day) => {
  const prepayments = [{ day, amount: 10_000_000 }];
  const repaid = loanWith({ startDate: '2026-01-09', months: 36, prepayments });
  expect(loanOn(repaid, '2027-01-05').open).toBe(true);
  expect(loanOn(repaid, day)).toMatchObject({ open: false, outstanding: 0 });
});
