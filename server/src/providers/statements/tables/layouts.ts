import type { Holds } from '../institutions';

export interface Layout {
  id: string;
  /** From `contract/src/institutions/directory.json`. */
  institutionId: string;
  holds: Holds;
  /** Each header that it is known to have, with `|` between the cells. */
  headers: string[];
}

function bank(id: string, institutionId: string, ...headers: string[]): Layout {
  return { id, institutionId, holds: 'bank', headers };
}

function card(institutionId: string, ...headers: string[]): Layout {
  return { id: institutionId, institutionId, holds: 'card', headers };
}

const IBK_COLUMNS =
  '거래일시|출금|입금|거래후 잔액|거래내용|상대계좌번호|상대은행|메모|거래구분|수표어음금액|CMS코드|상대계좌예금주명';

/** IBK's 거래용 export has these columns, and no header. */
export const HEADLESS = bank('ibk-headless', 'industrial-bank-of-korea', IBK_COLUMNS);

/** These tell whose file it is. What each column means is in `columns.ts`. */
export const LAYOUTS: Layout[] = [
  bank('kakaobank', 'kakaobank', '거래일시|구분|거래금액|거래 후 잔액|거래구분|내용|메모'),
  bank(
    'toss-bank',
    'toss-bank',
    '거래 일시|적요|거래 유형|거래 기관|계좌번호|거래 금액|거래 후 잔액|메모',
  ),
  bank(
    'k-bank',
    'k-bank',
    '거래일시|거래구분|입금금액|출금금액|잔액|상대 예금주명|상대 은행|상대 계좌번호|적요내용|메모',
  ),
  bank(
    'kb',
    'kb-kookmin-bank',
    '거래일시|적요|보낸분/받는분|송금메모|출금액|입금액|잔액|거래점|구분',
  ),
  bank(
    'kb-business',
    'kb-kookmin-bank',
    '거래일시|보낸분/받는분|출금액|입금액|잔액|내 통장 표시|적요|처리점|구분',
  ),
  bank('shinhan', 'shinhan-bank', '거래일자|거래시간|적요|출금|입금|내용|잔액|거래점'),
  bank(
    'nh',
    'nh-nonghyup-bank',
    '거래일시|출금금액|입금금액|거래후잔액|거래내용|거래기록사항|거래점|거래메모',
  ),
  bank(
    'nh-business',
    'nh-nonghyup-bank',
    '구분|거래일자|출금금액|입금금액|거래 후 잔액|거래내용|거래기록사항|거래점|거래시간|이체메모',
  ),
  bank('ibk', 'industrial-bank-of-korea', IBK_COLUMNS, IBK_COLUMNS.replace('메모', '송금메시지')),
  bank(
    'woori',
    'woori-bank',
    '거래일시|적요|기재내용|찾으신금액|맡기신금액|거래후 잔액|취급점',
    '거래일시|적요|기재내용|지급|입금|거래후 잔액|취급점',
  ),
  bank(
    'hana',
    'hana-bank',
    '거래일시|구분|적요|출금액|입금액|잔액|거래점',
    '거래일시|구분|적요|출금액|입금(납부회차)|잔액|거래점',
  ),
  bank(
    'hana-business',
    'hana-bank',
    '거래일시|적요|의뢰인/수취인|입금|출금|거래후잔액|구분|거래점|거래특이사항',
  ),
  card(
    'shinhan-card',
    '이용일자|카드구분|승인번호|이용카드|가맹점명|업종|금액|이용구분|거래통화|최초결제일자|취소상태',
    '거래일|카드구분|승인번호|이용카드|가맹점명|업종|금액|매입구분|이용구분|거래통화|해외이용금액|최초결제일자|취소상태',
  ),
  card(
    'samsung-card',
    '카드번호|본인가족구분|승인일자|승인시각|가맹점명|승인금액|일시불할부구분|할부개월|승인번호|취소여부|사용포인트|결제일',
  ),
  card(
    'hyundai-card',
    '이용일자|카드구분|카드명(카드뒤4자리)|가맹점명|가맹점 사업번호|분야|이용금액|이용구분|할부개월|승인번호|예상적립/할인|결제예정일',
    '승인일|승인시각|카드구분|카드종류|가맹점명|승인금액|이용구분|할부개월|승인번호|취소일|승인구분',
    '이용일|카드번호|가맹점명|승인 금액|이용 금액|부가세|관계|할부|상태|가맹점번호|사업자등록번호',
  ),
  card(
    'kb-kookmin-card',
    '이용일|이용시간|이용고객명|이용카드명|이용하신곳|국내이용금액|해외이용금액($)|결제방법|가맹점정보|할인금액|적립(예상)포인트리|상태|결제예정일|승인번호',
  ),
  card(
    'lotte-card',
    '이용일자|이용시간|이용카드|이용가맹점|업종|이용금액|이용구분|할부개월|승인번호|취소여부|취소금액',
  ),
];
