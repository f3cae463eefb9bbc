import { MINUTE_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { approveByFile } from '../../../../testing/approvals/approve';
import { type Harness, startHarness } from '../../../../testing/harness';
import { Customer, newCustomer, RETURN_URL } from '../../../../testing/links';
import { withChanged } from '../../../../testing/with-changed';
import { mydataSettings } from '../../../providers/mydata/settings';

const SIMPLE = { accounts: [{ opening: 1_000 }], cards: [{}] };

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness({ settings: { LINKS_PER_MEMBER: '3' } });
});
afterAll(() => harness.close());

const linksOf = async ({ member }: Customer) => (await member.call('GET /links')).items;
const post = (
  { member, institutionId }: Customer,
  proof: object,
  headers?: Record<string, string>,
) => member.send('POST /links', { body: { institutionId, ...proof } }, headers);

describe('choosing', () => {
  it('lists the internet-only banks first, finds by initials, and omits what cannot be linked', async () => {
    const member = await harness.newMember();
    const idsFor = async (query: object) =>
      (await member.call('GET /institutions', { query })).items.map(({ id }) => id);
    expect(await idsFor({ limit: 3 })).toEqual(['kakaobank', 'k-bank', 'toss-bank']);
    expect(await idsFor({ q: 'ㅋㅋㅇ' })).toEqual(['kakaobank']);
    expect(await idsFor({ q: '삼성' })).toEqual(['samsung-card']);
  });

  it.each([
    [
      {
        institutionId: 'no-such-bank',
        credentials: { code: 'a', state: 'b', redirectUri: RETURN_URL },
      },
      'institution_unknown',
    ],
    [
      { institutionId: 'hsbc', credentials: { code: 'a', state: 'b', redirectUri: RETURN_URL } },
      'institution_not_linkable',
    ],
    [{ institutionId: 'kakaobank' }, 'link_proof_required'],
  ])('refuses %o', async (body, code) => {
    const member = await harness.newMember();
    expect(await member.send('POST /links', { body })).toMatchObject({
      status: 400,
      body: { code },
    });
  });

  it('needs the mydata consent', async () => {
    const member = await harness.newMember({ consents: { mydata: false } });
    const body = { institutionId: 'kakaobank', redirectUri: RETURN_URL };
    expect((await member.send('POST /links/bank-page', { body })).body.code).toBe(
      'consent_required',
    );
  });
});

