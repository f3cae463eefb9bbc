import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import type { TestMember } from '../../../testing/client';
import { type Harness, startHarness } from '../../../testing/harness';
import { baseRow, fssFile, loanOption, savingOption } from '../../../testing/products/fss-file';
import { importCatalogue, seedDemoCatalogue } from './catalogue/import';
import { products } from './tables';

const folder = mkdtempSync(join(tmpdir(), 'csf-catalogue-'));
let harness: Harness;
let member: TestMember;
beforeAll(async () => {
  harness = await startHarness();
  member = await harness.newMember({ choices: { birthDate: '1992-03-10', life: { score: 900 } } });
  await member.call('POST /credit/refresh');
});
beforeEach(() => harness.context.db.delete(products).execute());
afterAll(async () => {
  await harness.close();
  rmSync(folder, { recursive: true });
});

async function load(...files: Buffer[]) {
  const paths = files.map((_, index) => join(folder, `${index}.json`));
  files.forEach((file, index) => writeFileSync(paths[index] ?? '', file));
  const printed: string[] = [];
  await importCatalogue(harness.context, paths, (line) =>
    printed.push(line.split('.json: ')[1] ?? ''),
  );
  return printed;
}

const list = (query = {}, who = member) => who.call('GET /products', { query });
const names = async (query = {}) => (await list(query)).items.map((item) => item.name);
const key = (name: string) => ({ fin_prdt_cd: name, fin_prdt_nm: name });
const savingsBank = { fin_co_no: '0099999', kor_co_nm: '가상저축은행' };

describe('deposits and savings', () => {
  beforeEach(async () => {
    const rows = [
      baseRow(key('plain')),
      baseRow({ ...key('high'), ...savingsBank, max_limit: 5_000_000 }),
      baseRow({ ...key('youth'), join_member: '만19세~만34세 개인' }),
      baseRow({ ...key('ended'), dcls_end_day: '20270309' }),
      baseRow({ ...key('unrated'), join_deny: '3' }),
    ];
    const options = [
      savingOption(key('plain')),
      savingOption({ ...key('plain'), save_trm: '6', intr_rate: 4.5 }),
      savingOption({ ...key('high'), ...savingsBank, intr_rate: 4 }),
      savingOption({ ...key('youth'), intr_rate: 3.5 }),
      savingOption({ ...key('ended'), intr_rate: 2 }),
      savingOption({ ...key('unrated'), intr_rate: null }),
    ];
    await load(fssFile('D', rows, options), fssFile('S', [baseRow()], [savingOption()]));
  });

  test('rank by the rate of the term, with interest after tax and who may join', async () => {
    expect((await list({ termMonths: 12 })).items).toMatchObject([
      { name: 'high', interest: { amount: 5_000_000, afterTax: 169_200 }, eligibility: 'open' },
      { name: 'youth', eligibility: 'outside_age' },
      { name: 'plain', rate: 3, bestRate: 3.2, interest: { afterTax: 253_800 }, asOf: '2026-12' },
      { name: 'ended', eligibility: 'ended', demo: false },
      { name: 'unrated', rate: null, interest: null, eligibility: 'conditional' },
    ]);
    expect((await list({ kind: 'savings', amount: 500_000 })).items).toMatchObject([
      { interest: { beforeTax: 97_500, afterTax: 82_485 } },
    ]);
  });

  test.each([
    [{}, ['plain', 'high', 'youth', 'ended', 'unrated']],
    [{ termMonths: 6 }, ['plain']],
    [{ termMonths: 12, minRate: 3, maxRate: 3.5 }, ['youth', 'plain']],
    [{ show: 'joinable' }, ['plain', 'high', 'unrated']],
    [{ institutionKind: 'savings_bank' }, ['high']],
    [{ institutionId: 'fss-0099999' }, ['high']],
    [{ q: ' 가상 저축은행' }, ['high']],
    [{ q: 'SHINHAN you' }, ['youth']],
    [{ q: '%' }, []],
  ])('filter by %j', async (query, expected) => {
    expect(await names(query)).toEqual(expected);
  });

  test('"K bank" finds that bank alone', async () => {
    const banks = [
      { ...key('ours'), fin_co_no: '0014674', kor_co_nm: '주식회사 케이뱅크' },
      { ...key('theirs'), fin_co_no: '0010022', kor_co_nm: '전북은행' },
    ];
    await load(
      fssFile(
        'D',
        banks.map((bank) => baseRow(bank)),
        banks.map((bank) => savingOption(bank)),
      ),
    );
    for (const q of ['K bank', 'kbank', 'our K Bank']) expect(await names({ q })).toEqual(['ours']);
  });

  test('interest is worked on a limit that only the notes state', async () => {
    const row = baseRow({ ...key('noted'), etc_note: '가입금액 : 월 50만원 이내' });
    await load(fssFile('S', [row], [savingOption(key('noted'))]));
    expect((await list({ kind: 'savings', q: 'noted', amount: 1_000_000 })).items).toMatchObject([
      { maxAmount: 500_000, interest: { amount: 500_000 } },
    ]);
  });

  test('come in pages', async () => {
    const first = await list({ limit: 3 });
    expect(first).toMatchObject({ total: 5, nextCursor: '3' });
    expect(await list({ limit: 3, cursor: '3' })).toMatchObject({
      items: [{ name: 'ended' }, { name: 'unrated' }],
      nextCursor: null,
    });
    expect((await member.send('GET /products', { query: { cursor: '-1' } })).status).toBe(400);
  });
});

