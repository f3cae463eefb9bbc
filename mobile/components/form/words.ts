import { defineText } from '@/utils/text';

export const formText = defineText({
  ko: {
    save: '저장하기',
    delete: '삭제',
    dayHint: '20250310처럼 입력해 주세요',
    gone: '찾을 수 없어요',
    goneNote: '이미 삭제됐을 수 있어요. 목록으로 돌아가 주세요.',
    showPassword: '비밀번호 보기',
    hidePassword: '비밀번호 숨기기',
    choose: '선택해 주세요',
    tooLong: (limit: string) => `${limit}자까지 쓸 수 있어요.`,
    leaveTitle: '입력을 그만둘까요?',
    leaveMessage: '지금 나가면 입력한 내용이 사라져요.',
    leave: '나가기',
    stay: '계속 입력하기',
  },
  en: {
    save: 'Save',
    delete: 'Delete',
    dayHint: 'Year, month and day, such as 20250310',
    gone: 'It is no longer here',
    goneNote: 'It may have been deleted. Go back to the list.',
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
