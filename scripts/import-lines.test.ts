import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();
const RULES = ['no-restricted-imports', 'features/no-cycles'];

async function isRefused(filePath, module) {
  const [{ messages }] = await eslint.lintText(`export * from '${module}';\n`, { filePath });
  return messages.some((message) => RULES.includes(message.ruleId ?? ''));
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
  ['server/src/features/reports/a.ts', '../agent/service'],
  ['server/src/features/notices/deep/a.ts', '../../agent/service'],
  ['mobile/components/accounts/a.ts', '@/components/links/LinkHeading'],
  ['mobile/hooks/credit/a.ts', '@/components/home/words'],
  ['mobile/components/base/a.ts', '@/components/more/words'],
  ['mobile/hooks/a.ts', '@/hooks/home/useHome'],
  ['mobile/services/api/a.ts', '@/components/more/words'],
  ['mobile/app/home/a.ts', '@/app/credit/CreditScreen'],
  ['mobile/app/home/a.ts', '../credit/CreditScreen'],
])('%s may not import %s', async (file, module) => {
  expect(await isRefused(file, module)).toBe(true);
});

test.each([
  ['sandbox/src/a.ts', '@csf/contract/time/seoul'],
  ['server/src/cli/demo/a.ts', '@csf/sandbox/start'],
  ['server/src/features/agent/a.ts', '../reports/service'],
  ['server/src/features/agent/tables.ts', '../reports/tables'],
  ['server/src/features/agent/a.test.ts', '../reports/repository'],
  ['mobile/components/links/a.ts', '@/components/accounts/words'],
  ['mobile/app/accounts/a.ts', '@/components/links/LinkHeading'],
  ['mobile/hooks/a.ts', '@/components/base/Toast'],
])('%s may import %s', async (file, module) => {
  expect(await isRefused(file, module)).toBe(false);
});
