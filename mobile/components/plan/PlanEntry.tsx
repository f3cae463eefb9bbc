import type { ReactElement } from 'react';
import { firstOf, usePlanQuery } from '@/services/api/plan';
import { NextStepCard } from './NextStepCard';

/** The plan's first step, or its first that is not of the kind `besides`. */
export function PlanEntry({ besides }: { besides?: string }): ReactElement | null {
  const { steps = [] } = usePlanQuery().currentData ?? {};
  const step = firstOf(steps.filter(({ kind }) => kind !== besides));
  return step && <NextStepCard step={{ ...step, stepCount: steps.length }} />;
}
