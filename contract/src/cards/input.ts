import { z } from 'zod';
import { holdingName, listedInstitution } from '../accounts/input';
import { typedAmount } from '../input/amount';

const MAX_LIMIT = 10_000_000_000;
/** Fees and a raised limit can lift use past the limit, but twice it is a slip of the finger. */
const MOST_OVER_LIMIT = 2;

export const cardInput = z
  .object({
    name: holdingName,
    /** The issuer, by which a bureau's record of the same card is found. */
    institutionId: listedInstitution,
    limit: typedAmount({ min: 1, max: MAX_LIMIT }),
    used: typedAmount({ min: 0, max: MAX_LIMIT }),
  })
  .superRefine(({ limit, used }, context) => {
    if (used > limit * MOST_OVER_LIMIT) {
      context.addIssue({ code: 'custom', path: ['used'], message: 'card_use_too_large' });
    }
  });
export type CardInput = z.output<typeof cardInput>;
