import { shortRate, type WorkingLine } from '../compare/refinance/working';
import { findInstitutionByName } from '../institutions/directory';
import type { Language } from '../language';
import { formatWon, formatWonRoughly, formatWonSummary } from '../money/format';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Figures and names as one language says them. */
export interface Say {
  language: Language;
  either(korean: string, english: string): string;
  won(amount: number): string;
  roughly(amount: number): string;
  /** A line of working. A number is won. */
  line(korean: string, english: string, value: number | string): WorkingLine;
  rate(percent: number): string;
  day(day: string): string;
  lender(name: string): string;
  /** A loan or a card, by its institution and its own name. */
  name(held: { institutionName: string; name: string }): string;
}

function sayIn(language: Language): Say {
  const either = (korean: string, english: string): string =>
    language === 'ko' ? korean : english;
  function lender(name: string): string {
    const known = findInstitutionByName(name);
    return either(known?.name ?? name, known?.nameEn ?? name);
  }
  return {
    language,
    either,
    lender,
    won: (amount) => formatWonSummary(amount, language),
    roughly: (amount) => formatWonRoughly(amount, language),
    line: (korean, english, value) => ({
      label: either(korean, english),
      value: typeof value === 'number' ? formatWon(value, language) : value,
    }),
    rate: shortRate,
    day(day) {
      const [year, month = 1, date] = day.split('-').map(Number);
      return either(`${year}년 ${month}월 ${date}일`, `${MONTHS[month - 1]} ${date}, ${year}`);
    },
    name: ({ institutionName, name }) =>
      name.includes(institutionName) ? name : `${lender(institutionName)} ${name}`.trim(),
  };
}

const SAY: Record<Language, Say> = { ko: sayIn('ko'), en: sayIn('en') };

export function inBoth<Words>(word: (say: Say) => Words): Record<Language, Words> {
  return { ko: word(SAY.ko), en: word(SAY.en) };
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
