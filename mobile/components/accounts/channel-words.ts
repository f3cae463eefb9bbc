import type { Language } from '@csf/contract/language';

/** The fixed labels that banks and issuers give a payment, by their English. */
const LABELS = {
  'Debit card': '체크카드 체크결제 체크카드결제 체크',
  'Credit card': '신용카드 신용',
  'Card payment': '카드결제',
  'Paid in full': '일시불 국내일시불',
  'Paid in full, abroad': '해외일시불',
  Instalments: '할부 국내할부',
  'Cash advance': '현금서비스 단기카드대출',
  'Automatic payment': '자동이체 자동납부 펌뱅킹 펌뱅킹출금 CMS출금',
  'Bill payment': '공과금납부 지로',
  Transfer: '이체 일반이체 계좌이체 송금 간편이체 당행이체 모임원송금 전자금융',
  'Interbank transfer': '타행이체 타행환',
  'Open banking': '오픈뱅킹',
  'Mobile banking': '모바일 모바일뱅킹 스마트뱅킹',
  'Internet banking': '인터넷 인터넷뱅킹',
  Deposit: '입금 일반입금',
  Withdrawal: '출금 일반출금',
  'ATM deposit': 'ATM입금',
  'ATM withdrawal': 'ATM출금',
  Interest: '이자 예금이자 이자입금 결산이자 대출이자',
  Salary: '급여 급여이체',
  Reward: '캐시백 프로모션입금',
  Domestic: '국내',
  Abroad: '해외',
};

const ENGLISH = new Map(
  Object.entries(LABELS).flatMap(([english, labels]) =>
    labels.split(' ').map((label) => [label, english] as const),
  ),
);

/** A label that we do not know stays as the institution wrote it. */
export function channelIn(language: Language, channel: string | null): string | null {
  if (channel === null || language === 'ko') return channel;
  return ENGLISH.get(channel.replace(/\s|\(기타\)/g, '')) ?? channel;
}
