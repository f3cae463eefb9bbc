import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

async function isRefused(filePath, module) {
  const [{ messages }] = await eslint.lintText(`export * from '${module}';\n`, { filePath });
  return messages.some((message) => message.ruleId === 'no-restricted-imports');
}

test.each([
  ['contract/src/a.ts', '@csf/server/platform/log'],
  ['mobile/hooks/a.ts', '@csf/server/platform/log'],
  ['mobile/hooks/a.ts', '../../server/src/platform/log'],
  ['sandbox/src/a.ts', '@csf/contract/credit/schemas'],
  ['server/src/platform/a.ts', '@csf/sandbox/start'],
  ['server/src/features/agent/a.ts', '@csf/sandbox/start'],
  ['server/src/features/agent/a.ts', '../reports/repository'],
  ['server/src/features/agent/a.ts', '../reports/tables'],
  ['server/src/providers/bureau/a.ts', '../../features/credit/service'],
])('%s may not import %s', async (file, module) => {
  expect(await isRefused(file, module)).toBe(true);
});

test.each([
  ['sandbox/src/a.ts', '@csf/contract/time/seoul'],
  ['server/src/cli/demo/a.ts', '@csf/sandbox/start'],
  ['server/src/features/agent/a.ts', '../reports/service'],
  ['server/src/features/agent/tables.ts', '../reports/tables'],
  ['server/src/features/agent/a.test.ts', '../reports/repository'],
])('%s may import %s', async (file, module) => {
  expect(await isRefused(file, module)).toBe(false);
});
