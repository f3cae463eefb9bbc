import { and, eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startHarness } from '../../testing/harness';
import { addNotice } from '../features/notices/service';
import { newId } from './db/ids';
import { withMember } from './members/member';
import { summaries } from './tables';

let harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

async function memberWithNotices(count) {
  const member = await harness.newMember();
  const targets = Array.from({ length: count }, newId);
  await withMember(harness.context, member.id, async (tx, account) => {
    for (const targetId of targets)
      await addNotice(harness.context, tx, account, { kind: 'inquiry_answered', targetId });
  });
  return { member, newestFirst: targets.reverse() };
}

test.each([
  ['of another version', { version: 99 }],
  ['unreadable', { sealed: Buffer.alloc(40) }],
])('a summary that is %s is rebuilt once, and the log names its row', async (_case, damage) => {
  const { member } = await memberWithNotices(1);
  const home = await member.call('GET /home');
  const { db } = harness.context;
  await db
    .update(summaries)
    .set(damage)
    .where(and(eq(summaries.memberId, member.id), eq(summaries.part, 'notices')));

  expect(await member.call('GET /home')).toEqual(home);
  const transaction = vi.spyOn(db, 'transaction');
  expect(await member.call('GET /home')).toEqual(home);
  expect(transaction).not.toHaveBeenCalled();
  transaction.mockRestore();
  const logged = harness.logs.map((line) => JSON.parse(line)).filter(({ part }) => part);
  expect(logged.filter(({ memberId }) => memberId === member.id)).toMatchObject([
    { part: 'notices' },
  ]);
});

test("no notice is lost beyond those that Home's summary holds", async () => {
  const { member, newestFirst } = await memberWithNotices(25);
  const targetsOf = (notices) => notices.map(({ targetId }) => targetId);
  const first = await member.call('GET /notices', { query: { limit: 15 } });
  const rest = await member.call('GET /notices', { query: { cursor: first.nextCursor } });
  expect(targetsOf([...first.items, ...rest.items])).toEqual(newestFirst);

  await member.call('DELETE /notices/:id', { params: { id: first.items[0].id } });
  const { notices, noticeCount } = await member.call('GET /home');
  expect([targetsOf(notices), noticeCount]).toEqual([newestFirst.slice(1, 21), 24]);
});
