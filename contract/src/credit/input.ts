import { z } from 'zod';
import { typedDay } from '../input/day';
import { typedScore } from '../input/points';
import { type Reading, typed } from '../input/reading';
import { cleanText } from '../input/text';
import type { BureauName } from './schemas';

const EARLIEST_DAY = '2000-01-01';

const BUREAU_SPELLINGS = new Map<string, BureauName>([
  ['KCB', 'KCB'],
  ['올크레딧', 'KCB'],
  ['NICE', 'NICE'],
  ['나이스', 'NICE'],
]);

function readBureau(text: string): Reading<BureauName> {
  const value = BUREAU_SPELLINGS.get(cleanText(text).toUpperCase());
  return value ? { ok: true, value } : { ok: false, problem: 'bureau_unknown' };
}

export const scoreInput = z.object({
  bureau: typed(readBureau),
  score: typedScore,
  /** The day on which the member saw it. Not in the future. */
  date: typedDay.refine((day) => day >= EARLIEST_DAY, 'score_date_too_old'),
});
export type ScoreInput = z.output<typeof scoreInput>;
