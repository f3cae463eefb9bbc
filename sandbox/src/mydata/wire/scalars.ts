import { seoulDay, seoulTime } from '@csf/contract/time/seoul';
import { z } from 'zod';

export interface Fields {
  [name: string]: string | number | boolean | undefined | Fields[];
}

function asText(_name: string, value: unknown): unknown {
  return typeof value === 'number' || typeof value === 'boolean' ? String(value) : value;
}

/** The standard's JSON: every scalar is a string, and a field without a value is left out. */
export function encode(fields: Fields): string {
  return JSON.stringify(fields, asText);
}

export const JSON_TYPE = 'application/json; charset=UTF-8';

export const SUCCESS = { rsp_code: '00000', rsp_msg: '성공' } as const;

export function wireDay(day: string): string {
  return day.replaceAll('-', '');
}

export function wireTime(at: number): string {
  const instant = new Date(at);
  return wireDay(seoulDay(instant)) + seoulTime(instant).replaceAll(':', '');
}

export function wireMoney(amount: number): string {
  return amount.toFixed(3);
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
