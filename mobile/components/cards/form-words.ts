import { defineText } from '@/utils/text';

export const cardFormText = defineText({
  ko: {
    add: '신용카드 추가',
    edit: '신용카드 고치기',
    issuer: '카드사',
    name: '카드 이름',
    nameExample: '예: 생활비 카드',
    limit: '한도',
    amountHint: '500만처럼 써도 돼요',
    used: '쓴 금액',
    usedHint: '아직 갚지 않은 금액이에요. 남은 할부도 더해 주세요',
    note: '한도에 비해 얼마나 쓰는지가 신용점수에 반영돼요. 입력한 카드는 신용 탭에서 볼 수 있어요.',
    saved: '카드를 저장했어요. 신용 탭에서 볼 수 있어요',
    removals: {
      delete: {
        label: '카드 삭제',
        question: '이 카드를 삭제할까요?',
        message: '내 카드 목록에서 빠져요.',
      },
      withdraw: {
        label: '내가 입력한 내용 삭제',
        question: '입력한 내용을 삭제할까요?',
        message: '카드는 카드사나 신용평가사가 알려 준 대로 남아요.',
      },
    },
  },
  en: {
    add: 'Add a credit card',
    edit: 'Edit credit card',
    issuer: 'Issuer',
    name: 'Card name',
    nameExample: 'Such as Everyday card',
    limit: 'Limit',
    amountHint: 'In won, such as 5,000,000',
    used: 'Used',
    usedHint: 'What is not yet paid, instalments included',
    note: 'How much of your limit you use affects your score. The card is listed on Credit.',
    saved: 'Card saved. It is listed on Credit',
    removals: {
      delete: {
        label: 'Delete card',
        question: 'Delete this card?',
        message: 'It leaves your list of cards.',
      },
      withdraw: {
        label: 'Delete what I typed',
        question: 'Delete what you typed?',
        message: 'The card stays as its issuer or the bureau gives it.',
      },
    },
  },
});
