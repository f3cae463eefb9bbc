import type { ErrorTable } from '../error';

export const planErrors = {
  goal_date_range: {
    status: 400,
    ko: '목표 날짜는 내일부터 5년 안으로 정해 주세요.',
    en: 'Choose a date from tomorrow to five years from now.',
  },
  goal_score_missing: {
    status: 400,
    ko: '목표 점수를 입력해 주세요.',
    en: 'Enter the score to reach.',
  },
  repayment_too_large: {
    status: 400,
    ko: '남은 대출금보다 많이 갚을 수는 없어요.',
    en: 'That is more than is left on the loan.',
  },
  card_use_unknown: {
    status: 400,
    ko: '한도와 사용 금액이 등록된 신용카드가 없어요. 자산에서 카드를 추가해 주세요.',
    en: 'We know the limit and use of no credit card. Add one under Assets.',
  },
  card_use_over_limit: {
    status: 400,
    ko: '전체 카드 한도보다 많아요.',
    en: 'That is more than your card limits together.',
  },
} satisfies ErrorTable;
