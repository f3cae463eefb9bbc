import { z } from 'zod';
import { typedAmount } from '../input/amount';
import { institutionKind } from '../institutions/schemas';
import { DEFAULT_AMOUNTS, MAX_SAVING_AMOUNT } from './rules';
import type { ProductKind, productQuery } from './schemas';

/** The choices on the Products screen. `any` leaves a filter off. */
export const productFilter = z.object({
  institutionKind: institutionKind.or(z.literal('any')),
  termMonths: z.int(),
  /** The least that a saving pays, or the most that a loan costs. */
  rate: z.number().or(z.literal('any')),
  amount: typedAmount({ min: 1, max: MAX_SAVING_AMOUNT, outOfRange: 'saving_amount_range' }),
  joinableOnly: z.boolean(),
});
export type ProductFilter = z.output<typeof productFilter>;

export function defaultFilter(kind: ProductKind): ProductFilter {
  const amount = DEFAULT_AMOUNTS[kind === 'savings' ? 'savings' : 'deposit'];
  return { institutionKind: 'any', termMonths: 12, rate: 'any', amount, joinableOnly: true };
}

export function queryOf(kind: ProductKind, filter: ProductFilter): z.input<typeof productQuery> {
  const rate = filter.rate === 'any' ? undefined : filter.rate;
  const { termMonths, amount } = filter;
  return {
    kind,
    institutionKind: filter.institutionKind === 'any' ? undefined : filter.institutionKind,
    show: filter.joinableOnly ? 'joinable' : 'all',
    ...(kind === 'loan' ? { maxRate: rate } : { minRate: rate, termMonths, amount }),
  };
}
