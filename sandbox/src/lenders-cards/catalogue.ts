type Benefits = Record<string, number>;

export interface ListedCard {
  code: string;
  issuer: string;
  name: string;
  type: 'credit' | 'check';
  annual_fee: number;
  monthly_cap: number | null;
  base_rate: number;
  benefits: Benefits;
}

type Terms = [fee: number, cap: number | null, baseRate: number, benefits: Benefits];

/** Fictional products at real issuers: each suits one way of spending, and none suits all. */
const CREDIT_CARDS: [issuer: string, name: string, ...Terms][] = [
  ['신한카드', '골목미식 카드', 18_000, 30_000, 0.2, { dining: 7, cafe: 5, delivery: 5 }],
  ['신한카드', '한결 1.2 카드', 20_000, null, 1.2, {}],
  ['삼성카드', '문앞배송 카드', 15_000, 25_000, 0.3, { shopping: 7, delivery: 5 }],
  ['삼성카드', '가득주유 카드', 20_000, 30_000, 0.3, { fuel: 10, transport: 3 }],
  ['현대카드', '먼나라 카드', 50_000, 60_000, 0.8, { travel: 6, dining: 2 }],
  ['현대카드', '수수한 카드', 10_000, null, 0.8, { convenience: 2, transport: 2 }],
  ['KB국민카드', '살림꾼 카드', 20_000, 35_000, 0.2, { groceries: 7, bills: 5, health: 3 }],
  ['KB국민카드', '아침길 카드', 8_000, 15_000, 0.2, { transport: 10, cafe: 10, convenience: 5 }],
  ['롯데카드', '장바구니 카드', 15_000, 28_000, 0.5, { groceries: 5, shopping: 4 }],
  ['하나카드', '주말극장 카드', 12_000, 18_000, 0.4, { leisure: 20, cafe: 5 }],
  ['우리카드', '다달이 카드', 12_000, 20_000, 0.3, { bills: 10, leisure: 10 }],
  ['NH농협카드', '배움과 돌봄 카드', 15_000, 30_000, 0.4, { education: 7, health: 7 }],
];

const DEBIT_CARDS: [issuer: string, name: string, ...Terms][] = [
  ['BC카드', '동네한바퀴 체크카드', 0, 10_000, 0.2, { convenience: 5, cafe: 5, dining: 2 }],
  ['하나카드', '첫걸음 체크카드', 0, 8_000, 0.3, { transport: 7, delivery: 5, shopping: 2 }],
];

function list(rows: typeof CREDIT_CARDS, type: ListedCard['type']): ListedCard[] {
  return rows.map(([issuer, name, fee, cap, baseRate, benefits], index) => ({
    code: `${type}-${index + 1}`,
    issuer,
    name,
    type,
    annual_fee: fee,
    monthly_cap: cap,
    base_rate: baseRate,
    benefits,
  }));
}

export const CATALOGUE = [...list(CREDIT_CARDS, 'credit'), ...list(DEBIT_CARDS, 'check')];
