import { z } from 'zod';
import { cleanText } from './text';

/** Null where it is left out, null or blank. */
export function orBlank<Value, Input>(
  schema: z.ZodType<Value, Input>,
): z.ZodOptional<z.ZodType<Value | null, Input | string | null>> {
  const blanked = (input: Input | string | null): Input | string | null =>
    typeof input === 'string' && cleanText(input) === '' ? null : input;
  return z.preprocess(blanked, schema.nullable()).optional();
}
