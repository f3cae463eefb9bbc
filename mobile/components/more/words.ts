import { defineText } from '@/utils/text';

export const moreText = defineText({
  ko: {
    title: '전체',
    groups: {
      staff: '상담원',
      credit: '신용',
      loans: '대출',
      money: '카드와 자산',
      help: '도움과 설정',
      app: '앱',
    },
    entries: {
      Raise: { title: '신용점수 올리기', description: '납부 내역을 제출하고 가점을 받아요' },
      Reports: { title: '신용 리포트', description: '상담원의 1:1 분석과 관리 방법' },
      Compare: { title: '대출 비교', description: '확정 금리와 한도를 한 번에' },
      Loans: { title: '대출 관리', description: '상환율과 다음 납부일' },
      RateCut: { title: '금리인하 진단', description: '이자를 줄일 수 있는지 알아봐요' },
      Spending: { title: '카드·소비', description: '이번 달 소비와 목표' },
      Recommend: { title: '카드 추천', description: '내 소비에 맞는 카드 3장' },
      Products: { title: '금융 상품', description: '나에게 맞는 예금, 적금, 대출' },
      Valuation: { title: '차·집 시세', description: '차량 번호나 주소로 조회해요' },
      Inquiries: { title: '1:1 문의', description: '평일에 순서대로 답변해요' },
      Settings: { title: '설정', description: '계정, 비밀번호, 언어' },
      AgentConsole: { title: '상담원 콘솔', description: '문의와 리포트 요청 처리' },
    },
  },
  en: {
    title: 'More',
    groups: {
      staff: 'Staff',
      credit: 'Credit',
      loans: 'Loans',
      money: 'Cards and assets',
      help: 'Help and settings',
      app: 'App',
    },
    entries: {
      Raise: { title: 'Credit-raising', description: 'Earn points for bills you paid' },
      Reports: { title: 'Reports', description: 'An agent’s analysis and tips' },
      Compare: { title: 'Loan compare', description: 'Confirmed rates and limits' },
      Loans: { title: 'Loan manager', description: 'Repayment and next due dates' },
      RateCut: { title: 'Rate-cut diagnosis', description: 'See if your interest could fall' },
      Spending: { title: 'Cards & spending', description: 'This month against your targets' },
      Recommend: { title: 'Card recommendation', description: 'Three cards for how you spend' },
      Products: { title: 'Products', description: 'Deposits, savings and loans' },
      Valuation: { title: 'Valuation', description: 'A car by plate, a home by address' },
      Inquiries: { title: 'Inquiries', description: 'Answered in order on weekdays' },
      Settings: { title: 'Settings', description: 'Account, password, language' },
      AgentConsole: { title: 'Agent console', description: 'Inquiries and report requests' },
    },
  },
});
