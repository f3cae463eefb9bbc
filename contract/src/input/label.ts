import type { z } from 'zod';
import type { ErrorCode } from '../errors';
import { typed } from './reading';
import { cleanText } from './text';

/** What a member calls a loan, an account or a card: one line, neither empty nor too long. */
export function typedLabel(maxLength: number, problem: ErrorCode): z.ZodType<string, string> {
  return typed((text) => {
    const value = cleanText(text.replace(/\p{Cc}/gu, ' '));
    const fits = value.length > 0 && value.length <= maxLength;
    return fits ? { ok: true, value } : { ok: false, problem };
  });
}
