import { parse } from 'csv-parse/sync';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHarness } from '../../../testing/harness';
import { newCustomer } from '../../../testing/links';
import { unzip } from '../../../testing/unzip';
import { fullMember } from '../../../testing/whole/full-member';
import { declaredTables } from '../../../testing/whole/tables';
import { until } from '../../../testing/whole/until';

/** The tables that hold something of a member's and are not exported, each with its reason. */
const WITHHELD = {
  approvals: 'Signatures, which last half an hour. What was signed and used is exported',
  challenges: 'A texted code',
  history_cursors: "A sync's place in a history",
  holdings: "An institution's keys and last replies. Their figures are exported from the ledger",
  idempotent_replies: 'Copies of replies, kept for a day',
  link_grants: 'Tokens',
  month_digests: 'Derived from what is exported',
  raise_records: 'Held only until the bureau has them',
  sessions: 'Tokens',
  summaries: 'Derived from what is exported',
  token_pairs: 'Tokens',
};

let harness;
beforeAll(async () => {
  harness = await startHarness({ worker: true });
});
afterAll(() => harness.close());

async function exportOf(member, language = 'en') {
  return unzip(await member.call('GET /export', {}, { 'accept-language': language }));
}

test("every table of a member's is exported, or withheld for a reason", async () => {
  const exported = harness.context.features
    .flatMap((feature) => feature.exports ?? [])
    .flatMap(({ tables }) => tables.map(getTableName));
  const owned = [...(await declaredTables())]
    .filter(([name, table]) => name === 'members' || 'memberId' in getTableColumns(table))
    .map(([name]) => name);
  expect([...new Set(exported), ...Object.keys(WITHHELD)].sort()).toEqual(owned.sort());
});

test("a full member's export has every kind of record, no secret and nothing of anyone else's", async () => {
  const agent = await harness.newAgent();
  const { member, ids } = await fullMember(harness, agent);
  const files = await exportOf(member);
  expect(Object.keys(files).sort()).toEqual([
    'accounts.csv',
    'cards.csv',
    'data.json',
    'loans.csv',
    'scores.csv',
    'transactions.csv',
  ]);
  const { exportedAt: _, ...parts } = JSON.parse(files['data.json']);
  const empty = Object.keys(parts).filter((name) => parts[name].length === 0);
  expect(empty).toEqual([]);
  for (const name of ['accounts', 'cards', 'loans', 'scores', 'transactions']) {
    expect(parse(files[`${name}.csv`], { bom: true, columns: true })).toHaveLength(
      parts[name].length,
    );
  }

  const text = Object.values(files).join();
  const kinds = [
    'account',
    'card',
    'comparison',
    'inquiry',
    'link',
    'loan',
    'offer',
    'raise',
    'report',
    'valuation',
  ];
  expect(kinds.filter((kind) => !text.includes(ids[kind]))).toEqual([]);
  const { ci } = await harness.control(`GET /people/${member.person.phone}`);
  const { items: grants } = await harness.control(
    `GET /mydata/tokens?phone=${member.person.phone}`,
  );
  const tokens = [member.session, ...grants].flatMap((each) => [
    each.accessToken,
    each.refreshToken,
  ]);
  expect([ci, ...tokens].filter((secret) => text.includes(secret))).toEqual([]);
  expect(
    files['data.json'].match(/"\w*(token|hash|key|signature|password|evidence)\w*":/gi),
  ).toBeNull();

  const strangers = Object.values(await exportOf(agent)).join();
  expect([member.id, ...Object.values(ids)].filter((id) => strangers.includes(id))).toEqual([]);
});

test('the CSV suits Korean Excel, where text stays text and amounts stay numbers', async () => {
  const entries = [
    { amount: -1_500, at: '2027-03-01T15:30:00Z', memo: '=1+1', numbered: false },
    { amount: 20_000, at: '2027-03-03T00:00:00Z', memo: '00123', numbered: false },
    { amount: -300, at: '2027-03-04T00:00:00Z', memo: '커피, "큰 것"', numbered: false },
  ];
  const customer = await newCustomer(harness, { accounts: [{ opening: 10_000, entries }] });
  await customer.link();
  await until(
    () => customer.detail(),
    ({ syncing }) => !syncing,
  );

  const files = await exportOf(customer.member, 'ko');
  const [header, ...lines] = files['transactions.csv'].split('\r\n');
  expect(header).toMatch(/^\uFEFF날짜,시각,금융사,계좌·카드,구분,내용,금액,통화,거래 후 잔액,/);
  expect(lines.map((line) => line.split(',,')[0])).toEqual([
    '2027-03-04,09:00:00,카카오뱅크,입출금통장,출금,"커피, ""큰 것""",-300,KRW,28200',
    '2027-03-03,09:00:00,카카오뱅크,입출금통장,입금,"\t00123",20000,KRW,28500',
    "2027-03-02,00:30:00,카카오뱅크,입출금통장,출금,'=1+1,-1500,KRW,8500",
    '',
  ]);
  const memos = JSON.parse(files['data.json']).transactions.map(({ memo }) => memo);
  expect(memos).toEqual(['커피, "큰 것"', '00123', '=1+1']);
  expect((await exportOf(customer.member))['transactions.csv']).toMatch(
    /^\uFEFFDate,Time,.*\r\n.*KakaoBank/,
  );
});

test('a debit purchase that its card lists too is marked, and counts as spending once', async () => {
  const member = await harness.newMember();
  const csv = [
    '날짜,시간,타입,대분류,내용,금액,결제수단',
    '2026-10-02,09:00,지출,식비,물빛카페,-4500,물빛 체크카드',
    '2026-10-02,09:00,지출,식비,물빛카페,-4500,물빛 통장',
    '2026-10-02,12:00,지출,식비,물빛식당,-9000,물빛 통장',
  ].join('\n');
  const body = { fileName: 'a.csv', file: Buffer.from(csv).toString('base64') };
  await member.call('POST /imports', { body });
  const rows = parse((await exportOf(member))['transactions.csv'], { bom: true, columns: true });
  expect(
    rows.map((row) => [row['Also listed under its card'] !== '', row['Counted as spending']]),
  ).toEqual([
    [false, '4500'],
    [true, ''],
    [false, '9000'],
  ]);
});

test('it is a download, also for a member who has withdrawn every consent', async () => {
  const consents = { required_terms: false, credit_query: false, mydata: false };
  const { status, headers } = await (await harness.newMember({ consents })).send('GET /export');
  expect([status, headers.get('content-type'), headers.get('content-disposition')]).toEqual([
    200,
    'application/zip',
    'attachment; filename="credit-score-finance.zip"',
  ]);
  const { paths } = await (await fetch(`${harness.url}/openapi.json`)).json();
  expect(Object.keys(paths['/api/v1/export'].get.responses[200].content)).toEqual([
    'application/zip',
  ]);
});
