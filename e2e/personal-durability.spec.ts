import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from './support/personal';

const loanOwing = (outstanding) => ({
  name: '전세자금대출',
  kind: 'other',
  principal: 100_000_000,
  outstanding,
  startDate: '2024-02-29',
});
const owed = async (owner, id) =>
  (await owner.call('GET /loans')).items.find((loan) => loan.id === id).outstanding;

test.use({
  personalSettings: {
    NODE_OPTIONS: `--import ${new URL('personal/filling-disk.js', import.meta.url)}`,
    MEMBER_REQUESTS_PER_MINUTE: '1000000',
  },
});

test('every acknowledged write survives kill -9', async ({ personal, owner }) => {
  const writers = [];
  for (const step of [1, 100, 10_000]) {
    const body = { ...loanOwing(step), name: `loan ${step}` };
    writers.push({ id: (await owner.call('POST /loans', { body })).id, body, step });
  }
  for (const writesBeforeKill of [7, 23, 41]) {
    let count = 0;
    const writing = writers.map(async ({ id, body, step }) => {
      for (;;) {
        const next = { ...body, outstanding: body.outstanding + step };
        await owner.call('PUT /loans/:id', { params: { id }, body: next });
        body.outstanding = next.outstanding;
        count += 1;
      }
    });
    const ended = Promise.allSettled(writing);
    await expect.poll(() => count, { intervals: [5] }).toBeGreaterThan(writesBeforeKill);
    await personal.restart('SIGKILL', () => ended);
    for (const { id, body, step } of writers)
      expect([body.outstanding, body.outstanding + step]).toContain(await owed(owner, id));
  }
});

test('a full disk stops it with a reason, and nothing saved is lost', async ({
  personal,
  owner,
}) => {
  const { id } = await owner.call('POST /loans', { body: loanOwing(5_000_000) });
  const flag = join(personal.dataFolder, 'disk-is-full');
  writeFileSync(flag, '');
  const unsaved = owner.call('PUT /loans/:id', { params: { id }, body: loanOwing(4_000_000) });
  await expect(unsaved).rejects.toThrow();
  await expect.poll(() => personal.output()).toContain('The disk is full');
  expect(await personal.run('reset-password')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('The disk is full'),
  });

  rmSync(flag);
  await personal.restart();
  expect(await owed(owner, id)).toBe(5_000_000);
});
