import { expect, it } from 'vitest';
import { readAddressQuery } from './address-query';

it.each([
  ['  마포대로   １３７ ', '마포대로 137'],
  ['서울특별시 마포구 마포대로 137, 101동 1203호 (공덕동)', '서울특별시 마포구 마포대로 137'],
  ['마포대로 137 101동1203호', '마포대로 137'],
  ['04143 서울 마포구 마포대로 137, 101-1203', '서울 마포구 마포대로 137'],
  ['[04143] 마포대로 137-1, 한빛빌라 나동 201', '마포대로 137-1'],
  ['마포대로 137 101-1203호', '마포대로 137'],
  ['마포대로 137 B동 제302호', '마포대로 137'],
  ['을지로3가 295-4', '을지로3가 295-4'],
  ['역삼1동 473-2', '역삼1동 473-2'],
  ['[마포대로] = 137%', '마포대로 137'],
])('reads %j as %j', (typed, query) => {
  expect(readAddressQuery(typed)).toEqual({ ok: true, value: query });
});

it.each([
  ['', 'address_query_short'],
  ['마', 'address_query_short'],
  ['137-2', 'address_query_short'],
  ['%%%', 'address_query_short'],
  ['가'.repeat(41), 'address_query_long'],
  ['마포대로 12345678901', 'address_query_long'],
])('refuses %j as %s', (typed, problem) => {
  expect(readAddressQuery(typed)).toEqual({ ok: false, problem });
});
