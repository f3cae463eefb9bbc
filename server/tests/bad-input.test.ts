import { expect, onTestFinished, test } from 'vitest';
import { startHarness } from '../testing/harness';
import { sendBadInput } from '../testing/whole/bad-input';

test('spoiled requests to every route get a plain answer, never a 500', async () => {
  const harness = await startHarness({
    worker: true,
    settings: { MEMBER_REQUESTS_PER_MINUTE: '100000' },
  });
  onTestFinished(() => harness.close());
  const { sent, problems } = await sendBadInput(harness, await harness.newAgent(), 1, 25);
  expect(problems).toEqual([]);
  expect(sent).toBeGreaterThan(1000);
}, 300_000);
