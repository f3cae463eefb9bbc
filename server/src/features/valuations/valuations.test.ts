import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import type { TestMember } from '../../../testing/client';
import { type Harness, startHarness } from '../../../testing/harness';
import { withChanged } from '../../../testing/with-changed';

let harness: Harness;
let member: TestMember;
beforeAll(async () => {
  harness = await startHarness({ settings: { SAVED_VALUATIONS_LIMIT: '2' } });
});
beforeEach(async () => {
  member = await harness.newMember();
});
afterEach(() => harness.control('PUT /faults/valuation', { mode: 'ok' }));
afterAll(() => harness.close());

const saved = async () => (await member.call('GET /valuations')).items;
const search = (q: string) => member.call('GET /addresses', { query: { q } });
const firstId = async (q: string) => (await search(q)).items[0]?.id;

describe('a vehicle', () => {
  test('gets the same estimate however its plate is typed, dated the last Monday', async () => {
    const clean = await member.call('POST /valuations', { body: { plate: '123가4567' } });
    const typed = await member.call('POST /valuations', { body: { plate: ' １２３ 가-4567' } });
    expect(clean).toMatchObject({ kind: 'vehicle', query: '123가4567', asOf: '2027-03-08' });
    expect(clean.estimate).toBeGreaterThan(clean.low);
    expect(typed).toMatchObject({ query: '123가4567', estimate: clean.estimate });
    expect(await saved()).toEqual([typed, clean]);
  });

  test.each([
    ['down', {}, 502, 'provider_unavailable'],
    ['slow', { REQUEST_DEADLINE_MS: 100 }, 504, 'timeout'],
  ])(
    'with the source %s, the member is told and nothing is saved',
    async (mode, limits, status, code) => {
      await harness.control('PUT /faults/valuation', { mode });
      const reply = await withChanged(harness.context.settings, limits, () =>
        member.send('POST /valuations', { body: { plate: '12가3456' } }),
      );
      expect(reply).toMatchObject({ status, body: { code } });
      expect(await saved()).toEqual([]);
    },
  );
});

describe('a property', () => {
  test('is valued by an address from the search', async () => {
    const { items } = await search('서울 마포구 마포대로 137, 101동 1203호 (공덕동)');
    expect(items).toMatchObject([{ road: '서울특별시 마포구 마포대로 137', postcode: '04006' }]);
    expect(
      await member.call('POST /valuations', { body: { addressId: items[0]?.id } }),
    ).toMatchObject({
      kind: 'property',
      query: '서울특별시 마포구 마포대로 137',
      description: expect.stringMatching(/^공덕.+아파트 [\d.]+㎡$/),
    });
  });

  test.each(['마포대로137', '서울시 마포대로 137', '공덕동 635', 'select 마포대로 137'])(
    'is found by "%s"',
    async (q) => {
      expect((await search(q)).items.map((item) => item.road)).toEqual([
        '서울특별시 마포구 마포대로 137',
      ]);
    },
  );

  test('search results come in pages, and none is not an error', async () => {
    const query = { q: '테헤란로', limit: 2 };
    const { nextCursor } = await member.call('GET /addresses', { query });
    const next = await member.call('GET /addresses', {
      query: { ...query, cursor: nextCursor ?? '' },
    });
    expect(next.items.map((item) => item.road.split(' ').at(-1))).toEqual(['3', '4']);
    expect(await search('없는길 1')).toEqual({ items: [], nextCursor: null });
    expect((await member.send('GET /addresses', { query: { q: '서울' } })).body).toMatchObject({
      code: 'address_query_broad',
      field: 'q',
    });
  });

  test('an office building has no price', async () => {
    const body = { addressId: await firstId('테헤란로 50') };
    expect((await member.send('POST /valuations', { body })).body.code).toBe('property_unpriced');
  });
});

test.each([
  [{ plate: '12카3456' }, 'plate_letter', 'plate'],
  [{ plate: '12가9999' }, 'plate_unregistered', 'plate'],
  [{ addressId: '서울 마포구 마포대로 137' }, 'address_unknown', 'addressId'],
  [{ addressId: '1'.repeat(25) }, 'address_unknown', 'addressId'],
  [{ address: '서울 마포구 마포대로 137' }, 'valuation_subject', undefined],
  [{ plate: '12가3456', addressId: '1'.repeat(25) }, 'valuation_subject', undefined],
])('%j is refused as %s, and nothing is saved', async (body, code, field) => {
  const reply = await member.send('POST /valuations', { body });
  expect([reply.status, reply.body.code, reply.body.field]).toEqual([400, code, field]);
  expect(await saved()).toEqual([]);
});

test('only its owner can delete a valuation, which goes at once and frees room', async () => {
  const body = { plate: '12가3456' };
  const params = { id: (await member.call('POST /valuations', { body })).id };
  await member.call('POST /valuations', { body });
  expect((await member.send('POST /valuations', { body })).body.code).toBe('valuation_limit');

  const other = await harness.newMember();
  expect((await other.send('DELETE /valuations/:id', { params })).status).toBe(404);
  await member.call('DELETE /valuations/:id', { params });
  expect(await saved()).toHaveLength(1);
  expect((await member.send('POST /valuations', { body })).status).toBe(200);
});

test('the log holds no plate and no address', async () => {
  await member.call('POST /valuations', { body: { plate: '77버7777' } });
  await search('판교역로 235');
  expect(decodeURI(harness.logs.join(''))).not.toMatch(/77버7777|판교역로/);
});
