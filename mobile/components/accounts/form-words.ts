import { defineText } from '@/utils/text';

export const accountFormText = defineText({
  ko: {
    add: '자산 추가',
    edit: '자산 수정',
    name: '이름',
    nameExample: '예: 전세 보증금',
    kind: '종류',
    balance: '금액',
    amountHint: '1억 5천처럼 입력해도 돼요',
    institution: '금융사 (선택)',
    none: '선택 안 함',
    note: '직접 입력한 금액은 자동으로 바뀌지 않아요. 달라지면 여기서 수정해 주세요.',
    saved: '자산을 저장했어요',
    removals: {
      delete: {
        label: '자산 삭제',
        question: '이 자산을 삭제할까요?',
        message: '자산 목록과 순자산에서 빠져요.',
      },
      withdraw: {
        label: '직접 입력한 내용 삭제',
        question: '입력한 내용을 삭제할까요?',
        message: '금융사나 파일에서 가져온 계좌 정보는 그대로 남아요.',
      },
    },
  },
  en: {
    add: 'Add an asset',
    edit: 'Edit asset',
    name: 'Name',
    nameExample: 'e.g. Jeonse deposit',
    kind: 'Kind',
    balance: 'Amount',
    amountHint: 'In won, such as 150,000,000 or 150 million',
    institution: 'Institution (optional)',
    none: 'None',
    note: 'This amount does not update automatically. Edit it here when it changes.',
    saved: 'Asset saved',
    removals: {
      delete: {
        label: 'Delete asset',
        question: 'Delete this asset?',
        message: 'It will be removed from your assets and net worth.',
      },
      withdraw: {
        label: 'Delete what I entered',
        question: 'Delete what you entered?',
        message: 'What came from the institution or your file stays.',
      },
    },
  },
});
