import { expect, test } from 'vitest';
import { readDay } from './day';

test.each(['2027-01-06', '20270106', '270106', ' 2027. 1. 6. ', '27/1/6', '2027년 1월 6일'])(
  'reads %s',
  (text) => expect(readDay(text)).toEqual({ ok: true, value: '2027-01-06' }),
);

test.each(['', '어제', '2027-02-29', '2027-13-01', '0027-01-06', '1/6'])('refuses "%s"', (text) =>
  expect(readDay(text)).toEqual({ ok: false, problem: 'day_invalid' }),
);
