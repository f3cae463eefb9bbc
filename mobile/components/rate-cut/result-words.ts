import {
  LIKELY_INCOME_RISE_PERCENT as INCOME_RISE,
  LIKELY_SCORE_RISE as SCORE_RISE,
} from '@csf/contract/rate-cut/diagnose';
import { defineText } from '@/utils/text';

export const resultText = defineText({
  ko: {
    results: { likely: '가능성 높음', possible: '가능성 있음', unlikely: '가능성 낮음' },
    summaries: {
      likely: '지금 금리 인하를 요구해 보세요.',
      possible: '뚜렷하지는 않지만 요구해 볼 근거가 있어요.',
      unlikely: '아직은 금리를 낮출 근거를 찾지 못했어요.',
    },
    why: '이렇게 판단했어요',
    scores: '대출 당시 → 진단 시점 점수',
    incomeRise: '소득 증가율',
    reasons: {
      score_rose_enough: `신용점수가 ${SCORE_RISE}점 이상 올랐어요.`,
      score_rose: `신용점수가 올랐지만 ${SCORE_RISE}점에는 못 미쳐요.`,
      score_reported: '신용점수가 올랐다고 알려 주셨어요.',
      score_not_higher: '조회 기록으로는 점수가 대출 당시보다 높지 않아요.',
      score_unknown: '점수 기록이 없어 대출 당시와 비교하지 못했어요.',
      income_rose_enough: `소득이 ${INCOME_RISE}% 이상 늘었어요.`,
      income_rose: `소득이 늘었어요. ${INCOME_RISE}% 이상이면 가능성이 더 높아요.`,
      promotion: '승진은 요구 사유가 돼요.',
      new_job: '취업이나 더 나은 조건의 이직은 요구 사유가 돼요.',
      debt_down: '부채 감소는 요구 사유가 돼요.',
      assets_up: '재산 증가는 요구 사유가 돼요.',
      no_change: '대출을 받은 뒤 달라진 점을 선택하지 않았어요.',
    },
    cautions: {
      overdue: '이 대출은 연체 중이라 거절되기 쉬워요. 밀린 금액부터 갚아 주세요.',
      excluded_loan:
        '정책대출과 예금담보대출은 금리가 신용 상태로 정해지지 않아 금리인하요구권 대상이 아니에요.',
    },
    next: '이렇게 해 보세요',
    yourLender: '금융사',
    howToAsk: (lender: string, day: string, answerBy: string) => [
      `${lender} 앱이나 영업점에서 금리 인하를 신청해요.`,
      '소득이나 직장이 달라졌다면 재직증명서, 근로소득 원천징수영수증 같은 서류를 함께 내요.',
      `${day}에 접수되면 ${answerBy}까지 결과를 받아요. 서류 보완 기간은 포함되지 않아요.`,
    ],
    howToImprove: '신용점수를 올린 뒤 다시 진단하거나, 금리가 더 낮은 대출을 찾아보세요.',
    whenExcluded: '이자를 줄이고 싶다면 금리가 더 낮은 대출이 있는지 비교해 보세요.',
    raise: '신용점수 올리기',
    compare: '대출 비교하기',
    disclaimer: '참고용이에요. 실제 결과는 금융사가 정해요.',
  },
  en: {
    results: { likely: 'Likely', possible: 'Possible', unlikely: 'Unlikely' },
    summaries: {
      likely: 'Now is a good time to ask for a lower rate.',
      possible: 'You have grounds to ask, though they are not strong.',
      unlikely: 'We found no grounds for a lower rate yet.',
    },
    why: 'Why',
    scores: 'Score, from the loan to this diagnosis',
    incomeRise: 'Rise in income',
    reasons: {
      score_rose_enough: `Your score rose by ${SCORE_RISE} points or more.`,
      score_rose: `Your score rose, but by less than ${SCORE_RISE} points.`,
      score_reported: 'You told us that your score went up.',
      score_not_higher: 'In our records your score is no higher than when you took the loan.',
      score_unknown: 'We lack the scores to compare with when you took the loan.',
      income_rose_enough: `Your income rose by ${INCOME_RISE}% or more.`,
      income_rose: `Your income rose. A rise of ${INCOME_RISE}% or more is a stronger reason.`,
      promotion: 'A promotion is a reason to ask.',
      new_job: 'A first or better job is a reason to ask.',
      debt_down: 'Less debt is a reason to ask.',
      assets_up: 'More assets are a reason to ask.',
      no_change: 'You reported no improvement since you took the loan.',
    },
    cautions: {
      overdue: 'This loan is overdue, so a request may well be refused. Pay the arrears first.',
      excluded_loan:
        'The right does not cover policy loans or loans secured on deposits, whose rates do not depend on your credit.',
    },
    next: 'What to do next',
    yourLender: 'your lender',
    howToAsk: (lender, day, answerBy) => [
      `Ask for a rate cut in the app or at a branch of ${lender}.`,
      'If your income or job changed, send proof, such as a certificate of employment or a withholding tax receipt.',
      `A request received on ${day} must be answered by ${answerBy}. Days spent waiting for your documents are added.`,
    ],
    howToImprove: 'Raise your score and diagnose again, or look for a loan with a lower rate.',
    whenExcluded: 'To pay less interest, see whether another loan has a lower rate.',
    raise: 'Raise my score',
    compare: 'Compare loans',
    disclaimer: 'This is a guide. Each lender decides by its own standards.',
  },
});
