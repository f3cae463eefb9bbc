// The lines between workspaces and features, as ESLint configuration.
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { noFeatureCycles } from './feature-cycles.js';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];
const ROOT = fileURLToPath(new URL('..', import.meta.url));
const FEATURES = new URL('../server/src/features', import.meta.url);

function workspace(name, message) {
  return { regex: `^@csf/${name}(/|$)`, message };
}

const everywhere = {
  regex: '^(\\.\\./)+(contract|server|sandbox|mobile)/(src|testing)/',
  message: 'Import another workspace by its package name.',
};
const noMobile = workspace('mobile', 'Nothing imports the app.');
const noServer = workspace('server', 'Share code through contract, not through the server.');
const noSandbox = workspace('sandbox', 'Only `demo` and tests know the sandbox.');
const noWireCode = {
  regex: '^@csf/contract/(?!institutions/|time/|sums$)',
  message: 'The sandbox shares no wire code with the server, so that each checks the other.',
};
const noFeature = { regex: '(^|/)features(/|$)', message: 'A provider knows no feature.' };
const noScreen = { regex: '^@/app/', message: 'Only the navigator imports a screen.' };
const noAppFeature = {
  regex: '^@/(components|hooks)/(?!base/|form/)[^/]+/',
  message: 'What all features share knows none of them.',
};
const noParent = { regex: '^\\.\\./', message: 'Import from another folder by `@/`.' };

/** For one file, a later entry replaces an earlier one, so each lists all that it forbids. */
function forbid(files, patterns, ignores = []) {
  return {
    files: [files],
    ignores,
    rules: { 'no-restricted-imports': ['error', { patterns: [everywhere, ...patterns] }] },
  };
}

function otherFeatures(names, doors, levelsUp = 1) {
  return {
    regex: `^(\\.\\./){${levelsUp},}(features/)?(${names.join('|')})($|/(?!(${doors})$))`,
    message: 'Reach another feature through its service.ts.',
  };
}

function featureLines() {
  const names = readdirSync(FEATURES);
  return names.flatMap((name) => {
    const others = names.filter((other) => other !== name);
    const folder = `server/src/features/${name}`;
    return [
      forbid(`${folder}/**/*.ts`, [noMobile, noSandbox, otherFeatures(others, 'service')], TESTS),
      // From a subfolder, one level up is the same feature, whose folders may have any name.
      forbid(
        `${folder}/*/**/*.ts`,
        [noMobile, noSandbox, otherFeatures(others, 'service', 2)],
        TESTS,
      ),
      forbid(`${folder}/**/*tables.ts`, [noMobile, noSandbox, otherFeatures(others, 'tables')]),
    ];
  });
}

const noCycles = {
  files: ['server/src/features/**/*.ts', 'mobile/{components,hooks}/**/*.{ts,tsx}'],
  ignores: TESTS,
  plugins: { features: { rules: { 'no-cycles': noFeatureCycles(ROOT) } } },
  rules: { 'features/no-cycles': 'error' },
};

const sqlInRepositories = {
  files: ['server/src/features/**/*.ts'],
  ignores: [...TESTS, '**/{,*-}{repository,tables}.ts'],
  rules: {
    'no-restricted-syntax': [
      'error',
      ...[
        "ImportDeclaration[source.value=/^drizzle-orm/] > [imported.name!='TransactionRollbackError'][imported]",
        'CallExpression > [object.name=/^(db|tx)$/][property.name=/^(select|insert|update|delete|execute)$/]',
      ].map((selector) => ({ selector, message: 'Put SQL in a repository.ts.' })),
    ],
  },
};

export const importLines = [
  forbid('contract/**/*.ts', [noMobile, noServer, noSandbox]),
  forbid('mobile/**/*.{ts,tsx}', [noServer, noSandbox]),
  forbid('mobile/{app,components,hooks}/**/*.{ts,tsx}', [noServer, noSandbox, noScreen, noParent]),
  forbid(
    'mobile/{hooks,components/base,components/form,{services,store,theme,utils}/**}/*.{ts,tsx}',
    [noServer, noSandbox, noScreen, noAppFeature],
    TESTS,
  ),
  forbid('sandbox/**/*.ts', [noMobile, noServer, noWireCode]),
  forbid('server/**/*.ts', [noMobile]),
  forbid(
    'server/src/**/*.ts',
    [noMobile, noSandbox],
    [...TESTS, 'server/src/cli/demo*', 'server/src/cli/demo*/**'],
  ),
  forbid('server/src/providers/**/*.ts', [noMobile, noSandbox, noFeature], TESTS),
  ...featureLines(),
  noCycles,
  sqlInRepositories,
];