describe('with a certificate', () => {
  it('links three banks and their debit cards on one approval, once each', async () => {
    const member = await harness.newMember();
    const institutionIds = ['kakaobank', 'k-bank', 'toss-bank'];
    const approval = await member.call('POST /approvals', {
      body: { purpose: 'link', institutionIds },
    });
    await harness.control('POST /approve', { phone: member.person.phone });
    const link = (institutionId: string) =>
      member.call('POST /links', { body: { institutionId, approvalId: approval.id } });

    const linked = await Promise.all(institutionIds.map(link));
    for (const detail of linked) {
      expect(detail).toMatchObject({
        status: 'active',
        syncing: true,
        pendingIndustries: [],
        cards: [{ kind: 'debit' }],
      });
    }
    const products = linked.map(({ accounts }) => accounts.map(({ product }) => product));
    expect(products[0]).toEqual(
      expect.arrayContaining(['parking', 'weekly_savings', 'coin_box', 'group']),
    );
    expect(products[1]).toEqual(expect.arrayContaining(['parking', 'time_deposit']));
    expect(products[2]).toEqual(expect.arrayContaining(['parking', 'foreign_currency']));
    expect(
      linked[0]?.accounts.find(({ product }) => product === 'weekly_savings')?.instalments?.total,
    ).toBe(26);

    await expect(link('kakaobank')).rejects.toMatchObject({ code: 'approval_spent' });

    await harness.runJobs();
    expect((await member.call('GET /links')).items).toMatchObject(
      Array(3).fill({ status: 'active', syncing: false }),
    );
  });

  it('links with a certificate file, and only the institution that was approved', async () => {
    const customer = await newCustomer(harness, SIMPLE, 'k-bank');
    const approvalId = await approveByFile(harness, customer.member, {
      purpose: 'link',
      institutionIds: ['k-bank'],
    });
    expect((await post(customer, { approvalId, institutionId: 'kakaobank' })).body.code).toBe(
      'approval_mismatch',
    );
    expect((await post(customer, { approvalId })).body).toMatchObject({
      accounts: [{ balance: 1_000 }],
      cards: [{ kind: 'debit' }],
    });
  });

  it("lists a card issuer's card loan among the accounts", async () => {
    const life = {
      loans: [
        {
          kind: 'card_loan',
          institutionId: 'shinhan-card',
          principal: 3_000_000,
          outstanding: 1_000_000,
        },
      ],
      frozen: true,
    };
    const member = await harness.newMember({ choices: { life } });
    const { accounts } = await new Customer(harness, member, 'shinhan-card').link();
    expect(accounts).toMatchObject([
      { kind: 'loan', balance: 1_000_000, debt: { principal: 3_000_000 } },
    ]);
  });

  it('answers with the accounts, and fetches their history afterwards', async () => {
    const customer = await newCustomer(harness, { accounts: [{ bulk: 40 }] });
    expect(await customer.link({ years: 2, backgroundSync: false })).toMatchObject({
      consent: { endsOn: '2029-03-10', backgroundSync: false, memos: true, merchantNames: true },
      accounts: [{ history: { status: 'waiting', percent: 0, transactionCount: 0 } }],
    });
    await harness.runJobs();
    expect((await customer.detail()).accounts[0]?.history).toEqual({
      status: 'complete',
      percent: 100,
      transactionCount: 40,
    });
    expect(new Set((await customer.calls()).flatMap(({ apiType }) => apiType ?? []))).toEqual(
      new Set(['user-consent']),
    );
  });

  it('says that nothing is held, and keeps neither a link nor access', async () => {
    const customer = await newCustomer(harness, {});
    await expect(customer.link()).rejects.toMatchObject({ status: 422, code: 'link_nothing_held' });
    await harness.runJobs();
    expect([await linksOf(customer), await customer.liveTokens()]).toEqual([[], 0]);
  });

  it.each([
    ['hang', 'accounts', 'timeout'],
    ['hang', 'token', 'timeout'],
    ['50001', 'accounts', 'provider_unavailable'],
    ['malformed', 'deposit/detail', 'provider_unavailable'],
    ['50008', 'accounts', 'link_provider_maintenance'],
    ['42901', 'accounts', 'link_provider_busy'],
  ])(
    'leaves nothing after %s at %s, and the same approval then works',
    async (reply, path, code) => {
      const customer = await newCustomer(harness, SIMPLE);
      const approvalId = await customer.approve();
      await customer.misbehave({ reply, path });
      const limits = reply === 'hang' ? { MYDATA_CALL_TIMEOUT_MS: 3000 } : {};
      const refusal = await withChanged(harness.context.read(mydataSettings), limits, () =>
        post(customer, { approvalId }),
      );
      expect(refusal.body.code).toBe(code);
      await customer.misbehave();
      await harness.runJobs();
      expect([await linksOf(customer), await customer.liveTokens()]).toEqual([[], 0]);
      expect((await post(customer, { approvalId })).status).toBe(200);
    },
  );

  it('keeps the access of a retry that beats the revocation of the failed try', async () => {
    const customer = await newCustomer(harness, SIMPLE);
    const approvalId = await customer.approve();
    await customer.misbehave({ reply: '50001', path: 'accounts', times: 1 });
    expect((await post(customer, { approvalId })).status).toBe(502);
    expect((await post(customer, { approvalId })).status).toBe(200);
    await harness.runJobs();
    expect([(await customer.sync()).status, await customer.liveTokens()]).toEqual(['active', 2]);
  });

  it('links the bank when its card business is down, and offers the cards later', async () => {
    const customer = await newCustomer(harness, SIMPLE);
    await customer.misbehave({ reply: '50001', path: '/card/' });
    expect(await customer.link()).toMatchObject({
      status: 'active',
      pendingIndustries: ['card'],
      cards: [],
    });
  });

  it('makes one working link of a double tap, and replays a lost reply', async () => {
    const customer = await newCustomer(harness, SIMPLE);
    const approvalId = await customer.approve();
    const tap = () => post(customer, { approvalId }, { 'idempotency-key': 'one-tap' });
    const replies = await Promise.all([tap(), tap()]);
    expect((await tap()).body).toEqual(replies.find(({ status }) => status === 200)?.body);
    await harness.runJobs();
    expect(await linksOf(customer)).toMatchObject([{ status: 'active' }]);
    expect((await customer.sync()).status).toBe('active');
  });

  it('links a lender through the same calls, and stops at the limit', async () => {
    const person = { name: '서지우', birthDate: '1991-06-18', phone: '01000000201' };
    const member = await harness.newMember({ person });
    const lender = new Customer(harness, member, 'hyundai-capital');
    await lender.bank('PUT /holdings', {
      loans: [{ type: '3500', principal: 9_000_000, outstanding: 4_000_000 }],
    });
    expect((await lender.link()).accounts).toMatchObject([
      { kind: 'loan', balance: 4_000_000, rate: 5.5 },
    ]);
    const kakao = await new Customer(harness, member).link();
    expect(kakao.accounts.filter(({ product }) => product === 'overdraft')).toMatchObject([
      { name: '비상금대출' },
    ]);
    await new Customer(harness, member, 'k-bank').link();
    await expect(new Customer(harness, member, 'toss-bank').link()).rejects.toMatchObject({
      code: 'link_limit_reached',
    });
    expect((await lender.link()).status).toBe('active');
  });
});

