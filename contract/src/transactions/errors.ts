import type { ErrorTable } from '../error';

export const transactionsErrors = {
  range_reversed: {
    status: 400,
    ko: '범위의 시작과 끝이 바뀌었어요. 다시 확인해 주세요.',
    en: 'The range ends before it starts. Check both ends.',
  },
  not_a_purchase: {
    status: 409,
    ko: '카테고리는 카드 결제에만 정할 수 있어요.',
    en: 'Only a card purchase has a category.',
  },
  merchant_unknown: {
    status: 409,
    ko: '가맹점 이름을 알 수 없어서 이 결제만 바꿀 수 있어요.',
    en: 'The merchant is not known, so only this purchase can be changed.',
  },
  category_edit_limit: {
    status: 409,
    ko: ({ limit }) =>
      `카테고리는 ${limit}건까지 바꿀 수 있어요. 가맹점 단위로 바꾸면 건수가 줄어요.`,
    en: ({ limit }) =>
      `You can keep ${limit} category changes. One for a whole merchant replaces its single ones.`,
  },
} satisfies ErrorTable;
