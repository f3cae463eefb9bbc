import { describe, expect, test } from 'vitest';
import {
  balancesOf,
  entriesOf,
  linesOf,
  read,
  refusalOf,
} from '../../../../testing/statements/read';
import { cellsOf, csvOf, htmlOf, workbookOf } from '../../../../testing/statements/write';

const xlsx = (name, ...lines) => workbookOf({ [name]: cellsOf(...lines) });
const xls = (name, ...lines) => workbookOf({ [name]: cellsOf(...lines) }, 'biff8');
const csv = (...lines) => csvOf(cellsOf(...lines));

const KAKAO = '거래일시|구분|거래금액|거래 후 잔액|거래구분|내용|메모';
const IBK =
  '거래일시|출금|입금|거래후 잔액|거래내용|상대계좌번호|상대은행|메모|거래구분|수표어음금액|CMS코드|상대계좌예금주명';
const IBK_ROWS = [
  '2026-10-05 12:30:00|#4500|#0|#145500|물빛카페||||체크|#0||',
  '2026-10-02 09:00:00|#0|#50000|#150000|동방이든|11000048|신한은행||타행이체|#0||동방이든',
];
const TWO_ROWS = ['2026-10-05 12:30:00 -4500 물빛카페', '2026-10-02 09:00:00 50000 동방이든'];

describe('every layout gives the same two rows', () => {
  test.each([
    [
      'industrial-bank-of-korea',
      xlsx(
        '거래내역조회_입출식 예금',
        '거래내역조회_입출식 예금',
        '계좌번호:000-123456-01-011  예금주명:선우가람\n현재잔액:145,500원\n조회시작일자:2026-10-01  조회종료일자:2026-10-31',
        ` |${IBK}`,
        ...IBK_ROWS.map((row, at) => `#${at + 1}|${row}`),
        '|합계|#4500|#50000',
      ),
    ],
    [
      'industrial-bank-of-korea',
      htmlOf(
        cellsOf(`No|${IBK.replace('메모', '송금메시지')}`, ...IBK_ROWS.map((row) => `1|${row}`)),
      ),
    ],
    [
      'nh-nonghyup-bank',
      xls(
        'Sheet1',
        '구분|거래일자|출금금액(원)|입금금액(원)|거래 후 잔액(원)|거래내용|거래기록사항|거래점|거래시간|이체메모',
        '#1|2026/10/02||#50000|#150000|타행이체|동방이든|농협|09:00:00',
        '#2|2026/10/05|#4500||#145500|NH체크|물빛카페|농협|12:30:00',
      ),
    ],
    [
      'woori-bank',
      xls(
        'Sheet1',
        '거래내역조회',
        '',
        '',
        'No.|거래일시|적요|기재내용|찾으신금액|맡기신금액|거래후 잔액|취급점',
        '#1|2026.10.02 09:00:00|타행|동방이든|#0|#50000|#150000|본점',
        '#2|2026.10.05 12:30:00|체크우리|물빛카페|#4500|#0|#145500|본점',
      ),
    ],
    [
      'woori-bank',
      csv(
        'No.|거래일시|적요|기재내용|지급(원)|입금(원)|거래후 잔액(원)|취급점',
        '1|2026.10.05 12:30:00|체크우리|물빛카페|4,500||145,500|본점',
        '2|2026.10.02 09:00:00|타행|동방이든||50,000|150,000|본점',
      ),
    ],
    [
      'hana-bank',
      xls(
        'Sheet1',
        '계좌번호|000-910000-12307|예금종류|저축예금|조회기간|2026-10-01 ~ 2026-10-31',
        '거래일시|구분|적요|출금액|입금액|잔액|거래점',
        '2026-10-05 12:30:00|체크카드|물빛카페|4,500|0|145,500|본점',
        '2026-10-02 09:00:00|타행이체|동방이든|0|50,000|150,000|본점',
        '||합 계|4,500|50,000',
      ),
    ],
    [
      'hana-bank',
      csv(
        '거래일시|적요|의뢰인/수취인|입금|출금|거래후잔액|구분|거래점|거래특이사항',
        '2026-10-05 12:30:00|물품|물빛카페|0|4500|145500|체크카드|본점|',
        '2026-10-02 09:00:00|대금|동방이든|50000|0|150000|타행이체|본점|',
      ),
    ],
    [
      'shinhan-bank',
      workbookOf(
        {
          'Page 1': cellsOf(
            '계좌번호|110-000-482617||총건수|2',
            '|거래일자||거래시간|적요|출금|입금|내용|잔액|거래점',
            '|2026-10-05||12:30:00|체크카드|4,500|0|물빛카페|145,500|본점',
            '|1 / 2',
          ),
          'Page 2': cellsOf(
            '거래일자|거래시간|적요||출금|입금|내용||잔액|거래점',
            '2026-10-02|09:00:00|타행이체||0|50,000|동방이든||150,000|본점',
          ),
        },
        'biff8',
      ),
    ],
    [
      'kakaobank',
      xlsx(
        'Sheet1',
        KAKAO,
        '#46297.375|입금|#50000|#150000|일반입금|동방이든',
        '#46300.520833333336|출금|#-4500|#145500|체크카드|물빛카페',
      ),
    ],
  ])('%s %#', async (institutionId, file) => {
    const statement = await read(file);
    expect(statement).toMatchObject({ institutionId, findings: [] });
    expect(linesOf(statement)).toEqual(TWO_ROWS);
    expect(balancesOf(statement)).toEqual([145_500]);
    expect(entriesOf(statement).map(({ purpose }) => purpose)).toEqual(['purchase', undefined]);
  });
});

