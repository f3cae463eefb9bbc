import { z } from 'zod';
import { readTraits, type Person } from '../people/person';
import { recordKind } from '../records/document';

export const raisingTraits = z.strictObject({
  /** Records that another app sent two months before the person was first seen. */
  countedElsewhere: z.array(recordKind).default([]),
  /** In place of the policy's, for this person alone. */
  decisionMs: z.int().min(0).optional(),
});

export function raisingTraitsOf(person: Person): z.output<typeof raisingTraits> {
  return readTraits(person, 'raising', raisingTraits);
}
