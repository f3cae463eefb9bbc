// What each heading means. A field takes the first of its headings that no earlier field has taken,
// so 적요 is a row's text at Toss Bank, and its channel at KB, which has a better column for the text.
// Write a heading as the file does: its spaces, its case and a `(원)` make no difference.
import { wordsOf } from '../cells/text';

export const BANK_COLUMNS = {
  date: wordsOf('거래일시|거래일자|거래일|거래날짜'),
  time: wordsOf('거래시간|거래시각'),
  amount: wordsOf('거래금액'),
  out: wordsOf('출금|출금액|출금금액|찾으신금액|지급|지급액|지급금액'),
  in: wordsOf('입금|입금액|입금금액|맡기신금액|입금(납부회차)'),
  balance: wordsOf('거래후잔액|잔액|거래잔액'),
  memo: wordsOf('내용|적요내용|보낸분/받는분|거래기록사항|기재내용|의뢰인/수취인|거래내용|적요'),
  channel: wordsOf('거래구분|거래유형|거래내용|적요|구분'),
  status: wordsOf('구분|입출금구분'),
  note: wordsOf('메모|송금메모|거래메모|이체메모|송금메시지|내통장표시'),
  partyName: wordsOf('상대예금주명|상대계좌예금주명'),
  partyBank: wordsOf('상대은행|거래기관'),
  partyNumber: wordsOf('상대계좌번호|계좌번호'),
};

export const CARD_COLUMNS = {
  date: wordsOf('이용일자|이용일|이용일시|승인일자|승인일|승인일시|거래일|거래일자|거래일시'),
  time: wordsOf('이용시간|이용시각|승인시각|승인시간'),
  memo: wordsOf('가맹점명|이용하신곳|이용가맹점|이용가맹점명|가맹점'),
  amount: wordsOf('국내이용금액|원화금액|원화이용금액|원화환산금액|승인금액|이용금액|금액'),
  dollars: wordsOf(
    '해외이용금액($)|해외이용금액(USD)|승인금액(USD)|승인금액($)|이용금액(USD)|이용금액($)',
  ),
  localAmount: wordsOf('현지이용금액|현지금액|현지통화금액|해외이용금액'),
  currency: wordsOf('현지거래통화|현지통화|거래통화|이용통화|통화'),
  card: wordsOf('카드번호|카드명(카드뒤4자리)|이용카드|이용카드명|카드종류|카드명'),
  cardKind: wordsOf('카드구분'),
  channel: wordsOf('이용구분|일시불할부구분|결제방법'),
  instalments: wordsOf('할부개월|할부'),
  status: wordsOf('취소상태|취소여부|승인구분|상태'),
  settlement: wordsOf('매입구분'),
  cancelled: wordsOf('취소금액'),
  trade: wordsOf('업종|분야'),
  reference: wordsOf('승인번호'),
};

export type Field = keyof typeof BANK_COLUMNS | keyof typeof CARD_COLUMNS;
export type Columns = Partial<Record<Field, number>>;

export const AMOUNT_FIELDS = ['amount', 'out', 'in', 'dollars', 'localAmount'] as const;

/** Where each field is, among headings that have been through `wordOf`. */
export function findColumns(words: string[], meanings: Record<string, string[]>): Columns {
  const found = new Map<number, string>();
  for (const [field, headings] of Object.entries(meanings)) {
    const column = headings
      .map((heading) => words.indexOf(heading))
      .find((at) => at >= 0 && !found.has(at));
    if (column !== undefined) found.set(column, field);
  }
  return Object.fromEntries([...found].map(([column, field]) => [field, column]));
}
