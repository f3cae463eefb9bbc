import {
  interestOver,
  repaymentSavingOf,
  type Saving,
  savingOf,
  stampDuty,
} from '../compare/refinance/saving';
import type { Position } from '../compare/refinance/schemas';
import { workingOf } from '../compare/refinance/working';
import { loanCost } from '../compare/repayment';
import type { Change } from './change';
import { type Debt, filedShare, type PlanFacts } from './facts';
import type { WhatIfInput } from './input';
import { inBoth } from './say';
import type { WhatIfResult } from './schemas';
import { type CardUse, cardUseChange, isDear } from './signals';

/** Five business days take at least this long. */
const SHARED_AFTER_DAYS = 7;
const LONG_ARREAR_DAYS = 90;

/** All of a what-if but the points, and what to ask the bureau for those. */
export interface Trial extends Pick<WhatIfResult, 'direction' | 'why' | 'wonPerYear' | 'working'> {
  change: Change | null;
}

type Asked<Kind extends WhatIfInput['kind']> = Extract<WhatIfInput, { kind: Kind }>;

const NO_WON = { wonPerYear: null, working: { ko: [], en: [] } };

function wonOf(
  position: Position | null,
  saving: Saving | null,
): Pick<Trial, 'wonPerYear' | 'working'> {
  if (!position || !saving) return NO_WON;
  const working = inBoth((say) => workingOf(position, saving, say.language));
  return { wonPerYear: saving.wonPerYear, working };
}

export function repaying(loan: Debt, amount: number): Change | null {
  const { filed } = loan;
  return filed && { kind: 'repay_loan', loan: filed, amount: filedShare(loan, filed, amount) };
}

export function tryRepaying(loan: Debt, amount: number): Trial {
  const { position } = loan;
  const saving = position && repaymentSavingOf(position, amount);
  return {
    change: repaying(loan, amount),
    direction: 'up',
    why: { ko: '대출이 줄면 점수에 도움이 돼요.', en: 'Less debt helps a score.' },
    ...wonOf(position, saving),
  };
}

export function tryMoving(loan: Debt, rate: number, { policy }: PlanFacts): Trial {
  const { position, filed } = loan;
  const saving = position && savingOf(position, rate);
  const shift = Number(isDear(loan, policy)) - Number(isDear({ kind: 'credit', rate }, policy));
  return {
    change: filed && {
      kind: 'move_loan',
      loan: filed,
      amount: filed.outstanding,
      lender: 'bank',
      rate,
    },
    direction: shift === 0 ? 'steady' : shift > 0 ? 'up' : 'down',
    why: {
      ko: '금액이 같아도 금리가 높은 대출과 카드론은 점수에 더 불리해요.',
      en: 'For the same debt, high-rate loans and card loans weigh more on a score.',
    },
    ...wonOf(position, saving),
  };
}

export function tryBorrowing({ lender, amount, rate, termMonths }: Asked<'new_loan'>): Trial {
  const cost = loanCost({ principal: amount, rate, termMonths, repayment: 'equal_payment' });
  const interest = interestOver({ monthsLeft: termMonths, method: 'equal_payment' }, amount, rate);
  const duty = stampDuty(amount);
  return {
    change: { kind: 'new_loan', amount, lender, rate },
    direction: 'down',
    why: {
      ko: '대출이 늘면 점수가 내려가고, 금리가 높을수록 더 내려가요.',
      en: 'More debt lowers a score, and more so at a high rate.',
    },
    wonPerYear: 0 - interest - duty,
    working: inBoth((say) => [
      say.line('월 상환액 (원리금균등)', 'Each month, in equal payments', cost.monthlyPayment),
      say.line('첫해 이자', 'Interest in the first year', interest),
      say.line('인지세 (본인 부담)', 'Your half of the stamp duty', duty),
      say.line('만기까지 총이자', 'Interest in all', cost.totalInterest),
    ]),
  };
}

export function tryCardUse(amount: number, { used }: CardUse, facts: PlanFacts): Trial {
  return {
    change: facts.filedCards.length > 0 ? cardUseChange(amount, facts) : null,
    direction: amount === used ? 'steady' : amount < used ? 'up' : 'down',
    why: {
      ko: '한도에 가깝게 쓸수록 점수에 불리해요. 납부일에 다 갚으면 이자는 없어요.',
      en: 'Use close to your limits weighs on a score. Paid in full, it costs no interest.',
    },
    ...NO_WON,
  };
}

function lateness(days: number): Trial['why'] {
  if (days < SHARED_AFTER_DAYS) {
    return {
      ko: '5영업일이 되기 전에 갚으면 다른 금융사에 알려지지 않아요. 연체 이자는 붙어요.',
      en: 'Paid before the fifth business day, it is not shared with other lenders. Late interest is still charged.',
    };
  }
  if (days < LONG_ARREAR_DAYS) {
    return {
      ko: '10만 원 이상을 5영업일 이상 밀리면 금융사끼리 공유되고, 갚은 뒤에도 최대 3년 동안 점수에 남아요.',
      en: 'From ₩100,000 and five business days, lenders share it, and it can count for three years after you pay.',
    };
  }
  return {
    ko: '3개월을 넘기면 장기 연체로 등록되고, 갚은 뒤에도 최대 5년 동안 점수에 남아요.',
    en: 'At three months it is registered as long-term arrears, and can count for five years after you pay.',
  };
}

export function tryMissing(days: number): Trial {
  return {
    change: { kind: 'miss_payment', days },
    direction: days < SHARED_AFTER_DAYS ? 'steady' : 'down',
    why: lateness(days),
    ...NO_WON,
  };
}
