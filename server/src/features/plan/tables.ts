import type { Progress } from '@csf/contract/plan/progress';
import type { ChosenGoal, Points } from '@csf/contract/plan/schemas';
import { pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { sealed } from '../../platform/db/columns';
import { owner } from '../../platform/tables';

export interface Estimates {
  /** A digest of the file that they were given for. They hold until it changes. */
  basis: string;
  /** By a digest of the scenario. Null where the bureau gave none. */
  points: Record<string, Points | null>;
}

export interface KeptPlan extends Progress {
  goal: ChosenGoal | null;
  estimates: Estimates | null;
}

export const plans = pgTable(
  'plans',
  { memberId: owner(), sealed: sealed<KeptPlan>().notNull() },
  (table) => [primaryKey({ columns: [table.memberId] })],
);
