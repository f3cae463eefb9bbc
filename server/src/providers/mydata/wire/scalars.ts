import { WON } from '@csf/contract/ledger/entries';
import { z } from 'zod';

// The standard sends every scalar as a string and leaves empty fields out. Some providers send
// native numbers, booleans, null or "" instead, and all are accepted.

const OPEN_ENDED = '9999-12-31';
const DECIMAL = /^-?\d{1,15}(\.\d{1,5})?$/;

export const text = z.union([z.string().max(1500), z.number().transform(String)]);

export function optional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodPreprocess<z.ZodOptional<Schema>>> {
  return z
    .preprocess((value) => (value === null || value === '' ? undefined : value), schema.optional())
    .optional();
}

export const flag = z.union([z.boolean(), z.stringbool({ truthy: ['true'], falsy: ['false'] })]);
export const count = text.pipe(z.string().regex(/^\d{1,10}$/)).transform(Number);
export const currency = optional(z.string().regex(/^[A-Z]{3}$/));

export const webAddress = z.url({ protocol: /^https?$/ });
/** The app opens this address, so it must not be one that runs a script or reads a file. */
export const appAddress = z.url({ protocol: /^(?!(javascript|data|vbscript|file|blob)$)/ });

/** Kept as text until its currency is known. */
export const decimal = text.pipe(z.string().regex(DECIMAL));
export const rate = decimal.transform(Number);

/** Won are rounded from the digits, so no binary fraction is ever involved. */
export function amountOf(digits: string, currencyCode = WON): number {
  if (currencyCode !== WON) return Number(digits);
  const won = Math.abs(Number.parseInt(digits, 10)) + (/\.[5-9]/.test(digits) ? 1 : 0);
  return digits.startsWith('-') ? 0 - won : won;
}

export const won = decimal.transform((digits) => amountOf(digits));

export function toWireDay(day: string): string {
  return day.replaceAll('-', '');
}

function fromWireDay(digits: string): string {
  return `${digits.slice(0, 4)}-${digits.slice(4, 6)}-${digits.slice(6, 8)}`;
}

function fromWireTime(digits: string): string {
  return `${digits.slice(8, 10)}:${digits.slice(10, 12)}:${digits.slice(12)}`;
}

function isRealDay(digits: string): boolean {
  return digits >= '1900' && z.regexes.date.test(fromWireDay(digits));
}

export const date = text
  .pipe(
    z
      .string()
      .regex(/^\d{8}$/)
      .refine(isRealDay),
  )
  .transform(fromWireDay);

export const month = text
  .pipe(z.string().regex(/^\d{4}(0[1-9]|1[0-2])$/))
  .transform((digits) => `${digits.slice(0, 4)}-${digits.slice(4)}`);

/** Null for anything but a day of the month, such as an issuer's own code for its last. */
export const dayOfMonth = text.transform((digits) => {
  const day = Number(digits);
  return Number.isInteger(day) && day >= 1 && day <= 31 ? day : null;
});

/** Null when left out, unknown or open-ended. */
export const openDate = optional(date).transform((day) => (day && day !== OPEN_ENDED ? day : null));

/** Fourteen digits, or eight where the provider keeps no time. */
export const moment = text
  .pipe(
    z
      .string()
      .regex(/^\d{8}(([01]\d|2[0-3])[0-5]\d[0-5]\d)?$/)
      .refine(isRealDay),
  )
  .transform((digits) => ({
    day: fromWireDay(digits),
    time: digits.length > 8 ? fromWireTime(digits) : undefined,
  }));

/** One page of rows. The standard allows 500. */
export function listOf<Row extends z.ZodType>(row: Row): z.ZodArray<Row> {
  return z.array(row).max(500);
}

export const responseCode = text
  .transform((code) => code.padStart(5, '0'))
  .pipe(z.string().regex(/^\d{5}$/));
