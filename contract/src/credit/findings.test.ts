import { expect, test } from 'vitest';
import type { BureauLoan } from '../loans/schemas';
import { findingsOf, type Listing } from './findings';
import { reasonForMove, withMove } from './moves';

const loan = (id: string, changes: Partial<BureauLoan> = {}): BureauLoan => ({
  id,
  institutionId: 'k-bank',
  institutionName: '케이뱅크',
  name: '신용대출',
  kind: 'credit',
  principal: 5_000_000,
  outstanding: 5_000_000,
  rate: 6,
  startDate: '2027-03-09',
  nextDueDate: null,
  daysPastDue: 0,
  ...changes,
});
const listing = (bureau: string, day: string, ...loans: BureauLoan[]): Listing => ({
  bureau,
  checkedAt: `2027-${day}T03:00:00.000Z`,
  loans,
  cards: [],
});
const OLD = { startDate: '2025-01-01' };

test.each<[string, Listing, Listing[], number]>([
  ['a first check', listing('KCB', '03-10', loan('a')), [], 0],
  ['a loan that was not there', listing('KCB', '03-10', loan('a')), [listing('KCB', '03-01')], 1],
  [
    'a loan that the other bureau showed under another date',
    listing('NICE', '03-12', loan('b', { startDate: '2027-03-11' })),
    [listing('NICE', '03-01'), listing('KCB', '03-10', loan('a'))],
    0,
  ],
  [
    'the twin of a known loan',
    listing('NICE', '03-12', loan('b'), loan('c')),
    [listing('NICE', '03-10', loan('b')), listing('KCB', '03-10', loan('a'))],
    1,
  ],
  [
    "a bureau's first check, with an old loan and a recent one",
    listing('NICE', '03-10', loan('b', OLD), loan('c')),
    [listing('KCB', '03-01')],
    1,
  ],
])('new loans in %s', (_, today, earlier, count) => {
  expect(findingsOf(today, earlier).newLoans).toHaveLength(count);
});

test('an arrear is new until some bureau has shown it, and again once it has been paid', () => {
  const late = (bureau: string, day: string, daysPastDue: number) =>
    listing(bureau, day, loan(bureau, { ...OLD, daysPastDue }));
  const count = (today: Listing, ...earlier: Listing[]) =>
    findingsOf(today, earlier).newArrears.length;
  expect(count(late('KCB', '03-10', 2), late('KCB', '03-07', 0))).toBe(1);
  expect(count(late('KCB', '03-11', 3), late('KCB', '03-10', 2))).toBe(0);
  expect(count(late('NICE', '03-10', 2), late('NICE', '03-07', 0), late('KCB', '03-10', 2))).toBe(
    0,
  );
  expect(count(late('KCB', '06-10', 2), late('KCB', '03-10', 2))).toBe(1);
});

test('a move takes the reason that changed, and not the largest of the month', () => {
  const loanTaken = { code: 'new_loan', month: '2027-03', points: -60 } as const;
  const cardUse = { code: 'card_use_up', month: '2027-03', points: -5 } as const;
  expect(reasonForMove(-5, '2027-03', [loanTaken], [loanTaken, cardUse])).toBe('card_use_up');
  expect(reasonForMove(4, '2027-03', [], [cardUse])).toBe('other');
});

test('unread moves add up, and vanish when they cancel', () => {
  const fall = { bureau: 'KCB', from: 824, to: 732, reason: 'new_loan' } as const;
  const rise = { bureau: 'KCB', from: 732, to: 734, reason: 'longer_history' } as const;
  expect(withMove([fall], rise)).toEqual([{ ...fall, to: 734 }]);
  expect(withMove([fall], { ...rise, to: 824 })).toEqual([]);
});
