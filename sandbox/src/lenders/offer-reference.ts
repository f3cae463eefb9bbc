import { z } from 'zod';
import { Refusal } from '../core/refusal';

const offeredTerms = z.object({
  lender: z.string(),
  product: z.string(),
  rate: z.number(),
  limit: z.int(),
  term_months: z.int(),
  expires_at: z.iso.datetime(),
});
export type OfferedTerms = z.output<typeof offeredTerms>;

/** A reference carries its own terms, so that sixty quotes a comparison need no storage. */
export function referenceOf(terms: OfferedTerms): string {
  return Buffer.from(JSON.stringify(offeredTerms.parse(terms))).toString('base64url');
}

export function termsOf(reference: string): OfferedTerms {
  try {
    return offeredTerms.parse(JSON.parse(Buffer.from(reference, 'base64url').toString()));
  } catch {
    throw new Refusal(404, 'unknown_offer', 'No offer has this reference');
  }
}
