import type { Entry } from './entries';
import type { Held } from './lines';

const DAY = '2027-03-02';
const COVERED = [{ from: '2027-01-01', to: '2027-03-31' }];

export function anAccount(id: string, institutionId = 'kakaobank'): Held & { excluded: boolean } {
  const unknown = { rate: null, openedOn: null, maturesOn: null, debt: null, instalments: null };
  const held = { name: id, maskedNumber: '', balance: 0, foreignBalances: [], ...unknown };
  const facts = { type: 'account', kind: 'deposit', product: 'checking' } as const;
  return { id, institutionId, covered: COVERED, excluded: false, facts: { ...facts, ...held } };
}

export function aCard(
  id: string,
  kind: 'credit' | 'debit',
  institutionId = 'kakaobank',
): Held & { excluded: boolean } {
  const unknown = { maskedNumber: '', openedOn: null, limit: null, used: null };
  return {
    id,
    institutionId,
    covered: COVERED,
    excluded: false,
    facts: { type: 'card', kind, name: id, ...unknown },
  };
}

export function row(amount: number, time?: string, more: Partial<Entry> = {}): Entry {
  return { day: DAY, time, type: 'other', currency: 'KRW', amount, ...more };
}

export function bought(amount: number, time?: string, more: Partial<Entry> = {}): Entry {
  return row(amount, time, { purpose: 'purchase', memo: '스타벅스 강남점', ...more });
}
