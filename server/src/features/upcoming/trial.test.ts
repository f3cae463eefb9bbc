import { afterAll, beforeAll, expect, test } from 'vitest';
import { type Harness, startHarness } from '../../../testing/harness';
import { runTrial } from '../../../testing/upcoming/trial';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

test('over 35 days, every bill and instalment leaves as shown', async () => {
  const { shown, wrong, shortfalls, unwarned, falseWarnings } = await runTrial(harness, [0, 1]);
  expect({ wrong, unwarned, falseWarnings }).toEqual({
    wrong: [],
    unwarned: [],
    falseWarnings: [],
  });
  expect(shown).toBeGreaterThan(5);
  expect(shortfalls).toBeGreaterThan(0);
});
