import type { ErrorTable } from '../error';

export const compareErrors = {
  purpose_missing: { status: 400, ko: '대출 목적을 선택해 주세요.', en: 'Choose a purpose.' },
  employment_missing: {
    status: 400,
    ko: '직업 형태를 선택해 주세요.',
    en: 'Choose an employment type.',
  },
  housing_missing: { status: 400, ko: '주거 형태를 선택해 주세요.', en: 'Choose a housing type.' },
  loan_amount_range: {
    status: 400,
    ko: '대출 금액은 50만 원부터 3억 원까지 비교할 수 있어요. 3,000만처럼 단위까지 입력해 주세요.',
    en: 'You can compare loans from ₩500,000 to ₩300,000,000.',
  },
  income_range: {
    status: 400,
    ko: '연 소득은 10만 원부터 100억 원까지 입력할 수 있어요. 4,000만처럼 입력하고, 없으면 0을 입력해 주세요.',
    en: 'Annual income runs from ₩100,000 to ₩10,000,000,000. Enter 0 if you have none.',
  },
  fee_rate_invalid: {
    status: 400,
    ko: '중도상환수수료율은 0%부터 5%까지예요. 1.2처럼 입력해 주세요.',
    en: 'A prepayment fee runs from 0% to 5%. Enter it like 1.2.',
  },
  offer_rate_illegal: {
    status: 400,
    ko: '법정 최고 금리는 연\u00a020%예요. 금리를 다시 확인해 주세요.',
    en: 'The legal maximum is 20% a year. Check the rate.',
  },
  comparison_limit: {
    status: 409,
    ko: ({ limit }) =>
      `비교 결과는 ${limit}개까지 보관해요. 지난 결과를 삭제하고 다시 시도해 주세요.`,
    en: ({ limit }) => `You can keep ${limit} comparisons. Delete an old one and try again.`,
  },
  offer_expired: {
    status: 409,
    ko: '유효 기간이 지난 조건이에요. 다시 비교해 주세요.',
    en: 'This offer has expired. Compare again.',
  },
  no_lender_answered: {
    status: 502,
    ko: '응답한 금융사가 없어 저장하지 않았어요. 잠시 후 다시 시도해 주세요.',
    en: 'No lender answered, and nothing was saved. Please try again in a moment.',
  },
} satisfies ErrorTable;
