import { expect, test } from 'vitest';
import { splitBundle } from './split-entry';

test('a bundle is cut between modules, and nothing is lost', () => {
  const bundle = '__d(function(){`a\nlong\ntemplate`},0);\n__d(function(){},1);\n__r(0);';
  expect(splitBundle(bundle, 4)).toEqual([
    '__d(function(){`a\nlong\ntemplate`},0);',
    '\n__d(function(){},1);\n__r(0);',
  ]);
});
