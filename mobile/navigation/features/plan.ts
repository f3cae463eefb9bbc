import type { Places } from '../place';

export type PlanParams = {
  Plan: undefined;
  Goal: undefined;
  /** `cardUse` is an amount to try for a month's use of all cards. */
  WhatIf: { cardUse?: string } | undefined;
};

export const planPlaces: Places<PlanParams> = {
  Plan: { path: 'plan' },
  Goal: { path: 'plan/goal' },
  WhatIf: { path: 'what-if' },
};
