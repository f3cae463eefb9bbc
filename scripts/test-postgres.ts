// npm run test:postgres [-- FILTER]: the tests that open a database, on a throw-away PostgreSQL.
import { migrateTemplate } from '@csf/server/testing/database';
import { startPostgres } from './postgres';
import { run, runScript } from './run';

await runScript(async (filters) => {
  const postgres = await startPostgres({ fsync: 'off', full_page_writes: 'off' });
  // Ctrl-C ends the tests; this process stays to remove the database.
  process.on('SIGINT', () => {});
  try {
    await migrateTemplate(postgres.url);
    await run('vitest', ['run', ...filters], {
      env: { TEST_DATABASE_URL: postgres.url },
    });
  } finally {
    await postgres.stop();
  }
});
