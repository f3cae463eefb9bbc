import { addDays, seoulMonth } from '@csf/contract/time/seoul';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { cardUse } from '../../life/cards';
import { loanOn } from '../../life/loans';
import { startTestSandbox } from '../../testing';
import { at } from './books';
import { generateAssets } from './generate';
import { assetKey, balancesAt, netAmountAt } from './model';

const TODAY = '2027-03-10';
const RUNS = { seed: 4, numRuns: 12 };

let sandbox;
beforeAll(async () => {
  sandbox = await startTestSandbox();
});
afterAll(() => sandbox.close());

const loanChoices = fc.record({
  kind: fc.constantFrom('credit', 'overdraft', 'mortgage', 'auto'),
  daysPastDue: fc.constantFrom(undefined, 3, 40),
});
const anyone = fc
  .record({ seed: fc.uuid(), loans: fc.array(loanChoices, { maxLength: 3 }), frozen: fc.boolean() })
  .map(({ seed, ...life }) => sandbox.world.people.create({ seed, life }));

const rowsBefore = (asset, time) =>
  (asset.entries ?? asset.purchases).filter((row) => row.at < time);

test('a new person holds the products and a debit card of each internet-only bank', () => {
  const assets = generateAssets(sandbox.world.people.create({ life: { loans: [] } }), TODAY);
  const namesAt = (id) => assets.filter((it) => it.institutionId === id).map((it) => it.name);
  expect(['kakaobank', 'k-bank', 'toss-bank'].map(namesAt)).toEqual([
    ['입출금통장', '세이프박스', '저금통', '26주적금', '모임통장', '프렌즈 체크카드'],
    ['생활통장', '플러스박스', '플러스박스', '코드K 정기예금', 'ONE 체크카드'],
    ['토스뱅크 통장', '나눠모으기 통장', '외화통장', '토스뱅크 체크카드'],
  ]);
});

test('time adds rows and never rewrites one', () => {
  const check = (person, days) => {
    const later = generateAssets(person, addDays(TODAY, days));
    const midnight = at(addDays(TODAY, 1), '00:00:00');
    for (const asset of generateAssets(person, TODAY)) {
      const same = later.find((it) => assetKey(it) === assetKey(asset));
      expect(rowsBefore(same, midnight)).toEqual(rowsBefore(asset, midnight));
    }
  };
  fc.assert(fc.property(anyone, fc.integer({ min: 1, max: 400 }), check), RUNS);
});

test('balances are the sum of their rows, and only an overdraft goes below zero', () => {
  const check = (person) => {
    for (const account of generateAssets(person, TODAY).filter((it) => it.kind === 'deposit')) {
      const running = { ...account.opening };
      const wrong = account.entries.filter(({ currency, amount, balance }) => {
        running[currency] += amount;
        return balance !== running[currency] || (balance < 0 && !account.overdraft);
      });
      expect(wrong).toEqual([]);
    }
  };
  fc.assert(fc.property(anyone, check), RUNS);
});

test("debts and each month's card use are the bureau's", () => {
  const check = (person) => {
    const assets = generateAssets(person, TODAY);
    const held = ({ reference }) => assets.find((asset) => asset.number === reference);
    for (const loan of person.life.loans) {
      const owed = held(loan).outstanding ?? -balancesAt(held(loan), Infinity).KRW;
      expect(owed).toBe(loanOn(loan, TODAY).outstanding);
    }
    for (const card of person.life.cards) {
      const spent = held(card)
        .purchases.filter((purchase) => seoulMonth(new Date(purchase.at)) === '2027-02')
        .reduce((total, purchase) => total + netAmountAt(purchase, Infinity), 0);
      expect(spent).toBe(cardUse(card, '2027-02'));
    }
  };
  fc.assert(fc.property(anyone, check), RUNS);
});
