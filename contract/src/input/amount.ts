import type { z } from 'zod';
import type { ErrorCode } from '../errors';
import { checkWon, readAmount } from './read-amount';
import { type Reading, typedFigure } from './reading';

export interface AmountRange {
  min: number;
  max: number;
  /** An error whose words name this field's range, in place of "too small" and "too large". */
  outOfRange?: ErrorCode;
}

function readInRange(input: number | string, range: AmountRange): Reading<number> {
  const reading = typeof input === 'number' ? checkWon(input) : readAmount(input);
  if (!reading.ok) return reading;
  const { min, max, outOfRange } = range;
  if (reading.value < min) return { ok: false, problem: outOfRange ?? 'amount_too_small' };
  if (reading.value > max) return { ok: false, problem: outOfRange ?? 'amount_too_large' };
  return reading;
}

/** Whole won, from a number or from text as typed. An issue's message is its error code. */
export function typedAmount(range: AmountRange): z.ZodType<number, number | string> {
  return typedFigure(100, (input) => readInRange(input, range));
}
