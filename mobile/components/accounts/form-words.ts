import { defineText } from '@/utils/text';

export const accountFormText = defineText({
  ko: {
    add: '자산 추가',
    edit: '자산 고치기',
    name: '이름',
    nameExample: '예: 전세 보증금',
    kind: '종류',
    balance: '금액',
    amountHint: '1억 5천처럼 써도 돼요',
    institution: '금융회사 (선택)',
    none: '고르지 않음',
    note: '직접 입력한 금액은 저절로 바뀌지 않아요. 달라지면 여기에서 고쳐 주세요.',
    saved: '자산을 저장했어요',
    removals: {
      delete: {
        label: '자산 삭제',
        question: '이 자산을 삭제할까요?',
        message: '자산 목록과 순자산에서 빠져요.',
      },
      withdraw: {
        label: '내가 입력한 내용 삭제',
        question: '입력한 내용을 삭제할까요?',
        message: '계좌는 금융회사나 파일이 알려 준 대로 남아요.',
      },
    },
  },
  en: {
    add: 'Add an asset',
    edit: 'Edit asset',
    name: 'Name',
    nameExample: 'Such as Jeonse deposit',
    kind: 'Kind',
    balance: 'Amount',
    amountHint: 'In won, such as 150,000,000 or 150 million',
    institution: 'Institution (optional)',
    none: 'None',
    note: 'A typed amount does not change by itself. Edit it here when it does.',
    saved: 'Asset saved',
    removals: {
      delete: {
        label: 'Delete asset',
        question: 'Delete this asset?',
        message: 'It leaves your assets and your net worth.',
      },
      withdraw: {
        label: 'Delete what I typed',
        question: 'Delete what you typed?',
        message: 'The account stays as its institution or your file gives it.',
      },
    },
  },
});
