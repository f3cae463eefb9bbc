import type { AccountKind, AccountState } from '@csf/contract/accounts/schemas';
import type { Entry } from '@csf/contract/ledger/entries';
import type { CardFacts } from '@csf/contract/ledger/holdings';
import type { Words } from '../../platform/export-part';

export const KIND_WORDS: Record<AccountKind | CardFacts['kind'], Words> = {
  deposit: { ko: '입출금', en: 'Deposit' },
  savings: { ko: '예적금', en: 'Savings' },
  investment: { ko: '투자', en: 'Investment' },
  property: { ko: '부동산·보증금', en: 'Property' },
  other: { ko: '기타', en: 'Other' },
  loan: { ko: '대출', en: 'Loan' },
  credit: { ko: '신용카드', en: 'Credit card' },
  debit: { ko: '체크카드', en: 'Debit card' },
};

export const STATE_WORDS: Record<AccountState, Words> = {
  active: { ko: '정상', en: 'Open' },
  failed: { ko: '업데이트 실패', en: 'Last read failed' },
  closed: { ko: '해지', en: 'Closed' },
  not_consented: { ko: '동의 안 함', en: 'Not consented' },
};

const TYPE_WORDS: Record<Entry['type'], Words> = {
  opening: { ko: '신규', en: 'Opening' },
  deposit: { ko: '입금', en: 'Deposit' },
  withdrawal: { ko: '출금', en: 'Withdrawal' },
  correction: { ko: '정정', en: 'Correction' },
  drawdown: { ko: '대출 실행', en: 'Drawdown' },
  repayment: { ko: '상환', en: 'Repayment' },
  other: { ko: '기타', en: 'Other' },
};

export function typeWords({ purpose, type, amount }: Entry): Words {
  if (purpose !== 'purchase') return TYPE_WORDS[type];
  return amount > 0 ? { ko: '환불', en: 'Refund' } : { ko: '결제', en: 'Purchase' };
}
