import { startHarness } from '@csf/server/testing/harness';
import { Customer } from '@csf/server/testing/links';
import { afterAll, beforeAll, expect, test } from 'vitest';

let harness;
let agent;
let colleague;
beforeAll(async () => {
  harness = await startHarness();
  [agent, colleague] = [await harness.newAgent(), await harness.newAgent()];
});
afterAll(() => harness.close());

const content = (note) => ({
  factors: [{ name: 'Card use', effect: '-', text: 'High this month.' }],
  tips: ['Pay the bill early.'],
  agentNote: note,
});
const save = (who, id, revision, note) =>
  who.send('PUT /agent/reports/:id', { params: { id }, body: { ...content(note), revision } });
const publish = (who, id, revision) =>
  who.send('POST /agent/reports/:id/publish', { params: { id }, body: { revision } });
const draftOf = (id) => agent.call('GET /agent/reports/:id', { params: { id } });

async function requested() {
  const member = await harness.newMember();
  const { id } = await member.call('POST /reports');
  return { member, id, read: () => member.call('GET /reports/:id', { params: { id } }) };
}

test("a request carries a draft from the member's own credit, in their language", async () => {
  const loans = [
    {
      institutionId: 'k-bank',
      principal: 10_000_000,
      outstanding: 4_000_000,
      rate: 8,
      daysPastDue: 3,
    },
  ];
  const member = await harness.newMember({
    choices: { life: { loans, cards: [], score: 684, frozen: true } },
  });
  await member.call('POST /credit/refresh');
  const { id } = await member.call('POST /reports', {}, { 'accept-language': 'ko' });

  const draft = await draftOf(id);
  expect(draft).toMatchObject({
    status: 'requested',
    language: 'ko',
    basis: { score: 684, grade: 6 },
  });
  expect(draft.factors[0]).toMatchObject({ name: '연체', effect: '-' });
  expect(draft.tips[0]).toContain('케이뱅크 신용대출 연체 해결하기. 3일 밀렸어요');
});

test('a loan and a card that only a linked bank knows of leave no trace in the draft', async () => {
  const life = { loans: [], cards: [], score: 684, frozen: true };
  const member = await harness.newMember({ choices: { life } });
  await member.call('POST /credit/refresh');
  async function nextDraft() {
    const { id } = await member.call('POST /reports');
    const { factors, tips } = await draftOf(id);
    await publish(agent, id, 0);
    return { factors, tips };
  }
  const unlinked = await nextDraft();

  const customer = new Customer(harness, member);
  const loan = { principal: 5_000_000, outstanding: 4_321_000, rate: 19, nextDueOn: '2026-12-01' };
  await customer.bank('PUT /holdings', { loans: [loan], cards: [{ kind: 'credit' }] });
  await customer.link();
  expect((await member.call('GET /loans')).items).toMatchObject([{ source: 'link', rate: 19 }]);

  expect(unlinked.factors[0].name).toBe('Credit in use');
  expect(await nextDraft()).toEqual(unlinked);
});

test('the member sees no content until it is published, and then gets a notice', async () => {
  const { member, id, read } = await requested();
  const hidden = { factors: [], tips: [], agentNote: null, publishedAt: null };
  expect(await read()).toMatchObject({ ...hidden, status: 'requested' });

  await save(agent, id, 0, 'Well done.');
  expect(await read()).toMatchObject({ ...hidden, status: 'drafting' });
  expect((await member.call('GET /reports')).items).toMatchObject([hidden]);
  expect((await member.call('GET /home')).notices).toEqual([]);

  await publish(agent, id, 1);
  expect(await read()).toMatchObject({ ...content('Well done.'), status: 'published' });
  expect((await member.call('GET /home')).notices).toMatchObject([
    { kind: 'report_published', targetId: id },
  ]);
});

test('of requests that arrive together one is taken, and the next only once it is published', async () => {
  const member = await harness.newMember();
  const replies = await Promise.all([1, 2, 3, 4].map(() => member.send('POST /reports')));
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409, 409, 409]);

  const { id } = replies.find((reply) => reply.status === 200).body;
  await save(agent, id, 0, null);
  expect((await member.send('POST /reports')).body.code).toBe('report_already_open');
  await publish(agent, id, 1);
  await member.call('POST /reports');
  const { items } = await member.call('GET /reports');
  expect(items.map((report) => report.status)).toEqual(['requested', 'published']);
});

