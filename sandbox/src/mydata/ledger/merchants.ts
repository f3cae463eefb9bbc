export interface Merchant {
  /** As card statements write it: with a branch, a legal form or a payment gateway. */
  names: readonly string[];
  /** The range of one purchase, in won. */
  least: number;
  most: number;
  /** How often it is visited, against the others. */
  weight: number;
}

export const MERCHANTS: readonly Merchant[] = [
  {
    names: ['스타벅스 강남R점', '메가엠지씨커피 역삼점', '투썸플레이스 판교점', '이디야커피'],
    least: 2_000,
    most: 9_500,
    weight: 6,
  },
  {
    names: ['GS25 역삼중앙점', '씨유(CU) 합정역점', '세븐일레븐 성수점', '이마트24 망원점'],
    least: 1_500,
    most: 12_000,
    weight: 5,
  },
  {
    names: ['김밥천국', '본죽 선릉점', '맥도날드 서초점', '한솥도시락', '명동칼국수', '교촌치킨'],
    least: 7_000,
    most: 28_000,
    weight: 6,
  },
  {
    names: ['(주)우아한형제들', '쿠팡이츠', '요기요'],
    least: 15_000,
    most: 36_000,
    weight: 2,
  },
  {
    names: ['이마트 왕십리점', '홈플러스 합정점', '롯데마트 서울역점', '(주)컬리'],
    least: 18_000,
    most: 96_000,
    weight: 2,
  },
  {
    names: ['쿠팡(주)', '네이버페이', '11번가', '무신사', '씨제이올리브영(주)', '다이소 홍대점'],
    least: 6_000,
    most: 89_000,
    weight: 3,
  },
  {
    names: ['카카오T 택시', '코레일', '티머니 택시'],
    least: 4_800,
    most: 32_000,
    weight: 2,
  },
  {
    names: ['GS칼텍스 한강주유소', 'SK에너지 셀프주유소', 'S-OIL 양재주유소'],
    least: 40_000,
    most: 80_000,
    weight: 1,
  },
  {
    names: ['온누리약국', '연세튼튼내과의원', '서울밝은치과의원'],
    least: 4_000,
    most: 42_000,
    weight: 1,
  },
  {
    names: ['CGV 용산아이파크몰', '교보문고 광화문점', '메가박스 코엑스'],
    least: 12_000,
    most: 38_000,
    weight: 1,
  },
];

/** Each merchant as often as its weight, so that a uniform pick follows the weights. */
export const VISITS: readonly Merchant[] = MERCHANTS.flatMap((merchant) =>
  Array.from({ length: merchant.weight }, () => merchant),
);

export const SUBSCRIPTIONS = [
  { day: 3, merchant: '넷플릭스', amount: 13_500 },
  { day: 11, merchant: 'SK텔레콤 자동납부', amount: 55_000 },
  { day: 20, merchant: '쿠팡 와우 멤버십', amount: 7_890 },
] as const;

export const FOREIGN_MERCHANTS = ['AMAZON.COM', 'STEAMGAMES.COM', 'AGODA.COM'] as const;

export const WON_PER_DOLLAR = 1_380;
