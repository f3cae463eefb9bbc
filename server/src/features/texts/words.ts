export interface Wording {
  /** No figure, link or offer: others can read a lock screen, and an offer makes it an advert. */
  text: string;
  /** Goes at any hour, every time, and whatever the member's consents. */
  isAboutSignIn?: true;
  /** Goes whatever the member's consents, since their data is kept without them too. */
  isAboutDeletion?: true;
  toFormerNumber?: true;
}

export const TEXTS = {
  score_moved: { text: '신용점수가 바뀌었어요. 앱에서 이유를 확인해 보세요.' },
  new_loan: { text: '내 명의로 새 대출이 등록됐어요. 내가 받은 대출인지 앱에서 확인해 주세요.' },
  new_card: { text: '내 명의로 새 카드가 등록됐어요. 내가 만든 카드인지 앱에서 확인해 주세요.' },
  new_arrear: { text: '신용정보에 중요한 변동이 생겼어요. 앱을 열어 확인해 주세요.' },
  bonus_lapsing: { text: '신용점수 가점이 곧 만료돼요. 앱에서 연장할 수 있는지 확인해 보세요.' },
  shortfall_ahead: { text: '다가오는 납부일에 잔액이 부족할 수 있어요. 앱에서 확인해 주세요.' },
  shortfall_near: {
    text: '납부일이 얼마 남지 않았는데 잔액이 부족할 수 있어요. 오늘 앱에서 확인해 주세요.',
  },
  links_ending: {
    text: '오랫동안 접속하지 않아 연결한 금융사의 정보가 늦어도 한 달 안에 삭제돼요. 계속 쓰려면 지금 앱에 로그인해 주세요.',
    isAboutDeletion: true,
  },
  links_ended: {
    text: '오랫동안 접속하지 않아 금융사 연결을 해제하고 가져온 정보를 삭제했어요. 앱에서 다시 연결할 수 있어요.',
    isAboutDeletion: true,
  },
  new_device: {
    text: '새 기기에서 로그인했어요. 본인이 아니라면 앱에서 바로 비밀번호를 바꿔 주세요.',
    isAboutSignIn: true,
  },
  password_reset: {
    text: '비밀번호가 재설정됐어요. 본인이 아니라면 앱에서 바로 다시 재설정해 주세요.',
    isAboutSignIn: true,
  },
  email_changed: {
    text: '로그인 이메일이 바뀌었어요. 본인이 아니라면 앱에서 바로 비밀번호를 재설정해 주세요.',
    isAboutSignIn: true,
  },
  number_changed: {
    text: '계정의 휴대폰 번호가 이 번호로 바뀌었어요.',
    isAboutSignIn: true,
  },
  number_left: {
    text: '계정의 휴대폰 번호가 다른 번호로 바뀌었어요. 본인이 아니라면 앱에서 바로 비밀번호를 재설정해 주세요.',
    isAboutSignIn: true,
    toFormerNumber: true,
  },
} satisfies Record<string, Wording>;

export type TextTopic = keyof typeof TEXTS;
