import { defineText } from '@/utils/text';

/** Each language is named in itself, so that it can be found from the other. */
export const LANGUAGE_NAMES = { ko: '한국어', en: 'English' };

export const settingsText = defineText({
  ko: {
    title: '설정',
    myAccount: '내 계정',
    permissions: '권한',
    permissionsAbout: '전화, 저장공간',
    consents: '정보 이용 동의',
    consentsAbout: '동의한 내용을 보거나 철회해요',
    signIn: '로그인',
    password: '비밀번호 변경',
    passwordAbout: '다른 기기에서는 로그아웃돼요',
    email: '이메일 변경',
    number: '휴대폰 번호 변경',
    language: '언어',
    deviceLanguage: '기기 설정',
    signOut: '로그아웃',
    signOutTitle: '로그아웃할까요?',
    signOutMessage: '이 기기에 저장된 내 정보가 삭제돼요. 다시 로그인하면 그대로 볼 수 있어요.',
    deleteAccount: '회원 탈퇴',
  },
  en: {
    title: 'Settings',
    myAccount: 'My account',
    permissions: 'Permissions',
    permissionsAbout: 'Phone and storage',
    consents: 'Consents',
    consentsAbout: 'Review or withdraw them',
    signIn: 'Signing in',
    password: 'Change password',
    passwordAbout: 'Signs out your other devices',
    email: 'Change email',
    number: 'Change number',
    language: 'Language',
    deviceLanguage: 'Device',
    signOut: 'Sign out',
    signOutTitle: 'Sign out of this device?',
    signOutMessage: 'Your data is removed from this device. It comes back when you sign in.',
    deleteAccount: 'Delete account',
  },
});

export const permissionText = defineText({
  ko: {
    optional: '둘 다 선택 권한이에요. 허용하지 않아도 앱을 쓸 수 있어요.',
    states: { granted: '허용됨', denied: '허용 안 함', undecided: '필요할 때 물어봐요' },
    phone: {
      name: '전화',
      unlocks:
        '본인 인증을 할 때 휴대폰 번호를 자동으로 입력해요. 번호를 제공하는 안드로이드 기기에서만 쓸 수 있어요.',
      without: '허용하지 않으면 번호를 직접 입력해요.',
    },
    storage: {
      name: '저장공간',
      unlocks: '인증서 파일로 로그인하거나 승인할 수 있어요.',
      without: '허용하지 않으면 인증서 파일 메뉴가 숨겨지고, 다른 방법은 그대로 쓸 수 있어요.',
    },
  },
  en: {
    optional: 'Both are optional. The app works without them.',
    states: { granted: 'Allowed', denied: 'Not allowed', undecided: 'Asked when needed' },
    phone: {
      name: 'Phone',
      unlocks: 'Fills in this phone’s number when you verify. Only Android gives the number.',
      without: 'Without it, you enter the number.',
    },
    storage: {
      name: 'Storage',
      unlocks: 'Lets you choose a certificate file to sign in or approve with.',
      without: 'Without it, certificate files are hidden and the other ways remain.',
    },
  },
});

export const passwordText = defineText({
  ko: {
    current: '현재 비밀번호',
    next: '새 비밀번호',
    others: '비밀번호를 바꾸면 다른 기기에서는 모두 로그아웃돼요.',
    save: '변경하기',
    saved: '비밀번호를 바꿨어요.',
  },
  en: {
    current: 'Current password',
    next: 'New password',
    others: 'Changing it signs you out everywhere but on this device.',
    save: 'Save new password',
    saved: 'Password changed.',
  },
});

