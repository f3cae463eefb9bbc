import { DAY_MS } from '@csf/contract/time/seoul';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startTestSandbox } from '../../testing';
import { ORGANISATIONS } from '../organisations';
import { Caller, transactionId } from '../testing/caller';

const TOKEN = '/v2/oauth/2.0/token';
const CALLBACK = 'http://127.0.0.1:3000/link/return';

let sandbox, person, kakao;
beforeEach(async () => {
  sandbox = await startTestSandbox();
  person = sandbox.world.people.create({ name: '<b>가상</b>' });
  kakao = new Caller(sandbox, person, 'kakaobank');
});
afterEach(() => sandbox.close());

const pageAddress = async () => (await kakao.authorize()).headers.get('location');
const submit = (page, fields) =>
  fetch(page, { method: 'POST', redirect: 'manual', body: new URLSearchParams(fields) });
const queryOf = (reply) => Object.fromEntries(new URL(reply.headers.get('location')).searchParams);
const exchange = (code, callback = CALLBACK) =>
  kakao.form(TOKEN, { grant_type: 'authorization_code', code, redirect_uri: callback });
const refresh = (rotate, token = kakao.tokens.refresh_token) =>
  kakao.form(TOKEN, {
    grant_type: 'refresh_token',
    refresh_token: token,
    is_refresh_token_reissue: rotate,
  });
const consentsCode = async () => (await kakao.call('GET /consents')).rsp_code;

describe('the portal', () => {
  test("lists a bank's card business under a code of its own, and no address for a relayed one", async () => {
    const { access_token } = await kakao.form('/mgmts/oauth/2.0/token', {
      grant_type: 'client_credentials',
      scope: 'manage',
    });
    const reply = await fetch(`${sandbox.url}/mydata/v2/mgmts/orgs?search_timestamp=0`, {
      headers: { authorization: `Bearer ${access_token}`, 'x-api-tran-id': transactionId() },
    });
    const listed = (await reply.json()).org_list;
    expect(listed.filter((row) => row.org_type === '02' && row.domain)).toEqual([]);
    const rows = listed.filter((row) => row.org_name === '주식회사 카카오뱅크');
    expect(rows.map((row) => [row.industry, row.org_code.slice(0, 2), row.domain])).toEqual([
      ['bank', 'ZB', `${sandbox.url}/mydata`],
      ['card', 'ZC', `${sandbox.url}/mydata`],
    ]);
  });

  test('gives no two organisations one code', () => {
    expect(new Set(ORGANISATIONS.map(({ code }) => code)).size).toBe(ORGANISATIONS.length);
  });
});

test('a signature is refused under another tx_id than its authority was given', async () => {
  const tx_id = `MD_ZM00000000_${kakao.orgCode}_0000000000_ZA00000000_20270310120000_000000000002`;
  await kakao.consent({}, { tx_id });
  expect(kakao.tokens).toEqual({ error: 'invalid_request', error_description: 'tx_id' });
});

