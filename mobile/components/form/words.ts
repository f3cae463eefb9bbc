import { defineText } from '@/utils/text';

export const formText = defineText({
  ko: {
    showPassword: '비밀번호 보기',
    hidePassword: '비밀번호 숨기기',
    choose: '선택해 주세요',
    tooLong: (limit: string) => `${limit}자까지 쓸 수 있어요.`,
    leaveTitle: '작성을 그만둘까요?',
    leaveMessage: '지금 나가면 입력한 내용이 사라져요.',
    leave: '나가기',
    stay: '계속 작성하기',
  },
  en: {
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    choose: 'Choose one',
    tooLong: (limit) => `Use at most ${limit} characters.`,
    leaveTitle: 'Discard what you typed?',
    leaveMessage: 'It is lost if you leave now.',
    leave: 'Discard',
    stay: 'Keep editing',
  },
});