describe("on the bank's own page", () => {
  it.each(['kakaobank', 'toss-bank'])(
    'links %s, and then its cards, as one link',
    async (institutionId) => {
      const customer = await newCustomer(harness, SIMPLE, institutionId);
      const bank = await customer.linkByPage(undefined, { years: 3, details: false });
      expect(bank).toMatchObject({
        pendingIndustries: ['card'],
        cards: [],
        consent: { endsOn: '2030-03-10', memos: false },
      });
      expect(await customer.linkByPage('card')).toMatchObject({
        id: bank.id,
        pendingIndustries: [],
        accounts: [{ balance: 1_000 }],
        cards: [{ kind: 'debit' }],
      });
    },
  );

  it('lists an account that the member left out, without reading it', async () => {
    const customer = await newCustomer(harness, {
      accounts: [
        { number: '111', opening: 5 },
        { number: '222', opening: 7 },
      ],
    });
    await customer.linkByPage(undefined, { assets: ['111'] });
    await harness.runJobs();
    expect((await customer.detail()).accounts).toMatchObject([
      { state: 'active', balance: 5 },
      { state: 'not_consented', balance: 0 },
    ]);
    expect((await customer.calls()).filter(({ asset }) => asset === '222')).toEqual([]);
  });

  it("refuses another member's sign-in, which still works for its owner, once", async () => {
    const owner = await newCustomer(harness, SIMPLE);
    const other = await newCustomer(harness, SIMPLE);
    const credentials = await owner.signIn();
    expect((await post(other, { credentials })).body.code).toBe('link_sign_in_invalid');
    expect((await post(owner, { credentials })).status).toBe(200);
    expect((await post(owner, { credentials })).body.code).toBe('link_sign_in_invalid');
  });

  it('refuses a state that is altered, meant for another bank or too old', async () => {
    const customer = await newCustomer(harness, SIMPLE);
    const credentials = await customer.signIn();
    const refusalOf = async (changes: object) =>
      (await post(customer, { credentials, ...changes })).body.code;
    expect(
      await refusalOf({ credentials: { ...credentials, state: `z${credentials.state.slice(1)}` } }),
    ).toBe('link_sign_in_invalid');
    expect(await refusalOf({ credentials: { ...credentials, state: '한'.repeat(40) } })).toBe(
      'link_sign_in_invalid',
    );
    expect(await refusalOf({ institutionId: 'k-bank' })).toBe('link_sign_in_invalid');
    harness.advance(21 * MINUTE_MS);
    expect(await refusalOf({})).toBe('link_sign_in_invalid');
    expect(await customer.liveTokens()).toBe(0);
  });

  it.each([
    [{ institutionId: 'acuon-savings-bank', redirectUri: RETURN_URL }, 'bank_page_unavailable'],
    [
      { institutionId: 'kakaobank', redirectUri: 'https://elsewhere.example/link/return' },
      'bank_page_return_refused',
    ],
  ])('refuses to open %o', async (body, code) => {
    const member = await harness.newMember();
    expect((await member.send('POST /links/bank-page', { body })).body.code).toBe(code);
  });
});
