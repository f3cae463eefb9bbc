// The terms of 버팀목, the public 전세 loan, and what is published of the banks' own.
import { formatPercent } from '../../money/format';
import { counted, inBoth } from '../say';
import type { ChosenGoal, Condition } from '../schemas';
import { byAge, byBurden, judged, NO_INCOME, unknown } from './conditions';
import type { GoalFacts, Standing } from './standing';

const AS_OF = '2026';
const INCOME_CAP = { usual: 50_000_000, newlyweds: 75_000_000 };
const NET_ASSET_CAP = 345_000_000;
const DEPOSIT_CAP = { elsewhere: 200_000_000, capital: 300_000_000 };
const BANK_DSR_PERCENT = 40;
const BORROWERS_AVERAGE = { score: 937, asOf: '2024-12' };

function termOf(name: string, ko: string, en: string): Pick<Condition, 'name' | 'rule' | 'asOf'> {
  return { name, rule: { ko, en }, asOf: AS_OF };
}

function byHome({ profile, loans }: GoalFacts): Condition {
  const term = termOf(
    'no_home',
    '버팀목: 가구원 모두 집이 없는 세대주',
    'Beotimmok: head of a household that owns no home',
  );
  return profile.housing === 'owned' || loans.some(({ kind }) => kind === 'mortgage')
    ? judged(term, false, (say) =>
        say.either('내 집이나 주택담보대출이 있어요', 'You have a home or a mortgage'),
      )
    : unknown(term, {
        ko: '가구원까지 직접 확인해 주세요',
        en: 'Check this for your whole household',
      });
}

function byIncome({ profile: { income } }: GoalFacts): Condition {
  const term = termOf(
    'income',
    '버팀목: 부부 합산 소득 5,000만 원 이하 (두 자녀 6,000만, 신혼 7,500만)',
    'Beotimmok: a couple’s income up to ₩50 million (60 with two children, 75 for newlyweds)',
  );
  if (income === null) return unknown(term, NO_INCOME);
  const yours = inBoth((say) =>
    say.either(`내 소득만 ${say.won(income)}`, `Yours alone is ${say.won(income)}`),
  );
  if (income > INCOME_CAP.usual && income <= INCOME_CAP.newlyweds) return unknown(term, yours);
  return judged(term, income <= INCOME_CAP.usual, (say) => yours[say.language]);
}

function byAssets({ netWorth }: GoalFacts): Condition {
  const term = termOf(
    'net_assets',
    '버팀목: 순자산 3억 4,500만 원 이하',
    'Beotimmok: net assets up to ₩345 million',
  );
  if (netWorth === null)
    return unknown(term, { ko: '자산을 추가하면 계산해 드려요', en: 'Add your accounts to see' });
  return judged(term, netWorth <= NET_ASSET_CAP, (say) =>
    say.either(
      `등록한 자산 기준 ${say.roughly(netWorth)}`,
      `${say.roughly(netWorth)}, of what is in the app`,
    ),
  );
}

function byDeposit({ deposit }: ChosenGoal): Condition {
  const term = termOf(
    'deposit',
    '버팀목: 보증금 수도권·청년 3억 원, 그 밖에는 2억 원 이하',
    'Beotimmok: a deposit up to ₩300 million in the capital area or for the young, otherwise ₩200 million',
  );
  if (deposit === null)
    return unknown(term, {
      ko: '목표에 보증금을 입력해 주세요',
      en: 'Add the deposit to the goal to see',
    });
  const yours = inBoth((say) =>
    say.either(`보증금 ${say.won(deposit)}`, `Yours is ${say.won(deposit)}`),
  );
  if (deposit > DEPOSIT_CAP.elsewhere && deposit <= DEPOSIT_CAP.capital)
    return unknown(term, yours);
  return judged(term, deposit <= DEPOSIT_CAP.elsewhere, (say) => yours[say.language]);
}

function byDsr(facts: GoalFacts): Condition {
  const term = termOf(
    'dsr',
    '은행: DSR 40% 이하 (전세대출은 일부만 포함)',
    'Banks: DSR up to 40% (a jeonse loan counts only in part)',
  );
  return byBurden(term, facts, (income, service) => {
    if (income === 0)
      return judged(term, false, (say) => say.either('소득이 없어요', 'You have no income'));
    const percent = (service * 100) / income;
    const shown = formatPercent(percent);
    return judged(term, percent <= BANK_DSR_PERCENT, (say) =>
      say.either(`지금 대출로는 약 ${shown}`, `About ${shown} on today’s loans`),
    );
  });
}

/** Being older closes only the young people's loan. */
function byYouth(facts: GoalFacts): Condition {
  const young = byAge(
    termOf('young', '청년 버팀목: 만 19~34세', 'Youth Beotimmok: aged 19 to 34'),
    facts.age,
    19,
    34,
  );
  return young.status === 'met' ? young : { ...young, status: 'reference' };
}

function beside({ scores: { KCB } }: GoalFacts): Condition {
  const { score, asOf } = BORROWERS_AVERAGE;
  return {
    name: 'borrowers_average',
    status: 'reference',
    asOf,
    rule: {
      ko: `은행 전세대출을 받은 사람의 평균은 KCB ${score}점 (최저 기준은 아니에요)`,
      en: `Banks’ jeonse borrowers averaged KCB ${score}, which is not a floor`,
    },
    yours: KCB
      ? { ko: `지금 ${KCB}점`, en: `Yours is ${KCB}` }
      : { ko: 'KCB 점수가 아직 없어요', en: 'No KCB score yet' },
  };
}

export function jeonseLoan(goal: ChosenGoal, facts: GoalFacts): Standing {
  const conditions = [
    byHome(facts),
    byIncome(facts),
    byAssets(facts),
    byDeposit(goal),
    byYouth(facts),
    byDsr(facts),
    beside(facts),
  ];
  const count = (status: Condition['status']): number =>
    conditions.filter((each) => each.status === status).length;
  const [met, missed, open] = [count('met'), count('missed'), count('unknown')];
  const also = (number: number, words: string): string => (number > 0 ? `, ${number}${words}` : '');
  const isReached = facts.loans.some(
    ({ kind, startDate }) => kind === 'jeonse' && (startDate ?? '') >= goal.setOn,
  );
  return {
    title: { ko: '전세대출 받기', en: 'A jeonse loan' },
    distance: isReached
      ? { ko: '전세대출을 받았어요', en: 'You have your jeonse loan' }
      : {
          ko: `조건 ${met}개 충족${also(missed, '개 미충족')}${also(open, '개 확인 필요')}`,
          en: `${counted(met, 'condition')} met${also(missed, ' missed')}${also(open, ' to check')}`,
        },
    pointsToGo: null,
    progress: met / (met + missed + open),
    isReached,
    conditions,
  };
}
