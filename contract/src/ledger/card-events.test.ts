import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type CardEvent, entriesOfEvents, mergeEvents } from './card-events';
import { type Purchase, purchaseOf } from './purchases';

const approved: CardEvent = {
  day: '2027-03-28',
  time: '12:00:00',
  type: 'approved',
  approvalNumber: '1',
  approvedOn: '2027-03-28',
  approvedTime: '12:00:00',
  currency: 'KRW',
  amount: 50_000,
};
const cancelled = (amount: number, day = '2027-04-02'): CardEvent => ({
  ...approved,
  type: 'cancelled',
  day,
  amount,
});
const corrected: CardEvent = {
  ...approved,
  type: 'corrected',
  day: '2027-03-29',
  correctedAmount: 54_000,
};

function purchasesOf(events: CardEvent[]): Purchase[] {
  return entriesOfEvents(events).map((entry) => purchaseOf(entry));
}

describe('entriesOfEvents', () => {
  it.each<[string, CardEvent[], string[]]>([
    ['a cancellation beside its approval', [cancelled(50_000), approved], ['0 cancelled']],
    ['a cancellation in place of its approval', [cancelled(50_000)], ['0 cancelled']],
    ['a correction in place of its approval', [corrected], ['54000 corrected']],
    [
      'a negative approval',
      [approved, { ...approved, amount: -20_000 }],
      ['50000 approved', '-20000 refund'],
    ],
    ['a partial refund', [approved, cancelled(20_000)], ['30000 partly_refunded']],
    [
      'refunds that add up to the whole',
      [approved, cancelled(20_000), cancelled(30_000, '2027-04-03')],
      ['0 cancelled'],
    ],
    ['a refund larger than what is left', [approved, cancelled(60_000)], ['0 cancelled']],
    [
      'a cancellation after a correction',
      [cancelled(50_000), corrected, approved],
      ['0 cancelled'],
    ],
    [
      'twins of which one is cancelled',
      [approved, approved, cancelled(50_000)],
      ['0 cancelled', '50000 approved'],
    ],
    [
      'one approval number used twice',
      [approved, { ...approved, approvedTime: '13:00:00' }],
      ['50000 approved', '50000 approved'],
    ],
  ])('settles %s', (_, events, expected) => {
    expect(purchasesOf(events).map(({ amount, status }) => `${amount} ${status}`)).toEqual(
      expected,
    );
  });

  it('scales the won of a purchase abroad by the share that was refunded', () => {
    const abroad = { ...approved, currency: 'USD', amount: 30.3, wonAmount: 42_000 };
    const refund: CardEvent = { ...abroad, type: 'cancelled', day: '2027-04-01', amount: 10.1 };
    expect(purchasesOf([abroad, refund])).toMatchObject([
      { amount: 28_000, foreign: { amount: 20.2 } },
    ]);
  });
});

describe('mergeEvents', () => {
  it('adds nothing for events that it has seen, in whatever part they come again', () => {
    const events = fc.array(
      fc.constantFrom(approved, corrected, cancelled(1_000), cancelled(2_000)),
    );
    const allAndSome = events.chain((all) => fc.tuple(fc.constant(all), fc.shuffledSubarray(all)));
    fc.assert(
      fc.property(allAndSome, ([all, some]) => {
        expect(mergeEvents(all, some, () => false)).toHaveLength(all.length);
        expect(mergeEvents(some, all, () => true)).toHaveLength(all.length);
      }),
      { seed: 4 },
    );
  });

  it.each<[string, CardEvent[], CardEvent[], number[]]>([
    ['a withdrawn approval', [approved], [], []],
    ['a withdrawn cancellation', [approved, cancelled(50_000)], [approved], [50_000]],
    ['a restated approval', [approved], [{ ...approved, amount: 55_000 }], [55_000]],
    ['a partial refund in place of its approval', [approved], [cancelled(20_000)], [30_000]],
  ])('follows %s when the day is read again', (_, stored, fetched, expected) => {
    const events = mergeEvents(stored, fetched, () => true);
    expect(purchasesOf(events).map(({ amount }) => amount)).toEqual(expected);
  });

  it('takes up a merchant name that a wider consent reveals', () => {
    expect(mergeEvents([approved], [{ ...approved, merchant: '카페' }], () => true)).toMatchObject([
      { merchant: '카페' },
    ]);
  });
});
