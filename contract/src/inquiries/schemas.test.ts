import { expect, test } from 'vitest';
import { replyInput } from './schemas';

function read(body) {
  const result = replyInput.safeParse({ body });
  return result.data?.body ?? result.error.issues.map((issue) => issue.message);
}

test.each([
  ['Hangul', '가'],
  ['decomposed Hangul', '각'.normalize('NFD')],
  ['emoji', '😀'],
])('a message holds 2,000 characters of %s and no more', (_, character) => {
  expect(read(character.repeat(2000))).toBe(character.normalize().repeat(2000));
  expect(read(character.repeat(2001))).toEqual(['message_too_long']);
});

test('a far longer message gets the same refusal', () => {
  expect(read('a'.repeat(50_000))).toEqual(['message_too_long']);
});

test.each(['', ' \n\t', '\u3000', '\u200B', '\u3164'])('%j is no message', (blank) => {
  expect(read(blank)).toEqual(['message_empty']);
});

test('lines, spacing, symbols and markup stay as written', () => {
  expect(read(' ① <b>점수</b>\r\n\r\n  ㅠㅠ  50㎡ \n')).toBe('① <b>점수</b>\n\n  ㅠㅠ  50㎡');
});
