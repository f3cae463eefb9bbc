import { afterAll, beforeAll, expect, test } from 'vitest';
import { type Harness, startHarness } from '../../../testing/harness';
import { runTrial } from '../../../testing/upcoming/trial';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

test('over 35 days, every bill and instalment leaves as shown', async () => {
  const { shown, wrong, falseWarnings } = await runTrial(harness, [0, 1, 2]);
  expect({ wrong, falseWarnings }).toEqual({ wrong: [], falseWarnings: [] });
  expect(shown).toBeGreaterThan(10);
});
