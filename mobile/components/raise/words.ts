import type { Language } from '@csf/contract/language';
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
    inForce: (points: number) => `가점 ${points}점이 반영되고 있어요`,
  },
  en: {
    title: 'Raise my score',
    history: 'Your requests',
    plus: (points) => `+${englishPoints(points)}`,
    countedUntil: (day) => `Counted until ${day}`,
    automatic: 'Automatic renewal',
    inForce: (points) => `A bonus of ${englishPoints(points)} is in force`,
  },
});

export function nameBureaus(bureaus: readonly string[], language: Language): string {
  return bureaus.join(language === 'ko' ? '·' : ' and ');
}

/** Says a thing once where the bureaus agree, and else for each by name. Null is nothing to say. */
export function onceOrEach(lines: [bureau: string, line: string | null][]): string[] {
  const isShared = lines.every(([, line]) => line === lines[0]?.[1]);
  if (isShared) return lines.slice(0, 1).flatMap(([, line]) => line ?? []);
  return lines.flatMap(([bureau, line]) => (line === null ? [] : `${bureau}: ${line}`));
}
