import { cleanText } from '@csf/contract/input/text';
import { DAY_MS, seoulDay, seoulTime } from '@csf/contract/time/seoul';
import type { Cell } from '../files/sheet';

/** On a Seoul clock. */
export interface Moment {
  day: string;
  time?: string | undefined;
}

export interface DateStyle {
  /** Of a date that does not start with a four-digit year. Without it, such a date is not read. */
  order?: 'ymd' | 'mdy' | 'dmy';
  countsFrom1904?: boolean | undefined;
}

const SERIAL_OF_1970 = 25_569;
const DAYS_1900_TO_1904 = 1462;
const SECONDS_A_DAY = 86_400;
const MONTH_NAMES = 'janfebmaraprmayjunjulaugsepoctnovdec'.match(/.../g) ?? [];

const AS_BANKS_WRITE = /^(\d{4})[-./](\d\d)[-./](\d\d)\s((?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d)$/;
const PACKED = /^(\d{4})(\d\d)(\d\d)(?:[ T]?(.+))?$/;
const THREE_PARTS =
  /^(\d{1,4}) ?[-./년 ] ?(\d{1,2}) ?[-./월 ] ?(\d{4}|\d{1,2})(?!\d) ?[.일,]? ?T?(.*)$/;
const NAMED_MONTH =
  /^(?:(\d{1,2})[-. ]+([a-z]{3})[a-z]*|([a-z]{3})[a-z]*[-. ]+(\d{1,2}))[-., ]+(\d{4}|\d\d)(?!\d),? ?(?:at )?(.*)$/i;
const WEEKDAY =
  /\([월화수목금토일]\)|[월화수목금토일]요일|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*,?/i;
const ZONED = /^\d{4}-\d\d-\d\d[T ][\d:.]+ ?(Z|[+-]\d\d:?\d\d)$/;
const CLOCK =
  /^(오전|오후|[AP]M)? ?(\d{1,2}) ?[:시] ?(\d{1,2})(?: ?[:분] ?(\d{1,2})(?:\.\d+)?)? ?[분초]? ?(오전|오후|[AP]M)?$/i;
const PACKED_CLOCK = /^(\d{1,2})(\d\d)(\d\d)$/;

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function toDay(yearText: string, month: number, day: number): string | null {
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  if (year < 1970 || year > 2200 || month < 1 || month > 12 || day < 1) return null;
  if (day > 28 && new Date(Date.UTC(year, month - 1, day)).getUTCDate() !== day) return null;
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}

function clockOf(seconds: number): string {
  return new Date(Math.min(seconds, SECONDS_A_DAY - 1) * 1000).toISOString().slice(11, 19);
}

/** `HH:mm:ss` or `HH:mm`. Undefined for an empty cell, and null for one that holds no time. */
export function readTime(cell: Cell): string | null | undefined {
  const text = cleanText(String(cell ?? ''));
  if (text === '' || text === '-') return undefined;
  if (/^(0|\d*\.\d+(e-\d+)?)$/.test(text))
    return clockOf(Math.round((Number(text) % 1) * SECONDS_A_DAY));
  const packed = typeof cell === 'number' ? text.padStart(6, '0') : text;
  const [, before, hours, minutes, seconds, after] =
    CLOCK.exec(packed.replace(PACKED_CLOCK, '$1:$2:$3')) ?? [];
  const half = before ?? after;
  const hour = half ? (Number(hours) % 12) + (/오후|PM/i.test(half) ? 12 : 0) : Number(hours);
  const parts = [hour, Number(minutes), ...(seconds ? [Number(seconds)] : [])];
  return hour < 24 && parts.every((part) => part < 60) ? parts.map(twoDigits).join(':') : null;
}

/** By arithmetic, so that the server's time zone plays no part. */
function fromSerial(serial: number, { countsFrom1904 }: DateStyle): Moment | null {
  const days = serial + (countsFrom1904 ? DAYS_1900_TO_1904 : 0) - SERIAL_OF_1970;
  if (days < 0) return null;
  const day = new Date(Math.floor(days) * DAY_MS).toISOString().slice(0, 10);
  if (Number.isInteger(serial)) return { day };
  return { day, time: clockOf(Math.round((serial % 1) * SECONDS_A_DAY)) };
}

function momentOf(day: string | null, clock: string | undefined): Moment | null {
  const time = readTime(clock);
  if (!day || time === null) return null;
  return time ? { day, time } : { day };
}

function fromParts(parts: string[], { order }: DateStyle): Moment | null {
  const [, first = '', second = '', third = '', clock] = parts;
  if (first.length === 4 || (order === 'ymd' && first.length === 2))
    return momentOf(toDay(first, Number(second), Number(third)), clock);
  if (order === 'mdy') return momentOf(toDay(third, Number(first), Number(second)), clock);
  return order === 'dmy' ? momentOf(toDay(third, Number(second), Number(first)), clock) : null;
}

/** Null for a cell that holds no date. */
export function readMoment(cell: Cell, style: DateStyle = {}): Moment | null {
  const usual = typeof cell === 'string' && AS_BANKS_WRITE.exec(cell);
  if (usual) {
    const day = toDay(usual[1] ?? '', Number(usual[2]), Number(usual[3]));
    return day ? { day, time: usual[4] } : null;
  }
  const text = cleanText(String(cell ?? '').replace(WEEKDAY, ' ')).replace(/^'/, '');
  if (/^\d{5}(\.\d+)?$/.test(text)) return fromSerial(Number(text), style);
  if (ZONED.test(text) && !Number.isNaN(Date.parse(text)))
    return { day: seoulDay(text), time: seoulTime(text) };
  const parts = PACKED.exec(text) ?? THREE_PARTS.exec(text);
  if (parts) return fromParts(parts, style);
  const [, dayFirst, monthSecond, monthFirst, daySecond, year, clock] =
    NAMED_MONTH.exec(text) ?? [];
  const month = MONTH_NAMES.findIndex(
    (name) => name === (monthSecond ?? monthFirst)?.toLowerCase(),
  );
  return year ? momentOf(toDay(year, month + 1, Number(dayFirst ?? daySecond)), clock) : null;
}

/** Whether year, month and day could be in more than one order. */
export function hasOpenOrder(cell: Cell): boolean {
  return typeof cell === 'string' && /^\s*\d{1,2} ?[-./년] ?\d{1,2} ?[-./월] ?\d/.test(cell);
}

export function isDate(cell: Cell): boolean {
  return hasOpenOrder(cell) || readMoment(cell) !== null;
}
