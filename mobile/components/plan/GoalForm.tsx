import { goalInput } from '@csf/contract/plan/input';
import { type Goal, goalKind, type GoalKind } from '@csf/contract/plan/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/base/Card';
import type { IconName } from '@/components/base/Icon';
import { Stack } from '@/components/base/Layout';
import { MenuCard } from '@/components/base/MenuCard';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { EntryPage } from '@/components/form/EntryPage';
import { Field } from '@/components/form/Field';
import { AmountField, DayField, TextField } from '@/components/form/TextField';
import { monthsAhead, useGoalForm } from '@/hooks/plan/useGoalForm';
import { useText } from '@/hooks/useText';
import { goalText } from './goal-words';

const ICONS: Record<GoalKind, IconName> = {
  score: 'trending-up',
  first_card: 'card',
  jeonse_loan: 'home',
  less_interest: 'cash',
};
const SPANS = [3, 6, 12, 24];

export function GoalForm({
  goal,
  income,
}: {
  goal: Goal | null;
  income: number | null;
}): ReactElement {
  const text = useText(goalText);
  const { form, ...entry } = useGoalForm(goal, income);
  const { control, setValue, resetField } = form;
  const [kind, date] = useWatch({ control, name: ['kind', 'date'] });
  const removal = { label: text.drop, question: text.dropQuestion, message: text.dropMessage };

  function choose(chosen: GoalKind): void {
    setValue('kind', chosen, { shouldDirty: true });
    // A mistake in a field that is no longer shown could not be mended.
    for (const name of ['score', 'deposit', 'income'] as const) {
      if (!goalInput.shape[name].safeParse(form.getValues(name)).success) resetField(name);
    }
  }

  return (
    <EntryPage title={text.title} entry={entry} removal={goal ? removal : undefined}>
      <Stack role="radiogroup" aria-label={text.title}>
        {goalKind.options.map((each) => (
          <MenuCard
            key={each}
            icon={ICONS[each]}
            {...text.kinds[each]}
            isRadio
            checked={each === kind}
            onPress={() => each !== kind && choose(each)}
          />
        ))}
      </Stack>
      <Card gap="lg">
        {kind === 'score' && (
          <TextField control={control} name="score" label={text.score} inputMode="numeric" />
        )}
        {kind === 'jeonse_loan' && (
          <AmountField control={control} name="deposit" label={text.deposit} />
        )}
        {(kind === 'jeonse_loan' || kind === 'first_card') && (
          <AmountField control={control} name="income" label={text.income} />
        )}
        <Field label={text.when}>
          <SegmentedControl
            label={text.when}
            options={SPANS.map((months) => ({
              value: monthsAhead(months),
              label: text.months(months),
            }))}
            value={date}
            onChange={(day) => setValue('date', day, { shouldDirty: true, shouldValidate: true })}
          />
        </Field>
        <DayField control={control} name="date" label={text.date} />
      </Card>
    </EntryPage>
  );
}
