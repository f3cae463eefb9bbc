import { defineText } from '@/utils/text';

// Kept short: Home brings these into the browser's first script.
export const totalsText = defineText({
  ko: {
    title: '내 자산',
    seeAll: '전체 보기',
    netWorth: '순자산',
    held: '총자산',
    parts: { deposit: '입출금·예금', savings: '적금', otherAssets: '투자·부동산·기타' },
    loan: '대출',
    loanUnknown: '확인 전',
    atLeast: (amount: string) => `${amount} 이상`,
    link: '자산 연결하기',
    importHelp: '은행이나 뱅크샐러드에서 받은 파일을 가져오면 계좌와 대출을 모아 보여 드려요.',
    linkHelp: '카카오뱅크, 케이뱅크, 토스뱅크의 계좌와 대출, 카드를 인증 한 번으로 모아 보세요.',
  },
  en: {
    title: 'My assets',
    seeAll: 'See all',
    netWorth: 'Net worth',
    held: 'Total assets',
    parts: { deposit: 'Deposits', savings: 'Savings', otherAssets: 'Other assets' },
    loan: 'Loans',
    loanUnknown: 'Not known yet',
    atLeast: (amount) => `At least ${amount}`,
    link: 'Link accounts',
    importHelp: 'Import a file from your bank or Banksalad to see your accounts and loans.',
    linkHelp:
      'See your accounts, loans and cards from KakaoBank, K bank and Toss Bank with one approval.',
  },
});
