import { addDays, addMonths } from '@csf/contract/time/seoul';
import type { Random } from '../core/random';
import type { LoanChoices } from './choices';
import { BRANCH_BANK_IDS, CARD_ISSUER_IDS, INTERNET_BANK_IDS } from './institutions';
import type { Arrear, LifeLoan, LoanKind, RepaymentMethod } from './life';

interface LoanPattern {
  name: string;
  lenders: string[];
  /** In millions of won. */
  principal: [number, number];
  /** In hundredths of a percent. */
  rate: [number, number];
  months: number;
  method: RepaymentMethod;
}

// prettier-ignore
const PATTERNS: Record<LoanKind, LoanPattern> = {
  credit: { name: '신용대출', lenders: INTERNET_BANK_IDS, principal: [5, 30], rate: [430, 780], months: 60, method: 'equal_payment' },
  overdraft: { name: '마이너스통장', lenders: INTERNET_BANK_IDS, principal: [5, 20], rate: [490, 820], months: 120, method: 'bullet' },
  mortgage: { name: '주택담보대출', lenders: BRANCH_BANK_IDS, principal: [90, 280], rate: [340, 470], months: 360, method: 'equal_payment' },
  jeonse: { name: '전세자금대출', lenders: BRANCH_BANK_IDS, principal: [50, 160], rate: [330, 450], months: 72, method: 'bullet' },
  card_loan: { name: '장기카드대출', lenders: CARD_ISSUER_IDS, principal: [2, 9], rate: [1190, 1790], months: 48, method: 'equal_principal' },
  auto: { name: '자동차 할부', lenders: ['hyundai-capital', 'kb-capital'], principal: [12, 32], rate: [480, 790], months: 60, method: 'equal_payment' },
  student: { name: '학자금대출', lenders: BRANCH_BANK_IDS, principal: [3, 12], rate: [170, 290], months: 120, method: 'equal_principal' },
  policy: { name: '햇살론', lenders: ['ok-savings-bank', 'sbi-savings-bank'], principal: [5, 15], rate: [790, 990], months: 60, method: 'equal_principal' },
  deposit_secured: { name: '예금담보대출', lenders: BRANCH_BANK_IDS, principal: [2, 9], rate: [380, 480], months: 48, method: 'bullet' },
};

export interface Timeline {
  /** The day from which `monthsAgo` counts back. */
  since: string;
  /** The day on which `daysPastDue` holds. */
  asOf: string;
  /** No dealing that the seed picks is older than this. */
  creditMonths: number;
}

function arrearsOf({ pastArrear, daysPastDue }: LoanChoices, timeline: Timeline): Arrear[] {
  const arrears: Arrear[] = [];
  if (pastArrear) {
    const from = addMonths(timeline.since, -pastArrear.monthsAgo);
    arrears.push({ from, until: addDays(from, pastArrear.days) });
  }
  if (daysPastDue) arrears.push({ from: addDays(timeline.asOf, -daysPastDue), until: null });
  return arrears;
}

/** Every draw is made whether or not it is used, so that one choice never shifts another value. */
export function generateLoan(random: Random, choices: LoanChoices, timeline: Timeline): LifeLoan {
  const kind = choices.kind ?? 'credit';
  const pattern = PATTERNS[kind];
  const seeded = {
    reference: `3${random.digits(12)}`,
    institutionId: random.pick(pattern.lenders),
    principal: random.int(...pattern.principal) * 1_000_000,
    rate: random.int(...pattern.rate) / 100,
    monthsAgo: Math.min(random.int(4, 30), timeline.creditMonths),
    daysEarlier: random.int(1, 27),
    percentDrawn: random.int(10, 45),
  };
  const principal = choices.principal ?? seeded.principal;
  const usuallyDrawn =
    kind === 'overdraft' ? Math.round((principal * seeded.percentDrawn) / 100) : principal;
  const seededStart = addDays(addMonths(timeline.since, -seeded.monthsAgo), -seeded.daysEarlier);
  const chosenStart =
    choices.monthsAgo === undefined ? undefined : addMonths(timeline.since, -choices.monthsAgo);

  return {
    reference: seeded.reference,
    institutionId: choices.institutionId ?? seeded.institutionId,
    name: choices.name ?? pattern.name,
    kind,
    principal,
    rate: choices.rate ?? seeded.rate,
    startDate: choices.startDate ?? chosenStart ?? seededStart,
    months: choices.months ?? pattern.months,
    method: choices.outstanding === undefined ? (choices.method ?? pattern.method) : 'bullet',
    drawn: choices.outstanding ?? usuallyDrawn,
    arrears: arrearsOf(choices, timeline),
  };
}
