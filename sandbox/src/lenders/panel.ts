import { INSTITUTIONS } from '@csf/contract/institutions/directory';
import type { Institution } from '@csf/contract/institutions/schemas';
import { DAY_MS } from '@csf/contract/time/seoul';
import { randomFrom } from '../core/random';
import type { RepaymentMethod } from '../life/life';

type Range = [number, number];

/** How one lender decides. The names are real; every policy and product is made up. */
export interface Lender {
  id: string;
  name: string;
  kind: Institution['kind'];
  product: string;
  lowestScore: number;
  lowestIncome: number;
  /** Percent a year at a perfect score, and how steeply it climbs as the score falls. */
  baseRate: number;
  riskSlope: number;
  /** The share of income that all repayments may take. */
  debtServiceCap: number;
  highestLimit: number;
  takesNoScore: boolean;
  takesFreelancers: boolean;
  /** Lends a little on the score alone, whatever the income. */
  hasSmallLoan: boolean;
  repayment: RepaymentMethod;
  validForMs: number;
  delayMs: number;
}

interface Tier {
  members: (institution: Institution) => boolean;
  count: number;
  products: string[];
  lowestScore: Range;
  /** In hundredths of a percent. */
  baseRate: Range;
  riskSlope: Range;
  highestLimit: Range;
}

const TIERS: Tier[] = [
  {
    members: ({ kind, sector }) => kind === 'bank' && !sector,
    count: 18,
    products: ['든든 신용대출', '바로 신용대출', '모바일 신용대출', '내일 신용대출'],
    lowestScore: [620, 780],
    baseRate: [390, 500],
    riskSlope: [45, 85],
    highestLimit: [100_000_000, 300_000_000],
  },
  {
    // The large ones, whose ids are their names.
    members: ({ id }) => id.endsWith('-savings-bank'),
    count: 20,
    products: ['중금리 신용대출', '희망 신용대출', '간편 신용대출'],
    lowestScore: [400, 620],
    baseRate: [720, 1050],
    riskSlope: [100, 170],
    highestLimit: [30_000_000, 100_000_000],
  },
  {
    members: ({ kind, sector }) => kind === 'card' && !sector,
    count: 8,
    products: ['비회원 신용대출', '스피드 신용대출'],
    lowestScore: [560, 690],
    baseRate: [680, 950],
    riskSlope: [110, 180],
    highestLimit: [30_000_000, 50_000_000],
  },
  {
    members: ({ sector }) => sector === 'capital',
    count: 18,
    products: ['다이렉트 신용대출', '플러스 신용대출', '생활 신용대출'],
    lowestScore: [480, 660],
    baseRate: [620, 950],
    riskSlope: [100, 180],
    highestLimit: [40_000_000, 120_000_000],
  },
];

function lenderOf({ id, name, kind, internetOnly }: Institution, tier: Tier): Lender {
  const random = randomFrom('lender', id);
  const isBank = kind === 'bank';
  return {
    id,
    name,
    kind,
    product: random.pick(tier.products),
    lowestScore: internetOnly ? tier.lowestScore[0] : random.stepped(...tier.lowestScore, 10),
    lowestIncome: random.pick(isBank ? [18e6, 20e6, 24e6, 30e6] : [6e6, 10e6, 12e6]),
    baseRate: random.int(...tier.baseRate) / 100,
    riskSlope: random.int(...tier.riskSlope) / 100,
    debtServiceCap: isBank ? 0.4 : 0.5,
    highestLimit: random.stepped(...tier.highestLimit, 10_000_000),
    takesNoScore: internetOnly || random.chance(0.15),
    takesFreelancers: internetOnly || random.chance(isBank ? 0.3 : 0.8),
    hasSmallLoan: internetOnly,
    repayment: isBank && random.chance(0.2) ? 'equal_principal' : 'equal_payment',
    validForMs: random.pick([1, 3, 7]) * DAY_MS,
    delayMs: random.int(80, random.chance(0.2) ? 1400 : 700),
  };
}

export const PANEL: readonly Lender[] = TIERS.flatMap((tier) =>
  INSTITUTIONS.filter(tier.members)
    .slice(0, tier.count)
    .map((institution) => lenderOf(institution, tier)),
);
