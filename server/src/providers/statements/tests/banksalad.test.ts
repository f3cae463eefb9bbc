import { expect, test } from 'vitest';
import { balancesOf, entriesOf, read, refusalOf } from '../../../../testing/statements/read';
import { cellsOf, csvOf, workbookOf, zipOf } from '../../../../testing/statements/write';

const HEADER = '날짜|시간|타입|대분류|소분류|내용|금액|화폐|결제수단|메모';
const ROW = '#46300|#0.5|지출|식비|미분류|물빛카페|#-4500|KRW|taptap O';

function workbook({
  score = '#784',
  lines = [],
  investments = [],
  loans = [],
  rows = [HEADER, ROW],
}) {
  const overview = cellsOf(
    '|1.고객정보',
    '|이름|성별|연령\n(만 나이)|신용점수\n(KCB)',
    `|선우가람|여|#39|${score}`,
    '|3.재무현황',
    '|자산||||부채',
    '|항목|상품명||금액|항목|상품명||금액',
    ...lines,
    '|총자산|||#0|총부채|||#0',
    '|순자산',
    '|#0',
    '|5.투자현황',
    '|투자상품종류|금융사|상품명||투자원금|평가금액',
    ...investments,
    '|총계||보유 건수',
    '|||#0||#0|#0',
    '|6.대출현황',
    '|대출종류|금융사|상품명||대출원금|대출잔액|대출금리|대출신규일|대출만기일',
    ...loans,
    '|총계||보유 건수',
    '|||#0||#0|#0',
  );
  return workbookOf({ 뱅샐현황: overview, '가계부 내역': cellsOf(...rows) });
}

test('it is dated by the name inside the zip, then by its own, then by its rows', async () => {
  const bytes = workbook({});
  const zip = await zipOf({ '2025-11-30~2026-11-30.xlsx': bytes });
  const fileName = '가람님_2025-12-31~2026-12-31.zip';
  expect((await read(zip, { fileName })).period.to).toBe('2026-11-30');
  expect((await read(bytes, { fileName })).period.to).toBe('2026-12-31');
  expect((await read(bytes)).period.to).toBe('2026-10-05');
});

test('a dash is no score', async () => {
  expect((await read(workbook({ score: '-' }))).score).toBeNull();
});

test('every loan counts once, whether one block lists it or both', async () => {
  const { loans } = await read(
    workbook({
      lines: [
        '|현금 자산||||장기대출|신용대출||#5000000',
        '||||||신용대출||#3000000',
        '|||||단기대출|신한 카드론||#700000',
      ],
      loans: [
        '|은행 대출|국민은행|신용대출||#4000000|#3000000|#0.0385|14/03/2025|02/04/2027',
        '|은행 대출|물빛대부|신용대출||-|5,000,000|5.4%|-|#2958465',
      ],
    }),
  );
  expect(loans).toMatchObject([
    {
      institutionId: 'kb-kookmin-bank',
      rate: 3.85,
      startDate: '2025-03-14',
      maturityDate: '2027-04-02',
    },
    {
      institutionId: null,
      institutionName: '물빛대부',
      principal: null,
      rate: 5.4,
      maturityDate: null,
    },
    { name: '신한 카드론', kind: 'card_loan', outstanding: 700_000, rate: null },
  ]);
  expect(new Set(loans.map(({ key }) => key)).size).toBe(3);
});

test('a drawn overdraft that is also listed as a loan is owed once', async () => {
  const statement = await read(
    workbook({
      lines: ['|자유입출금 자산|마이너스통장||#-900000|단기대출|마이너스통장||#900000'],
      rows: [HEADER, ROW.replace('taptap O', '마이너스통장')],
    }),
  );
  expect(balancesOf(statement)).toEqual([0]);
  expect(statement.loans).toMatchObject([{ kind: 'overdraft', outstanding: 900_000 }]);
});

test('investments come from their own block only when the balance sheet has none', async () => {
  const investments = ['|주식|새솔증권|물빛전자||#100|#120.6'];
  const lines = ['|투자성 자산|새솔 종합계좌||#121'];
  expect(balancesOf(await read(workbook({ investments, lines })))).toEqual([121, null]);
  expect(balancesOf(await read(workbook({ investments })))).toEqual([121, null]);
});

test('a way of paying is a card or an account, by its name or else by its rows', async () => {
  const methods = ['taptap O', '신한 물빛 체크', '물빛페이 머니', 'KB국민ONE통장', '하나로통장'];
  const rows = [HEADER, ...methods.map((method) => ROW.replace('taptap O', method))];
  const { holdings } = await read(csvOf(cellsOf(...rows)));
  expect(holdings.map(({ facts, institutionId }) => [facts.kind, institutionId])).toEqual([
    ['credit', null],
    ['debit', 'shinhan-card'],
    ['deposit', null],
    ['deposit', 'kb-kookmin-bank'],
    ['deposit', null],
  ]);
});

test.each([
  ['이체|카드대금|미분류|물빛', 'card_bill'],
  ['지출|카드대금|미분류|물빛', 'card_bill'],
  ['이체|이체|미분류|삼성카드', 'card_bill'],
  ['이체|이체|미분류|선우가람', 'own_transfer'],
  ['이체|이체|미분류|동방이든', undefined],
])('%s is %s', async (cells, purpose) => {
  const rows = [HEADER, `#46300|#0.5|${cells}|#-4500|KRW|통장`];
  expect(entriesOf(await read(workbook({ rows })))[0].purpose).toBe(purpose);
});

test('what cannot be read is never left out', async () => {
  expect(await refusalOf(workbook({ lines: ['|현금 자산|지갑||많음'] }))).toMatchObject({
    code: 'statement_row_unreadable',
    row: 7,
    value: '많음',
  });
  expect(
    await refusalOf(workbook({ rows: [HEADER, ROW.replace('#46300', '어제')] })),
  ).toMatchObject({
    code: 'statement_row_unreadable',
    column: '날짜',
  });
  expect(await refusalOf(workbook({ rows: [HEADER.replace('금액', '액수'), ROW] }))).toMatchObject({
    code: 'statement_layout_unknown',
    headers: expect.stringContaining('액수'),
  });
});
