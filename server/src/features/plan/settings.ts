import type { PlanPolicy } from '@csf/contract/plan/facts';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { defineSettings, wholeNumber } from '../../platform/settings-group';

export const planSettings = defineSettings({
  PLAN_CARD_USE_PERCENT: wholeNumber(30),
  PLAN_HIGH_COST_RATE: z.coerce.number().positive().default(11),
  /** How long the plan waits for the bureau's estimates before it goes without. */
  PLAN_BUREAU_WAIT_MS: wholeNumber(3000),
});

export function policyOf(context: Context): PlanPolicy {
  const settings = context.read(planSettings);
  return {
    cardUsePercent: settings.PLAN_CARD_USE_PERCENT,
    highCostRate: settings.PLAN_HIGH_COST_RATE,
  };
}
