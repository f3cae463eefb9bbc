import type { ErrorTable } from '../error';

export const moneyErrors = {
  amount_empty: { status: 400, ko: '금액을 입력해 주세요.', en: 'Enter an amount.' },
  amount_invalid: {
    status: 400,
    ko: '금액을 5,000,000이나 500만 원처럼 입력해 주세요.',
    en: 'That is not an amount. Write it like 5,000,000 or 5 million.',
  },
  amount_negative: {
    status: 400,
    ko: '금액은 0보다 작을 수 없어요.',
    en: 'An amount cannot be negative.',
  },
  amount_fraction: {
    status: 400,
    ko: '1원보다 작은 단위는 쓸 수 없어요.',
    en: 'Enter a whole number of won.',
  },
  amount_too_small: { status: 400, ko: '금액이 너무 작아요.', en: 'That amount is too small.' },
  amount_too_large: { status: 400, ko: '금액이 너무 커요.', en: 'That amount is too large.' },
} satisfies ErrorTable;
