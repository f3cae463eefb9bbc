import { readdirSync, readFileSync } from 'node:fs';
import { defineConfig } from 'vitest/config';
import { SHORT_LIVED } from './scripts/short-lived.ts';
import { SIDE_BY_SIDE } from './scripts/side-by-side.ts';

const FOLDERS = ['contract/src', 'sandbox/src', 'server/src', 'server/tests', 'scripts', 'bench'];
const OPENS_DATABASE =
  /testing\/(harness|killable|database|whole\/cluster|raise\/fault-run|released\/restore)'/;
const REPLACES_GLOBALS = /\bvi\.(?!fn|setConfig|waitFor)\w/;

/**
 * Long files that send no SQL statement that the others do not send. Where PostgreSQL runs them,
 * `--mode beside-postgres` spares PGlite the repeat.
 */
const SAME_STATEMENTS = [
  'accounts/typed',
  'cards/cards',
  'debts/debts',
  'imports/order.property',
  'imports/samples',
  'links/tests/ledger.property',
  'links/tests/stored-rows',
  'plan/accuracy',
  'raise/tests/both-bureaus',
  'raise/tests/outages',
  'raise/tests/upkeep',
  'transactions/transactions',
  'upcoming/trial',
  'upcoming/upcoming',
]
  .map((name) => `server/src/features/${name}.test.ts`)
  .concat('server/tests/access.test.ts', 'server/tests/privacy.test.ts');

const allFiles = FOLDERS.flatMap((folder) =>
  readdirSync(new URL(folder, import.meta.url), { recursive: true, encoding: 'utf8' }).map(
    (file) => `${folder}/${file.replaceAll('\\', '/')}`,
  ),
).filter((file) => file.endsWith('.test.ts'));

function holds(file: string, pattern: RegExp): boolean {
  return pattern.test(readFileSync(new URL(file, import.meta.url), 'utf8'));
}

function isRun(file: string, mode: string): boolean {
  const needsPostgres = file.endsWith('.postgres.test.ts');
  const canUsePostgres = needsPostgres || holds(file, OPENS_DATABASE);
  if (process.env.TEST_DATABASE_URL) return canUsePostgres;
  const isRepeat = mode === 'beside-postgres' && canUsePostgres && SAME_STATEMENTS.includes(file);
  return !needsPostgres && !isRepeat;
}

const common = {
  execArgv: SHORT_LIVED,
  testTimeout: 120_000,
  hookTimeout: 180_000,
  expect: { poll: { timeout: 60_000 } },
};

export default defineConfig(({ mode }) => {
  const files = allFiles.filter((file) => isRun(file, mode));
  // Loading the server and compiling PGlite cost more than most files' tests do. So files share a
  // process, except those that replace a module or a global.
  const isolated = files.filter((file) => holds(file, REPLACES_GLOBALS));
  const shared = files.filter((file) => !isolated.includes(file));
  return {
    test: {
      projects: [
        { test: { ...common, name: 'shared', include: shared, isolate: false } },
        { test: { ...common, name: 'isolated', include: isolated } },
      ],
      maxWorkers: SIDE_BY_SIDE,
    },
  };
});
