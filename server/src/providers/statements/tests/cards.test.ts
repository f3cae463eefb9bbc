import { expect, test } from 'vitest';
import { entriesOf, read, refusalOf } from '../../../../testing/statements/read';
import { cellsOf, csvOf, htmlOf, workbookOf } from '../../../../testing/statements/write';

const csv = (...lines) => csvOf(cellsOf(...lines));

const SAMSUNG =
  '카드번호|본인가족구분|승인일자|승인시각|가맹점명|승인금액(원)|일시불할부구분|할부개월|승인번호|취소여부|사용포인트|결제일';

test('Samsung keeps a cancelled charge and its refund, each card apart, and use abroad', async () => {
  const statement = await read(
    workbookOf({
      '■ 카드이용내역': cellsOf(
        '조회기간|2026.10.01 ~ 2026.10.31',
        '이용금액 합계(원)|#300000',
        '이용건수|#4',
      ),
      '■ 국내이용내역': cellsOf(
        SAMSUNG,
        '5***-****-****-6208|본인|2026.10.09|14:22:10|물빛상점|#-89000|일시불|0|00417725|전체취소',
        '5***-****-****-6208|본인|2026.10.09|14:22:10|물빛상점|#89000|일시불|0|#417725|전체취소',
        '5100-0012-3456-7777|가족|2026.10.03|11:00:00|새벽길치과|#300000|할부|03|11112222|-',
      ),
      '■ 해외이용내역': cellsOf(
        '카드번호|승인일자|승인시각|가맹점명|승인금액(USD)|현지이용금액|현지거래통화|승인번호',
        '5***-****-****-6208|2026.10.20|01:02:03|TOKYO BOOKS|#13.37|#2000|JPY|33334444',
      ),
    }),
  );
  expect(statement).toMatchObject({ rows: 4, moneyIn: 89_000, moneyOut: 389_000, findings: [] });
  expect(statement.holdings).toMatchObject([
    {
      key: 'samsung-card:card:6208',
      entries: [
        { currency: 'USD', amount: -13.37, foreign: { currency: 'JPY', amount: 2000 } },
        { amount: 89_000, reference: '00417725' },
        { amount: -89_000, reference: '00417725' },
      ],
    },
    { last4: '7777', facts: { maskedNumber: '****7777' }, entries: [{ instalments: 3 }] },
  ]);
  expect(JSON.stringify(statement)).not.toContain('3456');
});

test("Shinhan's newer file cancels by a negative row, under another approval number", async () => {
  const statement = await read(
    csv(
      '거래일|카드구분|이용카드|가맹점명|승인번호|금액|매입구분|이용구분|거래통화|해외이용금액|취소상태',
      '2026.10.09 10:00|체크|본인917*|물빛상점|22223333|-30000|승인취소|일시불|||',
      '2026.10.08 09:00|체크|본인917*|물빛상점|11112222|30000|결제확정|일시불|||취소',
      '2026.10.07 08:00|체크|본인917*|AMAZON.COM|44445555|28940|결제확정|해외일시불|USD|19.99|',
      '|||총 3건||28940',
    ),
  );
  expect(statement).toMatchObject({
    institutionId: 'shinhan-card',
    moneyIn: 30_000,
    moneyOut: 58_940,
    findings: [],
    holdings: [{ facts: { kind: 'debit' } }],
  });
  expect(entriesOf(statement)[2]).toMatchObject({
    time: '08:00',
    currency: 'KRW',
    amount: -28_940,
    foreign: { currency: 'USD', amount: 19.99 },
  });
});

test("Hyundai's usage list has negative refunds, and subtotals that are no purchases", async () => {
  const statement = await read(
    htmlOf(
      cellsOf(
        '카드 이용내역',
        '이용일자|카드구분|카드명(카드뒤4자리)|가맹점명|가맹점 사업번호|분야|이용금액|이용구분|할부개월|승인번호|예상적립/할인|결제예정일',
        '2026년 10월 09일|본인|현대카드 M(1234)|물빛상점|000-00-00000|쇼핑|-10,000|일시불||11112222|0|2026년 11월 12일',
        '2026년 10월 03일|본인|현대카드 M(1234)|새벽길치과|000-00-00000|의료|300,000|무이자할부|6|33334444|0|2026년 11월 12일',
        '-|||일시불 소계 1건|||-10,000',
        '-|||할부 소계 1건|||300,000',
      ),
    ),
  );
  expect(statement).toMatchObject({ rows: 2, moneyIn: 10_000, moneyOut: 300_000, findings: [] });
  expect(statement.holdings).toMatchObject([
    {
      key: 'hyundai-card:card:1234',
      facts: { name: '현대카드 M' },
      entries: [{ trade: '쇼핑' }, { instalments: 6 }],
    },
  ]);
});

