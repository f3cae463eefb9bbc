import type { ErrorTable } from '../error';

export const upcomingErrors = {
  day_of_month_invalid: {
    status: 400,
    ko: '1부터 31까지의 날짜를 입력해 주세요.',
    en: 'Enter a day of the month, from 1 to 31.',
  },
  paying_account_invalid: {
    status: 400,
    ko: '출금 계좌는 내 입출금 계좌 중에서 선택해 주세요.',
    en: 'Choose one of your current accounts to pay it.',
  },
  correction_not_allowed: {
    status: 400,
    ko: '이 항목에서는 바꿀 수 없는 내용이에요.',
    en: 'That cannot be changed for this kind of item.',
  },
} satisfies ErrorTable;
