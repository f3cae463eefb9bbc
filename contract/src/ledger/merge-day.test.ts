import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Entry } from './entries';
import { mergeDay, type Telling } from './merge-day';
import { wonSpent } from './purchases';
import { settleRefunds } from './refunds';

const row = (amount: number, time?: string, more: Partial<Entry> = {}): Entry => ({
  day: '2027-03-02',
  time,
  type: 'withdrawal',
  currency: 'KRW',
  amount,
  ...more,
});
const bought = (amount: number, time?: string, more: Partial<Entry> = {}) =>
  row(amount, time, { purpose: 'purchase', memo: '카페', ...more });
const told = (source: Telling['source'], ...entries: Entry[]): Telling => ({ source, entries });
const spent = (entries: Entry[]) => entries.reduce((sum, entry) => sum + wonSpent(entry), 0);

describe('mergeDay', () => {
  it('keeps real twins two, however many files hold them', () => {
    const twins = () => [row(-4_500, '08:12:05'), row(-4_500, '08:12:05')];
    expect(mergeDay([told('file', ...twins()), told('file', ...twins())])).toHaveLength(2);
  });

  it('keeps apart one amount that two files show at different times', () => {
    const merged = mergeDay([
      told('file', row(-4_500, '10:00:00')),
      told('file', row(-4_500, '15:00:00')),
    ]);
    expect(merged.map(({ time }) => time)).toEqual(['15:00:00', '10:00:00']);
  });

  it('counts once, at its new price, a purchase that a later file shows cancelled in part', () => {
    const first = bought(-50_000, '10:00', { reference: '00000007' });
    const cut = { ...first, amount: -30_000, firstAmount: -50_000 };
    const other = bought(-1_000, '09:00');
    expect(spent(mergeDay([told('file', first, other), told('file', cut)]))).toBe(31_000);
    expect(spent(mergeDay([told('file', first), told('file', cut, other)]))).toBe(31_000);
  });

  it('pairs a file that drops the seconds with one that has them', () => {
    expect(
      mergeDay([told('file', row(-4_500, '10:00')), told('file', row(-4_500, '10:00:41'))]),
    ).toHaveLength(1);
  });

  it("takes a link's word over a file's over an app's, and what only the lesser knows", () => {
    expect(
      mergeDay([
        told('app', row(-9_000, '12:01:00', { memo: 'app', trade: '식비' })),
        told('link', row(-9_000, undefined, { memo: 'link' })),
        told('file', row(-9_000, '12:00:30', { memo: 'file', balance: 1_000 })),
      ]),
    ).toEqual([row(-9_000, '12:00:30', { memo: 'link', balance: 1_000, trade: '식비' })]);
  });

  it('takes the won amount that only a file has for a purchase abroad', () => {
    const merged = mergeDay([
      told('link', bought(-100, '09:00:00', { currency: 'USD', reference: '77' })),
      told('file', bought(-141_000, undefined, { reference: '77' })),
    ]);
    expect(merged.map(wonSpent)).toEqual([141_000]);
  });

  it('refunds one of two twins, whichever each source picked', () => {
    const [kept, refunded] = [
      bought(-4_500, '08:12:05'),
      bought(-4_500, '08:12:05', { refunded: 4_500 }),
    ];
    const merged = mergeDay([
      told('file', kept, refunded),
      told('app', { ...refunded }, { ...kept }),
    ]);
    expect(spent(merged)).toBe(4_500);
  });

  it('gives the whole day from any parts of it, in any order', () => {
    const day = fc
      .array(
        fc.tuple(fc.constantFrom(-4_500, -9_000, 4_500), fc.constantFrom('08:00:00', '09:30:10')),
      )
      .map((rows) => rows.map(([amount, time]) => row(amount, time)));
    const tellings = day.chain((whole) =>
      fc.tuple(
        fc.constant(whole),
        fc.array(fc.tuple(fc.constantFrom('file', 'app', 'link'), fc.subarray(whole)), {
          maxLength: 3,
        }),
      ),
    );
    const spell = (entries: Entry[]) =>
      entries.map(({ amount, time }) => `${amount} ${time}`).sort();
    fc.assert(
      fc.property(tellings, ([whole, parts]) => {
        const all = [['link', whole], ...parts].map(([source, rows]) =>
          told(source, ...structuredClone(rows)),
        );
        expect(spell(mergeDay(all))).toEqual(spell(whole));
        expect(mergeDay(all.toReversed())).toEqual(mergeDay(all));
      }),
      { seed: 10 },
    );
  });
});

describe('settleRefunds', () => {
  const onDay = (day: string, amount: number, more: Partial<Entry> = {}) =>
    bought(amount, undefined, { day, ...more });
  const spentOn = (entries: Entry[], month: string) =>
    spent(
      settleRefunds(entries).filter(({ day, isSettled }) => day.startsWith(month) && !isSettled),
    );

  it('lowers the month of the purchase, not that of the refund', () => {
    const entries = [onDay('2027-04-02', 50_000), onDay('2027-03-28', -50_000)];
    expect([spentOn(entries, '2027-03'), spentOn(entries, '2027-04')]).toEqual([0, 0]);
  });

  it('takes a partial refund off the purchase with its approval number', () => {
    const entries = [
      onDay('2027-03-28', -126_400, { reference: '1' }),
      onDay('2027-03-28', 31_900, { reference: '1' }),
    ];
    expect(settleRefunds(entries)).toMatchObject([{ refunded: 31_900 }, { isSettled: true }]);
  });

  it('lowers its own month when no source shows the purchase', () => {
    expect(spentOn([onDay('2027-04-02', 50_000)], '2027-04')).toBe(-50_000);
  });

  it('never changes the sum of what was spent', () => {
    const entry = fc
      .tuple(
        fc.integer({ min: 10, max: 28 }),
        fc.constantFrom(-9_000, -4_500, 4_500, 9_000),
        fc.constantFrom('1', '2', undefined),
      )
      .map(([day, amount, reference]) => onDay(`2027-03-${day}`, amount, { reference }));
    fc.assert(
      fc.property(fc.array(entry), (entries) => {
        expect(spentOn(entries, '2027')).toBe(spent(entries));
      }),
      { seed: 10 },
    );
  });
});
