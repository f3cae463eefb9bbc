import type { ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { goalText } from '@/components/plan/goal-words';
import { GoalForm } from '@/components/plan/GoalForm';
import { useText } from '@/hooks/useText';
import { usePlanQuery } from '@/services/api/plan';

export function GoalScreen(): ReactElement {
  const text = useText(goalText);
  const query = usePlanQuery();
  const plan = query.currentData;
  if (plan) return <GoalForm goal={plan.goal} income={plan.income} />;
  return (
    <Page title={text.title} query={query}>
      <QueryState query={query}>{() => null}</QueryState>
    </Page>
  );
}
