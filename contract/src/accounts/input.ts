import { z } from 'zod';
import { typedAmount } from '../input/amount';
import { orBlank } from '../input/blank';
import { typedLabel } from '../input/label';
import { findInstitution } from '../institutions/directory';
import { MAX_HOLDING_NAME } from './errors';
import { accountKind } from './schemas';

const MAX_BALANCE = 1_000_000_000_000;

export const ASSET_KINDS = accountKind.exclude(['loan']).options;

export const holdingName = typedLabel(MAX_HOLDING_NAME, 'holding_name_length');

export const listedInstitution = z
  .string('holding_institution_unknown')
  .refine((id) => findInstitution(id) !== undefined, 'holding_institution_unknown');

export const accountInput = z.object({
  name: holdingName,
  kind: z.string().pipe(z.enum(ASSET_KINDS, 'account_kind_unknown')),
  balance: typedAmount({ min: 0, max: MAX_BALANCE }),
  institutionId: orBlank(listedInstitution),
});
export type AccountInput = z.output<typeof accountInput>;
