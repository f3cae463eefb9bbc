import { z } from 'zod';

/** What a member chooses before signing. On the bank's own page the bank asks instead. */
export const linkTerms = z.object({
  years: z.int().min(1).max(5).default(1),
  backgroundSync: z.boolean().default(true),
  memos: z.boolean().default(true),
  merchantNames: z.boolean().default(true),
});
export type LinkTerms = z.output<typeof linkTerms>;

export const DEFAULT_LINK_TERMS: LinkTerms = linkTerms.parse({});

export const institutionId = z.string().min(1).max(80);
