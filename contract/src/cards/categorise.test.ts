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
  ['지에스(GS)25역삼', 'convenience'],
  ['한빛식자재마트(성수', 'groceries'],
  ['동해짬뽕', 'dining'],
  ['DISNEY PLUS', 'leisure'],
  ['롯데몰수원점매', 'shopping'],
  ['버스킹포차', 'dining'],
  ['터미널국밥', 'dining'],
  ['행복분식병원앞점', 'dining'],
  ['서울연세밝은이비인후', 'health'],
  ['비알코리아(주)배스킨', 'cafe'],
  ['달빛아이스크림', 'cafe'],
  ['ABC마트 꽃가람점', 'shopping'],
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

test.each([
  ['달무리', '일반한식', 'dining'],
  ['솔내음', '의료/건강', 'health'],
  ['교통상회', '할인점/슈퍼마켓', 'groceries'],
  ['(주)우아한형제들', '전자상거래', 'delivery'],
  ['온누리약국', '기타', 'health'],
  [null, '주유소', 'fuel'],
])("%j under the file's own trade %j is %s", (merchant, trade, category) => {
  expect(categoryOf(merchant, trade)).toBe(category);
});

test('no keyword of the table is hidden by another', () => {
  const entries = [BRANDS, TRADES, PREMISES, GATEWAYS].flatMap((table) => Object.entries(table));
  const hidden = entries.flatMap(([category, keywords]) =>
    keywords.split(/,\s+/).filter((keyword) => categoryOf(keyword) !== category),
  );
  expect(hidden).toEqual([]);
});
