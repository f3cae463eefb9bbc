import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readPlate, suggestPlate } from './plate';

it.each([
  ['12가3456', '12가3456'],
  ['123가4567', '123가4567'],
  ['01가1234', '01가1234'],
  ['123하4567', '123하4567'],
  ['12가0123', '12가0123'],
  ['123 가 4567', '123가4567'],
  ['12가-3456', '12가3456'],
  ['１２가３４５６', '12가3456'],
  [' 12\u200b가\u00a03456\n', '12가3456'],
  ['12가3456'.normalize('NFD'), '12가3456'],
  ['서울30가1234', '서울30가1234'],
  ['서울 1 가 1234', '서울1가1234'],
  ['서울1크1234', '서울1크1234'],
  ['경기80배1234', '경기80배1234'],
])('reads %j as %s', (typed, plate) => {
  expect(readPlate(typed)).toEqual({ ok: true, value: plate });
});

it.each([
  [' ', 'plate_empty'],
  ['123456', 'plate_invalid'],
  ['소나타', 'plate_invalid'],
  ['12카3456', 'plate_letter'],
  ['12각3456', 'plate_letter'],
  ['12ㄱ3456', 'plate_letter'],
  ['12A3456', 'plate_letter'],
  ['12가나3456', 'plate_letter'],
  ['12rk3456', 'plate_keyboard'],
  ['1가2345', 'plate_class'],
  ['1234가5678', 'plate_class'],
  ['00가1234', 'plate_class'],
  ['012가3456', 'plate_class'],
  ['12가345', 'plate_serial'],
  ['12가34567', 'plate_serial'],
  ['12가0000', 'plate_serial'],
  ['12가', 'plate_serial'],
  ['서울123가4567', 'plate_region'],
  ['수원12가3456', 'plate_region'],
  ['외교123456', 'plate_unsupported'],
  ['12육3456', 'plate_unsupported'],
])('refuses %j as %s', (typed, problem) => {
  expect(readPlate(typed)).toEqual({ ok: false, problem });
});

it.each([
  ['12rk3456', '12가3456'],
  ['12 RK 3456', '12가3456'],
  ['tjdnf30rk1234', '서울30가1234'],
  ['12A3456', null],
  ['12가3456', null],
])('suggests for %s: %s', (typed, suggestion) => {
  expect(suggestPlate(typed)).toBe(suggestion);
});

it('answers any text without throwing', () => {
  const unit = fc.constantFrom(...'0129 -가서울ㄱㅏrkhlmnQ😀');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(readPlate(text)).toHaveProperty('ok');
    }),
    { seed: 1, numRuns: 1000 },
  );
});
