import type { BureauName } from '../../credit/schemas';
import { counted, inBoth } from '../say';
import type { ChosenGoal, Condition, Sentence } from '../schemas';
import { byAge, byBurden, judged, unknown } from './conditions';
import { type GoalFacts, shareOfWay, type Standing } from './standing';

/** The floors are reset each April. These are the latest that we found published. */
const AS_OF = '2025-04';
const FLOORS: Record<BureauName, number> = { KCB: 621, NICE: 710 };
const MIN_AGE = 19;
const MIN_DISPOSABLE_INCOME = 500_000;

function byScore(bureau: BureauName, score: number | undefined): Condition {
  const floor = FLOORS[bureau];
  const rule = { ko: `${bureau} ${floor}점 이상`, en: `${bureau} score of ${floor} or more` };
  const published = { name: `score_${bureau}`, rule, asOf: AS_OF };
  if (score === undefined)
    return unknown(published, { ko: '점수가 아직 없어요', en: 'No score yet' });
  return judged(published, score >= floor, (say) =>
    say.either(`지금 ${score}점`, `Yours is ${score}`),
  );
}

function byIncome(facts: GoalFacts): Condition {
  const rule = { ko: '월 가처분소득 50만 원 이상', en: 'Disposable income of ₩500,000 a month' };
  const published = { name: 'disposable_income', rule, asOf: AS_OF };
  return byBurden(published, facts, (income, service) => {
    const left = Math.max(0, Math.floor((income - service) / 12));
    return judged(published, left >= MIN_DISPOSABLE_INCOME, (say) =>
      say.either(
        `대출 원리금을 빼면 약 ${say.roughly(left)}`,
        `About ${say.roughly(left)} after loan payments`,
      ),
    );
  });
}

function distanceOf({ score }: GoalFacts, pointsToGo: number | null): Sentence {
  if (!score || pointsToGo === null) {
    return { ko: '먼저 신용점수가 있어야 해요', en: 'You need a credit score first' };
  }
  if (pointsToGo === 0) return { ko: '점수 기준은 넘었어요', en: 'Your score is above the floor' };
  return inBoth((say) =>
    say.either(
      `${score.bureau} 기준까지 ${pointsToGo}점 남았어요`,
      `${counted(pointsToGo, 'point')} to the ${score.bureau} floor`,
    ),
  );
}

export function firstCard({ start }: ChosenGoal, facts: GoalFacts): Standing {
  const { score, scores } = facts;
  const pointsToGo = score && Math.max(0, FLOORS[score.bureau] - score.score);
  const isReached = facts.cards.some(({ kind }) => kind === 'credit');
  const adult = { name: 'age', rule: { ko: '만 19세 이상', en: 'Aged 19 or more' }, asOf: AS_OF };
  return {
    title: { ko: '첫 신용카드 만들기', en: 'A first credit card' },
    distance: isReached
      ? { ko: '신용카드를 갖고 있어요', en: 'You have a credit card' }
      : distanceOf(facts, pointsToGo),
    pointsToGo,
    progress: score && shareOfWay(start.score ?? score.score, score.score, FLOORS[score.bureau]),
    isReached,
    conditions: [
      byScore('KCB', scores.KCB),
      byScore('NICE', scores.NICE),
      byAge(adult, facts.age, MIN_AGE),
      byIncome(facts),
    ],
  };
}
