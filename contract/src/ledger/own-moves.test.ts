import { describe, expect, it } from 'vitest';
import type { Entry } from './entries';
import type { AccountFacts } from './holdings';
import { ownMovesOn, ownNames } from './own-moves';

function account(name: string): AccountFacts {
  const unknown = { rate: null, openedOn: null, maturesOn: null, debt: null, instalments: null };
  const held = { maskedNumber: '', balance: 0, foreignBalances: [] };
  return { type: 'account', kind: 'deposit', product: 'checking', name, ...held, ...unknown };
}

function row(amount: number, memo: string, changes: Partial<Entry> = {}): Entry {
  const when = { day: '2027-03-10', time: '10:00:00' };
  return { ...when, type: 'other', currency: 'KRW', amount, memo, ...changes };
}

function movesOf(first: Entry[], second: Entry[] = []): (string | undefined)[] {
  const day = [
    { facts: account('입출금통장'), entries: first },
    { facts: account('세이프박스'), entries: second },
  ];
  const moves = ownMovesOn(day, ownNames('김가상', day));
  return [...first, ...second].map((entry) => moves.get(entry));
}

const OWN = 'own_transfer';

describe("a row that only moves the member's own money", () => {
  it('names the member or one of their accounts, or was marked by its file', () => {
    const rows = [row(-1, '김가상'), row(-2, '세이프박스'), row(3, '저축', { purpose: OWN })];
    expect(movesOf([...rows, row(-4, '박가상')])).toEqual([OWN, OWN, OWN, undefined]);
  });

  it('goes to their own investments, whose dividends are still income', () => {
    const rows = [
      row(-1_800_000, '증권계좌 이체'),
      row(-300_000, 'IRP'),
      row(9_000, 'CMA 이자'),
      row(-5, 'ISAAC'),
    ];
    expect(movesOf(rows)).toEqual([OWN, OWN, undefined, undefined]);
  });

  it('opens or closes a time deposit, whose interest is still income', () => {
    const entries = [row(8_000_000, '신규'), row(240_000, '만기 이자'), row(-8_240_000, '해지')];
    const facts: AccountFacts = { ...account('정기예금'), product: 'time_deposit' };
    const moves = ownMovesOn([{ facts, entries }], new Set());
    expect(entries.map((entry) => moves.get(entry))).toEqual([OWN, undefined, OWN]);
  });

  it('leaves one account and reaches another in the same minute, once', () => {
    const arrival = row(5_000, '용돈', { time: '10:00' });
    expect(movesOf([row(-5_000, '이체'), row(-5_000, '이체')], [arrival])).toEqual([
      OWN,
      undefined,
      OWN,
    ]);
  });

  it('needs the same text on both sides where a bank keeps no time', () => {
    const sent = [row(-5_000, '비상금', { time: undefined })];
    expect(movesOf(sent, [row(5_000, '비상금')])).toEqual([OWN, OWN]);
    expect(movesOf(sent, [row(5_000, '박가상')])).toEqual([undefined, undefined]);
  });

  it('is never a purchase, or a reversal within one account', () => {
    const purchase = row(-5_000, '신한카드', { channel: '체크카드' });
    expect(movesOf([purchase], [row(5_000, '입금')])).toEqual([undefined, undefined]);
    expect(movesOf([row(-7, '이체'), row(7, '이체')])).toEqual([undefined, undefined]);
  });

  it('may pay a card bill, but money from an issuer is not one', () => {
    const rows = [row(-1, 'ＫＢ카드 출금'), row(-2, '현대카드(주)'), row(3, '삼성카드')];
    expect(movesOf(rows)).toEqual(['card_bill', 'card_bill', undefined]);
  });

  it('may change currency', () => {
    const dollars = row(20, '환전', { currency: 'USD' });
    expect(movesOf([row(-27_000, 'USD 환전')], [dollars])).toEqual([OWN, OWN]);
  });

  it('may be borrowed, while an instalment counts on the account that paid it', () => {
    const loan = [row(900, '', { type: 'drawdown' }), row(-40, '', { type: 'repayment' })];
    expect(movesOf([row(900, '대출실행'), row(-40, '대출원리금')], loan)).toEqual([
      OWN,
      undefined,
      OWN,
      OWN,
    ]);
  });
});
