import { z } from 'zod';
import { consents } from '../consents/schemas';
import { day, id, instant } from '../route';

export const user = z.object({
  id,
  email: z.string(),
  name: z.string().nullable(),
  birthDate: day.nullable(),
  phone: z.string().nullable(),
  verifiedAt: instant.nullable(),
  isAgent: z.boolean(),
  consents,
  createdAt: instant,
});
export type User = z.output<typeof user>;
