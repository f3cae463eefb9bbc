import { LOAN_TERMS } from '@csf/contract/compare/rules';
import type { Loan } from '@csf/contract/loans/schemas';
import { DAYS_LATE, LENDER_KINDS } from '@csf/contract/plan/input';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/base/Card';
import { type Option, SegmentedControl } from '@/components/base/SegmentedControl';
import { Field } from '@/components/form/Field';
import { Select } from '@/components/form/PickerField';
import { AmountField, TextField } from '@/components/form/TextField';
import type { WhatIfForm } from '@/hooks/plan/useWhatIfForm';
import { useFormat } from '@/hooks/useFormat';
import { useInstitutionName } from '@/hooks/useInstitutionName';
import { useText } from '@/hooks/useText';
import { whatIfText } from './what-if-words';

const LOAN_KINDS = ['repay_loan', 'move_loan'] as const;
const OTHER_KINDS = ['new_loan', 'card_use', 'miss_payment'] as const;

function Choice<Value extends string | number>(props: {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}): ReactElement {
  return (
    <Field label={props.label}>
      <SegmentedControl {...props} />
    </Field>
  );
}

export function WhatIfFields({
  form,
  choose,
  loans,
}: Pick<WhatIfForm, 'form' | 'choose'> & { loans: Loan[] }): ReactElement {
  const text = useText(whatIfText);
  const format = useFormat();
  const nameOf = useInstitutionName();
  const { control, setValue } = form;
  const [kind, loanId, lender, termMonths, days] = useWatch({
    control,
    name: ['kind', 'loanId', 'lender', 'termMonths', 'days'],
  });
  const kinds = loans.length > 0 ? [...LOAN_KINDS, ...OTHER_KINDS] : OTHER_KINDS;
  const amountLabel = { repay_loan: text.repaid, new_loan: text.borrowed, card_use: text.cardUse };

  return (
    <Card gap="lg">
      <Select
        label={text.kind}
        options={kinds.map((value) => ({ value, label: text.kinds[value] }))}
        value={kind}
        onChange={(value) => choose({ kind: value })}
      />
      {(kind === 'repay_loan' || kind === 'move_loan') && (
        <Select
          label={text.loan}
          options={loans.map(({ id, institutionName, name, outstanding }) => ({
            value: id,
            label: `${nameOf(institutionName)} ${name} · ${format.won(outstanding)}`.trim(),
          }))}
          value={loanId}
          onChange={(value) => choose({ loanId: value })}
        />
      )}
      {kind === 'new_loan' && (
        <Choice<string>
          label={text.lender}
          options={LENDER_KINDS.map((value) => ({ value, label: text.lenders[value] }))}
          value={lender}
          onChange={(value) => setValue('lender', value)}
        />
      )}
      {kind !== 'move_loan' && kind !== 'miss_payment' && (
        <AmountField control={control} name="amount" label={amountLabel[kind]} />
      )}
      {(kind === 'move_loan' || kind === 'new_loan') && (
        <TextField control={control} name="rate" label={text.rate} inputMode="decimal" />
      )}
      {kind === 'new_loan' && (
        <Choice<number>
          label={text.term}
          options={LOAN_TERMS.map((value) => ({ value, label: text.years(value) }))}
          value={termMonths}
          onChange={(value) => setValue('termMonths', value)}
        />
      )}
      {kind === 'miss_payment' && (
        <Choice<number>
          label={text.late}
          options={DAYS_LATE.map((value) => ({ value, label: text.days(value) }))}
          value={days}
          onChange={(value) => setValue('days', value)}
        />
      )}
    </Card>
  );
}