test("Hyundai's certificate", async () => {
  const statement = await read(
    workbookOf({
      Sheet1: cellsOf(
        '카드 이용 확인서',
        '발급일자|2026.11.01|발급번호|#1234',
        '이용일|카드번호|가맹점명|승인 금액|이용 금액|부가세|관계|할부|상태|가맹점번호|사업자등록번호',
        '2026.10.09|4***-****-****-1234|물빛상점|#11000|#11000|#1000|본인|일시불|취소|1|2',
        '2026.10.03|4***-****-****-1234|새벽길치과|#22000|#22000|#2000|본인|2개월|정상|1|2',
        '합 계|||#22000|#22000|#2000',
      ),
    }),
  );
  expect(statement).toMatchObject({
    institutionId: 'hyundai-card',
    rows: 2,
    moneyOut: 22_000,
    findings: [],
  });
  expect(entriesOf(statement)).toMatchObject([{ isVoid: true }, { instalments: 2 }]);
});

test('KB shows refunds as positive, and use abroad in dollars alone', async () => {
  const row = (day, won, dollars, status, approval) =>
    `2026-10-${day}|12:30|선우가람|물빛카드|물빛상점|#${won}|#${dollars}|일시불||#0|#0|${status}|2026-11-14|${approval}`;
  const statement = await read(
    workbookOf(
      {
        Sheet1: cellsOf(
          '이용일|이용\n시간|이용고객명|이용카드명|이용하신곳|국내이용금액\n(원)|해외이용금액\n($)|결제방법|가맹점\n정보|할인금액|적립(예상)\n포인트리|상태|결제예정일|승인번호',
          row('09', 0, 9.99, '전표매입', '50000000'),
          row('08', 7000, 0, '승인취소', '40000000'),
          row('07', 30_000, 0, '취소전표매입', '10000000'),
          row('06', 5000, 0, '전표미매입', '20000000'),
          row('05', 30_000, 0, '전표매입', '10000000'),
        ),
      },
      'biff8',
    ),
  );
  expect(statement).toMatchObject({
    institutionId: 'kb-kookmin-card',
    rows: 5,
    moneyIn: 30_000,
    moneyOut: 35_000,
  });
  expect(
    entriesOf(statement).map(({ amount, currency, isVoid }) => [amount, currency, isVoid]),
  ).toEqual([
    [-9.99, 'USD', undefined],
    [-7000, 'KRW', true],
    [30_000, 'KRW', undefined],
    [-5000, 'KRW', undefined],
    [-30_000, 'KRW', undefined],
  ]);
  expect(JSON.stringify(statement)).not.toContain('선우가람');
});

const LOTTE = cellsOf(
  '이용일자|이용시간|이용카드|이용가맹점|업종|이용금액|이용구분|할부개월|승인번호|취소여부|취소금액',
  '2026.10.09|12:30|달빛카드(5678)|물빛상점|의류|50,000|일시불|0|30000000|Y|20,000',
  '2026.10.08|12:30|달빛카드(5678)|물빛카페|커피|4,500|일시불|0|20000000|Y|4,500',
  '2026.10.07|12:30|달빛카드(5678)|물빛카페|커피|6,000|일시불|0|10000000|N|0',
);

test('Lotte has a summary, and then tables for use at home and abroad', async () => {
  const statement = await read(
    htmlOf(
      cellsOf('조회기간|이용건수|이용금액', '2026.10.01 ~ 2026.10.31|4|50,000'),
      LOTTE,
      cellsOf(
        '이용일자|이용카드|이용가맹점|국가|현지통화|현지금액|원화금액',
        '2026.10.20|달빛카드(5678)|PARIS CAFE|FR|EUR|9.50|14,000',
      ),
    ),
  );
  expect(statement).toMatchObject({
    institutionId: 'lotte-card',
    rows: 4,
    moneyOut: 50_000,
    findings: [],
  });
  expect(entriesOf(statement)).toMatchObject([
    { amount: -14_000, foreign: { currency: 'EUR', amount: 9.5 } },
    { amount: -30_000, firstAmount: -50_000 },
    { amount: -4500, isVoid: true },
    { amount: -6000 },
  ]);
});

test('a second table that cannot be read refuses the file', async () => {
  const other = cellsOf('이용일자|상호|청구액', '2026.10.20|PARIS CAFE|14,000');
  expect(await refusalOf(htmlOf(LOTTE, other))).toEqual({
    code: 'statement_layout_unknown',
    headers: '이용일자, 상호, 청구액',
  });
});

test("a day's subtotal is no purchase, and a number in a card's name is not the card's", async () => {
  const statement = await read(
    csv(
      '이용일자|이용시간|이용카드|이용가맹점|업종|이용금액|이용구분|할부개월|승인번호',
      '2026.10.07|12:30|달빛 365|합계식당|식비|6,000|일시불|0|10000000',
      '2026.10.07|||소 계||6,000',
    ),
  );
  expect(statement).toMatchObject({ rows: 1, findings: [] });
  expect(statement.holdings).toMatchObject([{ last4: null, facts: { name: '달빛 365' } }]);
});

test('a monthly bill is refused, since it repeats instalments', async () => {
  const bill = csv('이용일|가맹점명|이용금액|회차|원금', '2026.10.03|새벽길치과|300000|2|100000');
  expect(await refusalOf(bill)).toEqual({ code: 'statement_is_bill' });
});
