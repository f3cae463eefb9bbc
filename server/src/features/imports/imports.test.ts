import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { STATEMENT_LIMITS } from '@csf/contract/imports/limits';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHarness } from '../../../testing/harness';
import { importSample, sampleUpload, transactionsHeld } from '../../../testing/imports';
import { cellsOf, workbookOf } from '../../../testing/statements/write';
import { loadMember, withMember } from '../../platform/members/member';
import { addSource, withStaging } from '../ledger/service';
import { historyDays } from '../ledger/tables';

let harness, member, kbank, kakaobank;
beforeAll(async () => {
  harness = await startHarness({ settings: { IMPORTS_LIMIT: '3' } });
  member = await harness.newMember();
  [kbank, kakaobank] = ['kbank.xlsx', 'kakaobank.xlsx'].map(sampleUpload);
});
afterAll(() => harness.close());

const base64 = (contents) => Buffer.from(contents).toString('base64');
const NAMELESS = base64('거래일시,내용,출금,입금,잔액\n2026-10-01 09:00:00,편의점,1000,0,9000\n');

test.each([
  ['no password', () => ({ ...kakaobank, password: undefined }), 'file_password_needed'],
  ['a wrong password', () => ({ ...kakaobank, password: '000000' }), 'file_password_wrong'],
  ['a PDF', () => ({ ...kbank, file: base64('%PDF-1.7\n%âãÏÓ\n') }), 'statement_is_pdf'],
  ['an unknown layout', () => ({ ...kbank, file: base64('a,b\n1,2') }), 'statement_layout_unknown'],
  ['a cut-off file', () => ({ ...kbank, file: kbank.file.slice(0, 4000) }), 'file_cut_off'],
  ['an empty file', () => ({ ...kbank, file: '' }), 'file_empty'],
  ['no institution', () => ({ fileName: 'a.csv', file: NAMELESS }), 'statement_institution_needed'],
  ['an unknown institution', () => ({ ...kbank, institutionId: 'nowhere' }), 'invalid_input'],
  ['text that is not base64', () => ({ ...kbank, file: '거래일시,금액' }), 'file_not_base64'],
  [
    'a file one byte past the limit',
    () => ({ ...kbank, file: base64(Buffer.alloc(STATEMENT_LIMITS.fileBytes + 1)) }),
    'file_too_large',
  ],
])('%s is refused with its cause, and changes nothing', async (_name, bodyOf, code) => {
  const reply = await member.send('POST /imports', { body: bodyOf() });
  expect([reply.status, reply.body.code]).toEqual([400, code]);
  expect((await member.call('GET /imports')).items).toEqual([]);
  expect((await member.call('GET /home')).assets).toBeNull();
});

test('one refused file keeps the others out too, and is named', async () => {
  const body = { ...kbank, others: [{ ...kakaobank, password: '000000' }] };
  expect((await member.send('POST /imports', { body })).body).toMatchObject({
    code: 'file_password_wrong',
    field: 'others.0.password',
  });
  expect((await member.call('GET /accounts')).items).toEqual([]);
});

test('a file that names no institution is imported once the member has', async () => {
  const body = { fileName: 'a.csv', file: NAMELESS, institutionId: 'busan-bank', preview: true };
  expect(await member.call('POST /imports', { body })).toMatchObject({
    institutionId: 'busan-bank',
    added: 1,
  });
});

