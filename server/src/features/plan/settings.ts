import type { PlanPolicy } from '@csf/contract/plan/facts';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { defineSettings, wholeNumber } from '../../platform/settings-group';

export const planSettings = defineSettings({
  PLAN_CARD_USE_PERCENT: wholeNumber(30).describe(
    'Of the limits, above which the plan says to cut use',
  ),
  PLAN_HIGH_COST_RATE: z.coerce
    .number()
    .positive()
    .default(11)
    .describe('The rate from which a loan is dear'),
  PLAN_BUREAU_WAIT_MS: wholeNumber(3000).describe("For the bureau's estimates"),
});

export function policyOf(context: Context): PlanPolicy {
  const settings = context.read(planSettings);
  return {
    cardUsePercent: settings.PLAN_CARD_USE_PERCENT,
    highCostRate: settings.PLAN_HIGH_COST_RATE,
  };
}
