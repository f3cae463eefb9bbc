import type { RetryPolicy } from '@csf/contract/raise/retry';
import { DAY_MS } from '@csf/contract/time/seoul';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { defineSettings, wholeNumber } from '../../platform/settings-group';

export const raiseSettings = defineSettings({
  /** How long one outage is waited through before the item is given up. */
  RAISE_OUTAGE_MINUTES: wholeNumber(30),
  /** How long the bureau may take over a decision. */
  RAISE_DECISION_DAYS: wholeNumber(14),
  RAISE_MIN_MONTHS: wholeNumber(6),
  RAISE_COOLDOWN_DAYS: wholeNumber(90),
  RAISE_INCOME_PROOF_DAY: z
    .string()
    .refine(
      (text) => z.iso.date().safeParse(`2001-${text}`).success,
      'needs a month and day, as in 05-01',
    )
    .default('05-01'),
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
