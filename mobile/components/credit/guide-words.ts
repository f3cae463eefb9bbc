import { defineText } from '@/utils/text';

export const bureauSiteText = defineText({
  ko: {
    names: { NICE: 'NICE지키미', KCB: '올크레딧 (KCB)' },
    menusMove: '메뉴 이름과 위치는 바뀌었을 수 있어요.',
  },
  en: {
    names: { NICE: 'NICE Jikimi', KCB: 'AllCredit (KCB)' },
    menusMove: 'Both sites are in Korean, and their menus may have moved.',
  },
});

export const freeScoreText = defineText({
  ko: {
    title: '무료로 점수 보기',
    heading: '신용평가사에서 바로 볼 수 있어요',
    why: '직접 조회하면 무료이고, 점수에 영향이 없어요.',
    steps: [
      '아래 사이트에 로그인하고 본인 인증을 해요.',
      '‘전 국민 무료신용조회’에서 점수를 확인해요.',
      '여기로 돌아와 점수와 날짜를 기록해요.',
    ],
    sites: '신용평가사 사이트',
    notes: { NICE: '1~4월, 5~8월, 9~12월에 한 번씩 무료', KCB: '4개월에 한 번 무료' },
    apps: '토스, 카카오페이, 뱅크샐러드에서 본 점수를 입력해도 돼요. NICE와 KCB는 점수가 다르니 어느 곳의 점수인지 확인해 주세요.',
    record: '내 점수 기록하기',
  },
  en: {
    title: 'Get your score free',
    heading: 'The bureaus show it to you directly',
    why: 'Asking a bureau yourself is free, and has no impact on your credit.',
    steps: [
      'Sign in to a site below, and verify your identity.',
      'Open its free check, “전 국민 무료신용조회”.',
      'Come back, and record the score with its date.',
    ],
    sites: 'The bureaus’ sites',
    notes: {
      NICE: 'Free once in each of Jan–Apr, May–Aug and Sep–Dec',
      KCB: 'Free once every 4 months',
    },
    apps: 'A score that you see in Toss, KakaoPay or Banksalad will do too. NICE and KCB score differently, so note which one it is.',
    record: 'Record my score',
  },
});
