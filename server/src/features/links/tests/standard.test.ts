import { NEWCOMER } from '@csf/sandbox/mydata/organisations';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { issueCertificate } from '../../../../testing/approvals/approve';
import { type Harness, startHarness } from '../../../../testing/harness';
import { newCustomer } from '../../../../testing/links';

const APP = 'creditscorefinance://link/return';
const HOLDINGS = { accounts: [{ opening: 100 }] };

let harness: Harness;
beforeAll(async () => {
  const settings = { IDENTITY_CA_CODE: undefined, MYDATA_RETURN_URLS: 'partner://back' };
  harness = await startHarness({ settings });
});
afterAll(() => harness.close());

it.each(['busan-bank', 'sbi-savings-bank', 'korea-development-bank'])(
  '%s links through its relay or under its legal name',
  async (id) => {
    const customer = await newCustomer(harness, HOLDINGS, id);
    expect(await customer.link()).toMatchObject({ status: 'active', accounts: [{ balance: 100 }] });
  },
);

it('an institution that only the portal lists is found, links, syncs and is named', async () => {
  const customer = await newCustomer(
    harness,
    { ...HOLDINGS, loans: [{ principal: 900, outstanding: 500 }] },
    NEWCOMER.id,
  );
  const { member } = customer;
  expect((await member.call('GET /institutions', { query: { q: '새봄' } })).items).toEqual([
    NEWCOMER,
  ]);
  await customer.link();
  await harness.runJobs();
  await customer.bank('POST /entries', { entries: [{ amount: 11 }] });
  const synced = await customer.sync();
  expect(synced.institution.name).toBe('가상새봄저축은행');
  expect(synced.accounts.map(({ balance }) => balance)).toContain(111);
  expect((await member.call('GET /loans')).items).toContainEqual(
    expect.objectContaining({ institutionId: NEWCOMER.id, institutionName: '가상새봄저축은행' }),
  );
});

it('signCert.der with signPri.key links a bank and its cards', async () => {
  const { member, institutionId } = await newCustomer(harness, { ...HOLDINGS, cards: [{}] });
  const {
    signCert: file,
    signPri: keyFile,
    password,
  } = await issueCertificate(harness, member.person.phone);
  const body = { purpose: 'link', institutionIds: [institutionId], file, keyFile, password };
  const { id: approvalId } = await member.call('POST /auth/cert', { body });
  const link = await member.call('POST /links', { body: { institutionId, approvalId } });
  expect(link).toMatchObject({ accounts: [{ balance: 100 }], cards: [{}] });
});

describe("the server's callback", () => {
  const follow = async (address, init = {}) =>
    (await fetch(address, { ...init, redirect: 'manual' })).headers.get('location');

  it.each([APP, 'partner://back'])(
    "hands a bank's code on to %s, which then links",
    async (redirectUri) => {
      const { member, institutionId } = await newCustomer(harness, HOLDINGS, 'busan-bank');
      const page = await member.call('POST /links/bank-page', {
        body: { institutionId, redirectUri },
      });
      const [account] = (
        await harness.control(
          `GET /mydata/ledger?phone=${member.person.phone}&institutionId=${institutionId}`,
        )
      ).accounts;
      const form = new URLSearchParams({
        decision: 'agree',
        pin: '123456',
        years: '1',
        assets: account.key,
      });
      const callback = await follow(page.url, { method: 'POST', body: form });
      expect(callback).toContain(`${harness.url}/link/callback?`);

      const [address, query] = (await follow(callback)).split('?');
      expect(address).toBe(redirectUri);
      const credentials = { ...Object.fromEntries(new URLSearchParams(query)), redirectUri };
      const link = await member.call('POST /links', { body: { institutionId, credentials } });
      expect(link.accounts).toMatchObject([{ balance: 100 }]);
    },
  );

  it('is not used for an address that the operator has not allowed', async () => {
    const { member, institutionId } = await newCustomer(harness, HOLDINGS, 'busan-bank');
    const body = { institutionId, redirectUri: 'other://back' };
    expect((await member.send('POST /links/bank-page', { body })).body.code).toBe(
      'bank_page_return_refused',
    );
  });

  it.each([
    ['', ''],
    ['?state=zz1&redirect_uri=https://elsewhere.example', '?state=zz1'],
    ['?state=-1&error=access_denied', '?state=-1&error=access_denied'],
    ['?state=02&state=03&code=a%0D%0Ab', '?code=a%0D%0Ab'],
  ])('sends "%s" to the web app and nowhere else', async (query, kept) => {
    expect(await follow(`${harness.url}/link/callback${query}`)).toBe(
      `${harness.url}/link/return${kept}`,
    );
  });
});
