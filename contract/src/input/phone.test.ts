import { expect, test } from 'vitest';
import { formatPhone, readPhone } from './phone';

test.each([
  '010-2345-6789',
  '01023456789',
  '010 2345 6789',
  '010.2345.6789',
  '+82 10-2345-6789',
  '+82 010 2345 6789',
  '821023456789',
  '+82 (0)10 2345 6789',
  '0082 10 2345 6789',
  '０１０－２３４５－６７８９',
  '\u202d010‑2345‑6789\u202c',
])('%j is 01023456789', (text) => {
  expect(readPhone(text)).toEqual({ ok: true, value: '01023456789' });
});

test.each([
  ['', 'phone_empty'],
  ['011-234-5678', 'phone_retired'],
  ['016-2345-6789', 'phone_retired'],
  ['010-234-5678', 'phone_length'],
  ['010-2345-67890', 'phone_length'],
  ['02-234-5678', 'phone_not_mobile'],
  ['070-2345-6789', 'phone_not_mobile'],
  ['0502-345-6789', 'phone_not_mobile'],
  ['012-2345-6789', 'phone_not_mobile'],
  ['+1 202 555 0100', 'phone_not_mobile'],
])('%j is refused as %s', (text, problem) => {
  expect(readPhone(text)).toEqual({ ok: false, problem });
});

test('a number is shown with its hyphens', () => {
  expect(formatPhone('01023456789')).toBe('010-2345-6789');
});
