import {
  DEFAULT_LOAN_TERM,
  EMPLOYMENTS,
  HOUSINGS,
  LOAN_TERMS,
  PURPOSES,
} from '@csf/contract/compare/rules';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '@/components/base/Card';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { Text } from '@/components/base/Text';
import { Field } from '@/components/form/Field';
import { PickerField } from '@/components/form/PickerField';
import { AmountField } from '@/components/form/TextField';
import type { CompareForm } from '@/hooks/compare/useCompareForm';
import { useText } from '@/hooks/useText';
import { compareText } from './words';

export function CompareFields({ control }: Pick<CompareForm, 'control'>): ReactElement {
  const text = useText(compareText);
  const { field: term } = useController({ control, name: 'termMonths' });
  return (
    <Card gap="lg">
      <Text variant="caption" color="muted">
        {text.sharing}
      </Text>
      <PickerField
        control={control}
        name="purpose"
        label={text.purpose}
        options={PURPOSES.map((value) => ({ value, label: text.purposes[value] }))}
      />
      <AmountField
        control={control}
        name="amount"
        label={text.amount}
        placeholder={text.amountExample}
      />
      <Field label={text.term}>
        <SegmentedControl
          label={text.term}
          options={LOAN_TERMS.map((value) => ({ value, label: text.years(value) }))}
          value={term.value ?? DEFAULT_LOAN_TERM}
          onChange={term.onChange}
        />
      </Field>
      <AmountField
        control={control}
        name="income"
        label={text.income}
        placeholder={text.incomeExample}
      />
      <PickerField
        control={control}
        name="employment"
        label={text.employment}
        options={EMPLOYMENTS.map((value) => ({ value, label: text.employments[value] }))}
      />
      <PickerField
        control={control}
        name="housing"
        label={text.housing}
        options={HOUSINGS.map((value) => ({ value, label: text.housings[value] }))}
      />
    </Card>
  );
}
