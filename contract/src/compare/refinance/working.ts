import type { Language } from '../../language';
import { formatPercent, formatWon } from '../../money/format';
import { isScheduleKnown, type Saving } from './saving';
import type { Position } from './schemas';

/** One line of the arithmetic behind a figure. */
export interface WorkingLine {
  label: string;
  value: string;
}

/** `16%`, `5.82%` */
export function shortRate(rate: number): string {
  return `${Number(rate.toFixed(2))}%`;
}

const WORDS = {
  ko: {
    amount: '대상 금액',
    method: '계산 기준',
    scheduled: (months: number) => `남은 ${months}개월, 지금 상환 방식`,
    held: '지금 잔액을 그대로 둘 때',
    interest: (endsSoon: boolean, rate: string) =>
      `${endsSoon ? '만기까지' : '12개월'} 이자 (${rate})`,
    fee: (rate: string, share: string, isAssumed: boolean) =>
      `중도상환수수료 (${isAssumed ? '가정 ' : ''}${rate} × 남은 기간 ${share})`,
    noFee: (isAssumed: boolean) => `중도상환수수료${isAssumed ? ' (없다고 가정)' : ''}`,
    duty: '인지세 (본인 부담)',
    saved: '첫해에 아끼는 돈',
    inAll: '만기까지 아끼는 돈',
  },
  en: {
    amount: 'Amount',
    method: 'Worked out on',
    scheduled: (months: number) => `${months} months left, repaid as now`,
    held: 'Today’s balance, held',
    interest: (endsSoon: boolean, rate: string) =>
      `${endsSoon ? 'Interest until it ends' : '12 months’ interest'} at ${rate}`,
    fee: (rate: string, share: string, isAssumed: boolean) =>
      `Prepayment fee (${isAssumed ? 'assumed ' : ''}${rate} × ${share} of its period)`,
    noFee: (isAssumed: boolean) => `Prepayment fee${isAssumed ? ' (assumed none)' : ''}`,
    duty: 'Your half of the stamp duty',
    saved: 'Saved in the first year',
    inAll: 'Saved until it ends',
  },
};

export function workingOf(loan: Position, saving: Saving, language: Language): WorkingLine[] {
  const words = WORDS[language];
  const line = (label: string, won: number): WorkingLine => ({
    label,
    value: formatWon(won, language),
  });
  const endsSoon = loan.monthsLeft !== null && loan.monthsLeft <= 12;
  const feeLabel =
    saving.fee > 0
      ? words.fee(shortRate(loan.feeRate), formatPercent(loan.feeShare * 100, 0), loan.isFeeAssumed)
      : words.noFee(loan.isFeeAssumed && loan.feeShare > 0);
  const isNewLoan = saving.newRate > 0;
  return [
    line(words.amount, saving.amount),
    {
      label: words.method,
      value: isScheduleKnown(loan) ? words.scheduled(loan.monthsLeft ?? 0) : words.held,
    },
    line(words.interest(endsSoon, shortRate(loan.rate)), saving.interestNow),
    ...(isNewLoan
      ? [line(words.interest(endsSoon, shortRate(saving.newRate)), -saving.interestAfter)]
      : []),
    line(feeLabel, -saving.fee),
    ...(isNewLoan ? [line(words.duty, -saving.stampDuty)] : []),
    line(words.saved, saving.wonPerYear),
    ...(saving.wonInAll === null ? [] : [line(words.inAll, saving.wonInAll)]),
  ];
}
