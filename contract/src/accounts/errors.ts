import type { ErrorTable } from '../error';

export const accountsErrors = {
  accounts_cannot_pair: {
    status: 409,
    ko: '한곳에서 따로 알려 준 계좌나 카드라서 하나로 합칠 수 없어요.',
    en: 'One source lists these apart, so they cannot be the same account or card.',
  },
} satisfies ErrorTable;
