import { defineText } from '@/utils/text';

export const welcomeText = defineText({
  ko: {
    title: '신용점수 파이낸스',
    headline: '내 신용점수,\n확인하고 올려 보세요',
    check: { title: '무료로, 몇 번이든 조회', subtitle: '조회해도 점수에 영향이 없어요' },
    raise: {
      title: '납부 내역으로 점수 올리기',
      subtitle: '건강보험, 국민연금, 통신비 내역을 제출해요',
    },
    link: { title: '흩어진 계좌를 한곳에', subtitle: '인터넷은행부터 저축은행까지 연결해요' },
    record: { title: '내 점수를 꾸준히 기록', subtitle: '무료로 확인하는 방법도 알려 드려요' },
    guide: {
      title: '납부 내역으로 점수 올리기',
      subtitle: '신용평가사에 직접 제출하는 방법을 알려 드려요',
    },
    files: { title: '흩어진 계좌를 한곳에', subtitle: '은행에서 받은 거래 내역 파일로 모아요' },
    setUp: '처음 설정하기',
    signUp: '가입하기',
    signIn: '로그인',
    certificate: '인증서로 로그인',
    demoTitle: '가상 인물로 둘러보기',
    demoNote: '가입하지 않고 바로 체험해 보세요.',
    otherLanguage: 'English',
  },
  en: {
    title: 'Credit Score Finance',
    headline: 'Check your credit score,\nthen raise it',
    check: { title: 'Free, as often as you like', subtitle: 'Checking never affects your score' },
    raise: {
      title: 'Earn points for bills you paid',
      subtitle: 'Send insurance, pension and phone records',
    },
    link: {
      title: 'Every account in one place',
      subtitle: 'From internet-only banks to savings banks',
    },
    record: { title: 'Keep track of your score', subtitle: 'See where to get it free' },
    guide: {
      title: 'Earn points for bills you paid',
      subtitle: 'See how to send records to a bureau',
    },
    files: {
      title: 'Every account in one place',
      subtitle: 'From the files that your banks give you',
    },
    setUp: 'Set up',
    signUp: 'Sign up',
    signIn: 'Sign in',
    certificate: 'Sign in with a certificate',
    demoTitle: 'Look around as a fictional person',
    demoNote: 'One tap, and no sign-up.',
    otherLanguage: '한국어',
  },
});

export const signedOutText = defineText({
  ko: {
    signedOut: '로그아웃됐어요',
    notDeleted: '아직 탈퇴되지 않았어요',
    deleted: '탈퇴했어요',
    deleteAgain: '로그인한 뒤 다시 탈퇴해 주세요.',
    because: {
      password_changed: '비밀번호가 바뀌었어요. 직접 바꾸지 않았다면 바로 재설정해 주세요.',
      account_deleted: '계정과 모든 기록을 삭제했어요. 그동안 이용해 주셔서 감사해요.',
      token_reused: '이 기기의 로그인 정보가 다른 곳에서도 사용돼 안전을 위해 로그아웃했어요.',
      device_ended: '다른 기기에서 이 기기를 로그아웃했어요.',
      too_old: '로그인한 지 오래돼 안전을 위해 다시 로그인해야 해요.',
      operator_ended:
        '계정을 보호하려고 운영자가 모든 기기에서 로그아웃했어요. 다시 로그인해 주세요.',
      wrong_pins: '잠금 비밀번호를 5번 틀렸어요. 다시 로그인한 뒤 앱 잠금을 새로 켜 주세요.',
      idle: '한동안 쓰지 않아 로그인이 만료됐어요.',
      unverified: '하루 안에 본인 인증을 하지 않은 계정은 삭제돼요. 다시 가입해 주세요.',
      has_account:
        '먼저 가입한 계정으로 로그인해 주세요. 이메일을 잊었다면 비밀번호를 재설정할 때 알려 드려요.',
    },
  },
  en: {
    signedOut: 'You were signed out',
    notDeleted: 'Your account was not deleted',
    deleted: 'Your account has been deleted.',
    deleteAgain: 'Sign in, and delete it again.',
    because: {
      password_changed: 'The password was changed. If that was not you, reset it now.',
      account_deleted: 'Every record is erased. Thank you for using the app.',
      token_reused: 'This device’s session was also used elsewhere, so we ended it to be safe.',
      device_ended: 'This device was signed out from another one.',
      too_old: 'It has been a while, so please sign in again.',
      operator_ended:
        'The operator signed every device out to protect your account. Sign in again.',
      wrong_pins: 'Five wrong PINs. Sign in, and turn the app lock on again.',
      idle: 'Your session expired after a long time without use.',
      unverified: 'An account that is not verified within a day is removed. Please sign up again.',
      has_account:
        'Sign in to the account that you made first. Resetting its password also shows its email.',
    },
  },
});