test("two agents who save together do not overwrite each other's draft", async () => {
  const { id } = await requested();
  const replies = await Promise.all([save(agent, id, 0, 'mine'), save(colleague, id, 0, 'theirs')]);
  const [kept, refused] = replies.toSorted((first, second) => first.status - second.status);

  expect(refused).toMatchObject({ status: 409, body: { code: 'report_changed' } });
  expect(await draftOf(id)).toMatchObject({ revision: 1, agentNote: kept.body.agentNote });
});

test('an agent cannot publish a revision that they have not seen', async () => {
  const { id, read } = await requested();
  await save(colleague, id, 0, 'half written');
  expect((await publish(agent, id, 0)).body.code).toBe('report_changed');
  expect((await read()).status).toBe('drafting');
});

test('a draft can be approved as it stands, and is then final', async () => {
  const { id, read } = await requested();
  const { factors, tips } = await draftOf(id);
  await publish(agent, id, 0);

  expect((await save(colleague, id, 0, 'late')).body.code).toBe('report_published');
  expect(await read()).toMatchObject({ factors, tips, agentNote: null });
});

test('a report with every part at its limit in Hangul is accepted', async () => {
  const { id } = await requested();
  const body = {
    factors: Array(10).fill({ name: '가'.repeat(60), effect: '+', text: '나'.repeat(500) }),
    tips: Array(10).fill('다'.repeat(500)),
    agentNote: '라'.repeat(2000),
  };
  const saved = await agent.call('PUT /agent/reports/:id', {
    params: { id },
    body: { ...body, revision: 0 },
  });
  expect(saved).toMatchObject(body);
});

test("another member's report is not found", async () => {
  const { id } = await requested();
  const other = await harness.newMember();
  expect((await other.send('GET /reports/:id', { params: { id } })).status).toBe(404);
  expect((await other.call('GET /reports')).items).toEqual([]);
});

test('a request checks the score first, so it speaks of today and not of an old check', async () => {
  const member = await harness.newMember({ choices: { life: { score: 760, frozen: true } } });
  const first = await member.call('POST /reports');
  expect(first.basis).toMatchObject({ score: 760 });
  await publish(agent, first.id, 0);

  await harness.control(`PUT /people/${member.person.phone}/score`, { score: 640 });
  expect((await member.call('POST /reports')).basis).toMatchObject({ score: 640 });
  expect((await member.call('GET /home')).credit.latest).toMatchObject({ score: 640 });
});

test('while the bureau is down, no request is made from what is old', async () => {
  const member = await harness.newMember();
  await member.call('POST /credit/refresh');
  await harness.control('PUT /faults/bureau', { mode: 'down' });
  const { status } = await member.send('POST /reports');
  await harness.control('PUT /faults/bureau', { mode: 'ok' });

  expect(status).toBeGreaterThanOrEqual(500);
  expect((await member.call('GET /reports')).items).toEqual([]);
});

test('the retry of a save that went through blames no colleague', async () => {
  const { id } = await requested();
  await save(agent, id, 0, 'mine');
  expect(await save(agent, id, 0, 'mine')).toMatchObject({ status: 200, body: { revision: 1 } });
});

async function reach(who, id) {
  const replies = [
    await who.send('GET /agent/reports/:id', { params: { id } }),
    await save(who, id, 0, null),
    await publish(who, id, 0),
  ];
  const { items } = await who.call('GET /agent/reports', { query: { limit: 100 } });
  const codes = [...new Set(replies.map((reply) => reply.body.code))];
  return { codes, isQueued: items.some((item) => item.id === id) };
}

test("an agent's own request is left to a colleague", async () => {
  const { id } = await agent.call('POST /reports');
  expect(await reach(agent, id)).toEqual({ codes: ['report_is_own'], isQueued: false });
  expect((await publish(colleague, id, 0)).status).toBe(200);
});

test('a draft is out of reach while its member has withdrawn the credit consent', async () => {
  const { member, id } = await requested();
  await member.call('PUT /consents', { body: { credit_query: false } });
  expect(await reach(agent, id)).toEqual({ codes: ['report_consent_withdrawn'], isQueued: false });

  await member.call('PUT /consents', { body: { credit_query: true } });
  expect((await draftOf(id)).status).toBe('requested');
});
