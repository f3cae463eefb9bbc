import type { ReactElement } from 'react';
import { MenuCard } from '@/components/base/MenuCard';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { ConditionsCard } from '@/components/plan/ConditionsCard';
import { DoneCard } from '@/components/plan/DoneCard';
import { GoalCard } from '@/components/plan/GoalCard';
import { StepList } from '@/components/plan/StepList';
import { planText } from '@/components/plan/words';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { usePlanQuery } from '@/services/api/plan';

export function PlanScreen({ navigation }: ScreenProps<'Plan'>): ReactElement {
  const text = useText(planText);
  const query = usePlanQuery();
  useRefetchOnReturn(query.refetch);

  return (
    <Page title={text.title} query={query}>
      <QueryState query={query}>
        {(plan) => (
          <>
            <GoalCard goal={plan.goal} />
            <StepList plan={plan} onRetry={query.refetch} />
            {plan.score && !plan.areDebtsKnown && (
              <MenuCard
                icon="cash"
                title={text.noLoansTitle}
                description={text.noLoans}
                onPress={() => navigation.navigate('Loans')}
              />
            )}
            {plan.goal && plan.goal.conditions.length > 0 && (
              <ConditionsCard conditions={plan.goal.conditions} />
            )}
            {plan.done.length > 0 && <DoneCard done={plan.done} />}
            <MenuCard
              icon="flask"
              tone="secondary"
              title={text.whatIf}
              description={text.whatIfNote}
              onPress={() => navigation.navigate('WhatIf')}
            />
          </>
        )}
      </QueryState>
    </Page>
  );
}
