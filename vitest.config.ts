import { readdirSync, readFileSync } from 'node:fs';
import { defineConfig } from 'vitest/config';
import { SHORT_LIVED } from './scripts/short-lived';
import { SIDE_BY_SIDE } from './scripts/side-by-side';

const FOLDERS = ['contract/src', 'sandbox/src', 'server/src', 'server/tests', 'scripts', 'bench'];

const files = FOLDERS.flatMap((folder) =>
  readdirSync(new URL(folder, import.meta.url), { recursive: true, encoding: 'utf8' }).map(
    (file) => `${folder}/${file.replaceAll('\\', '/')}`,
  ),
)
  .filter((file) => file.endsWith('.test.ts'))
  // These need PostgreSQL itself, so they belong to `npm run test:postgres`.
  .filter((file) => process.env.TEST_DATABASE_URL || !file.endsWith('.postgres.test.ts'));

// Loading the server and compiling PGlite cost more than most files' tests do. So files share a
// process, except those that replace a module or a global.
const mocking = files.filter((file) =>
  /\bvi\.(?!fn|setConfig|waitFor)\w/.test(readFileSync(new URL(file, import.meta.url), 'utf8')),
);
const sharing = files.filter((file) => !mocking.includes(file));

const common = {
  execArgv: SHORT_LIVED,
  testTimeout: 120_000,
  hookTimeout: 180_000,
  expect: { poll: { timeout: 60_000 } },
};

export default defineConfig({
  test: {
    projects: [
      { test: { ...common, name: 'shared', include: sharing, isolate: false } },
      { test: { ...common, name: 'isolated', include: mocking } },
    ],
    maxWorkers: SIDE_BY_SIDE,
  },
});
