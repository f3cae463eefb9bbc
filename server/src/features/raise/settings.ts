import type { RetryPolicy } from '@csf/contract/raise/retry';
import { DAY_MS } from '@csf/contract/time/seoul';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { defineSettings, wholeNumber } from '../../platform/settings-group';

export const raiseSettings = defineSettings({
  RAISE_OUTAGE_MINUTES: wholeNumber(30).describe('Before an item is given up'),
  RAISE_DECISION_DAYS: wholeNumber(14).describe('For the bureau to decide'),
  RAISE_MIN_MONTHS: wholeNumber(6).describe('On-time months that a record needs'),
  RAISE_COOLDOWN_DAYS: wholeNumber(90).describe('The wait after `no_effect`'),
  RAISE_INCOME_PROOF_DAY: z
    .string()
    .refine(
      (text) => z.iso.date().safeParse(`2001-${text}`).success,
      'needs a month and day, as in 05-01',
    )
    .default('05-01')
    .describe("When last year's proof of income is issued"),
});

export function isPastDecisionLimit(context: Context, awaitedSince: string | null): boolean {
  const limitMs = context.read(raiseSettings).RAISE_DECISION_DAYS * DAY_MS;
  return (
    awaitedSince !== null && context.clock.now().getTime() - Date.parse(awaitedSince) >= limitMs
  );
}

export function retryPolicyOf(context: Context): RetryPolicy {
  const settings = context.read(raiseSettings);
  return {
    minMonths: settings.RAISE_MIN_MONTHS,
    incomeProofDay: settings.RAISE_INCOME_PROOF_DAY,
    cooldownDays: settings.RAISE_COOLDOWN_DAYS,
  };
}
