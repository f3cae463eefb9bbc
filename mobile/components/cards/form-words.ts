import { defineText } from '@/utils/text';

export const cardFormText = defineText({
  ko: {
    add: '신용카드 추가',
    edit: '신용카드 수정',
    issuer: '카드사',
    name: '카드 이름',
    nameExample: '예: 생활비 카드',
    limit: '한도',
    amountHint: '500만처럼 입력해도 돼요',
    used: '사용 금액',
    usedHint: '아직 갚지 않은 금액이에요. 남은 할부도 포함해 주세요',
    note: '한도 대비 사용 금액은 신용점수에 영향을 줘요. 입력한 카드는 신용 탭에서 볼 수 있어요.',
    saved: '카드를 저장했어요. 신용 탭에서 볼 수 있어요',
    removals: {
      delete: {
        label: '카드 삭제',
        question: '이 카드를 삭제할까요?',
        message: '내 카드 목록에서 빠져요.',
      },
      withdraw: {
        label: '직접 입력한 내용 삭제',
        question: '입력한 내용을 삭제할까요?',
        message: '카드사나 신용평가사에서 가져온 카드 정보는 그대로 남아요.',
      },
    },
  },
  en: {
    add: 'Add a credit card',
    edit: 'Edit credit card',
    issuer: 'Issuer',
    name: 'Card name',
    nameExample: 'e.g. Everyday card',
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
        message: 'It will be removed from your cards.',
      },
      withdraw: {
        label: 'Delete what I entered',
        question: 'Delete what you entered?',
        message: 'What came from the issuer or the bureau stays.',
      },
    },
  },
});
