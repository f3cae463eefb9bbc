import { DAY_MS } from '@csf/contract/time/seoul';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startTestSandbox } from '../../testing';
import { Caller, transactionId } from '../testing/caller';

const ROWS = 'POST /accounts/deposit/transactions';
const DETAIL = 'POST /accounts/deposit/detail';
const year = { account_num: '1', from_date: '20260311', to_date: '20270310', limit: '500' };
const week = { ...year, from_date: '20270304' };
const first = { account_num: '1', search_timestamp: '0' };
const scheduled = { 'x-api-type': 'scheduled' };
const threeRows = {
  number: '1',
  opening: 500_000,
  entries: [
    { amount: -4_500, at: '2027-03-05T09:00:00+09:00', memo: '카페' },
    { amount: -4_500, at: '2027-03-05T09:00:00+09:00', memo: '카페' },
    { amount: 9_000, at: '2027-03-09T23:59:00+09:00' },
  ],
};

let sandbox;
beforeEach(async () => {
  sandbox = await startTestSandbox();
});
afterEach(() => sandbox.close());

async function holder(institutionId, holdings = { accounts: [threeRows] }, terms = {}) {
  const industry = holdings.cards ? 'card' : 'bank';
  const caller = new Caller(sandbox, sandbox.world.people.create(), institutionId, industry);
  await caller.control('PUT /holdings', holdings);
  return caller.consent(terms);
}

async function allPages(bank, input) {
  const pages = [await bank.call(ROWS, input)];
  while (pages.at(-1).next_page) {
    pages.push(await bank.call(ROWS, { ...input, next_page: pages.at(-1).next_page }));
  }
  return pages;
}

describe('the wire', () => {
  test('sends scalars as strings, newest first, and leaves out what it lacks', async () => {
    const bank = await holder('kakaobank', undefined, { is_consent_trans_memo: 'false' });
    const reply = await bank.call(ROWS, week);
    expect(reply.trans_cnt).toBe('3');
    expect(reply.trans_list[0]).toEqual({
      trans_dtime: '20270309235900',
      trans_no: 'C3',
      trans_type: '03',
      trans_class: '모바일',
      trans_amt: '9000.000',
      balance_amt: '500000.000',
    });
  });

  test.each([
    ['40001', ROWS, { ...week, limit: '501' }, {}],
    ['40001', DETAIL, { account_num: '1' }, {}],
    ['40002', ROWS, week, { 'x-api-type': '' }],
    ['40002', ROWS, week, { 'x-api-tran-id': 'short' }],
    ['40004', ROWS, { ...year, from_date: '20260310' }, {}],
    ['40004', ROWS, { ...year, from_date: '20270207' }, scheduled],
    ['00000', ROWS, { ...year, from_date: '20270208' }, scheduled],
    ['40303', ROWS, { ...week, org_code: 'ZB00000000' }, {}],
    ['40304', ROWS, { ...year, from_date: '20220310' }, { 'x-api-type': 'user-search' }],
    ['40401', 'GET /nothing', {}, {}],
    ['40402', ROWS, { ...week, account_num: '2' }, {}],
    ['40501', 'GET /accounts/deposit/detail', first, {}],
  ])('answers %s to %s %o %o', async (code, route, input, headers) => {
    const bank = await holder('kakaobank');
    expect((await bank.call(route, input, headers)).rsp_code).toBe(code);
  });

  test('echoes the transaction id, and refuses its second use', async () => {
    const bank = await holder('kakaobank');
    const header = { 'x-api-tran-id': transactionId() };
    await bank.call('GET /consents', {}, header);
    const again = await bank.send('GET /consents', {}, header);
    expect([again.status, again.headers.get('x-api-tran-id')]).toEqual([
      400,
      header['x-api-tran-id'],
    ]);
  });

  test('answers 00001 until something changes', async () => {
    const bank = await holder('kakaobank');
    const { search_timestamp } = await bank.call(DETAIL, first);
    const again = () => bank.call(DETAIL, { ...first, search_timestamp });
    expect(Object.keys(await again())).toEqual(['rsp_code', 'rsp_msg']);
    await bank.control('POST /entries', { entries: [{ amount: 1 }] });
    expect((await again()).detail_list[0].balance_amt).toBe('500001.000');
  });

  test('allows one scheduled pull a week, inside the window', async () => {
    const bank = await holder('kakaobank');
    const pull = async (caller) => (await caller.call(DETAIL, first, scheduled)).rsp_code;
    expect([await pull(bank), await pull(bank)]).toEqual(['00000', '42901']);
    sandbox.clock.advance(7 * DAY_MS);
    expect(await pull(bank)).toBe('00000');
    expect(await pull(await holder('kb-kookmin-bank'))).toBe('50009');
  });

  test('counts a paged pull as one, and refuses another for other dates', async () => {
    const bank = await holder('kakaobank');
    const pull = (fields) => bank.call(ROWS, { ...week, ...fields }, scheduled);
    const { next_page } = await pull({ limit: '2' });
    expect((await pull({ limit: '2', next_page })).trans_cnt).toBe('1');
    expect((await pull({ from_date: '20270301' })).rsp_code).toBe('42901');
  });

  test('a closed account leaves the list and answers 40305; a stranger gets 40403', async () => {
    const bank = await holder('kakaobank');
    await bank.control('POST /close');
    expect((await bank.call('GET /accounts', { limit: '10' })).account_list).toEqual([]);
    expect((await bank.call(DETAIL, first)).rsp_code).toBe('40305');
    const stranger = await holder('jeju-bank', {});
    expect((await stranger.call('GET /accounts', { limit: '10' })).rsp_code).toBe('40403');
  });
});

