import { defineText } from '@/utils/text';

export function englishPoints(points: number): string {
  return points === 1 ? '1 point' : `${points} points`;
}

/** The words that more than one of the raising screens uses. */
export const raiseText = defineText({
  ko: {
    title: '신용점수 올리기',
    history: '신청 내역',
    plus: (points: number) => `+${points}점`,
    countedUntil: (day: string) => `${day}까지 반영`,
    automatic: '자동 연장',
  },
  en: {
    title: 'Raise my score',
    history: 'Your requests',
    plus: (points) => `+${englishPoints(points)}`,
    countedUntil: (day) => `Counted until ${day}`,
    automatic: 'Automatic renewal',
  },
});
