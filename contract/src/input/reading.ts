import { z } from 'zod';
import type { ErrorCode } from '../errors';

/** The outcome of reading text as a person typed it: its clean value, or why it has none. */
export type Reading<Value> = { ok: true; value: Value } | { ok: false; problem: ErrorCode };

function valueOrIssue<Value>(reading: Reading<Value>, context: z.RefinementCtx): Value {
  if (reading.ok) return reading.value;
  context.addIssue({ code: 'custom', message: reading.problem });
  return z.NEVER;
}

/** Makes a reader into a schema for forms and routes alike. An issue's message is its error code. */
export function typed<Value>(read: (text: string) => Reading<Value>): z.ZodType<Value, string> {
  return z
    .string()
    .max(1024)
    .transform((text, context) => valueOrIssue(read(text), context));
}

/** The same for a figure, which a program may send as a number. */
export function typedFigure<Value>(
  maxLength: number,
  read: (input: number | string) => Reading<Value>,
): z.ZodType<Value, number | string> {
  return z
    .union([z.number(), z.string().max(maxLength)])
    .transform((input, context) => valueOrIssue(read(input), context));
}
