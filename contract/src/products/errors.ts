import type { ErrorTable } from '../error';

export const productsErrors = {
  saving_amount_range: {
    status: 400,
    ko: '금액은 1원부터 100억 원까지 입력할 수 있어요.',
    en: 'Enter an amount from ₩1 to ₩10,000,000,000.',
  },
} satisfies ErrorTable;