export const contactText = defineText({
  ko: {
    email: '새 이메일',
    emailHint: '다음부터 이 이메일로 로그인해요.',
    saveEmail: '변경하기',
    emailSaved: '이메일을 바꿨어요.',
    number: '새 휴대폰 번호',
    numberHint: '본인 명의 번호만 쓸 수 있어요.',
    numberSaved: '휴대폰 번호를 바꿨어요.',
  },
  en: {
    email: 'New email',
    emailHint: 'You sign in with it from now on.',
    saveEmail: 'Save new email',
    emailSaved: 'Email changed.',
    number: 'New mobile number',
    numberHint: 'The line must be in your own name.',
    numberSaved: 'Mobile number changed.',
  },
});

export const devicesText = defineText({
  ko: {
    title: '기기 관리',
    about: '로그인한 기기를 보거나 해제해요',
    advice: '모르는 기기가 있다면 해제하고 비밀번호를 바꿔 주세요.',
    unnamed: '이름 없는 기기',
    lastUsed: (when: string) => `마지막 사용 ${when}`,
    current: '이 기기',
    signedOut: '로그아웃됨',
    end: '해제',
    endNamed: (name: string) => `${name} 해제`,
    endTitle: '이 기기를 해제할까요?',
    endMessage: (name: string) =>
      `${name}에서 바로 로그아웃돼요. 다시 로그인하면 새 기기로 인식해요.`,
    confirm: '해제하기',
  },
  en: {
    title: 'Devices',
    about: 'See where you are signed in',
    advice: 'If you do not know a device, remove it and change your password.',
    unnamed: 'Unnamed device',
    lastUsed: (when) => `Last used ${when}`,
    current: 'This device',
    signedOut: 'Signed out',
    end: 'Remove',
    endNamed: (name) => `Remove ${name}`,
    endTitle: 'Remove this device?',
    endMessage: (name) => `${name} is signed out at once, and counts as new if it signs in again.`,
    confirm: 'Remove device',
  },
});

export const deletionText = defineText({
  ko: {
    heading: '탈퇴하면 이렇게 돼요',
    records: '모든 기록이 바로 삭제돼요',
    recordsAbout: '점수 기록과 자산을 포함해 어떤 정보도 복구할 수 없어요.',
    links: '모든 금융사 연결이 해제돼요',
    linksAbout: '보통 몇 분 안에 끝나고, 금융사가 응답하지 않으면 30일까지 다시 시도해요.',
    work: '진행 중인 신청이 중단돼요',
    workAbout: '점수 올리기와 자동 연장이 중단되고, 모든 기기에서 로그아웃돼요.',
    unaffected: '탈퇴한다고 신용점수가 내려가지는 않아요. 언제든 새로 가입할 수 있어요.',
    confirmTitle: '정말 탈퇴할까요?',
    confirmMessage: '삭제한 기록은 복구할 수 없어요.',
    confirm: '모두 삭제하고 탈퇴하기',
  },
  en: {
    heading: 'What happens when you delete it',
    records: 'Every record is erased at once',
    recordsAbout: 'Score history, assets and all the rest cannot be brought back.',
    links: 'Our access to your banks is revoked',
    linksAbout: 'This usually takes minutes. If a bank is down, we keep trying for up to 30 days.',
    work: 'Work in progress stops',
    workAbout: 'Credit-raising and its renewal end, and every device is signed out.',
    unaffected: 'Leaving does not lower your credit score, and you can sign up again at any time.',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This cannot be undone.',
    confirm: 'Erase everything',
  },
});

export const exportText = defineText({
  ko: {
    title: '내 데이터 내려받기',
    about: '전체 기록과 엑셀용 표를 받아요',
    preparing: '파일을 만들고 있어요',
    saved: '파일을 내려받았어요. 암호가 없으니 안전한 곳에 보관해 주세요.',
    unwritable: '파일을 저장하지 못했어요. 남은 공간을 확인하거나 다른 폴더를 선택해 주세요.',
  },
  en: {
    title: 'Download my data',
    about: 'Every record, with tables for Excel',
    preparing: 'Preparing your file',
    saved: 'Downloaded. The file has no password, so keep it somewhere safe.',
    unwritable: 'The file could not be saved. Check the free space, or choose another folder.',
  },
});
