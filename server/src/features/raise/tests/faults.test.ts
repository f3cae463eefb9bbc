import { expect, it } from 'vitest';
import { runWithFaults } from '../../../../testing/raise/fault-run';

it('ends every request, counted once, with providers failing, replies lost and the server killed', async () => {
  const result = await runWithFaults({ requests: 16, kills: 2, seed: 3 });

  expect(result).toMatchObject({ finished: 16, kills: 2, problems: [] });
  expect(result.submissions).toBeGreaterThanOrEqual(32);
}, 400_000);
