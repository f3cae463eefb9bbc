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

const projects = ['ios', 'android'].map((platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${SHIPPED_AS_MODULES.join('|')}))`],
}));

module.exports = { projects, testTimeout: 60_000 };
