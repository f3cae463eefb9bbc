import Fastify from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { type Harness, startHarness } from '../../../testing/harness';

// One lender whose hand-off the test scripts, for replies that the sandbox never gives.
const lender = Fastify();
const received: unknown[] = [];
let handOff = { status: 200, url: '' };
lender.get('/v1/lenders', () => ({ lenders: [{ id: 'one', name: '가상은행', kind: 'bank' }] }));
lender.post('/v1/lenders/one/quotes', (request) => {
  received.push(request.body);
  const offer = {
    reference: 'r-1',
    product: '가상 대출',
    rate: 5,
    limit: 5_000_000,
    term_months: 12,
    repayment: 'bullet',
    expires_at: '2030-01-01T00:00:00+09:00',
  };
  return { decision: 'approved', offer };
});
lender.post('/v1/lenders/one/hand-offs', (_request, reply) =>
  reply.code(handOff.status).send(handOff),
);

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness({
    settings: { LENDERS_URL: await lender.listen({ host: '127.0.0.1', port: 0 }) },
  });
});
afterAll(() => Promise.all([harness.close(), lender.close()]));

const body = {
  purpose: 'car',
  amount: 1_000_000,
  income: 30_000_000,
  employment: 'employee',
  housing: 'family',
} as const;

test("a lender is sent the member's answers and CI, and no name or number", async () => {
  await (await harness.newMember()).call('POST /compare', { body });
  expect(received.at(-1)).toEqual({
    ci: expect.stringMatching(/^.{88}$/),
    purpose: 'car',
    amount: 1_000_000,
    annual_income: 30_000_000,
    employment: 'employee',
    housing: 'family',
    term_months: 36,
  });
});

test.each([
  [
    'a web page',
    { status: 200, url: 'https://lender.example/a' },
    { url: 'https://lender.example/a' },
  ],
  ['a script', { status: 200, url: 'javascript:void 0' }, { code: 'provider_unavailable' }],
  ['a withdrawn offer', { status: 410, url: '' }, { code: 'offer_expired' }],
])('a hand-off to %s', async (_, scripted, expected) => {
  handOff = scripted;
  const member = await harness.newMember();
  const { id, offers } = await member.call('POST /compare', { body });
  const request = { params: { id }, body: { offerId: offers[0]?.id } };
  expect((await member.send('POST /compare/:id/hand-off', request)).body).toMatchObject(expected);
});
