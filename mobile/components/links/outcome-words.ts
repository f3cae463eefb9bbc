import { defineText } from '@/utils/text';

export const outcomeText = defineText({
  ko: {
    title: '자산 연결',
    working: '연결하고 있어요',
    workingHelp: '금융사마다 몇 초쯤 걸려요.',
    signInEach: '금융사마다 로그인해 주세요',
    signInHelp: '동의 기간과 보낼 정보는 금융사 화면에서 선택해요.',
    linkedCount: (count: number) => `${count}곳을 연결했어요`,
    linkedHelp: '거래 내역은 이 화면을 닫아도 계속 가져와요.',
    someFailed: (count: number) => `${count}곳은 연결하지 못했어요. 아래에서 다시 시도해 주세요.`,
    noneLinked: '연결된 곳이 없어요',
    noneLinkedHelp: '아래에서 이유를 확인해 주세요.',
    status: {
      needs_sign_in: '로그인이 필요해요',
      linking: '연결하는 중',
      nothing_held: '연결할 계좌나 카드가 없어요',
      failed: '연결하지 못했어요',
      linked: '연결했어요',
    },
    held: (accounts: number, cards: number) =>
      [accounts && `계좌 ${accounts}개`, cards && `카드 ${cards}장`].filter(Boolean).join(' · '),
    signIn: '로그인',
    useCertificate: '인증서로 연결',
    done: '내 자산 보기',
    cancelled: '연결을 취소했어요. 저장된 정보는 없어요.',
    pageDidNotOpen: '로그인 화면을 열지 못했어요. 팝업을 허용하거나 인증서로 연결해 주세요.',
    signInFailed: {
      other_person: '본인 명의로 로그인해야 연결할 수 있어요.',
      refused: '금융사 로그인을 완료하지 못했어요. 잠시 후 다시 시도해 주세요.',
    },
    cardsPending: '카드는 따로 한 번 더 인증해야 가져올 수 있어요.',
    linkCards: '카드도 연결하기',
    returning: '앱으로 돌아가고 있어요',
    returnLost: '로그인을 이어 가지 못했어요',
    returnLostHelp: '연결하던 화면이 닫혔어요. 저장된 정보는 없으니 다시 시작해 주세요.',
  },
  en: {
    title: 'Link accounts',
    working: 'Linking',
    workingHelp: 'Each institution takes a few seconds.',
    signInEach: 'Sign in at each institution',
    signInHelp: 'You choose the period, and what is sent, on its own page.',
    linkedCount: (count) => (count === 1 ? '1 institution linked' : `${count} institutions linked`),
    linkedHelp: 'History keeps arriving after you leave this screen.',
    someFailed: (count) => `${count} could not be linked. You can try again below.`,
    noneLinked: 'Nothing was linked',
    noneLinkedHelp: 'The reasons are below.',
    status: {
      needs_sign_in: 'Needs a sign-in',
      linking: 'Linking',
      nothing_held: 'You hold no account or card here',
      failed: 'Could not link',
      linked: 'Linked',
    },
    held: (accounts, cards) =>
      [
        accounts && `${accounts} ${accounts === 1 ? 'account' : 'accounts'}`,
        cards && `${cards} ${cards === 1 ? 'card' : 'cards'}`,
      ]
        .filter(Boolean)
        .join(' · '),
    signIn: 'Sign in',
    useCertificate: 'Use a certificate',
    done: 'See my assets',
    cancelled: 'Linking was cancelled. Nothing was saved.',
    pageDidNotOpen: 'The sign-in page did not open. Allow pop-ups, or use a certificate.',
    signInFailed: {
      other_person: 'Only accounts in your own name can be linked.',
      refused: 'The institution could not finish the sign-in. Please try again later.',
    },
    cardsPending: 'Its cards need one more sign-in of their own.',
    linkCards: 'Link the cards too',
    returning: 'Returning to the app',
    returnLost: 'The sign-in could not continue',
    returnLostHelp:
      'The screen that began it has closed. Nothing was saved, so please start again.',
  },
});
