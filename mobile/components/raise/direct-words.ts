import { defineText } from '@/utils/text';

export const directText = defineText({
  ko: {
    terms: '신용평가사에 직접 제출하면 돼요. 점수가 그대로일 수는 있어도 내려가지는 않아요.',
    steps: [
      '아래 사이트에 로그인하고 납부 내역을 제출해요.',
      'NICE와 KCB는 따로 반영하니 두 곳에 모두 제출해요.',
      '결과를 여기에 기록하면 가점이 만료되기 전에 알려 드려요. 가점은 보통 6개월 동안 유지돼요.',
    ],
    sites: '제출하는 곳',
    menus: { NICE: '‘신용점수 올리기’ 메뉴', KCB: '‘비금융정보 등록’ 메뉴' },
    items: '제출할 수 있는 내역',
    record: '제출 결과 기록하기',
    lapsingTitle: (bureau: string) => `${bureau} 가점이 곧 만료돼요`,
    lapsing: (items: string, day: string) =>
      `${items} 가점이 ${day}쯤 만료돼요. 다시 제출하면 연장할 수 있어요. 아직 이르다고 나오면 만료 다음 날 제출해 주세요.`,
    lapsedTitle: (bureau: string) => `${bureau} 가점이 만료됐을 거예요`,
    lapsed: (items: string, day: string) =>
      `${items} 가점이 ${day}쯤 만료됐어요. 점수가 내려갔어도 신용이 나빠진 건 아니에요. 다시 제출해 보세요.`,
    renewed: '다시 제출한 결과 기록하기',
  },
  en: {
    terms:
      'You submit them to the bureaus yourself. Your score may stay the same, but submitting never lowers it.',
    steps: [
      'Sign in to a site below, choose your records and submit them.',
      'NICE and KCB count them separately, so submit to both.',
      'Record the result here, and we warn you before the bonus expires, usually after 6 months.',
    ],
    sites: 'Where to submit',
    menus: {
      NICE: 'Look for “신용점수 올리기” (raise my score)',
      KCB: 'Look for “비금융정보 등록” (add non-financial records)',
    },
    items: 'What you can submit',
    record: 'Record a submission',
    lapsingTitle: (bureau) => `Your ${bureau} bonus expires soon`,
    lapsing: (items, day) =>
      `${items}: counted until about ${day}. Submit again to keep it. If the bureau says that it is too early, submit the day after it ends.`,
    lapsedTitle: (bureau) => `Your ${bureau} bonus has probably expired`,
    lapsed: (items, day) =>
      `${items}: counted until about ${day}. If your score fell, your credit did not get worse. Submit again.`,
    renewed: 'Record the new submission',
  },
});

export const recordedText = defineText({
  ko: {
    title: '내 제출 기록',
    ownWord: '직접 입력한 기록이에요. 만료일은 6개월 기준으로 예상한 날짜예요.',
    score: (score: number) => `${score}점`,
    unchanged: '변동 없음',
    noResult: '아직 결과를 입력하지 않았어요',
    until: (day: string) => `${day}쯤까지 반영`,
    lapsed: (day: string) => `${day}쯤 만료`,
    replaced: '이후에 다시 제출했어요',
  },
  en: {
    title: 'Your submissions',
    ownWord: 'Entered by you. Each end date is an estimate of six months.',
    score: (score) => `Score ${score}`,
    unchanged: 'No change',
    noResult: 'No result entered yet',
    until: (day) => `Counted until about ${day}`,
    lapsed: (day) => `Expired about ${day}`,
    replaced: 'Submitted again since',
  },
});

export const recordFormText = defineText({
  ko: {
    title: '제출 결과 기록',
    editTitle: '제출 기록 수정',
    bureau: '제출한 곳',
    items: '제출한 내역',
    date: '반영된 날',
    dateHint: '결과가 아직 없으면 제출한 날을 입력해 주세요.',
    result: '결과 (선택)',
    points: '오른 점수',
    pointsHint: '그대로였다면 0을 입력해 주세요.',
    score: '반영 후 신용점수',
    scoreHint: '입력하면 내 점수 기록에도 추가돼요.',
    saved: '기록했어요.',
    removal: {
      label: '기록 삭제',
      question: '이 기록을 삭제할까요?',
      message: '함께 입력한 점수와 알림도 삭제돼요. 신용평가사에 제출한 내역은 그대로예요.',
    },
  },
  en: {
    title: 'Record a submission',
    editTitle: 'Edit submission',
    bureau: 'Bureau',
    items: 'Records submitted',
    date: 'Date counted',
    dateHint: 'With no result yet, give the day you submitted.',
    result: 'Result (optional)',
    points: 'Points gained',
    pointsHint: 'Enter 0 for no change.',
    score: 'Score afterwards',
    scoreHint: 'It joins your score history.',
    saved: 'Recorded.',
    removal: {
      label: 'Delete this record',
      question: 'Delete this record?',
      message: 'Its score and reminder are deleted too. The bureau keeps what you submitted.',
    },
  },
});
