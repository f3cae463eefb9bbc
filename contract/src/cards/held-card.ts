import { z } from 'zod';
import { source } from '../loans/schemas';
import { day, id, won } from '../route';

/** A card as Credit detail lists it. Only the bureau knows limits, and only a link knows debit cards. */
export const heldCard = z.object({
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