/** Sends the headers alone, so the first answer shows that no body was waited for. */
async function announce(sizes, token) {
  const calls = sizes.map((size) => {
    const headers = {
      'content-type': 'application/json',
      'content-length': size,
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const call = request(`${harness.url}/api/v1/imports`, { method: 'POST', headers });
    call.flushHeaders();
    return call;
  });
  const [reply] = await Promise.race(calls.map((call) => once(call, 'response')));
  const { code } = await json(reply);
  for (const call of calls) call.destroy();
  return code;
}

test("a stranger's body, one past the limit, and too much at once are refused unread", async () => {
  const { accessToken } = (await harness.newMember()).session;
  expect(await announce([1_000_000])).toBe('unauthenticated');
  expect(await announce([40_000_000], accessToken)).toBe('file_too_large');
  expect(await announce([28_000_000, 28_000_000, 28_000_000], accessToken)).toBe('rate_limited');
});

test('only the files may be large', async () => {
  const body = { ...kbank, padding: Array(100_000).fill(0) };
  expect((await member.send('POST /imports', { body })).body.code).toBe('body_too_large');
});

test.each([
  ['wrapped in lines', (file) => file.replace(/.{76}/g, '$&\\r\\n')],
  ['with escaped slashes', (file) => file.replaceAll('/', '\\/').replaceAll('+', '\\u002B')],
  ['as a data URL', (file) => `data:application/octet-stream;base64,${file}`],
  ['URL-safe', (file) => Buffer.from(file, 'base64').toString('base64url')],
])('base64 %s reads the same', async (_name, spell) => {
  const response = await fetch(`${harness.url}/api/v1/imports`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${member.session.accessToken}`,
    },
    body: `{ "fileName": "file", "preview": true, "file" : "${spell(kbank.file)}" }`,
  });
  expect(await response.json()).toMatchObject({ fileName: 'file', rows: 21 });
});

test('a retry with the same key imports once, and the key fits no other file', async () => {
  const owner = await harness.newMember();
  const headers = { 'idempotency-key': 'once' };
  const send = () => owner.call('POST /imports', { body: kakaobank }, headers);
  const [first, second] = await Promise.all([send(), send()]);
  expect([second, await send()]).toEqual([first, first]);
  expect((await owner.call('GET /imports')).items).toMatchObject([{ id: first.id, added: 28 }]);
  const other = await owner.send('POST /imports', { body: kbank }, headers);
  expect(other.body.code).toBe('idempotency_key_reused');
  expect(harness.logs.join()).not.toContain(`"${kakaobank.password}"`);
  expect(harness.logs.join()).not.toContain(kakaobank.file.slice(0, 40));
});

const daysStored = (memberId) =>
  harness.context.db.$count(historyDays, eq(historyDays.memberId, memberId));

test('neither a preview nor an import that fails at its commit leaves a row behind', async () => {
  const owner = await harness.newMember();
  const { id } = owner;
  await owner.call('POST /imports', { body: { ...kbank, preview: true } });
  expect(await daysStored(id)).toBe(0);

  const body = { ...kbank, others: [kbank] };
  const replies = await Promise.all([1, 2].map(() => owner.send('POST /imports', { body })));
  const stored = replies.find((reply) => reply.status < 300).body;
  expect(replies.filter((reply) => reply.body.code === 'import_limit')).toHaveLength(1);
  for (const each of [stored, ...stored.others])
    await owner.call('DELETE /imports/:id', { params: { id: each.id } });
  expect(await daysStored(id)).toBe(0);
});

test('rows whose import stalls are shown nowhere, and once a job deletes them it cannot commit', async () => {
  const owner = await harness.newMember();
  const { id } = owner;
  await importSample(owner, 'kbank.xlsx');
  const before = await daysStored(id);
  const { context } = harness;
  const entry = { day: '2026-10-01', type: 'deposit', currency: 'KRW', amount: 1, memo: '미완료' };

  await withStaging(context, await loadMember(context, context.db, id), async (stage) => {
    const facts = { type: 'account', kind: 'deposit', name: '통장', balance: 1 };
    const holdings = [{ key: null, facts, covered: null, entries: [entry] }];
    const file = await stage({ kind: 'file', asOf: '2026-10-02', holdings });
    expect(await daysStored(id)).toBe(before + 1);
    expect((await owner.call('GET /transactions', { query: { q: '미완료' } })).items).toEqual([]);
    await harness.runJobs();
    expect(await daysStored(id)).toBe(before);
    const late = withMember(context, id, (tx, locked) => addSource(context, tx, locked, file));
    await expect(late).rejects.toMatchObject({ code: 'timeout' });
  });
  expect(await transactionsHeld(owner)).toHaveLength(21);
});

test('undoing one of two imports of a file keeps its rows, and makes room for another', async () => {
  const owner = await harness.newMember();
  const first = await owner.call('POST /imports', { body: { ...kbank, others: [kbank] } });
  const tooMany = await owner.send('POST /imports', { body: { ...kbank, others: [kbank] } });
  expect(tooMany.body).toMatchObject({ code: 'import_limit', limit: 3 });

  await owner.call('DELETE /imports/:id', { params: { id: first.id } });
  expect(await transactionsHeld(owner)).toHaveLength(21);
  expect((await owner.send('DELETE /imports/:id', { params: { id: first.id } })).status).toBe(404);
  expect((await importSample(owner, 'kbank.xlsx')).added).toBe(0);
});

test('a balance below zero is a debt until a later file shows it repaid, in either order', async () => {
  const owner = await harness.newMember();
  const upload = (row) => {
    const csv = `카카오뱅크 거래내역\n계좌번호,****-**-***4072\n거래일시,구분,거래금액,거래 후 잔액,거래구분,내용,메모\n${row}\n`;
    return owner.call('POST /imports', { body: { fileName: 'a.csv', file: base64(csv) } });
  };
  const totals = async () => (await owner.call('GET /home')).assets;
  const repaid = await upload('2026-11-01 09:00:00,입금,800000,300000,일반입금,월급,');
  const drawn = await upload('2026-10-01 09:00:00,출금,-600000,-500000,일반이체,월세,');
  expect(drawn.accounts[0].balance).toBe(-500_000);
  expect(await totals()).toMatchObject({ loan: 0, netWorth: 300_000 });
  await owner.call('DELETE /imports/:id', { params: { id: repaid.id } });
  expect(await totals()).toMatchObject({ loan: 500_000, netWorth: -500_000 });
  await upload('2026-11-01 09:00:00,입금,800000,300000,일반입금,월급,');
  expect((await owner.call('GET /loans')).items).toEqual([]);
});

test("a filtered file leaves holes until a whole one fills them, and its balance is its last row's", async () => {
  const owner = await harness.newMember();
  const upload = (lastDay, ...rows) => {
    const top = `카카오뱅크 거래내역\n조회기간,2026.10.01 - ${lastDay}\n계좌번호,****-**-***4072`;
    const csv = [top, '거래일시,구분,거래금액,거래 후 잔액,거래구분,내용,메모', ...rows].join('\n');
    return owner.call('POST /imports', { body: { fileName: 'a.csv', file: base64(csv) } });
  };
  const [paid, rent, paidAgain, spent] = [
    '2026-10-02 09:00:00,입금,900,1000,일반입금,용돈,',
    '2026-10-05 09:00:00,출금,-600,400,일반이체,월세,',
    '2026-10-20 09:00:00,입금,900,1300,일반입금,용돈,',
    '2026-10-25 09:00:00,출금,-1000,300,일반이체,회비,',
  ];
  const params = { id: (await upload('2026.10.31', paid, paidAgain)).accounts[0].id };
  expect((await owner.call('GET /accounts/:id', { params })).holes).toEqual([
    { from: '2026-10-02', to: '2026-10-20' },
  ]);
  await upload('2026.10.28', paid, rent, paidAgain, spent);
  expect(await owner.call('GET /accounts/:id', { params })).toMatchObject({
    holes: [],
    balance: 300,
  });
});

test("Banksalad's overdraft ends when its bank's later file shows the account in credit", async () => {
  const owner = await harness.newMember();
  const upload = (fileName, contents) =>
    owner.call('POST /imports', { body: { fileName, file: base64(contents) } });
  const owed = async () => (await owner.call('GET /loans')).outstanding;
  const days = ['2026-06-01', '2026-06-02', '2026-06-03'];
  const exported = workbookOf({
    뱅샐현황: cellsOf(
      '|1.고객정보',
      '|3.재무현황',
      '|항목|상품명||금액|항목|상품명||금액',
      '|자유입출금 자산|카카오뱅크 통장||#-900|단기대출|카카오뱅크 마이너스통장||#900',
    ),
    '가계부 내역': cellsOf(
      '날짜|시간|타입|대분류|내용|금액|결제수단',
      ...days.map((day) => `${day}|10:00|지출|식비|식당|#-300|카카오뱅크 통장`),
    ),
  });
  await upload('2025-06-30~2026-06-30.xlsx', exported);
  expect(await owed()).toBe(900);
  const statement = [
    '거래일시,구분,거래금액,거래 후 잔액,거래구분,내용,메모',
    ...days.map((day, at) => `${day} 10:00:00,출금,-300,${-300 * (at + 1)},체크카드,식당,`),
    '2026-12-01 10:00:00,입금,2000,1100,일반입금,월급,',
  ];
  const { id } = await upload('a.csv', statement.join('\n'));
  expect(await owed()).toBe(0);
  await owner.call('DELETE /imports/:id', { params: { id } });
  expect(await owed()).toBe(900);
});

