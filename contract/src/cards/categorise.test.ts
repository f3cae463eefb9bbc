import { expect, test } from 'vitest';
import { categoryOf } from './categorise';
import { BRANDS, GATEWAYS, PREMISES, TRADES } from './merchant-table';

test.each([
  ['스타벅스 강남R점', 'cafe'],
  ['스타벅스 서울대병원점', 'cafe'],
  ['Starbucks Coffee #1024', 'cafe'],
  ['메가 MGC 커피', 'cafe'],
  ['쿠팡(주)', 'shopping'],
  ['쿠팡 이츠', 'delivery'],
  ['(주)우아한형제들', 'delivery'],
  ['㈜이마트 성수점', 'groceries'],
  ['이마트24 역삼점', 'convenience'],
  ['ＧＳ２５ 신촌점', 'convenience'],
  ['씨유(CU) 마포점'.normalize('NFD'), 'convenience'],
  ['GS칼텍스 셀프주유소', 'fuel'],
  ['KT 통신요금', 'bills'],
  ['KTX 승차권', 'transport'],
  ['온누리약국', 'health'],
  ['할매순대국밥', 'dining'],
  ['집중 스터디카페', 'education'],
  ['네이버페이_배달의민족', 'delivery'],
  ['네이버페이', 'shopping'],
  ['온누리약국 이마트점', 'health'],
  ['할매순대국밥 스타필드점', 'dining'],
  ['신세계약국', 'health'],
  ['배민수치과의원', 'health'],
  ['자라나는 어린이집', 'education'],
  ['(주) 스타벅스강남점', 'cafe'],
  ['행복 편의점', 'convenience'],
  ['(주)케이티앤지', 'other'],
  ['KT&G', 'other'],
  ['CUCKOO', 'other'],
  ['스마트세탁', 'other'],
  ['가나상사', 'other'],
  ['', 'other'],
  [null, 'other'],
])('%j is %s', (merchant, category) => {
  expect(categoryOf(merchant)).toBe(category);
});

test('no keyword of the table is hidden by another', () => {
  const entries = [BRANDS, TRADES, PREMISES, GATEWAYS].flatMap((table) => Object.entries(table));
  const hidden = entries.flatMap(([category, keywords]) =>
    keywords.split(/,\s+/).filter((keyword) => categoryOf(keyword) !== category),
  );
  expect(hidden).toEqual([]);
});
