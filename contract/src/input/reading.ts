import { z } from 'zod';
import type { ErrorCode } from '../errors';

/** The outcome of reading text as a person typed it: its clean value, or why it has none. */
export type Reading<Value> = { ok: true; value: Value } | { ok: false; problem: ErrorCode };

/** Makes a reader into a schema for forms and routes alike. An issue's message is its error code. */
export function typed<Value>(read: (text: string) => Reading<Value>): z.ZodType<Value, string> {
  return z
    .string()
    .max(1024)
    .transform((text, context) => {
      const reading = read(text);
      if (reading.ok) return reading.value;
      context.addIssue({ code: 'custom', message: reading.problem });
      return z.NEVER;
    });
}
