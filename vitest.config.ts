import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

/** Each worker may hold an embedded database of about 400 MB. */
const MAX_WORKERS = 4;

export default defineConfig({
  test: {
    include: ['{contract,server,sandbox,scripts,bench}/**/*.test.ts'],
    // These need PostgreSQL itself, so they belong to `npm run test:postgres`.
    exclude: [
      ...defaultExclude,
      ...(process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts']),
    ],
    maxWorkers: Math.min(MAX_WORKERS, availableParallelism()),
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
