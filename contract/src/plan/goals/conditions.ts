import { inBoth, type Say } from '../say';
import type { Condition, Sentence } from '../schemas';
import { loansInName } from '../signals';
import { debtServiceOf } from './debt-service';
import type { GoalFacts } from './standing';

type Published = Pick<Condition, 'name' | 'rule' | 'asOf'>;

export const NO_INCOME: Sentence = {
  ko: '목표에 연 소득을 입력하면 계산해 드려요',
  en: 'Add your income to the goal to see',
};
const NO_TERMS: Sentence = {
  ko: '대출 금리나 상환 조건 정보가 아직 없어요',
  en: 'Your loans’ rates or terms are not known yet',
};

export function unknown(published: Published, yours: Sentence): Condition {
  return { ...published, status: 'unknown', yours };
}

export function judged(
  published: Published,
  isMet: boolean,
  yours: (say: Say) => string,
): Condition {
  return { ...published, status: isMet ? 'met' : 'missed', yours: inBoth(yours) };
}

export function byAge(
  published: Published,
  age: number | null,
  from: number,
  to = Infinity,
): Condition {
  if (age === null)
    return unknown(published, { ko: '직접 확인해 주세요', en: 'Check this yourself' });
  return judged(published, age >= from && age <= to, (say) =>
    say.either(`만 ${age}세`, `You are ${age}`),
  );
}

/** A condition on a year's income and what the loans in the member's name take of it. */
export function byBurden(
  published: Published,
  facts: GoalFacts,
  judge: (income: number, service: number) => Condition,
): Condition {
  const { income } = facts.profile;
  const service = facts.areDebtsKnown ? debtServiceOf(loansInName(facts)) : null;
  if (income === null) return unknown(published, NO_INCOME);
  return service === null ? unknown(published, NO_TERMS) : judge(income, service);
}
