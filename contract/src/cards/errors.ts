import type { ErrorTable } from '../error';

export const cardsErrors = {
  target_out_of_range: {
    status: 400,
    ko: '목표는 1원부터 1억 원까지 정할 수 있어요.',
    en: 'A target is from ₩1 to ₩100,000,000.',
  },
  card_use_too_large: {
    status: 400,
    ko: '사용 금액이 한도보다 훨씬 커요. 두 금액을 확인해 주세요.',
    en: 'That is far more than the limit. Check both amounts.',
  },
} satisfies ErrorTable;
