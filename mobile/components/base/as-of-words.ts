import { defineText } from '@/utils/text';

const DAYS_A_MONTH = 30;

function spanOf(days: number): [count: number, unit: 'day' | 'month' | 'year'] {
  if (days >= 365) return [Math.floor(days / 365), 'year'];
  return days >= 2 * DAYS_A_MONTH - 1 ? [Math.round(days / DAYS_A_MONTH), 'month'] : [days, 'day'];
}

// Kept short: Home brings these into the browser's first script.
export const asOfText = defineText({
  ko: {
    sources: {
      link: '금융사 연결',
      file: '파일',
      app: '뱅크샐러드',
      typed: '직접 입력',
      bureau: '신용평가사',
    },
    asOf: (when: string) => `${when} 기준`,
    oldest: (when: string) => `일부는 ${when} 기준`,
    updating: '업데이트하는 중',
    old(days: number, isPart: boolean) {
      const [count, unit] = spanOf(days);
      const age = `${count}${{ day: '일', month: '개월', year: '년' }[unit]} 전 정보`;
      return isPart ? `일부는 ${age}예요` : `${age}예요`;
    },
    oldHelp: '이후에 달라진 내용은 반영되지 않았어요.',
    renew: {
      link: '새로고침',
      file: '새 파일 가져오기',
      app: '새 파일 가져오기',
      typed: '업데이트하기',
      bureau: '다시 조회하기',
    },
    gaps: {
      expired: '연결이 만료됐어요',
      needs_sign_in: '금융사 로그인이 필요해요',
      unread: '가져오지 못한 금액이 있어요',
      failed: '업데이트하지 못했어요',
      fetching: '내역을 가져오고 있어요',
      missing_rows: '빠진 내역이 있어요',
    },
    gapHelp: '실제 금액과 다를 수 있어요.',
    reconnect: '다시 연결',
    openLink: '연결 확인하기',
  },
  en: {
    sources: {
      link: 'Linked',
      file: 'File',
      app: 'Banksalad',
      typed: 'Entered by you',
      bureau: 'Bureau',
    },
    asOf: (when) => `as of ${when}`,
    oldest: (when) => `oldest part as of ${when}`,
    updating: 'Updating',
    old(days, isPart) {
      const [count, unit] = spanOf(days);
      return `${isPart ? 'Part of this is ' : ''}${count} ${unit}${count === 1 ? '' : 's'} old`;
    },
    oldHelp: 'Later changes are not included.',
    renew: {
      link: 'Refresh now',
      file: 'Import a newer file',
      app: 'Import a newer file',
      typed: 'Update it',
      bureau: 'Check again',
    },
    gaps: {
      expired: 'A link has expired',
      needs_sign_in: 'An institution needs a sign-in',
      unread: 'Incomplete: an amount could not be read',
      failed: 'The last update failed',
      fetching: 'History is still arriving',
      missing_rows: 'Some transactions are missing',
    },
    gapHelp: 'The real amounts may differ.',
    reconnect: 'Reconnect',
    openLink: 'Open the link',
  },
});
