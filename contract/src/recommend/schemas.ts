import { z } from 'zod';
import { category, categoryAmount, coverage } from '../cards/schemas';
import { freshness } from '../freshness/schemas';
import { month, pageOf, won } from '../route';

const catalogueCard = z.object({
  id: z.string(),
  institutionId: z.string().nullable(),
  institutionName: z.string(),
  name: z.string(),
  kind: z.enum(['credit', 'debit']),
  annualFee: won,
  /** The most that the card gives back in a month. Null when there is no cap. */
  monthlyCap: won.nullable(),
  /** Percent given back in a category that has no rate of its own. */
  baseRate: z.number(),
  categoryRates: z.partialRecord(category, z.number()),
});
export type CatalogueCard = z.output<typeof catalogueCard>;

const benefitLine = z.object({
  category,
  monthlySpend: won,
  /** Percent. */
  rate: z.number(),
  benefit: won,
});
export type BenefitLine = z.output<typeof benefitLine>;

const benefitEstimate = z.object({
  /** The sum of the working, or the card's cap when that is lower. */
  monthlyBenefit: won,
  capped: z.boolean(),
  working: z.array(benefitLine),
});
export type BenefitEstimate = z.output<typeof benefitEstimate>;

const recommendedCard = catalogueCard
  .omit({ baseRate: true, categoryRates: true })
  .extend(benefitEstimate.shape);
export type RecommendedCard = z.output<typeof recommendedCard>;

export const recommendation = pageOf(recommendedCard).extend({
  /** Any status but `ready` has no items, and says what is missing. */
  status: z.enum(['ready', 'no_cards', 'fetching', 'no_spending', 'no_merchant_names']),
  /** The full months that were averaged, oldest first. */
  months: z.array(month),
  monthlySpend: z.array(categoryAmount),
  /** The part of the monthly average that came without a merchant's name and counts as `other`. */
  unnamedSpend: won,
  coverage,
  /** Of the cards whose purchases were averaged. */
  freshness,
});
export type Recommendation = z.output<typeof recommendation>;
