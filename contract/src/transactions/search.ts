import { canBeChoseong, combineCharacter } from 'es-hangul';
import { readDay } from '../input/day';
import { fold } from '../input/fold';
import { readAmount } from '../input/read-amount';
import { cleanText } from '../input/text';
import type { Line } from '../ledger/lines';
import { wonSpent } from '../ledger/purchases';

/** One thing typed, which may be meant as text, as an amount or as a day. */
interface Term {
  text: RegExp | undefined;
  amount: number | undefined;
  /** How its days end: a whole day, or `-MM-DD` for one typed without a year. */
  day: string | undefined;
}

export interface SearchInput {
  q?: string | undefined;
  minAmount?: number | undefined;
  maxAmount?: number | undefined;
}

export interface Search {
  /** A row matches all the terms of any one reading: the whole of what was typed, or its words. */
  readings: Term[][];
  isInRange: (amount: number) => boolean;
}

/** What a month's rows hold, each with its days as bits: 1 for the 1st, 2 for the 2nd, and so on. */
export interface MonthWords {
  texts: [text: string, days: number][];
  amounts: [amount: number, days: number][];
}

const EVERY_DAY = -1;

/** A lone consonant stands for any syllable that starts with it. Folded text has no sign to escape. */
function patternOf(folded: string): RegExp {
  const syllables = (letter: string): string =>
    canBeChoseong(letter)
      ? `[${letter}${combineCharacter(letter, 'ㅏ')}-${combineCharacter(letter, 'ㅣ', 'ㅎ')}]`
      : letter;
  return new RegExp(folded.replace(/[ㄱ-ㅎ]/g, syllables));
}

function dayOfAnyYear(typed: string): string | undefined {
  const [, month, date] = /^(\d{1,2}) ?[-./월] ?(\d{1,2}) ?[.일]?$/.exec(cleanText(typed)) ?? [];
  return month && date && `-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
}

function termOf(typed: string): Term {
  const [folded, day] = [fold(typed), readDay(typed)];
  const amount = readAmount(typed.replace(/^[-+−] ?/, ''));
  return {
    text: folded ? patternOf(folded) : undefined,
    amount: amount.ok ? amount.value : undefined,
    day: day.ok ? day.value : dayOfAnyYear(typed),
  };
}

export function readSearch({ q = '', minAmount = 0, maxAmount = Infinity }: SearchInput): Search {
  const words = q.split(/\s+/).filter((word) => fold(word));
  const whole = q.trim() ? [termOf(q.trim())] : [];
  return {
    readings: words.length > 1 ? [whole, words.map(termOf)] : [whole],
    isInRange: (amount) => minAmount <= amount && amount <= maxAmount,
  };
}

function textsOf({ entry, paidFrom }: Line): string[] {
  const texts = [
    entry.memo,
    entry.note,
    entry.counterparty?.name,
    paidFrom?.entry.memo,
    paidFrom?.entry.note,
  ];
  return texts.filter((text) => text !== undefined);
}

function amountsOf({ entry }: Line): number[] {
  return [Math.abs(entry.amount), ...(entry.refunded ? [Math.abs(wonSpent(entry))] : [])];
}

export function matches({ readings, isInRange }: Search, line: Line): boolean {
  const [texts, amounts] = [textsOf(line).map(fold), amountsOf(line)];
  const fits = ({ text, amount, day }: Term): boolean =>
    (day !== undefined && line.entry.day.endsWith(day)) ||
    amounts.some((each) => each === amount) ||
    texts.some((each) => text?.test(each));
  return amounts.some(isInRange) && readings.some((terms) => terms.every(fits));
}

function bitOf(day: string): number {
  return 1 << (Number(day.slice(8)) - 1);
}

export function wordsOf(lines: readonly Line[]): MonthWords {
  const texts = new Map<string, number>();
  const amounts = new Map<number, number>();
  for (const line of lines) {
    const bit = bitOf(line.entry.day);
    for (const text of textsOf(line)) texts.set(text, (texts.get(text) ?? 0) | bit);
    for (const amount of amountsOf(line)) amounts.set(amount, (amounts.get(amount) ?? 0) | bit);
  }
  return { texts: [...texts].map(([text, days]) => [fold(text), days]), amounts: [...amounts] };
}

function daysWith<Value>(held: [Value, number][], test: (value: Value) => boolean): number {
  return held.reduce((days, [value, own]) => (test(value) ? days | own : days), 0);
}

/** Of these days of one month, those that may hold a match. No other needs to be opened. */
export function daysWorthOpening(
  { readings, isInRange }: Search,
  words: MonthWords,
  days: readonly string[],
): string[] {
  const dated = days.map((day): [string, number] => [day, bitOf(day)]);
  const daysOf = ({ text, amount, day }: Term): number =>
    (text ? daysWith(words.texts, (each) => text.test(each)) : 0) |
    daysWith(words.amounts, (each) => each === amount) |
    (day ? daysWith(dated, (each) => each.endsWith(day)) : 0);
  const fitting = readings
    .map((terms) => terms.reduce((all, term) => all && all & daysOf(term), EVERY_DAY))
    .reduce((any, each) => any | each);
  const worth = fitting & daysWith(words.amounts, isInRange);
  return days.filter((day) => worth & bitOf(day));
}
