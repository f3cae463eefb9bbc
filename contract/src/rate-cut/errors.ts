import type { ErrorTable } from '../error';

export const rateCutErrors = {
  income_rise_invalid: {
    status: 400,
    ko: '소득 증가율을 0부터 1,000 사이 숫자로 입력해 주세요. 예: 12.5',
    en: 'Enter the rise in income as a percentage from 0 to 1,000, such as 12.5.',
  },
  loan_not_negotiable: {
    status: 409,
    ko: '금리 인하와 갈아타기는 금융사에서 받은 내 대출만 할 수 있어요.',
    en: 'Only a loan that you took from a financial company can have its rate cut or be moved.',
  },
} satisfies ErrorTable;
