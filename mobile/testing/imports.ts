import type { ImportOutcome, ImportRecord } from '@csf/contract/imports/schemas';
import { NOW } from './fixtures';

export function anOutcome(changes: Partial<ImportOutcome> = {}): ImportOutcome {
  const account = { id: 'account-1', name: '입출금통장', last4: '4072', balance: 1_092_665 };
  return {
    id: null,
    fileName: 'kakao.xlsx',
    kind: 'file',
    institutionId: 'kakaobank',
    period: { from: '2026-10-01', to: '2026-11-30' },
    rows: 28,
    added: 28,
    moneyIn: 2_404_635,
    moneyOut: 1_724_700,
    score: null,
    loanCount: 0,
    findings: [],
    accounts: [{ ...account, isNew: true, rows: 28, added: 28 }],
    cards: [],
    loans: [],
    latestRows: [{ day: '2026-11-30', memo: '한빛마트', currency: 'KRW', amount: -12_000 }],
    ...changes,
  };
}

export function anImport(changes: Partial<ImportRecord> = {}): ImportRecord {
  return { ...anOutcome(), id: 'import-1', createdAt: NOW, ...changes };
}
