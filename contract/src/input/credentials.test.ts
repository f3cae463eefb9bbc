import { expect, test } from 'vitest';
import { readCode, readEmail, readNewPassword } from './credentials';

test.each([
  'kim@example.com',
  ' Kim@Example.COM ',
  'ｋｉｍ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  'kim@example.com\u200b',
])('%j is kim@example.com', (text) => {
  expect(readEmail(text)).toEqual({ ok: true, value: 'kim@example.com' });
});

test.each(['', 'kim', 'kim@example', 'kim @example.com', `${'k'.repeat(250)}@example.com`])(
  '%j is no email address',
  (text) => {
    expect(readEmail(text)).toEqual({ ok: false, problem: 'email_invalid' });
  },
);

test.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])('a password of %d characters is accepted: %s', (length, ok) => {
  expect(readNewPassword('a'.repeat(length)).ok).toBe(ok);
  expect(readNewPassword('😀'.repeat(length)).ok).toBe(ok);
});

test('a password keeps its spaces and case, and decomposed Hangul is composed', () => {
  expect(readNewPassword(' 바람 부는 Hill '.normalize('NFD'))).toEqual({
    ok: true,
    value: ' 바람 부는 Hill ',
  });
});

test.each(['012345', '012 345', '012-345', '０１２３４５', '[012345]'])(
  '%j is code 012345',
  (text) => {
    expect(readCode(text)).toEqual({ ok: true, value: '012345' });
  },
);

test.each(['', '12345', '1234567', '12345a'])('%j is no code', (text) => {
  expect(readCode(text)).toEqual({ ok: false, problem: 'code_invalid' });
});
