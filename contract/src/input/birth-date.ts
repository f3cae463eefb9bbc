import { isRealDay, matchDay } from './day';
import type { Reading } from './reading';
import { cleanText } from './text';

const MINIMUM_AGE = 14;

// The digit after the hyphen gives the century. Without the hyphen, seven digits are ambiguous.
const WITH_CENTURY_DIGIT = /^(\d{2})(\d{2})(\d{2}) ?- ?([1-8])\**$/;

export function ageOn(birthDate: string, today: string): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

function toDay(match: RegExpExecArray, today: string): string {
  const [, year = '', month = '', day = '', centuryDigit] = match;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (year.length === 4) return date;
  const isThisCentury = centuryDigit ? '3478'.includes(centuryDigit) : `20${date}` <= today;
  return (isThisCentury ? '20' : '19') + date;
}

export function readBirthDate(text: string, today: string): Reading<string> {
  const clean = cleanText(text);
  if (clean === '') return { ok: false, problem: 'birth_date_empty' };
  if (clean.replace(/\D/g, '').length === 13)
    return { ok: false, problem: 'resident_number_refused' };
  const match = matchDay(clean) ?? WITH_CENTURY_DIGIT.exec(clean);
  const day = match && toDay(match, today);
  if (!day || !isRealDay(day)) return { ok: false, problem: 'birth_date_invalid' };
  if (day > today) return { ok: false, problem: 'birth_date_future' };
  if (ageOn(day, today) < MINIMUM_AGE) return { ok: false, problem: 'under_age' };
  return { ok: true, value: day };
}
