import { defineText } from '@/utils/text';

export const invitationText = defineText({
  ko: {
    title: '파일 하나면 돼요',
    message:
      '카카오뱅크, 토스뱅크, 케이뱅크, 뱅크샐러드에서 받은 파일로 내 신용점수, 대출, 자산, 소비를 한눈에 볼 수 있어요.',
    start: '내 파일로 시작하기',
    action: '파일 가져오기',
  },
  en: {
    title: 'One file is enough',
    message:
      'Files from KakaoBank, Toss Bank, K bank or Banksalad show your own score, debts, accounts and spending.',
    start: 'Start with my files',
    action: 'Import files',
  },
});
