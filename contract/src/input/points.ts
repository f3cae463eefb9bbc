import type { z } from 'zod';
import type { ErrorCode } from '../errors';
import { typedFigure } from './reading';
import { cleanText } from './text';

const POINTS = /^\+? ?(\d{1,4}|\d,\d{3}) ?(?:점|points?)?$/i;

/** A score or a gain of up to 1,000, from a number or from text as typed (`784점`, `+12`). */
export function typedPoints(min: number, problem: ErrorCode): z.ZodType<number, number | string> {
  return typedFigure(100, (input) => {
    const points = Number(POINTS.exec(cleanText(String(input)))?.[1]?.replace(',', ''));
    return points >= min && points <= 1000 ? { ok: true, value: points } : { ok: false, problem };
  });
}

export const typedScore = typedPoints(1, 'score_invalid');
