import { z } from 'zod';
import type { ErrorCode } from '../errors';
import { cleanText } from './text';

const POINTS = /^\+? ?(\d{1,4}|\d,\d{3}) ?(?:점|points?)?$/i;

/** A score or a gain of up to 1,000, from a number or from text as typed (`784점`, `+12`). */
export function typedPoints(min: number, problem: ErrorCode): z.ZodType<number, number | string> {
  return z.union([z.number(), z.string().max(100)]).transform((input, context) => {
    const points = Number(POINTS.exec(cleanText(String(input)))?.[1]?.replace(',', ''));
    if (points >= min && points <= 1000) return points;
    context.addIssue({ code: 'custom', message: problem });
    return z.NEVER;
  });
}

export const typedScore = typedPoints(1, 'score_invalid');
