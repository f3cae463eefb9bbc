import { defineText } from '@/utils/text';

export const lockText = defineText({
  ko: {
    setting: '앱 잠금',
    settingAbout: '앱을 나간 지 1분이 지나면 잠겨요. 로그아웃되면 꺼져요.',
    biometrics: '지문·얼굴로 잠금 해제',
    usePin: '비밀번호 입력',
    choose: '잠금 비밀번호 6자리를 정해 주세요',
    repeat: '한 번 더 입력해 주세요',
    mismatch: '비밀번호가 서로 달라요. 처음부터 다시 입력해 주세요.',
    enter: '잠금 비밀번호를 입력해 주세요',
    wrong: (left: number) => `비밀번호가 맞지 않아요. ${left}번 더 틀리면 로그아웃돼요.`,
    entered: (count: number) => `6자리 중 ${count}자리 입력`,
    erase: '지우기',
    forgot: '비밀번호를 잊었다면 로그아웃',
  },
  en: {
    setting: 'App lock',
    settingAbout: 'Locks after a minute away. Being signed out turns it off.',
    biometrics: 'Unlock by fingerprint or face',
    usePin: 'Use PIN',
    choose: 'Choose a 6-digit PIN',
    repeat: 'Enter it once more',
    mismatch: 'The two did not match. Start again.',
    enter: 'Enter your PIN',
    wrong: (left) => `Wrong PIN. Tries left before signing out: ${left}.`,
    entered: (count) => `${count} of 6 digits entered`,
    erase: 'Erase',
    forgot: 'Forgot it? Sign out',
  },
});
