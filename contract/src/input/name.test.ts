import { expect, test } from 'vitest';
import { readName } from './name';

test.each([
  ['홍길동', '홍길동'],
  ['김구', '김구'],
  ['남궁민수', '남궁민수'],
  ['박하늘별님구름', '박하늘별님구름'],
  ['홍 길동', '홍길동'],
  ['홍길동'.normalize('NFD'), '홍길동'],
  [' 홍길동\u200b\n', '홍길동'],
  ['SMITH JOHN', 'SMITH JOHN'],
  ['nguyen van an', 'NGUYEN VAN AN'],
  ['ＳＭＩＴＨ　ＪＯＨＮ', 'SMITH JOHN'],
  ['O’Brien  Mary-Jane', "O'BRIEN MARY-JANE"],
])('%j is the name %j', (text, value) => {
  expect(readName(text)).toEqual({ ok: true, value });
});

test.each([
  ['', 'name_empty'],
  ['홍', 'name_short'],
  ['ㅎㄱㄷ', 'name_invalid'],
  ['홍길ㄷ', 'name_invalid'],
  ['홍기ㄹ', 'name_invalid'],
  ['홍길동1', 'name_invalid'],
  ['홍길동😀', 'name_invalid'],
  ['洪吉童', 'name_invalid'],
  ['1', 'name_invalid'],
])('%j is refused as %s', (text, problem) => {
  expect(readName(text)).toEqual({ ok: false, problem });
});