test('labels are found when one cell packs them all', async () => {
  const packed =
    '계좌번호 : 000-123456-01-011 예금주명 : 동방이든 예금종류 : 보통예금 신규일자 : 2020-01-02 조회시작일자 : 2026-10-01 조회종료일자 : 2026-10-31';
  const statement = await read(xlsx('Sheet1', packed, IBK, ...IBK_ROWS));
  expect(statement.holdings).toMatchObject([
    {
      last4: '1011',
      facts: { name: '보통예금' },
      covered: { from: '2026-10-01', to: '2026-10-31' },
    },
  ]);
  expect(entriesOf(statement)[1].purpose).toBe('own_transfer');
});

test("IBK's file without a header is read once the member says that it is IBK's", async () => {
  const file = xls('Sheet1', ...IBK_ROWS);
  expect(await refusalOf(file)).toMatchObject({
    code: 'statement_institution_needed',
    holds: 'bank',
  });
  expect(await refusalOf(file, { institutionId: 'k-bank' })).toMatchObject({
    code: 'statement_layout_unknown',
  });
  expect(linesOf(await read(file, { institutionId: 'industrial-bank-of-korea' }))).toEqual(
    TWO_ROWS,
  );
});

describe('the institution', () => {
  const rows = ['거래일자|출금(원)|입금(원)', '2026-10-02|#0|#50000'];

  test('is asked for when a few chosen columns could be anyone’s', async () => {
    expect(await refusalOf(csv(...rows))).toMatchObject({ code: 'statement_institution_needed' });
    const statement = await read(csv(...rows), { institutionId: 'busan-bank' });
    expect(statement.holdings).toMatchObject([
      { key: null, institutionId: 'busan-bank', facts: { balance: null } },
    ]);
  });

  test('is what the file says, whatever the member chose', async () => {
    const file = xls('신한은행_거래내역조회_20261231', ...rows);
    expect((await read(file, { institutionId: 'k-bank' })).institutionId).toBe('shinhan-bank');
  });

  test('may come from the name of the file, in the decomposed Hangul of a Mac', async () => {
    const fileName = '국민은행 10월.csv'.normalize('NFD');
    expect((await read(csv(...rows), { fileName })).institutionId).toBe('kb-kookmin-bank');
  });

  test('of an account is never a card issuer', async () => {
    expect(await refusalOf(csv(...rows), { institutionId: 'samsung-card' })).toMatchObject({
      code: 'statement_institution_needed',
    });
  });
});

test('one side alone is read, unless an unknown heading may be the other', async () => {
  const options = { institutionId: 'shinhan-bank' };
  const chosen = await read(csv('거래일자|입금(원)|내용', '2026-10-02|50000|동방이든'), options);
  expect(linesOf(chosen)).toEqual(['2026-10-02 50000 동방이든']);
  expect(await refusalOf(csv('거래일자|입금|나간돈', '2026-10-02|0|4500'), options)).toEqual({
    code: 'statement_layout_unknown',
    headers: '거래일자, 입금, 나간돈',
  });
});

test('a bad amount refuses the file, however few its columns', async () => {
  const file = csv('거래일자|입금(원)', '2026-10-02|오만');
  expect(await refusalOf(file, { institutionId: 'shinhan-bank' })).toMatchObject({ value: '오만' });
});

test('a sheet for each account gives an account for each, though their numbers end alike', async () => {
  const sheet = (number) =>
    cellsOf(
      `계좌번호 : ${number}`,
      '조회기간 : 2026.10.01 ~ 2026.10.31',
      '총 출금금액 : 4,500|총 입금금액 : 0',
      'No|거래일시|보낸분/받는분|출금액(원)|입금액(원)|잔액(원)|내 통장 표시|적요|처리점|구분',
      '#1|2026.10.06 10:05:00|솔내음인쇄|#0|#9000|#145500||인터넷이체|본점|취소',
      '#2|2026.10.06 10:00:00|솔내음인쇄|#9000|#0|#136500||인터넷이체|본점|취소된거래',
      '#3|2026.10.05 12:30:00|물빛카페|#4500|#0|#145500||체크카드|본점',
    );
  const statement = await read(
    workbookOf({ first: sheet('000901-04-173958'), second: sheet('000902-04-553958') }, 'biff8'),
  );
  expect(statement).toMatchObject({ rows: 6, moneyIn: 18_000, moneyOut: 27_000, findings: [] });
  expect(new Set(statement.holdings.map(({ key }) => key)).size).toBe(2);
});

