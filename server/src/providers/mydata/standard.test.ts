import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { type Harness, startHarness } from '../../../testing/harness';
import { fetchSignatures, requestSignatures } from '../identity/certificate-app';
import { authorityCodeAt, orgsOf, portalOnlyInstitutions } from './portal/directory';
import { issueTokens } from './consent/tokens';
import { newConsentId } from './wire/transaction-ids';

// Replies written from the standard's field tables (지원-001, -002; 통합인증-002, -101 to -103), with
// invented values. The sandbox takes no part.

const OK = { rsp_code: '00000', rsp_msg: '성공' };
const token = (scope) => ({
  token_type: 'Bearer',
  access_token: 'a.b.c',
  expires_in: '31536000',
  scope,
});
const row = (org_code, org_type, org_name, rest) => ({
  op_type: 'I',
  org_code,
  org_type,
  org_name,
  org_regno: '000-00-00000',
  address: '서울특별시 중구',
  ...rest,
});
const provider = (industry) => ({
  industry,
  is_rcv_org: 'false',
  auth_type: '03',
  np_time_cnt: '1',
  np_time_list: [{ np_time: '0200:0800' }],
});
const own = (code, name, industry = 'bank') =>
  row(code, '01', name, {
    ...provider(industry),
    domain: `${code.toLowerCase()}.example`,
    domain_ip_cnt: '1',
    domain_ip_list: [{ domain_ip: '192.0.2.1:443' }],
    relay_org_code: 'HUB0000000',
  });
const relayed = (code, name, industry = 'bank', relay = 'RELAY00000') =>
  row(code, '02', name, { ...provider(industry), relay_org_code: relay });

const replies = new Map();
const received = new Map();
const answer = (path, body, status = 200) => replies.set(path, { status, body });
const server = createServer(async (request, response) => {
  const [path] = request.url.split('?');
  received.set(path, { headers: request.headers, body: await text(request) });
  const { status = 404, body = {} } = replies.get(path) ?? {};
  response.writeHead(status, { 'content-type': 'application/json; charset=UTF-8' });
  response.end(JSON.stringify(body));
});

