import { defineText } from '@/utils/text';

export const consentText = defineText({
  ko: {
    title: '연결 동의',
    heading: (first: string, others: number) =>
      others > 0 ? `${first} 외 ${others}곳을 연결할게요` : `${first} 정보를 가져올게요`,
    purpose: '자산을 한곳에 모아 보여 드리고, 대출과 소비를 분석하는 데만 써요.',
    collected: {
      accounts: '계좌의 잔액, 금리, 만기',
      loans: '대출과 카드 대금의 남은 금액, 납부일',
      history: '최근 1년의 거래와 카드 내역',
    },
    readOnly: '조회만 해요. 돈을 옮길 수 없고, 은행 비밀번호도 받지 않아요.',
    period: '동의 기간',
    years: (count: number) => `${count}년`,
    until: (day: string) => `${day}까지예요. 연결을 해제하면 가져온 정보를 바로 삭제해요.`,
    backgroundSync: '매주 자동 업데이트',
    backgroundSyncHelp: '끄면 앱을 열 때만 가져와요',
    memos: '거래 메모',
    memosHelp: '보낸 사람과 받은 사람이 보여요',
    merchantNames: '가맹점 이름',
    merchantNamesHelp: '소비 분류와 카드 추천에 써요',
    mydata: '마이데이터 이용 동의가 필요해요',
    mydataHelp: '금융사에서 내 정보를 가져오려면 동의해 주세요. 설정에서 언제든 철회할 수 있어요.',
    agreeToMydata: '마이데이터 이용에 동의하기',
    agree: '동의하고 인증하기',
    ways: (count: number) =>
      count > 1
        ? `인증서로 한 번만 인증하면 ${count}곳이 카드까지 모두 연결돼요.`
        : '인증서로 한 번만 인증하면 카드까지 함께 연결돼요.',
    way: '인증 방법',
    wayNames: { certificate: '인증서', bankPage: '금융사 로그인' },
    bankPageHelp:
      '동의 기간과 보낼 정보는 금융사 화면에서 선택해요. 카드는 한 번 더 로그인해야 해요.',
    withBankPage: '금융사에 로그인해서 연결',
    nothingChosen: '연결할 금융사를 먼저 선택해 주세요',
    choose: '금융사 선택',
  },
  en: {
    title: 'Consent',
    heading: (first, others) =>
      others > 0 ? `Data from ${first} and ${others} more` : `Data from ${first}`,
    purpose: 'Used only to show your money in one place, and to analyse your loans and spending.',
    collected: {
      accounts: 'Balances, rates and maturities',
      loans: 'What each loan and card bill owes, and when',
      history: 'A year of transactions and card use',
    },
    readOnly: 'Read-only. We cannot move money, and never see a bank password.',
    period: 'Consent period',
    years: (count) => `${count} yr`,
    until: (day) => `Until ${day}. Unlinking erases the data at once.`,
    backgroundSync: 'Weekly updates',
    backgroundSyncHelp: 'When off, it updates only as you open the app',
    memos: 'Transaction memos',
    memosHelp: 'Shows who paid and who was paid',
    merchantNames: 'Merchant names',
    merchantNamesHelp: 'For spending categories and card picks',
    mydata: 'This needs your MyData consent',
    mydataHelp:
      'It lets us receive your data from institutions. Withdraw it in Settings at any time.',
    agreeToMydata: 'Agree to MyData',
    agree: 'Agree and continue',
    ways: (count) =>
      count > 1
        ? `One approval with a certificate links all ${count}, with their cards.`
        : 'One approval with a certificate links it, with its cards.',
    way: 'How to link',
    wayNames: { certificate: 'Certificate', bankPage: 'Institution’s page' },
    bankPageHelp:
      'You choose the period, and what is sent, on its own page. Cards take a second sign-in.',
    withBankPage: 'Sign in at the institution',
    nothingChosen: 'Choose an institution first',
    choose: 'Choose institutions',
  },
});
