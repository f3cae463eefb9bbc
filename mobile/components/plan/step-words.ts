import { defineText } from '@/utils/text';

/** Apart from the plan's other words, because Home's first script holds these. */
export const stepText = defineText({
  ko: {
    next: '다음에 할 일',
    seePlan: (count: number) => (count > 1 ? `플랜 ${count}단계 보기` : '플랜 보기'),
    points: (range: string) => `예상 ${range}점`,
    falls: (range: string) => `예상 ${range}점 하락`,
    to: '~',
    directions: { up: '점수에 도움', down: '점수에 불리', steady: '점수 유지' },
    saves: (won: string) => `1년에 ${won} 절약`,
    costs: (won: string) => `1년에 ${won} 부담`,
    by: (day: string) => `${day}까지`,
    between: (from: string, by: string) => `${from}~${by}`,
    today: '오늘까지',
  },
  en: {
    next: 'Your next step',
    seePlan: (count) => (count > 1 ? `See all ${count}` : 'See the plan'),
    points: (range) => `Est. ${range} points`,
    falls: (range) => `Est. ${range} points lower`,
    to: ' to ',
    directions: { up: 'Helps your score', down: 'Lowers your score', steady: 'Score holds' },
    saves: (won) => `Saves ${won} a year`,
    costs: (won) => `Costs ${won} a year`,
    by: (day) => `By ${day}`,
    between: (from, by) => `${from} to ${by}`,
    today: 'Today',
  },
});