let harness: Harness;
let url: string;
beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${server.address().port}`;
  const rows = [
    own('BANK010000', '주식회사 국민은행'),
    own('BANK020000', '농협은행'),
    own('CARD020000', '농협은행', 'card'),
    own('CARD030000', '비씨카드', 'card'),
    own('INVT010000', '가상증권', 'invest'),
    relayed('BANK040000', '부산은행'),
    relayed('CARD050000', '(주)가상한빛은행', 'card'),
    relayed('BANK050000', '주식회사 가상한빛은행'),
    relayed('BANK060000', '제주은행', 'bank', 'GONE000000'),
    { op_type: 'D', org_code: 'GONE000000', org_type: '04' },
    row('RELAY00000', '04', '가상중계원', { domain: `${url}/relay` }),
    row('HUB0000000', '04', '가상거점중계원', { domain: 'hub.example' }),
    row('OTHERCA000', '06', '다른인증', { domain: 'ca.example' }),
    row('OURCA00000', '06', '가상인증', { domain: url }),
  ];
  answer('/mgmts/oauth/2.0/token', token('manage'));
  answer('/v2/mgmts/orgs', {
    ...OK,
    search_timestamp: '20270310120000',
    org_cnt: String(rows.length),
    org_list: rows,
  });
  answer('/oauth/2.0/token', token('ca'));
  const settings = { MYDATA_URL: url, IDENTITY_URL: url, IDENTITY_DECLINED_CODES: '40077, 40078' };
  harness = await startHarness({ settings });
});
afterAll(async () => {
  await harness.close();
  server.close();
});

describe('the portal', () => {
  const found = async (id) =>
    (await orgsOf(harness.context, id)).map((org) => [org.code, org.baseUrl, org.relayCode]);

  test("a relayed institution has its relay's address, and one with its own API has no relay", async () => {
    expect(await found('busan-bank')).toEqual([['BANK040000', `${url}/relay`, 'RELAY00000']]);
    expect(await found('kb-kookmin-bank')).toEqual([
      ['BANK010000', 'https://bank010000.example', undefined],
    ]);
    expect(await found('jeju-bank')).toEqual([]);
  });

  test("legal names match, and a bank's card brand is found under the bank's name", async () => {
    const ids = ['nh-nonghyup-bank', 'nh-nonghyup-card', 'bc-card'];
    const codes = await Promise.all(ids.map(async (id) => (await found(id)).map(([code]) => code)));
    expect(codes).toEqual([['BANK020000'], ['CARD020000'], ['CARD030000']]);
  });

  test('a company that we lack is one institution under its own name', async () => {
    const listed = await portalOnlyInstitutions(harness.context);
    expect(listed).toMatchObject([{ name: '주식회사 가상한빛은행', kind: 'bank' }]);
    expect((await found(listed[0].id)).map(([code]) => code)).toEqual(['BANK050000', 'CARD050000']);
  });

  test("the certificate authority's code is that of the row at its address", async () => {
    expect(await authorityCodeAt(harness.context, url)).toBe('OURCA00000');
    await expect(authorityCodeAt(harness.context, 'https://unlisted.example')).rejects.toThrow(
      'IDENTITY_CA_CODE',
    );
  });
});

describe('the certificate authority', () => {
  const { signal } = new AbortController();
  const signing = {
    ourCode: 'ZM00000000',
    caCode: 'OURCA00000',
    at: new Date('2027-03-10T03:00:00Z'),
  };
  const LINKS = {
    sign_ios_app_scheme_url: 'examplecert://sign?id=1',
    sign_aos_app_scheme_url: 'intent://sign?id=1#Intent;scheme=examplecert;end',
    sign_web_url: 'https://ca.example/sign/1',
  };

  async function ask(links = LINKS) {
    answer('/v1/ca/sign_request', { ...OK, ...links, cert_tx_id: 'cert-1' });
    const [org] = await orgsOf(harness.context, 'busan-bank');
    const consents = [{ txId: newConsentId(signing, org), title: '부산은행', document: '{}' }];
    const asked = { ci: 'Q0k=', title: '자산 연결', signing, consents };
    return { org, request: await requestSignatures(harness.context, asked, signal) };
  }

  test('a request has every required field, and its reply gives the links to the app', async () => {
    const { request } = await ask();
    for (const path of ['/oauth/2.0/token', '/v1/ca/sign_request']) {
      expect(received.get(path).headers['x-api-tran-id']).toMatch(/^ZM00000000M[A-Z0-9]{14}$/);
    }
    expect(JSON.parse(received.get('/v1/ca/sign_request').body)).toMatchObject({
      sign_tx_id: expect.stringMatching(/^.{49}$/),
      user_ci: 'Q0k=',
      device_code: 'MO',
      device_browser: 'NA',
      return_app_scheme_url: 'creditscorefinance://approval/return',
      consent_type: '1',
      consent_cnt: '1',
      consent_list: [
        {
          tx_id: expect.stringMatching(
            /^MD_ZM00000000_BANK040000_RELAY00000_OURCA00000_20270310120000_\d{12}$/,
          ),
          consent_len: '64',
        },
      ],
    });
    expect(request).toMatchObject({
      appUrl: LINKS.sign_web_url,
      appLinks: { ios: LINKS.sign_ios_app_scheme_url, android: LINKS.sign_aos_app_scheme_url },
    });
  });

  test('a link that is missing or would run a script is dropped', async () => {
    const { request } = await ask({
      sign_web_url: 'javascript:void(0)',
      sign_ios_app_scheme_url: 'data:,',
    });
    expect(request).toMatchObject({ appUrl: null, appLinks: { ios: null, android: null } });
  });

  test.each([
    [200, { ...OK, signed_consent_cnt: '0', signed_consent_list: [] }, 'pending'],
    [404, { rsp_code: '40402', rsp_msg: '결과 없음' }, 'pending'],
    [400, { rsp_code: '40078', rsp_msg: '거절' }, 'declined'],
    [500, { rsp_code: '50001', rsp_msg: '시스템 장애' }, 'refused'],
    [
      200,
      { ...OK, signed_consent_list: [{ tx_id: 'another', signed_consent: 'MIIB' }] },
      'malformed',
    ],
  ])('a result of %i %j is %s', async (status, body, expected) => {
    const { request } = await ask();
    answer('/v1/ca/sign_result', body, status);
    const result = await fetchSignatures(harness.context, request, signal).catch((error) => error);
    expect(result.code ?? result.status).toBe(expected);
  });

  test('a signature goes to the relay, at the path without a version, under the same tx_id', async () => {
    const { org, request } = await ask();
    const [txId] = request.txIds;
    const signed = [{ signed_consent_len: '4', signed_consent: 'MIIB', tx_id: txId }];
    answer('/v1/ca/sign_result', { ...OK, signed_consent_cnt: '1', signed_consent_list: signed });
    const result = await fetchSignatures(harness.context, request, signal);
    expect(result).toEqual({ status: 'approved', signatures: ['MIIB'] });

    const issued = {
      tx_id: txId,
      ...token('bank.list'),
      refresh_token: 'd.e.f',
      refresh_token_expires_in: '31536000',
    };
    answer('/relay/oauth/2.0/token', issued);
    const consent = { ...request, txId, method: 'app', document: '{}', signature: 'MIIB' };
    await issueTokens(harness.context, org, { kind: 'signature', ci: 'Q0k=', consent }, signal);
    const sent = Object.fromEntries(
      new URLSearchParams(received.get('/relay/oauth/2.0/token').body),
    );
    expect(sent).toMatchObject({
      tx_id: txId,
      org_code: 'BANK040000',
      ca_code: 'OURCA00000',
      cert_tx_id: 'cert-1',
      password: 'MIIB',
    });
  });
});
