import type { LoanKind } from '@csf/contract/loans/schemas';
import { findInstitution } from '@csf/contract/institutions/directory';
import { institutionNamed, institutionOfProduct } from '../institutions';
import type { StatementLoan } from '../types';
import type { Item } from './blocks';
import { keyMaker } from './keys';
import type { Line, Overview } from './overview';

type Loan = Omit<StatementLoan, 'key'>;

/** The law's highest rate is 20%, and no lender asks 0.2%. */
const HIGHEST_FRACTION = 0.2;

const KINDS: [RegExp, LoanKind][] = [
  [/전세|전월세|보증금/, 'jeonse'],
  [/(예금|적금|청약) ?담보/, 'deposit_secured'],
  [/주택|주담대|아파트|보금자리|디딤돌|모기지/, 'mortgage'],
  [/마이너스|비상금|한도 ?대출/, 'overdraft'],
  [/카드론|카드 ?대출|현금서비스/, 'card_loan'],
  [/자동차|오토|신차|중고차/, 'auto'],
  [/학자금/, 'student'],
  [/햇살론|새희망|사잇돌/, 'policy'],
  [/신용|직장인/, 'credit'],
];

function kindOf(text: string): LoanKind {
  return KINDS.find(([pattern]) => pattern.test(text))?.[1] ?? 'other';
}

/** A cell that is formatted as a percentage holds 0.0385 for 3.85%. */
function rateOf(item: Item): number | null {
  const cell = item.cell('대출금리');
  const isFraction = typeof cell === 'number' && cell <= HIGHEST_FRACTION;
  const rate = isFraction ? Number((cell * 100).toFixed(3)) : item.decimal('대출금리');
  return rate && rate > 0 ? rate : null;
}

function detailed(item: Item): Loan {
  const name = item.text('상품명') ?? item.text('대출종류') ?? item.refuse('상품명');
  const company = item.text('금융사');
  return {
    name,
    kind: kindOf(`${name} ${item.text('대출종류')}`),
    institutionId: company ? institutionNamed(company) : institutionOfProduct(name, 'bank'),
    institutionName: company ?? null,
    principal: Math.abs(item.won('대출원금') ?? 0) || null,
    outstanding: Math.abs(item.won('대출잔액') ?? item.refuse('대출잔액')),
    rate: rateOf(item),
    startDate: item.day('대출신규일'),
    maturityDate: item.day('대출만기일'),
  };
}

function bare({ name, amount }: Line): Loan {
  const institutionId = institutionOfProduct(name, 'bank');
  return {
    name,
    kind: kindOf(name),
    institutionId,
    institutionName: findInstitution(institutionId ?? '')?.name ?? null,
    principal: null,
    outstanding: Math.abs(amount),
    rate: null,
    startDate: null,
    maturityDate: null,
  };
}

/** 대출현황 repeats the debts of 재무현황. One that it does not repeat is a loan all the same. */
export function loansOf({ loans, debts }: Overview): StatementLoan[] {
  const listed = loans.map(detailed);
  const unpaired = new Set(listed);
  const sameName = (a: Loan, b: Loan): boolean => a.name === b.name;
  const sameAmount = (a: Loan, b: Loan): boolean => a.outstanding === b.outstanding;
  const sameInBoth = (a: Loan, b: Loan): boolean => sameName(a, b) && sameAmount(a, b);
  let others = debts.map(bare);
  for (const isSame of [sameInBoth, sameAmount, sameName]) {
    others = others.filter((debt) => {
      const repeat = [...unpaired].find((loan) => isSame(loan, debt));
      return !(repeat && unpaired.delete(repeat));
    });
  }
  const keyOf = keyMaker('loan');
  return [...listed, ...others].map((loan) => ({
    key: keyOf(`${loan.name}:${loan.startDate ?? ''}`),
    ...loan,
  }));
}
