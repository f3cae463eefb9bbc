import { z } from 'zod';
import { freshness } from '../freshness/schemas';
import { disputeState, source } from '../loans/schemas';
import { day, id, won } from '../route';

/** A bureau knows limits and no debit cards, and a link debit cards and no limits. */
const heldCard = z.object({
  id,
  institutionId: z.string().nullable(),
  institutionName: z.string(),
  name: z.string(),
  kind: z.enum(['credit', 'debit']),
  limit: won.nullable(),
  used: won.nullable(),
  openedOn: day.nullable(),
  source: z.enum([...source.options, 'typed', 'file']),
});
export type HeldCard = z.output<typeof heldCard>;

/** A card as Credit detail lists it. */
export const listedCard = heldCard.extend({
  /** Empty where no source gives it. */
  maskedNumber: z.string(),
  /** Every source that lists the card, with the date of its limit and use. */
  freshness,
  dispute: disputeState.optional(),
});
export type ListedCard = z.output<typeof listedCard>;
