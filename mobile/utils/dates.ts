import type { Language } from '@csf/contract/language';
import { seoulDay, seoulTime } from '@csf/contract/time/seoul';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** A day (`YYYY-MM-DD`) reads as midnight UTC, which falls on that same day in Seoul. */
function partsOf(at: string | Date): { year: number; month: number; day: number } {
  const [year = 0, month = 0, day = 0] = seoulDay(at).split('-').map(Number);
  return { year, month, day };
}

/** `3월`, `Mar`, from `YYYY-MM`. */
export function formatMonthName(month: string, language: Language): string {
  const number = Number(month.slice(5, 7));
  return language === 'ko' ? `${number}월` : (MONTH_NAMES[number - 1] ?? '');
}

/** `2027년 3월`, `Mar 2027`, from `YYYY-MM`. */
export function formatMonth(month: string, language: Language): string {
  const [year, name] = [month.slice(0, 4), formatMonthName(month, language)];
  return language === 'ko' ? `${year}년 ${name}` : `${name} ${year}`;
}

/** `3월 5일`, `Mar 5`, from a day or an instant. */
export function formatShortDay(at: string | Date, language: Language): string {
  const { month, day } = partsOf(at);
  return language === 'ko' ? `${month}월 ${day}일` : `${MONTH_NAMES[month - 1]} ${day}`;
}

/** `2027년 3월 5일`, `Mar 5, 2027`, from a day or an instant. */
export function formatDay(at: string | Date, language: Language): string {
  const [year, day] = [partsOf(at).year, formatShortDay(at, language)];
  return language === 'ko' ? `${year}년 ${day}` : `${day}, ${year}`;
}

/** `14:05`. */
export function formatTime(at: string | Date): string {
  return seoulTime(at).slice(0, 5);
}

/** `3월 5일 14:05`, `Mar 5, 14:05`. */
export function formatDateTime(at: string | Date, language: Language): string {
  return [formatShortDay(at, language), formatTime(at)].join(language === 'ko' ? ' ' : ', ');
}

/** `9:58`, for a countdown. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
