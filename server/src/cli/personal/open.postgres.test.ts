import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createScratchDatabase, TEST_DATABASE_URL } from '../../../testing/database';
import { createOwner } from '../../features/members/service';
import { Shutdown } from '../shutdown';
import { storeIn } from './folder';
import { openPersonal } from './open';
import { runTask } from './tasks';

test('with DATABASE_URL the folder keeps only the key, and says so', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'csf-personal-'));
  const database = await createScratchDatabase(TEST_DATABASE_URL);
  onTestFinished(() => database.drop().then(() => rmSync(folder, { recursive: true })));
  vi.stubEnv('DATABASE_URL', database.url);

  const shutdown = new Shutdown();
  const { context } = await openPersonal(storeIn(folder), shutdown);
  const tries = await Promise.allSettled(
    ['a@example.com', 'b@example.com', 'c@example.com'].map((email) =>
      context.db.transaction((tx) => createOwner(context, tx, email, 'a hash')),
    ),
  );
  await shutdown.run();
  const owners = tries.flatMap((each) => (each.status === 'fulfilled' ? each.value.email : []));
  expect(owners).toHaveLength(1);

  expect(await runTask(folder, { name: 'reset-password' })).toContain(owners[0]);
  const backup = { name: 'backup', file: join(folder, 'backup.zip') } as const;
  await expect(runTask(folder, backup)).rejects.toThrow('pg_dump');
  vi.stubEnv('DATABASE_URL', '');
  await expect(runTask(folder, backup)).rejects.toThrow('Set DATABASE_URL');
});
