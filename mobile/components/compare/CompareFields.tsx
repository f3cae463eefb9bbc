import { EMPLOYMENTS, HOUSINGS, LOAN_TERMS, PURPOSES } from '@csf/contract/compare/rules';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { PickerField } from '@/components/form/PickerField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { AmountField } from '@/components/form/TextField';
import type { CompareForm } from '@/hooks/compare/useCompareForm';
import { useText } from '@/hooks/useText';
import { compareText } from './words';

export function CompareFields({ control }: Pick<CompareForm, 'control'>): ReactElement {
  const text = useText(compareText);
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
      <SegmentedField
        control={control}
        name="termMonths"
        label={text.term}
        options={LOAN_TERMS.map((value) => ({ value, label: text.years(value) }))}
      />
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
