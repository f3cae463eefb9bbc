import { LOAN_TERMS } from '@csf/contract/compare/rules';
import type { Loan } from '@csf/contract/loans/schemas';
import { DAYS_LATE, LENDER_KINDS } from '@csf/contract/plan/input';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/base/Card';
import { Select } from '@/components/form/PickerField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { AmountField, TextField } from '@/components/form/TextField';
import type { WhatIfForm } from '@/hooks/plan/useWhatIfForm';
import { useFormat } from '@/hooks/useFormat';
import { useInstitutionName } from '@/hooks/useInstitutionName';
import { useText } from '@/hooks/useText';
import { whatIfText } from './what-if-words';

const LOAN_KINDS = ['repay_loan', 'move_loan'] as const;
const OTHER_KINDS = ['new_loan', 'card_use', 'miss_payment'] as const;

export function WhatIfFields({
  form,
  choose,
  loans,
}: Pick<WhatIfForm, 'form' | 'choose'> & { loans: Loan[] }): ReactElement {
  const text = useText(whatIfText);
  const format = useFormat();
  const nameOf = useInstitutionName();
  const { control } = form;
  const [kind, loanId] = useWatch({ control, name: ['kind', 'loanId'] });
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
        <SegmentedField
          control={control}
          name="lender"
          label={text.lender}
          options={LENDER_KINDS.map((value) => ({ value, label: text.lenders[value] }))}
        />
      )}
      {kind !== 'move_loan' && kind !== 'miss_payment' && (
        <AmountField control={control} name="amount" label={amountLabel[kind]} />
      )}
      {(kind === 'move_loan' || kind === 'new_loan') && (
        <TextField control={control} name="rate" label={text.rate} inputMode="decimal" />
      )}
      {kind === 'new_loan' && (
        <SegmentedField
          control={control}
          name="termMonths"
          label={text.term}
          options={LOAN_TERMS.map((value) => ({ value, label: text.years(value) }))}
        />
      )}
      {kind === 'miss_payment' && (
        <SegmentedField
          control={control}
          name="days"
          label={text.late}
          options={DAYS_LATE.map((value) => ({ value, label: text.days(value) }))}
        />
      )}
    </Card>
  );
}