test('a housing subscription numbers its payments', async () => {
  const statement = await read(
    csv(
      '거래일시|구분|적요|출금액|입금(납부회차)|잔액|거래점',
      '2026-10-02 09:00|대체|청약|0|20,000(91)|1,820,000|본점',
    ),
  );
  expect(linesOf(statement)).toEqual(['2026-10-02 09:00 20000 청약']);
  expect(statement.holdings[0].facts).toMatchObject({
    kind: 'savings',
    product: 'housing_subscription',
  });
});

describe('the balance', () => {
  const second = [
    '2026.10.05 12:30:00|출금|-1,000|9,000|체크카드|첫째',
    '2026.10.05 12:30:00|출금|-2,000|7,000|체크카드|둘째',
    '2026.10.05 12:30:00|입금|500|7,500|일반입금|셋째',
  ];
  const earlier = '2026.10.01 08:00:00|입금|10,000|10,000|일반입금|처음';

  test.each([
    ['oldest first', [earlier, ...second]],
    ['newest first', [earlier, ...second].toReversed()],
    ['sorted again by time alone', [...second, earlier]],
    ['all in one second', second],
  ])('is that of the last row, in a file that is %s', async (_, rows) => {
    const statement = await read(csv(KAKAO, ...rows));
    expect(balancesOf(statement)).toEqual([7500]);
    expect(statement.findings).toEqual([]);
  });

  test('follows from the row before when the last has none', async () => {
    const file = csv(KAKAO, earlier, '2026.10.02 08:00:00|출금|-3,000||체크카드|물빛카페');
    expect(balancesOf(await read(file))).toEqual([7000]);
  });

  test('shows where rows were filtered out', async () => {
    expect((await read(csv(KAKAO, earlier, second[1]))).findings).toEqual([
      { kind: 'balance_gap', from: '2026-10-01', to: '2026-10-05', amount: -1000 },
    ]);
  });

  test('below zero is a debt', async () => {
    const statement = await read(
      csv(KAKAO, '2026.10.02 08:00:00|출금|-3,000|-500,000|일반이체|월세'),
    );
    expect(statement.holdings[0].facts).toMatchObject({
      kind: 'loan',
      product: 'overdraft',
      balance: 500_000,
      debt: { outstanding: 500_000 },
    });
  });
});

test("the file's own count and totals are checked", async () => {
  const statement = await read(csv('총건수|3건', IBK, ...IBK_ROWS, '합계|9,000|50,000'));
  expect(statement.findings).toEqual([
    { kind: 'count_differs', stated: 3, found: 2 },
    { kind: 'total_differs', of: 'out', stated: 9000, found: 4500 },
  ]);
});

test('a file is dated no later than it was made', async () => {
  const top = ['조회기간|2026.10.01 - 2026.12.31', '요청일시|2026.10.20 09:14:22'];
  const statement = await read(csv(...top, IBK, ...IBK_ROWS));
  expect(statement).toMatchObject({
    period: { from: '2026-10-01', to: '2026-10-20' },
    asOf: '2026-10-20T00:14:22.000Z',
  });
});

test('a quiet month is covered, with no balance known', async () => {
  const statement = await read(csv('조회기간|2026.10.01 - 2026.10.31', KAKAO));
  expect(statement).toMatchObject({ rows: 0, period: { from: '2026-10-01', to: '2026-10-31' } });
  expect(balancesOf(statement)).toEqual([null]);
});

test.each([
  ['-9,000', '자동이체', '현대카드(주)', 'card_bill'],
  ['-9,000', '카드결제', '신한카드', 'card_bill'],
  ['-9,000', '체크카드', '하나카드', 'purchase'],
  ['-9,000', '일반이체', '물빛카드게임방', undefined],
  ['-9,000', '일반이체', '선우가람', 'own_transfer'],
  ['-9,000', '부가세박스 넣기빼기', '부가세박스', 'own_transfer'],
  ['-9,000', '체크카드 ATM출금', '물빛로점', undefined],
  ['-9,000', '자동이체', '대출이자', undefined],
  ['9,000', '체크카드', '물빛카페', 'purchase'],
  ['9,000', '체크카드', '캐시백', undefined],
  ['9,000', '예금이자', '이자', 'income'],
])('%s by %s to %s is %s', async (amount, channel, memo, purpose) => {
  const row = `2026.10.02 08:00:00||${amount}|1|${channel}|${memo}`;
  const statement = await read(csv('성명|선우가람 외 3인', KAKAO, row));
  expect(entriesOf(statement)[0].purpose).toBe(purpose);
  expect(statement.holdings[0].facts.product).toBe('group');
});
