import { daysBetween } from '../../time/seoul';
import { counted, inBoth } from '../say';
import type { ChosenGoal, Goal, GoalKind, Sentence } from '../schemas';
import { interestPerYear } from '../signals';
import { firstCard } from './first-card';
import { jeonseLoan } from './jeonse-loan';
import { type GoalFacts, shareOfWay, type Standing } from './standing';

function scoreDistance(pointsToGo: number | null): Sentence {
  if (pointsToGo === null)
    return {
      ko: '점수를 확인하면 얼마나 남았는지 알려 드려요',
      en: 'We need your score to measure this',
    };
  if (pointsToGo === 0) return { ko: '목표 점수를 달성했어요', en: 'You have reached it' };
  return { ko: `${pointsToGo}점 남았어요`, en: `${counted(pointsToGo, 'point')} to go` };
}

function higherScore(goal: ChosenGoal, { score }: GoalFacts): Standing {
  const wanted = goal.score ?? 0;
  const pointsToGo = score && Math.max(0, wanted - score.score);
  return {
    title: { ko: `${wanted}점 만들기`, en: `A score of ${wanted}` },
    distance: scoreDistance(pointsToGo),
    pointsToGo,
    progress: score && shareOfWay(goal.start.score ?? score.score, score.score, wanted),
    isReached: pointsToGo === 0,
    conditions: [],
  };
}

function lessInterest({ start }: ChosenGoal, facts: GoalFacts): Standing {
  const interest = facts.areDebtsKnown ? interestPerYear(facts) : null;
  const distance = inBoth((say) => {
    if (interest === null) {
      return say.either(
        '모든 대출과 금리 정보가 있어야 계산할 수 있어요',
        'We need every loan and its rate to measure this',
      );
    }
    const [now, fall] = [say.roughly(interest), (start.interestPerYear ?? 0) - interest];
    if (fall <= 0)
      return say.either(
        `지금 잔액이면 이자가 1년에 ${now}이에요`,
        `Today’s balances cost ${now} a year`,
      );
    return say.either(
      `1년 이자가 ${say.roughly(fall)} 줄어 ${now}이에요`,
      `Interest is down ${say.roughly(fall)}, to ${now} a year`,
    );
  });
  const title = { ko: '이자 줄이기', en: 'Less interest' };
  return {
    title,
    distance,
    pointsToGo: null,
    progress: null,
    isReached: interest === 0,
    conditions: [],
  };
}

const STANDINGS: Record<GoalKind, (goal: ChosenGoal, facts: GoalFacts) => Standing> = {
  score: higherScore,
  first_card: firstCard,
  jeonse_loan: jeonseLoan,
  less_interest: lessInterest,
};

export function goalOf(chosen: ChosenGoal, facts: GoalFacts): Goal {
  const daysLeft = daysBetween(facts.today, chosen.date);
  return { ...chosen, ...STANDINGS[chosen.kind](chosen, facts), daysLeft };
}
