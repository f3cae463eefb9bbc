import { defineText } from '@/utils/text';

export const assetsText = defineText({
  ko: {
    title: '자산',
    refresh: '새로고침',
    empty: '흩어진 자산을 한곳에 모아 보세요',
    byHand: '직접 입력하기',
    spending: '카드·소비',
    loans: '대출 관리',
    elsewhere: '기타 자산과 대출',
    add: '추가',
    addTitle: '무엇을 추가할까요?',
    ways: {
      LinkInstitution: { title: '금융사 연결', note: '계좌와 카드를 자동으로 가져와요' },
      Import: { title: '파일 가져오기', note: '은행, 카드사, 뱅크샐러드에서 받은 파일' },
      AccountForm: { title: '계좌·자산 입력', note: '전세 보증금, 주식, 현금' },
      CardForm: { title: '신용카드 입력', note: '한도와 사용 금액' },
      LoanForm: { title: '대출 입력', note: '남은 금액과 금리' },
    },
    pairing: {
      questions: { account: '같은 계좌인가요?', card: '같은 카드인가요?' },
      help: '같다면 중복되지 않게 하나로 합칠게요.',
      same: '같아요',
      different: '달라요',
    },
  },
  en: {
    title: 'Assets',
    refresh: 'Refresh',
    empty: 'All your money in one place',
    byHand: 'Add manually',
    spending: 'Spending',
    loans: 'Loan manager',
    elsewhere: 'Other assets and loans',
    add: 'Add',
    addTitle: 'What would you like to add?',
    ways: {
      LinkInstitution: {
        title: 'Link an institution',
        note: 'Accounts and cards, updated automatically',
      },
      Import: { title: 'Import files', note: 'From a bank, a card issuer or Banksalad' },
      AccountForm: { title: 'Enter an account or asset', note: 'A jeonse deposit, shares or cash' },
      CardForm: { title: 'Enter a credit card', note: 'Its limit and what you have used' },
      LoanForm: { title: 'Enter a loan', note: 'What is left, and its rate' },
    },
    pairing: {
      questions: { account: 'Are these the same account?', card: 'Are these the same card?' },
      help: 'If so, we merge them so nothing counts twice.',
      same: 'The same',
      different: 'Different',
    },
  },
});
