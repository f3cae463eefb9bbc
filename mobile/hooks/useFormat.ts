import type { Language } from '@csf/contract/language';
import {
  formatRate,
  formatSignedWon,
  formatWon,
  formatWonSummary,
} from '@csf/contract/money/format';
import {
  formatDateTime,
  formatDay,
  formatMonth,
  formatMonthName,
  formatShortDay,
} from '@/utils/dates';
import { useLanguage } from './useText';

type Format = Record<'won' | 'signedWon' | 'wonSummary' | 'rate', (value: number) => string> &
  Record<'day' | 'shortDay' | 'dateTime', (at: string | Date) => string> &
  Record<'month' | 'monthName', (month: string) => string>;

function formatIn(language: Language): Format {
  return {
    won: (won) => formatWon(won, language),
    signedWon: (won) => formatSignedWon(won, language),
    wonSummary: (won) => formatWonSummary(won, language),
    rate: (percent) => formatRate(percent, language),
    day: (at) => formatDay(at, language),
    shortDay: (at) => formatShortDay(at, language),
    dateTime: (at) => formatDateTime(at, language),
    month: (month) => formatMonth(month, language),
    monthName: (month) => formatMonthName(month, language),
  };
}

const formats = { ko: formatIn('ko'), en: formatIn('en') };

/** Money and Seoul dates in the member's language. */
export function useFormat(): Format {
  return formats[useLanguage()];
}
