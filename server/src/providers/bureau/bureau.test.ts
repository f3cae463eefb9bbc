import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { type Harness, startHarness } from '../../../testing/harness';
import { softInquiry } from './index';

const LOAN = {
  reference: 'L1',
  institution: '주식회사 카카오뱅크',
  product: '신용대출',
  kind: 'credit',
  principal: 10_000_000,
  outstanding: 4_000_000,
  rate: 5.2,
  start_date: '2025-07-10',
  next_due_date: '2027-03-07',
  days_past_due: 3,
};
const REPLY = {
  bureau: 'KCB',
  score: 760,
  unscored_reason: null,
  history: [],
  reasons: [],
  loans: [],
  cards: [],
};

let reply: object;
let harness: Harness;
const bureau = createServer((_request, response) => response.end(JSON.stringify(reply)));

beforeAll(async () => {
  await once(bureau.listen(0, '127.0.0.1'), 'listening');
  harness = await startHarness({
    settings: { BUREAU_URL: `http://127.0.0.1:${bureau.address().port}` },
  });
});
afterAll(async () => {
  await harness.close();
  bureau.close();
});

function inquire(changes) {
  reply = { ...REPLY, ...changes };
  return softInquiry(harness.context, 'ci');
}

test('a lender is matched to the directory, or else keeps its name', async () => {
  const { loans } = await inquire({ loans: [LOAN, { ...LOAN, institution: '새이름금고' }] });
  expect(loans).toMatchObject([
    { institutionId: 'kakaobank', institutionName: '카카오뱅크', daysPastDue: 3 },
    { institutionId: null, institutionName: '새이름금고' },
  ]);
});

test('new codes read as "other", and months are put in order', async () => {
  const report = await inquire({
    loans: [{ ...LOAN, kind: 'lease' }],
    reasons: [{ code: 'guarantee_added', month: '2027-03', points: -4 }],
    history: [
      { month: '2027-03', score: 760 },
      { month: '2027-02', score: 764 },
    ],
  });
  expect([report.loans[0].kind, report.reasons[0].code]).toEqual(['other', 'other']);
  expect(report.history.map(({ score }) => score)).toEqual([764, 760]);
});

test.each([
  ['a score over 1000', { score: 1001 }],
  ['no score and no reason', { score: null }],
  ["another bureau's score", { bureau: 'NICE' }],
  ['a fraction of a won', { loans: [{ ...LOAN, outstanding: 0.5 }] }],
])('a reply with %s is refused', async (_case, changes) => {
  await expect(inquire(changes)).rejects.toThrow('bureau: malformed');
});
