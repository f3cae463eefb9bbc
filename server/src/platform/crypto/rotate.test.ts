import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { startHarness } from '../../../testing/harness';
import { explainFailure } from '../../cli/failure';
import { members } from '../tables';
import { masterKeyId, wrapperOf } from './master-keys';
import { rotateKeys } from './rotate';

const NEXT = Buffer.alloc(32, 'next key');

test('a damaged key is named, the rest move, and it follows once restored', async () => {
  const harness = await startHarness({ settings: { NEXT_MASTER_KEY: NEXT.toString('base64') } });
  onTestFinished(() => harness.close());
  const { context } = harness;
  const [{ id }, other] = [await harness.newMember(), await harness.newMember()];
  const moved = async () =>
    (await context.db.select().from(members))
      .filter(({ wrappedKey }) => wrapperOf(wrappedKey) === masterKeyId(NEXT))
      .map((row) => row.id);
  const store = (wrappedKey) =>
    context.db.update(members).set({ wrappedKey }).where(eq(members.id, id));
  const [{ wrappedKey }] = await context.db.select().from(members).where(eq(members.id, id));
  await store(wrappedKey.map((byte, index) => (index === 20 ? byte ^ 1 : byte)));

  // The second run has only the damaged key left to try.
  for (let run = 0; run < 2; run += 1) {
    expect(await rotateKeys(context).catch(explainFailure)).toContain(`damaged:\n  ${id}\nEvery`);
    expect(await moved()).toEqual([other.id]);
  }
  await store(wrappedKey);
  await rotateKeys(context);
  expect(await moved()).toHaveLength(2);
});