describe('providers differ', () => {
  test('K bank gives days without numbers, and ignores search_timestamp', async () => {
    const bank = await holder('k-bank');
    const [row] = (await bank.call(ROWS, week)).trans_list;
    expect([row.trans_dtime, row.trans_no]).toEqual(['20270309', undefined]);
    expect(await bank.call(DETAIL, first)).toMatchObject({
      rsp_code: '00000',
      search_timestamp: '0',
    });
  });

  test('Woori opens with an empty page', async () => {
    const pages = await allPages(await holder('woori-bank'), week);
    expect(pages.map((page) => page.trans_cnt)).toEqual(['0', '3']);
  });

  test.each([
    ['kakaobank', '-1200000.000'],
    ['hana-bank', '0.000'],
  ])('an overdraft at %s has the deposit balance %s', async (institutionId, balance) => {
    const overdrawn = { number: '1', opening: -1_200_000, overdraftLimit: 3_000_000 };
    const bank = await holder(institutionId, { accounts: [overdrawn] });
    expect((await bank.call(DETAIL, first)).detail_list[0].balance_amt).toBe(balance);
    expect(await bank.call('POST /accounts/loan/detail', first)).toMatchObject({
      balance_amt: '1200000.000',
      loan_principal: '3000000.000',
    });
  });

  test.each([
    ['kakaobank', ['01'], ['02']],
    ['toss-bank', ['02'], ['02']],
  ])('a late cancellation at %s shows as %o, and later as %o', async (id, january, march) => {
    const purchases = [{ amount: 50_000, at: '2027-01-28T12:00:00+09:00', approvalNumber: '7' }];
    const issuer = await holder(id, { cards: [{ id: 'c', purchases }] });
    await issuer.control('POST /purchase-change', { approvalNumber: '7' });
    const statuses = async (from_date, to_date) => {
      const input = { from_date, to_date, limit: '9' };
      const reply = await issuer.call('GET /cards/c/approval-domestic', input);
      return reply.approved_list.map((row) => row.status);
    };
    expect(await statuses('20270101', '20270131')).toEqual(january);
    expect(await statuses('20270301', '20270310')).toEqual(march);
  });
});

describe('controls', () => {
  test('a bulk ledger is served whole, each row once', async () => {
    const bank = await holder('kakaobank', { accounts: [{ number: '1', bulk: 10_000 }] });
    const rows = (await allPages(bank, year)).flatMap((page) => page.trans_list);
    expect([rows.length, new Set(rows.map((row) => row.trans_no)).size]).toEqual([10_000, 10_000]);
  });

  test('a row that arrives between pages shifts none of them', async () => {
    const bank = await holder('kakaobank');
    await bank.control('PUT /page-size', { size: 2 });
    const { next_page } = await bank.call(ROWS, week);
    await bank.control('POST /entries', { entries: [{ amount: 1 }] });
    const rest = await bank.call(ROWS, { ...week, next_page });
    expect(rest.trans_list.map((row) => row.trans_no)).toEqual(['C1']);
  });

  test('a chosen code comes for one asset, at the chosen call', async () => {
    const bank = await holder('kakaobank', { accounts: [threeRows, { number: '2' }] });
    await bank.control('PUT /replies', {
      rules: [{ asset: '1', reply: '50008', after: 1, times: 1 }],
    });
    const codes = [];
    for (const account_num of '1211') {
      codes.push((await bank.call(DETAIL, { ...first, account_num })).rsp_code);
    }
    expect(codes).toEqual(['00000', '00000', '50008', '00000']);
  });

  test('replies can loop, come empty, break off, swell, or never end', async () => {
    const bank = await holder('kakaobank');
    const order = (reply) => bank.control('PUT /replies', { rules: [{ reply }] });
    await order('loop');
    const { next_page } = await bank.call(ROWS, week);
    expect(await bank.call(ROWS, { ...week, next_page })).toMatchObject({
      next_page,
      trans_cnt: '3',
    });
    await order('empty');
    expect(await bank.call(ROWS, week)).toMatchObject({
      trans_list: [],
      next_page: expect.any(String),
    });
    await order('malformed');
    await expect(bank.call(ROWS, week)).rejects.toThrow(SyntaxError);
    await order('oversized');
    expect((await (await bank.send(ROWS, week)).text()).length).toBeGreaterThan(5 * 1024 * 1024);
    await order('endless');
    let bytes = 0;
    for await (const chunk of (await bank.send(ROWS, week)).body) {
      bytes += chunk.length;
      if (bytes > 8_000_000) break;
    }
    expect(bytes).toBeGreaterThan(8_000_000);
  });

  test('a hanging bank takes the call and answers nothing, while others are served', async () => {
    const bank = await holder('kakaobank');
    await bank.control('PUT /replies', { rules: [{ reply: 'hang', times: 1 }] });
    const patience = new AbortController();
    const hanging = bank.send(ROWS, week, {}, patience.signal);
    await expect.poll(async () => (await bank.control('GET /calls')).items).toHaveLength(1);
    expect((await bank.call(ROWS, week)).rsp_code).toBe('00000');
    patience.abort();
    await expect(hanging).rejects.toThrow('aborted');
  });
});

test('a loan taken today is listed today, though the bank was read before', async () => {
  const person = sandbox.world.people.create({ life: { loans: [] } });
  const bank = new Caller(sandbox, person, 'kakaobank');
  expect((await bank.control('GET /ledger')).loans).toEqual([]);

  const changes = [{ kind: 'new_loan', lender: 'bank', amount: 3_000_000, rate: 6 }];
  await sandbox.send(`POST /control/people/${person.phone}/changes`, { changes });
  expect((await bank.control('GET /ledger')).loans).toMatchObject([{ outstanding: 3_000_000 }]);
});
