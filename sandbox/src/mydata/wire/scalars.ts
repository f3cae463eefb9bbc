import { seoulInstant } from '@csf/contract/time/seoul';
import { z } from 'zod';

export interface Fields {
  [name: string]: string | number | boolean | undefined | Fields[];
}

/** A copy, since a replacer makes `JSON.stringify` several times slower. */
function asText(fields: Fields): Fields {
  const texts = { ...fields };
  for (const name in texts) {
    const value = texts[name];
    if (Array.isArray(value)) texts[name] = value.map(asText);
    else if (typeof value === 'number' || typeof value === 'boolean') texts[name] = String(value);
  }
  return texts;
}

/** The standard's JSON: every scalar is a string, and a field without a value is left out. */
export function encode(fields: Fields): string {
  return JSON.stringify(asText(fields));
}

export const JSON_TYPE = 'application/json; charset=UTF-8';

export const SUCCESS = { rsp_code: '00000', rsp_msg: '성공' } as const;

export function wireDay(day: string): string {
  return day.replaceAll('-', '');
}

const SEOUL_OFFSET_MS = -seoulInstant('1970-01-01').getTime();

/** By arithmetic: formatting a `Date` for each row was most of the cost of a large page. */
export function wireTime(at: number): string {
  const wall = new Date(at + SEOUL_OFFSET_MS);
  const day = wall.getUTCFullYear() * 1e4 + (wall.getUTCMonth() + 1) * 100 + wall.getUTCDate();
  const time = wall.getUTCHours() * 1e4 + wall.getUTCMinutes() * 100 + wall.getUTCSeconds();
  return String(day * 1e6 + time);
}

export function wireMoney(amount: number): string {
  return Number.isInteger(amount) ? `${amount}.000` : amount.toFixed(3);
}

/** `YYYYMMDD` on the wire, read as `YYYY-MM-DD`. */
export const dayField = z
  .string()
  .regex(/^\d{8}$/)
  .transform((text) => `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}`)
  .pipe(z.iso.date());

/** `YYYYMM` on the wire, read as `YYYY-MM`. */
export const monthField = z
  .string()
  .regex(/^\d{4}(0[1-9]|1[0-2])$/)
  .transform((text) => `${text.slice(0, 4)}-${text.slice(4)}`);

export const booleanField = z.enum(['true', 'false']).transform((text) => text === 'true');

export function firstProblem(error: z.ZodError): string {
  return error.issues[0]?.path.join('.') || 'body';
}
