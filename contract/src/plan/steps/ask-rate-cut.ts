import { averageFor } from '../../compare/refinance/position';
import { interestOver, wonPerPoint } from '../../compare/refinance/saving';
import type { Position } from '../../compare/refinance/schemas';
import { isNegotiable } from '../../loans/negotiable';
import { ANSWER_BUSINESS_DAYS, cautionsOf } from '../../rate-cut/diagnose';
import type { Debt, PlanFacts } from '../facts';
import { beforeNextPayment, type Draft, loanNow, rateFell, type StepRule } from '../rule';
import { dearestFirst } from '../signals';

/** A smaller rise is a month's ordinary movement. */
const WORTHWHILE_RISE = 20;

function savedBy(position: Position, cut: number): number {
  const at = (rate: number): number => interestOver(position, position.outstanding, rate);
  return at(position.rate) - at(Math.max(0, position.rate - cut));
}

/** How much less banks charge at the new score than at the old. They disclose it for credit loans. */
function disclosedCut(loan: Debt, { bankRates }: PlanFacts, from: number, to: number): number {
  const [before, after] = [averageFor(bankRates, from), averageFor(bankRates, to)];
  const isPricedAlike = loan.kind === 'credit' || loan.kind === 'overdraft';
  return isPricedAlike && before && after ? before.rate - after.rate : 0;
}

/** The lender saw a score between two month ends. The higher of them never overstates the rise. */
function scoreWhenTaken({ startDate }: Debt, { history }: PlanFacts): number | null {
  const upToStart = history.filter(({ month }) => startDate !== null && month <= startDate);
  const isMonthKnown = upToStart.at(-1)?.month === startDate?.slice(0, 7);
  const around = upToStart.slice(isMonthKnown ? -2 : -1).map(({ score }) => score);
  return around.length > 0 ? Math.max(...around) : null;
}

function propose(loan: Debt, facts: PlanFacts): Draft | null {
  if (!isNegotiable(loan)) return null;
  const { position } = loan;
  const currentScore = facts.score?.score ?? null;
  const startScore = scoreWhenTaken(loan, facts);
  if (startScore === null || currentScore === null) return null;
  const rise = currentScore - startScore;
  if (rise < WORTHWHILE_RISE || cautionsOf(loan).length > 0 || position?.rate === 0) return null;
  // The lender has just answered.
  if (facts.doneIds.includes(`ask_rate_cut:${loan.id}`)) return null;
  const cut = disclosedCut(loan, facts, startScore, currentScore);
  const wonPerYear = position && cut > 0 ? savedBy(position, cut) : null;
  return {
    loan,
    amount: loan.outstanding,
    wonPerYear,
    rateBasis: wonPerYear === null ? null : 'average',
    by: beforeNextPayment(facts, loan),
    direction: 'steady',
    opens: 'rate_cut',
    ko: (say) => ({
      title: `${say.name(loan)} 금리 인하 요구하기`,
      text: `대출받을 때보다 점수가 ${rise}점 올랐어요.${position ? ` 남은 ${say.won(loan.outstanding)}의 금리를 1%p 낮추면 1년에 ${say.roughly(wonPerPoint(position))}을 아껴요.` : ''}`,
      why: `점수는 그대로예요. 금융사가 ${ANSWER_BUSINESS_DAYS}영업일 안에 답하고, 거절돼도 금리는 오르지 않아요.`,
      button: '인하 가능성 보기',
    }),
    en: (say) => ({
      title: `Ask for a lower rate on ${say.name(loan)}`,
      text: `Your score is ${rise} points higher than when you borrowed.${position ? ` On the ${say.won(loan.outstanding)} left, a point of rate is ${say.roughly(wonPerPoint(position))} a year.` : ''}`,
      why: `Your score stays as it is. The lender answers within ${ANSWER_BUSINESS_DAYS} business days, and a refusal cannot raise the rate.`,
      button: 'Check my chances',
    }),
    working: (say) =>
      wonPerYear === null
        ? []
        : [
            say.line(
              '대출받을 때와 지금 점수',
              'Score then and now',
              `${startScore} → ${currentScore}`,
            ),
            say.line(
              '두 점수대의 은행 공시 평균 차이',
              'Gap in the banks’ averages for those scores',
              `${say.rate(cut)}p`,
            ),
            say.line('그만큼 내리면 1년에', 'A year, if cut by as much', wonPerYear),
          ],
  };
}

export const askRateCut: StepRule = {
  kind: 'ask_rate_cut',
  inArrears: 'blocked',
  propose: (facts) => dearestFirst(facts).flatMap((loan) => propose(loan, facts) ?? []),
  outcome(shown, facts) {
    const old = shown.loan?.position;
    const rate = loanNow(shown, facts)?.rate ?? Infinity;
    if (!old || rate >= old.rate) return null;
    return { words: rateFell(old.rate, rate), wonPerYear: savedBy(old, old.rate - rate) };
  },
};
