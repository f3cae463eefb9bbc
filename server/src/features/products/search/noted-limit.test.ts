import { expect, test } from 'vitest';
import { notedLimit } from './noted-limit';

test.each([
  ['savings', '1. 가입기간 : 1년\n2. 가입금액 : 월 50만원 이내', 500_000],
  ['savings', '월 적립한도 : 1천원 이상 월 300만원 이하 원단위', 3_000_000],
  ['savings', '매월 1만원 이상 1백만원 이하', 1_000_000],
  ['savings', '납입금액 : 1회 100원 이상 3만원 이하', null],
  ['savings', '3개월 300만원 이내', null],
  ['savings', '매월 1만원이상, 최고금액은 제한없음', null],
  ['deposit', '가입금액 : 1백만원 이상 5천만원 이하', 50_000_000],
  ['deposit', '가입금액 : 1백만원 이상', null],
] as const)('the %s note %j limits it to %s', (kind, notes, limit) => {
  expect(notedLimit({ kind, notes })).toBe(limit);
});
