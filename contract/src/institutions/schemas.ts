import { z } from 'zod';

export const institutionKind = z.enum(['bank', 'savings_bank', 'card', 'lender']);
export type InstitutionKind = z.output<typeof institutionKind>;

export const institution = z.object({
  id: z.string(),
  name: z.string(),
  nameEn: z.string().optional(),
  kind: institutionKind,
  /** Set where the kind alone would mislead. The P2P list dates from 2021; some may have closed. */
  sector: z
    .enum([
      'capital',
      'insurer',
      'p2p',
      'moneylender',
      'public_body',
      'foreign_branch',
      'bank_card',
      'mutual_finance',
      'postal',
      'not_retail',
    ])
    .optional(),
  internetOnly: z.boolean().default(false),
  /** The interbank code, which is not MyData's org code. */
  clearingCode: z.string().optional(),
  fssCode: z.string().optional(),
});
export type Institution = z.output<typeof institution>;
