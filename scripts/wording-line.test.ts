import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

test.each([
  ['Card.tsx', "const title = '자산';", true],
  ['Card.tsx', 'const title = `${count}곳`;', true],
  ['Card.tsx', 'const text = defineText({ ko, en });', true],
  ['Card.tsx', 'const title = <Text>Assets</Text>;', true],
  ['Card.tsx', 'const button = <Button label="Save" />;', true],
  ['Card.tsx', 'const button = <Button icon="add" label={text.add} />;', false],
  ['words.ts', "const text = defineText({ ko: '자산' });", false],
  ['form-words.ts', "const text = defineText({ ko: '자산' });", false],
])('in %s, %s is refused: %s', async (file, code, isRefused) => {
  const filePath = `mobile/components/accounts/${file}`;
  const [{ messages }] = await eslint.lintText(code, { filePath });
  expect(messages.some(({ ruleId }) => ruleId === 'no-restricted-syntax')).toBe(isRefused);
});
