import { type Reading, typed } from './reading';
import { cleanText } from './text';

const SPELLED = /^(\d{4}|\d{2}) ?[-./년 ] ?(\d{1,2}) ?[-./월 ] ?(\d{1,2}) ?(?:\.|일 ?생?)?$/;
const PACKED = /^(\d{4}|\d{2})(\d{2})(\d{2})$/;

/** The year, month and day of clean text, as its groups. */
export function matchDay(text: string): RegExpExecArray | null {
  return SPELLED.exec(text) ?? PACKED.exec(text);
}

export function isRealDay(day: string): boolean {
  return day >= '1900' && new Date(day).toJSON()?.startsWith(day) === true;
}

/** A year of two digits is of this century. */
export function readDay(text: string): Reading<string> {
  const [, year = '', month = '', date = ''] = matchDay(cleanText(text)) ?? [];
  const day = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isRealDay(day) ? { ok: true, value: day } : { ok: false, problem: 'day_invalid' };
}

export const typedDay = typed(readDay);