test("a refund in the next file lowers its purchase's month, in either order and until undone", async () => {
  const fileOf = (period, ...rows) => ({
    fileName: 'kakaobank.xlsx',
    file: base64(
      workbookOf({
        '카카오뱅크 거래내역': cellsOf(
          `|조회기간|${period}`,
          '|계좌번호|****-**-***7788',
          '|거래일시|구분|거래금액|거래 후 잔액|거래구분|내용|메모',
          ...rows,
        ),
      }),
    ),
  });
  const december = fileOf(
    '2026.12.01 - 2026.12.31',
    '|2026.12.28 12:00:00|출금|-20,000|80,000|체크카드|달빛상회|',
    '|2026.12.28 12:00:00|출금|-20,000|60,000|체크카드|달빛상회|',
  );
  const january = fileOf(
    '2027.01.01 - 2027.01.31',
    '|2027.01.02 09:00:00|입금|20,000|80,000|체크카드|달빛상회|',
  );
  for (const files of [
    [december, january],
    [january, december],
  ]) {
    const owner = await harness.newMember();
    const spent = async (month) => (await owner.call('GET /cards', { query: { month } })).spent;
    const ids = new Map();
    for (const body of files) {
      ids.set(body, (await owner.call('POST /imports', { body })).id);
      await spent('2026-12');
    }
    expect([await spent('2026-12'), await spent('2027-01')]).toEqual([20_000, 0]);
    await owner.call('DELETE /imports/:id', { params: { id: ids.get(january) } });
    expect(await spent('2026-12')).toBe(40_000);
  }
});
