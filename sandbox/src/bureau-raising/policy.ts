import { z } from 'zod';
import { defineTable, type Storage } from '../core/store';

/**
 * Six months of payments and a six-month bonus are the published rules. The rest is this
 * simulation's choice, and `PUT /control/raising` changes any of it.
 */
export const raisingPolicy = z.strictObject({
  decisionMs: z.int().min(0).default(3000),
  minMonths: z.int().min(1).default(6),
  bonusMonths: z.int().min(1).default(6),
  /** How long before its end a bonus can be renewed. */
  renewalDays: z.int().min(1).default(14),
  topScore: z.int().min(1).max(1000).default(990),
  /** A credit history this long says all that these records could. */
  richHistoryMonths: z.int().min(1).default(240),
});
export type RaisingPolicy = z.output<typeof raisingPolicy>;

const stored = defineTable<RaisingPolicy>('raising-policy');

export function policyOf(storage: Storage): RaisingPolicy {
  return stored(storage).get('policy') ?? raisingPolicy.parse({});
}

export function setPolicy(storage: Storage, policy: RaisingPolicy): void {
  stored(storage).set('policy', policy);
}
