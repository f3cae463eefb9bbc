import { isOverdue } from '../../loans/overdue';
import { sumOf } from '../../sums';
import { addDays } from '../../time/seoul';
import { latenessOf } from '../../upcoming/lateness';
import type { Debt, PlanFacts } from '../facts';
import { type Draft, isPaidOff, loanNow, type StepRule } from '../rule';
import { counted } from '../say';
import { overdueLoans } from '../signals';

function draftFor(loan: Debt, { today, unpaid }: PlanFacts): Draft {
  const missed = loan.nextDueDate ?? addDays(today, -loan.daysPastDue);
  const { stage, payBy } = latenessOf(missed, today);
  const isShared = stage !== 'early' && stage !== 'last_day';
  const due = unpaid?.[loan.id]?.filter(({ date }) => date <= today) ?? [];
  const amount = sumOf(due, (each) => each.amount ?? 0) || null;
  const isLeast = due[0]?.basis === 'interest_only';
  return {
    loan,
    amount,
    by: (!isShared && payBy) || today,
    direction: isShared ? 'up' : 'steady',
    opens: 'late',
    change:
      loan.filed && isOverdue(loan.filed) ? { kind: 'clear_arrears', loan: loan.filed } : null,
    ko: (say) => ({
      title: `${say.name(loan)} 연체 해결하기`,
      text: `${loan.daysPastDue}일 밀렸어요. ${amount ? `밀린 금액은 ${isLeast ? '적어도' : '약'} ${say.won(amount)}이고 연체 이자가 더 붙어요.` : '밀린 금액은 금융사에서 확인해 주세요.'}`,
      why: isShared
        ? '연체는 길어질수록 점수에 더 크게, 더 오래 남아요.'
        : '5영업일째부터 다른 금융사에 알려져요. 그 전에 갚으면 점수를 지킬 수 있어요.',
      button: '연체 내용 보기',
    }),
    en: (say) => ({
      title: `Clear the arrears on ${say.name(loan)}`,
      text: `It is ${counted(loan.daysPastDue, 'day')} overdue. ${amount ? `${isLeast ? 'At least' : 'About'} ${say.won(amount)} is owed, plus late interest.` : 'Ask the lender for the amount owed.'}`,
      why: isShared
        ? 'The longer arrears last, the more they cost your score, and for longer.'
        : 'Other lenders are told from the fifth business day. Paying before then protects your score.',
      button: 'See what is overdue',
    }),
  };
}

export const clearArrears: StepRule = {
  kind: 'clear_arrears',
  inArrears: 'first',
  propose: (facts) => overdueLoans(facts).map((loan) => draftFor(loan, facts)),
  outcome(shown, facts) {
    const loan = loanNow(shown, facts);
    const isCleared = loan ? !isOverdue(loan) : isPaidOff(shown, facts);
    return isCleared
      ? { words: { ko: '연체가 해소됐어요.', en: 'It is no longer overdue.' } }
      : null;
  },
};
