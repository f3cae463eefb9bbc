import type { Screens } from '@/navigation/types';
import { GoalScreen } from './GoalScreen';
import { PlanScreen } from './PlanScreen';
import { WhatIfScreen } from './WhatIfScreen';

export const planScreens = {
  Plan: PlanScreen,
  Goal: GoalScreen,
  WhatIf: WhatIfScreen,
} satisfies Screens;
