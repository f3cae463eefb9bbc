import { expect, test } from 'vitest';
import { asText } from './csv';

test.each(['=1+1', '+82 10', '-5', '@SUM(A1)', ' =HYPERLINK("x")', '\t=1', '＝1+1'])(
  '%j cannot run as a formula',
  (text) => expect(asText(text)).toBe(`'${text}`),
);

test.each([
  '0123',
  '1234567890123456',
  '1,000',
  '3-4',
  '1/2',
  '1E5',
  '(100)',
  '12:30',
  '3월 4일',
  'MAR1',
  '50%',
  'true',
])('%j cannot become a number, a date or a truth value', (text) =>
  expect(asText(text)).toBe(`\t${text}`),
);

test.each(['스타벅스 강남R점', 'GS25', '11번가', '3월 급여', '3333*****5678', '월', 'a=b', ''])(
  '%j is left as it is',
  (text) => expect(asText(text)).toBe(text),
);
