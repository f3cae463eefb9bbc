import { defineText } from '@/utils/text';

export const guideText = defineText({
  ko: {
    heading: '어디서 받은 파일인가요?',
    intro: '파일 받는 방법을 알려 드릴게요. 이미 있다면 바로 선택해 주세요.',
    drop: '이 화면에 끌어다 놓아도 돼요.',
    privacy: '파일과 비밀번호는 읽는 데만 쓰고 보관하지 않아요.',
    mayDiffer: '메뉴 이름과 위치는 앱 버전에 따라 다를 수 있어요.',
    guideTitle: (source: string) => `${source} 파일 받기`,
    sources: {
      kakaobank: {
        title: '카카오뱅크',
        description: '거래 내역 엑셀 파일',
        steps: [
          '카카오뱅크 앱에서 계좌를 열고 ‘관리’를 눌러요.',
          '‘거래내역 다운로드’에서 기간과 이메일을 입력해요.',
          '메일로 온 엑셀 파일을 이 기기에 저장해요.',
        ],
        tip: '비밀번호는 보통 생년월일 6자리예요. 1년씩 나눠 받은 파일도 함께 선택하면 하나로 합쳐 드려요.',
      },
      'toss-bank': {
        title: '토스뱅크',
        description: '거래 내역 엑셀 파일',
        steps: [
          '토스뱅크의 ‘고객센터’에서 ‘증명서 발급’을 눌러요.',
          '‘거래내역’에서 계좌와 기간을 선택하고, 엑셀 파일을 이메일로 받아요.',
          '메일로 온 파일을 이 기기에 저장해요.',
        ],
        tip: '비밀번호는 보통 생년월일 6자리예요. 파일 이름이 같아도 계좌별로 구분해요.',
      },
      'k-bank': {
        title: '케이뱅크',
        description: '거래 내역 엑셀 파일',
        steps: [
          '케이뱅크 앱이나 홈페이지에서 계좌의 거래 내역을 열어요.',
          '기간을 선택하고 엑셀 파일로 받아요. 메뉴가 안 보이면 ‘거래내역’을 검색해 보세요.',
          '받은 파일을 이 기기에 저장해요.',
        ],
        tip: 'PDF로 받는 체크카드 내역서는 읽을 수 없어요. 계좌의 거래 내역을 받아 주세요.',
      },
      banksalad: {
        title: '뱅크샐러드',
        description: '신용점수, 대출, 자산까지 한 번에',
        steps: [
          '뱅크샐러드 앱의 ‘가계부’에서 톱니바퀴를 눌러요.',
          '‘파일로 받기’에서 기간, 이메일, 비밀번호를 정해요.',
          '메일로 온 zip 파일을 이 기기에 저장해요. 압축은 풀지 않아도 돼요.',
        ],
        tip: '은행 파일과 겹치는 거래는 한 번만 반영해요.',
      },
      other: {
        title: '다른 은행·카드',
        description: '국민, 신한, 농협, 삼성카드 등',
        steps: [
          'PC에서 은행이나 카드사 홈페이지에 로그인해요.',
          '은행은 ‘거래내역조회’, 카드사는 ‘이용내역’에서 기간을 선택해요.',
          '엑셀 파일로 저장해요.',
        ],
        tip: '국민, 신한, 우리, 하나, 농협, 기업은행과 신한, 삼성, 현대, 국민, 롯데카드 파일을 지원해요. PDF와 카드 명세서는 읽을 수 없어요.',
      },
    },
  },
  en: {
    heading: 'Where is your file from?',
    intro: 'Pick one to see how to get its file. If you have the files, just choose them.',
    drop: 'You can also drop them on this page.',
    privacy: 'Files and their passwords are only read, and never kept.',
    mayDiffer: 'Menus may differ in your version of the app.',
    guideTitle: (source) => `${source}: get the file`,
    sources: {
      kakaobank: {
        title: 'KakaoBank',
        description: 'Transactions as an Excel file',
        steps: [
          'In the KakaoBank app, open the account and tap 관리 (Manage).',
          'Under 거래내역 다운로드 (Download transactions), enter a period and your email.',
          'Save the Excel file from the email to this device.',
        ],
        tip: 'The password is usually your birth date as YYMMDD. Choose several yearly files together, and we merge them.',
      },
      'toss-bank': {
        title: 'Toss Bank',
        description: 'Transactions as an Excel file',
        steps: [
          'In Toss Bank, open 고객센터 (Help) and then 증명서 발급 (Certificates).',
          'Under 거래내역 (Transactions), pick the account and period, and have it emailed as Excel.',
          'Save the file from the email to this device.',
        ],
        tip: 'The password is usually your birth date as YYMMDD. Accounts are told apart even when their files share a name.',
      },
      'k-bank': {
        title: 'K bank',
        description: 'Transactions as an Excel file',
        steps: [
          'In the K bank app or website, open the account’s transactions.',
          'Pick a period and export it as Excel. If you see no such menu, search for 거래내역.',
          'Save the file to this device.',
        ],
        tip: 'The debit card’s PDF statement cannot be read, so export the account.',
      },
      banksalad: {
        title: 'Banksalad',
        description: 'Score, loans and assets in one file',
        steps: [
          'In the Banksalad app, open 가계부 (Ledger) and tap the gear.',
          'Under 파일로 받기 (Get as a file), set a period, your email and a password.',
          'Save the zip from the email to this device. There is no need to unpack it.',
        ],
        tip: 'Transactions that a bank’s file also holds count once.',
      },
      other: {
        title: 'Another bank or card',
        description: 'KB, Shinhan, NH, Samsung Card and more',
        steps: [
          'On a computer, sign in to the bank’s or the issuer’s website.',
          'Pick a period under 거래내역조회 (a bank) or 이용내역 (a card).',
          'Save it as Excel.',
        ],
        tip: 'Banks: KB, Shinhan, Woori, Hana, NH and IBK. Cards: Shinhan, Samsung, Hyundai, KB and Lotte. PDFs and monthly card bills cannot be read.',
      },
    },
  },
});

export type Source = keyof typeof guideText.ko.sources;
