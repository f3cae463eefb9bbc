import { z } from 'zod';
import { bureauName, score } from '../credit/schemas';
import { orBlank } from '../input/blank';
import { typedDay } from '../input/day';
import { typedPoints, typedScore } from '../input/points';
import { day, id } from '../route';
import { raiseItem, raiseItems } from './schemas';

/** The result may be left out, for someone who has submitted and is still waiting. */
export const recordedRaiseInput = z.object({
  bureau: bureauName,
  items: raiseItems,
  date: typedDay,
  points: orBlank(typedPoints(0, 'raise_points_invalid')).default(null),
  score: orBlank(typedScore).default(null),
});
export type RecordedRaiseForm = z.input<typeof recordedRaiseInput>;
export type RecordedRaiseInput = z.output<typeof recordedRaiseInput>;

const recordedRaiseFacts = z.object({
  id,
  bureau: bureauName,
  items: z.array(raiseItem),
  date: day,
  points: z.int().nullable(),
  /** The score afterwards. */
  score: score.nullable(),
});
export type RecordedRaiseFacts = z.output<typeof recordedRaiseFacts>;

/** The member's own word. No bureau has confirmed any of it. */
export const recordedRaise = recordedRaiseFacts.extend({
  state: z.enum(['counted', 'renewable', 'lapsed', 'replaced', 'no_gain']),
  /** The items that no later raise has taken over, with dates that are estimates. */
  bonus: z.object({ items: z.array(raiseItem), countedUntil: day, renewableFrom: day }).nullable(),
});
export type RecordedRaise = z.output<typeof recordedRaise>;
