import type { ErrorTable } from '../error';

export const upcomingErrors = {
  day_of_month_invalid: {
    status: 400,
    ko: '1부터 31까지의 날짜를 입력해 주세요.',
    en: 'Enter a day of the month, from 1 to 31.',
  },
  paying_account_invalid: {
    status: 400,
    ko: '출금 계좌는 내 입출금 계좌 중에서 골라 주세요.',
    en: 'Choose one of your current accounts to pay it.',
  },
  only_regular_dismissed: {
    status: 400,
    ko: '카드 대금과 대출은 목록에서 뺄 수 없어요.',
    en: 'A card bill or a loan cannot be dismissed.',
  },
} satisfies ErrorTable;