describe('loans', () => {
  beforeEach(async () => {
    const options = [
      loanOption({ ...key('steep'), crdt_grad_1: 3, crdt_grad_4: 7, crdt_grad_avg: 4 }),
      loanOption({ ...key('level'), crdt_grad_1: 5, crdt_grad_4: 5.5, crdt_grad_avg: 5.2 }),
      loanOption({ ...key('top only'), crdt_grad_1: 3.5, crdt_grad_avg: 3.5 }),
    ];
    const rows = ['none', 'steep', 'level', 'top only'].map((name) => baseRow(key(name)));
    await load(fssFile('C', rows, options));
  });

  test("show the rate of the member's band, and an average only where it has none", async () => {
    expect(await list({ kind: 'loan' })).toMatchObject({
      matchedTo: { score: 900, band: '801-900' },
      items: [
        { name: 'level', rate: 5.5, rateBasis: 'band' },
        { name: 'steep', rate: 7, rateBasis: 'band' },
        { name: 'top only', rate: 3.5, rateBasis: 'average' },
        { name: 'none', rate: null, rateBasis: null },
      ],
    });
    expect(await names({ kind: 'loan', maxRate: 6 })).toEqual(['level', 'top only']);
  });

  test('show averages to a member with no score', async () => {
    const page = await list({ kind: 'loan' }, await harness.newMember());
    expect(page.matchedTo).toBeNull();
    expect(page.items.map((item) => item.rate)).toEqual([3.5, 4, 5.2, null]);
  });
});

describe('importing', () => {
  const inMonth = (dcls_month: string, intr_rate: number) =>
    fssFile('D', [baseRow({ dcls_month })], [savingOption({ dcls_month, intr_rate })]);

  test('updates in place, and never goes back to older figures', async () => {
    expect(await load(inMonth('202612', 3), inMonth('202701', 3.3), inMonth('202611', 9))).toEqual([
      '1 deposits (1 added; 0 updated)',
      '1 deposits (0 added; 1 updated)',
      '1 deposits (0 added; 0 updated; 1 left alone, as the catalogue has later figures)',
    ]);
    expect((await list()).items).toMatchObject([{ rate: 3.3, asOf: '2027-01' }]);
  });

  test('loads none of a file with one bad row, and still loads the next file', async () => {
    const bad = fssFile('S', [baseRow(), baseRow({ ...key('bad'), dcls_month: '2026' })], []);
    await expect(load(bad, inMonth('202612', 3))).rejects.toThrow(
      "0.json: nothing loaded: baseList[1].dcls_month is '2026': expected a month such as 202602.",
    );
    expect([(await list({ kind: 'savings' })).total, (await list()).total]).toEqual([0, 1]);
  });

  test('refuses a missing file, a folder and a file over 20 MB', async () => {
    const large = join(folder, 'large.json');
    writeFileSync(large, '');
    truncateSync(large, 20 * 1024 * 1024 + 1);
    await expect(
      importCatalogue(harness.context, [join(folder, 'absent'), folder, large], () => {}),
    ).rejects.toThrow(/no such file[^]*not a file[^]*over the limit of 20 MB/);
  });

  test('takes 2,400 products of 400 institutions in one file', async () => {
    const keys = Array.from({ length: 2400 }, (_, index) => ({
      ...key(`P${index % 6}`),
      fin_co_no: 9_000_000 + Math.floor(index / 6),
      kor_co_nm: `가상${Math.floor(index / 6)}은행`,
    }));
    await load(fssFile('D', keys.map(baseRow), keys.map(savingOption)));
    expect((await list()).total).toBe(2400);
    expect((await list({ q: '가상399은행' })).total).toBe(6);
  });

  test("replaces the demo's made-up products of that kind, for good", async () => {
    await seedDemoCatalogue(harness.context);
    expect((await list()).total).toBe(129);
    await load(inMonth('202612', 3));
    await seedDemoCatalogue(harness.context);
    expect((await list()).items).toMatchObject([{ demo: false }]);
    expect((await list({ kind: 'loan', limit: 1 })).items).toMatchObject([{ demo: true }]);
  });
});
