import type { Loan } from '@csf/contract/loans/schemas';
import { CHANGES } from '@csf/contract/rate-cut/diagnose';
import { Fragment, type ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { Select } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { Checkbox } from '@/components/form/Toggle';
import { useFormat } from '@/hooks/useFormat';
import { useLoanDetails } from '@/hooks/useLoanDetails';
import type { RateCutForm } from '@/hooks/rate-cut/useRateCutForm';
import { useText } from '@/hooks/useText';
import { rateCutText } from './words';

interface DiagnosisFormProps {
  form: RateCutForm;
  loans: readonly Loan[];
  loan: Loan;
}

export function DiagnosisForm({ form, loans, loan }: DiagnosisFormProps): ReactElement {
  const detailsOf = useLoanDetails();
  const text = useText(rateCutText);
  const format = useFormat();
  const terms = [
    loan.rate !== null && format.rate(loan.rate),
    loan.startDate && text.takenOn(format.day(loan.startDate)),
  ];
  const options = loans.map((each) => ({
    value: each.id,
    label: [each.name, detailsOf(each)].filter(Boolean).join(' · '),
  }));
  return (
    <>
      <Card>
        <Select
          label={text.loan}
          hint={terms.filter(Boolean).join(' · ')}
          options={options}
          value={loan.id}
          onChange={form.chooseLoan}
        />
      </Card>
      <Card title={text.question} gap="xs">
        <Text variant="small" color="muted">
          {text.questionHelp}
        </Text>
        {CHANGES.map((change) => (
          <Fragment key={change}>
            <Checkbox
              label={text.changes[change]}
              value={form.changes.includes(change)}
              onChange={(applies) => form.setChange(change, applies)}
            />
            {change === 'income_up' && form.changes.includes(change) && (
              <TextField
                control={form.control}
                name="incomeRisePercent"
                label={text.incomeRise}
                hint={text.incomeRiseHint}
                inputMode="decimal"
                onSubmitEditing={form.submit}
              />
            )}
          </Fragment>
        ))}
      </Card>
    </>
  );
}
