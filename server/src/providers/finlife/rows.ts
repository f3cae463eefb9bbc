import { cleanText } from '@csf/contract/input/text';
import { day, month } from '@csf/contract/route';
import { z } from 'zod';

const UNPRINTABLE = /(?!\s)[\p{Cc}\p{Cs}]/gu;

// The FSS sends a figure as a number in one year and as text in another, and files that have been
// through other tools do the same to codes and dates. So every field takes both.
const scalar = z
  .union([z.string().max(10_000), z.number()], 'expected text or a number')
  .transform((value) => String(value).replace(UNPRINTABLE, ''));
const word = scalar.transform(cleanText);
const filled = word.pipe(z.string().min(1, 'must not be empty').max(200));

/** Missing, null and blank all mean "none". */
function optional<Value>(field: z.ZodType<Value>): z.ZodType<Value | null> {
  return z
    .unknown()
    .optional()
    .transform((value) => (typeof value === 'string' && value.trim() === '' ? null : value))
    .pipe(field.nullish())
    .transform((value) => value ?? null);
}

/** Keeps its line breaks, and its circled numbers, which `cleanText` would run into a figure. */
const prose = optional(scalar).transform((text) =>
  (text ?? '')
    .split(/\r\n?|\n/)
    .map((line) => line.normalize('NFC').replace(/\s+/g, ' ').trim())
    .join('\n')
    .trim(),
);

const whole = word
  .pipe(z.string().regex(/^(\d+|\d{1,3}(,\d{3})+)(\.0+)?$/, 'expected a whole number'))
  .transform((digits) => Number(digits.replaceAll(',', '')));

const percent = word
  .pipe(z.string().regex(/^-?\d{1,2}(\.\d+)? ?%?$/, 'expected a percentage such as 3.25'))
  .transform((digits) => Number.parseFloat(digits));

const savingRate = optional(percent.pipe(z.number().min(0, 'a saving rate cannot be negative')));

const compactMonth = word
  .transform((text) => text.replace(/^(\d{4})[-./]?(\d\d)$/, '$1-$2'))
  .refine((text) => month.safeParse(text).success, 'expected a month such as 202602');

const compactDay = word
  .transform((text) => text.replace(/^(\d{4})[-./]?(\d\d)[-./]?(\d\d)$/, '$1-$2-$3'))
  .refine((text) => day.safeParse(text).success, 'expected a day such as 20260220');

function oneOf<const Code extends string>(...codes: Code[]): z.ZodType<Code> {
  return word.transform((code) => code.toUpperCase()).pipe(z.enum(codes));
}

const productKey = z.object({
  // Read as a number, a company's code loses its leading zeros.
  fin_co_no: word
    .pipe(z.string().regex(/^\d{1,7}$/, 'expected a company code of 7 digits'))
    .transform((code) => code.padStart(7, '0')),
  fin_prdt_cd: filled,
});

const productRow = productKey.extend({
  dcls_month: compactMonth,
  kor_co_nm: filled,
  fin_prdt_nm: filled,
  join_way: optional(word),
  dcls_end_day: optional(compactDay),
  fin_co_subm_day: optional(word.transform((time) => time.replace(/\D/g, ''))),
});
export type ProductRow = z.output<typeof productRow>;

export const savingRow = productRow.extend({
  join_deny: optional(oneOf('1', '2', '3')),
  join_member: optional(word),
  spcl_cnd: prose,
  etc_note: prose,
  max_limit: optional(whole),
});
export type SavingRow = z.output<typeof savingRow>;

export const savingOption = productKey.extend({
  dcls_month: optional(compactMonth),
  intr_rate_type: oneOf('S', 'M'),
  save_trm: whole.pipe(z.int().min(1).max(120, 'expected a term of at most 120 months')),
  intr_rate: savingRate,
  intr_rate2: savingRate,
});
export type SavingOption = z.output<typeof savingOption>;

const loanType = oneOf('1', '2', '3');

export const loanRow = productRow.extend({ crdt_prdt_type: loanType, cb_name: optional(word) });
export type LoanRow = z.output<typeof loanRow>;

export const loanOption = productKey.extend({
  dcls_month: optional(compactMonth),
  crdt_prdt_type: loanType,
  crdt_lend_rate_type: oneOf('A', 'B', 'C', 'D'),
  crdt_grad_1: optional(percent),
  crdt_grad_4: optional(percent),
  crdt_grad_5: optional(percent),
  crdt_grad_6: optional(percent),
  crdt_grad_10: optional(percent),
  crdt_grad_11: optional(percent),
  crdt_grad_12: optional(percent),
  crdt_grad_13: optional(percent),
  crdt_grad_avg: optional(percent),
});
export type LoanOption = z.output<typeof loanOption>;

export const envelope = z.object({
  err_cd: optional(word),
  err_msg: optional(word),
  prdt_div: optional(word),
  max_page_no: optional(whole),
  now_page_no: optional(whole),
  total_count: optional(whole),
  baseList: z.array(z.unknown()).nullish(),
  optionList: z.array(z.unknown()).nullish(),
});
export type Envelope = z.output<typeof envelope>;
