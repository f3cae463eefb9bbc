import { repaymentSavingOf } from '../../compare/refinance/saving';
import { workingOf } from '../../compare/refinance/working';
import type { PlanFacts } from '../facts';
import { beforeNextPayment, type Draft, isPaidOff, loanNow, type StepRule } from '../rule';
import { dearestFirst, isDear } from '../signals';
import { repaying } from '../what-if';

const STEP_WON = 100_000;

function propose(facts: PlanFacts): Draft[] {
  const { idleCash: cash } = facts;
  const [loan] = dearestFirst(facts);
  if (!cash || !loan) return [];
  const amount = Math.min(loan.outstanding, Math.floor(cash.amount / STEP_WON) * STEP_WON);
  const { position } = loan;
  const isDearLoan = isDear(loan, facts.policy);
  const saving = position && repaymentSavingOf(position, amount);
  const forgone = Math.round((amount * cash.rate) / 100);
  const wonPerYear = saving && saving.wonPerYear - forgone;
  // Revolving has no published rate, and is dear at any issuer.
  if (amount === 0 || (wonPerYear === null ? !isDearLoan : wonPerYear <= 0)) return [];
  return [
    {
      loan,
      amount,
      wonPerYear,
      by: beforeNextPayment(facts, loan),
      direction: 'up',
      opens: 'loans',
      change: repaying(loan, amount),
      ko: (say) => ({
        title: `여윳돈으로 ${say.name(loan)} 갚기`,
        text: `곧 나갈 돈과 석 달 치 생활비를 남겨도 입출금 계좌에서 ${say.won(amount)}을 갚을 수 있어요.`,
        why: '금리가 가장 높은 대출부터 줄이면 이자를 아끼고 점수에도 도움이 돼요.',
        button: '대출 보기',
      }),
      en: (say) => ({
        title: `Repay ${say.name(loan)} from idle cash`,
        text: `Your current accounts can spare ${say.won(amount)}, and still hold what is due and three months’ spending.`,
        why: 'Less of your dearest debt saves interest and helps a score.',
        button: 'See the loan',
      }),
      working: (say) => {
        const spare = [
          say.line('입출금 계좌 잔액', 'In current accounts', cash.held),
          say.line(
            '곧 나갈 돈 (내 계좌 이체 포함)',
            'Due soon, with your own transfers',
            -cash.due,
          ),
          say.line('석 달 치 생활비', 'Three months’ spending', -cash.reserve),
        ];
        if (!position || !saving) return spare;
        const lost = [
          say.line('못 받게 되는 예금 이자', 'Deposit interest given up', -forgone),
          say.line('예금 이자까지 빼면 1년에', 'A year, after that', saving.wonPerYear - forgone),
        ];
        return [
          ...spare,
          ...workingOf(position, saving, say.language),
          ...(forgone > 0 ? lost : []),
        ];
      },
    },
  ];
}

export const repayFromCash: StepRule = {
  kind: 'repay_from_cash',
  inArrears: 'blocked',
  propose,
  outcome(shown, facts) {
    const amount = shown.amount ?? Infinity;
    const [before, now] = [shown.loan?.position?.outstanding, loanNow(shown, facts)?.outstanding];
    // An ordinary instalment lowers the loan too, but leaves the cash where it was.
    const isSpent = (facts.idleCash?.amount ?? 0) < amount;
    const isLower = before !== undefined && now !== undefined && before - now >= amount && isSpent;
    if (!isLower && !isPaidOff(shown, facts)) return null;
    const words = { ko: '여윳돈으로 대출을 줄였어요.', en: 'You repaid it from idle cash.' };
    return { words, ...(shown.wonPerYear !== null && { wonPerYear: shown.wonPerYear }) };
  },
};