describe("the bank's sign-in page", () => {
  test('grants the assets and terms that the member ticks, by a code that works once', async () => {
    const [current, other] = (await kakao.control('GET /ledger')).accounts;
    const fields = { decision: 'agree', pin: '123456', years: '3', assets: current.key };
    const { code, state } = queryOf(await submit(await pageAddress(), fields));
    kakao.tokens = await exchange(code);

    expect(state).toBe('abc123');
    expect(kakao.tokens).toMatchObject({ scope: 'bank.list bank.deposit', expires_in: '7776000' });
    expect(await kakao.call('GET /consents')).toMatchObject({
      end_date: '20300310',
      is_scheduled: 'false',
      is_consent_trans_memo: 'false',
    });
    const unticked = { account_num: other.number, search_timestamp: '0' };
    expect((await kakao.call('POST /accounts/deposit/basic', unticked)).rsp_code).toBe('40105');
    expect((await kakao.call('POST /accounts/loan/basic', unticked)).rsp_code).toBe('40104');
    expect((await exchange(code)).error).toBe('invalid_grant');
  });

  test('keeps a name as text, and keeps the choices after a wrong PIN', async () => {
    const reply = await submit(await pageAddress(), { decision: 'agree', pin: '0', years: '4' });
    const page = await reply.text();
    expect(reply.status).toBe(401);
    expect(page).toContain('&lt;b&gt;가상&lt;/b&gt;');
    expect(page).toContain('<option value="4" selected>');
  });

  test('cancelling answers access_denied and leaves no token', async () => {
    const reply = await submit(await pageAddress(), { decision: 'cancel' });
    expect(queryOf(reply).error).toBe('access_denied');
    expect((await kakao.control('GET /tokens')).items).toEqual([]);
  });

  test('a code is refused for another callback, and after ten minutes', async () => {
    const { code } = await kakao.control('POST /sign-in', { url: await pageAddress() });
    expect((await exchange(code, 'http://127.0.0.1:3000/other')).error).toBe('invalid_grant');
    sandbox.clock.advance(600_000);
    expect((await exchange(code)).error).toBe('invalid_grant');
  });

  test('Toss Bank answers in app style', async () => {
    const reply = await new Caller(sandbox, person, 'toss-bank').authorize();
    expect(reply.status).toBe(200);
    expect((await reply.json()).app_scheme_android).toContain('/mydata/sign-in/');
  });

  test('refuses a foreign callback without going there, and a state with symbols', async () => {
    const foreign = await kakao.authorize({ redirect_uri: 'https://example.com/return' });
    expect((await foreign.json()).error_description).toBe('invalid_redirection');
    expect(queryOf(await kakao.authorize({ state: 'a-b' })).error).toBe('invalid_request');
  });
});

describe('tokens', () => {
  test("a consent signed for another provider, or under another's name, is refused", async () => {
    expect((await kakao.consent({ snd_org_code: 'ZB00000000' })).tokens.error).toBe(
      'invalid_grant',
    );
    const username = sandbox.world.people.create().ci;
    expect((await kakao.consent({}, { username })).tokens.error).toBe('unauthorized_user');
    expect((await kakao.consent({}, { consent: '{}' })).tokens.error).toBe('invalid_grant');
    expect((await kakao.consent({}, { client_secret: 'x' })).tokens.error).toBe('invalid_client');
  });

  test('an access token lasts 90 days, and a refresh replaces it', async () => {
    await kakao.consent();
    sandbox.clock.advance(90 * DAY_MS);
    expect(await consentsCode()).toBe('40101');
    kakao.tokens = await refresh('false');
    expect(await consentsCode()).toBe('00000');
  });

  test('rotation ends the old refresh token', async () => {
    await kakao.consent();
    const { refresh_token } = await refresh('true');
    expect((await refresh('true')).error).toBe('invalid_grant');
    expect((await refresh('true', refresh_token)).token_type).toBe('Bearer');
  });

  test('a new consent ends the old tokens', async () => {
    await kakao.consent();
    await new Caller(sandbox, person, 'kakaobank').consent();
    expect(await consentsCode()).toBe('40101');
  });

  test("a bank's token does not open its card business", async () => {
    const card = new Caller(sandbox, person, 'kakaobank', 'card');
    card.tokens = (await kakao.consent()).tokens;
    expect((await card.call('GET /consents')).rsp_code).toBe('40101');
  });

  test('an ended consent answers 40106 to a valid token', async () => {
    await kakao.consent();
    await kakao.control('POST /end-consent');
    expect(await consentsCode()).toBe('40106');
  });

  test('revoking ends both tokens, and a second time answers 99999', async () => {
    const { access_token: token } = (await kakao.consent()).tokens;
    await kakao.control('PUT /replies', { rules: [{ path: 'revoke', reply: '50001', times: 1 }] });
    const revoke = () => kakao.form('/v2/oauth/2.0/revoke', { token });
    expect((await revoke()).error).toBe('temporarily_unavailable');
    expect((await revoke()).rsp_code).toBe('00000');
    expect((await revoke()).rsp_code).toBe('99999');
    expect((await refresh('false')).error).toBe('invalid_grant');
  });
});

test("a phone is sent to the bank's page by the name that it can reach", async () => {
  const shared = await startTestSandbox({ publicHost: 'demo.example' });
  const caller = new Caller(shared, shared.world.people.create({}), 'kakaobank');
  const reply = await caller.authorize({ redirect_uri: 'example://link/return' });
  await shared.close();
  expect(new URL(reply.headers.get('location')).host).toBe(`demo.example:${shared.port}`);
});
