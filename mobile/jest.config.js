const SHIPPED_AS_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
];

/** Android runs the tests that reach what differs there: permissions, pickers, sheets and charts. */
const TESTS = {
  ios: ['**/*'],
  android: [
    'services/{device,links,storage}/*',
    'components/approvals/*',
    'navigation/*',
    'app/{auth,settings}/*',
    'app/*/{Compare,Credit}Screen',
  ],
};

const projects = Object.entries(TESTS).map(([platform, files]) => ({
  preset: `jest-expo/${platform}`,
  testMatch: files.map((file) => `<rootDir>/${file}.test.ts?(x)`),
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${SHIPPED_AS_MODULES.join('|')}))`],
}));

// Each worker warms Babel and React Native up for itself, so more of them save little.
module.exports = { projects, testTimeout: 180_000, maxWorkers: 2 };
