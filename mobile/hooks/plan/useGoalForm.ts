import { type GoalInput, goalInput } from '@csf/contract/plan/input';
import type { Goal } from '@csf/contract/plan/schemas';
import { addMonths } from '@csf/contract/time/seoul';
import type { z } from 'zod';
import type { Entry } from '@/components/form/EntryPage';
import { useFailureToast } from '@/hooks/useFailureToast';
import { type SchemaForm, useSchemaForm } from '@/hooks/useSchemaForm';
import { useDropGoalMutation, useSetGoalMutation } from '@/services/api/plan';
import { serverToday } from '@/services/clock';
import { asTyped } from '@/utils/as-typed';

type GoalSchemaForm = SchemaForm<z.input<typeof goalInput>, GoalInput>;

export function monthsAhead(months: number): string {
  return addMonths(serverToday(), months);
}

export function useGoalForm(
  goal: Goal | null,
  income: number | null,
): Entry & { form: GoalSchemaForm } {
  const toastFailure = useFailureToast();
  const [setGoal, setting] = useSetGoalMutation();
  const [dropGoal, dropping] = useDropGoalMutation();
  const form = useSchemaForm(goalInput, {
    kind: goal?.kind ?? 'score',
    date: goal && goal.daysLeft > 0 ? goal.date : monthsAhead(6),
    score: String(goal?.score ?? ''),
    deposit: asTyped(goal?.deposit),
    income: asTyped(income),
  });
  return {
    form,
    save: form.submit((body) => setGoal({ body }).unwrap()),
    remove: () => void dropGoal().unwrap().catch(toastFailure),
    isBusy: form.isSubmitting || dropping.isLoading,
    isDirty: form.formState.isDirty,
    isDone: setting.isSuccess || dropping.isSuccess,
  };
}
