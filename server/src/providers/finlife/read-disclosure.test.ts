import { existsSync, readFileSync } from 'node:fs';
import { baseRow, fssFile, loanOption, savingOption } from '@csf/server/testing/products/fss-file';
import { describe, expect, it } from 'vitest';
import { readDisclosure } from './read-disclosure';

const clean = fssFile('D', [baseRow()], [savingOption()]);
const firstOf = (file: Uint8Array) => readDisclosure(file).products[0];
const deposit = (row = {}, option = {}) => fssFile('D', [baseRow(row)], [savingOption(option)]);

it('reads a deposit', () => {
  expect(firstOf(clean)).toEqual({
    id: 'deposit:0011625:D001',
    company: { id: 'shinhan-bank', name: '신한은행', kind: 'bank' },
    name: '가상 정기예금',
    asOf: '2026-12',
    edition: '2026-12/202612201144',
    channels: ['인터넷', '스마트폰'],
    joining: { who: '실명의 개인', minAge: null, maxAge: null, restricted: false, lastDay: null },
    figures: {
      kind: 'deposit',
      terms: [{ termMonths: 12, rate: 3, bestRate: 3.2, compound: false }],
      maxAmount: null,
      bonusConditions: '급여 이체 0.2%p',
      notes: '1만원 이상',
    },
  });
});

it.each([
  ['a byte-order mark', Buffer.from(`\uFEFF${clean}`)],
  ['Windows line ends', Buffer.from(`${clean}\n`.replaceAll('\n', '\r\n'))],
  ['decomposed Hangul', Buffer.from(clean.toString().normalize('NFD'))],
  ['counts as text', fssFile('D', [baseRow()], [savingOption()], { total_count: '1' })],
  ['rates as text', deposit({}, { intr_rate: '3.00', intr_rate2: ' 3.2%', save_trm: 12 })],
  ['codes as numbers', deposit({ fin_co_no: 11625, dcls_month: 202612, join_deny: 1 })],
  ['a line break in the name', deposit({ fin_prdt_nm: '가상\n정기예금 ' })],
  ['a legal form in the company name', deposit({ kor_co_nm: '㈜신한은행' })],
  [
    '"no end" and "no limit" as nines',
    deposit({ dcls_end_day: '99991231', max_limit: 999999999999 }),
  ],
  ['no-break spaces and a stray control character', deposit({ etc_note: '1만원\u00a0이상\0' })],
  ['blanks for nulls', deposit({ dcls_end_day: '', max_limit: ' ' })],
  ['a row given twice', fssFile('D', [baseRow(), baseRow()], [savingOption()], { total_count: 1 })],
])('reads a file with %s the same as a clean one', (_, file) => {
  expect(readDisclosure(file)).toEqual(readDisclosure(clean));
});

it('keeps apart two companies that use one product code, and names one it does not know', () => {
  const other = { fin_co_no: '0099999', kor_co_nm: '주식회사 가상저축은행' };
  const options = [savingOption({ ...other, intr_rate: 4 }), savingOption()];
  expect(readDisclosure(fssFile('S', [baseRow(), baseRow(other)], options)).products).toMatchObject(
    [
      { company: { id: 'shinhan-bank' }, figures: { terms: [{ rate: 3 }] } },
      {
        company: { id: 'fss-0099999', name: '가상저축은행', kind: 'savings_bank' },
        figures: { terms: [{ rate: 4 }] },
      },
    ],
  );
});

it("takes a loan's rates only from the borrower's row of the same kind of loan", () => {
  const overdraft = { crdt_prdt_type: '2' };
  const file = fssFile(
    'C',
    [baseRow({ cb_name: 'NICE, kcb' }), baseRow(overdraft)],
    [
      loanOption({ crdt_lend_rate_type: 'D', crdt_grad_1: -0.5, crdt_grad_5: 1 }),
      loanOption({ crdt_grad_1: 4.1, crdt_grad_4: 4, crdt_grad_10: 20, crdt_grad_avg: 4.6 }),
      loanOption({ ...overdraft, crdt_grad_1: 0, crdt_grad_12: 20.01, crdt_grad_13: 9 }),
    ],
  );
  expect(readDisclosure(file).products.map((product) => product.figures)).toEqual([
    {
      kind: 'loan',
      loanKind: 'credit',
      rates: { '901-1000': 4.1, '801-900': 4, '501-600': 20, average: 4.6 },
      bureaus: ['NICE', 'KCB'],
    },
    { kind: 'loan', loanKind: 'overdraft', rates: { '0-300': 9 }, bureaus: ['KCB'] },
  ]);
});

it('accepts an empty sector, a product without a rate and one page of several, and says so', () => {
  expect(readDisclosure(fssFile('D', [], []))).toEqual({
    kind: 'deposit',
    products: [],
    remarks: [],
  });
  const page = fssFile('C', [baseRow()], [], { total_count: 101, max_page_no: 2, now_page_no: 2 });
  expect(readDisclosure(page).remarks).toEqual(['1 without a rate', 'page 2 of 2']);
});

it.each([
  ['it is empty', Buffer.from('\n')],
  ['it is not UTF-8 text', Buffer.from(`\uFEFF${clean}`, 'utf16le')],
  ['it is XML or a web page', Buffer.from('<html>blocked</html>')],
  ['it is not whole, valid JSON', Buffer.from(clean.toString().slice(0, -20))],
  ['it has no "result" object', Buffer.from(`[${clean}]`)],
  ['error 020, not products: the daily quota was passed', fssFile('D', [], [], { err_cd: '020' })],
  ['result.prdt_div is M. Only deposits', fssFile('M', [], [])],
  ['result.optionList is missing', fssFile('D', [baseRow()], [], { optionList: undefined })],
  ["optionList[0].intr_rate is '3,25': expected a percentage", deposit({}, { intr_rate: '3,25' })],
  ["baseList[0].dcls_end_day is '20270230'", deposit({ dcls_end_day: '20270230' })],
  ['baseList[0].fin_prdt_nm is missing', deposit({ fin_prdt_nm: undefined })],
  ['optionList[0] is for 0011625 D002, which baseList lacks', deposit({}, { fin_prdt_cd: 'D002' })],
  ['baseList[1] repeats 0011625 D001', fssFile('D', [baseRow(), baseRow({ max_limit: 5 })], [])],
])('refuses a file with "%s"', (cause, file) => {
  expect(() => readDisclosure(file)).toThrow(cause);
});

const realFiles = new URL('../../../../../shared/data/finlife/', import.meta.url);

describe.runIf(existsSync(realFiles))("the FSS's own files", () => {
  it.each([
    ['deposit_020000_202602.json', 37, 146],
    ['saving_020000_202602.json', 56, 177],
    ['creditLoan_020000_202602_partial.json', 24, 0],
  ])('loads %s whole, with every bank found in the directory', (name, count, termCount) => {
    const { products } = readDisclosure(readFileSync(new URL(name, realFiles)));
    const terms = products.flatMap(({ figures }) => (figures.kind === 'loan' ? [] : figures.terms));
    expect(products).toHaveLength(count);
    expect(terms).toHaveLength(termCount);
    expect(products.filter(({ company }) => company.id.startsWith('fss-'))).toEqual([]);
  });
});
