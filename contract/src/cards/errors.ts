import type { ErrorTable } from '../error';

export const cardsErrors = {
  target_out_of_range: {
    status: 400,
    ko: '목표는 1원부터 1억 원까지 정할 수 있어요.',
    en: 'A target is from ₩1 to ₩100,000,000.',
  },
} satisfies ErrorTable;
