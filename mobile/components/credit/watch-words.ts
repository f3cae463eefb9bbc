import { defineText } from '@/utils/text';

export const watchText = defineText({
  ko: {
    label: '신용 변동 알림',
    off: '앱을 열지 않아도 매일 한 번 조회해요. 점수가 바뀌거나 새 대출·카드·연체가 생기면 문자로 알려 드려요.',
    on: (when: string) => `변동이 있으면 문자로 알려 드려요. 다음 조회는 ${when}쯤이에요.`,
  },
  en: {
    label: 'Daily watch',
    off: 'We check once a day while the app is closed, and text you if your score moves or a new loan, card or late payment appears.',
    on: (when) => `We text you when something changes. The next check is around ${when}.`,
  },
});

export const notMeText = defineText({
  ko: {
    entry: '모르는 대출이나 카드가 있나요?',
    entryNote: '신고하고 추가 피해를 막는 방법을 알려 드려요',
    title: '명의도용 대처',
    notMine: '내 것이 아닌 대출·카드',
    badge: '명의도용 의심',
    choose: '내 명의 대출·카드에서 고르기',
    chooseHelp: '내 것이 아니라고 표시하면 플랜에서 빼고, 신고부터 안내해 드려요.',
    takeBack:
      '체크한 대출·카드는 플랜에서 뺐어요. 신고는 직접 해 주셔야 해요. 내 것이 맞다면 체크를 풀어 주세요.',
    first: '먼저 이렇게 해 주세요',
    steps: [
      '해당 금융사 대표번호로 전화해 내가 한 거래가 아니라고 알리고, 지급 정지를 요청해 주세요. 문자에 적힌 번호로는 걸지 마세요.',
      '경찰에 신고해 주세요.',
      '내 명의로 대출이나 계좌가 더 생기지 않게 아래 서비스를 신청해 주세요.',
    ],
    call: '신고와 상담',
    block: '추가 피해 막기',
    look: '내 명의 한 번에 조회하기',
    done: '조치를 마쳤어요',
    services: {
      police: ['경찰', '명의도용과 금융 사기 신고'],
      regulator: ['금융감독원', '금융 피해 상담'],
      loans: [
        '여신거래 안심차단',
        '새 대출과 카드를 막아요. 내가 신청하는 것도 막혀요. 거래하는 은행의 앱이나 영업점에서 신청하고, 영업점에서 해제할 수 있어요.',
      ],
      accounts: ['비대면 계좌개설·오픈뱅킹 안심차단', '어카운트인포나 은행 앱에서 신청해요.'],
      exposed: ['개인정보 노출 등록', '금융사가 본인 확인을 더 엄격하게 해요.'],
      phones: ['엠세이퍼', '내 명의 휴대폰을 조회하고 신규 개통을 막아요.'],
      debts: ['크레딧포유', '모든 대출과 연체를 무료로 볼 수 있어요.'],
    },
  },
  en: {
    entry: 'See a loan or card that is not yours?',
    entryNote: 'How to report it and stop more',
    title: 'This was not me',
    notMine: 'Loans and cards that are not mine',
    badge: 'Marked as not mine',
    choose: 'Choose from those in my name',
    chooseHelp: 'Mark one, and your plan leaves it out and puts reporting it first.',
    takeBack:
      'Your plan leaves it out. We tell no one, so report it yourself. If it is yours after all, untick it.',
    first: 'Do this first',
    steps: [
      'Call the lender on its main number, say that it was not you, and ask it to stop any payout. Never call a number from a text.',
      'Report it to the police.',
      'Use the services below to stop more loans and accounts in your name.',
    ],
    call: 'Report it',
    block: 'Prevent further fraud',
    look: 'See everything in your name',
    done: 'I have dealt with it',
    services: {
      police: ['Police', 'Identity theft and fraud'],
      regulator: ['Financial Supervisory Service', 'Advice for victims'],
      loans: [
        'Credit block (여신거래 안심차단)',
        'Blocks new loans and cards, your own too. Ask in your bank’s app or at a branch, and lift it at a branch.',
      ],
      accounts: [
        'Remote account and open-banking blocks',
        'Ask at Account Info or in your bank’s app.',
      ],
      exposed: [
        'Register your details as exposed',
        'Lenders then check your identity more strictly.',
      ],
      phones: ['M-Safer', 'Lists the phone lines in your name, and blocks new ones.'],
      debts: ['Credit4U', 'Shows all your debts and arrears, free.'],
    },
  },
});
