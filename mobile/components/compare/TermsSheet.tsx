import type { Refinancing } from '@csf/contract/compare/refinance/schemas';
import { repaymentMethod } from '@csf/contract/loans/schemas';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Sheet } from '@/components/base/Sheet';
import { PickerField } from '@/components/form/PickerField';
import { SubmitOnEnter } from '@/components/form/SubmitOnEnter';
import { DayField, TextField } from '@/components/form/TextField';
import { formText } from '@/components/form/words';
import { useTermsForm } from '@/hooks/compare/useTermsForm';
import { useText } from '@/hooks/useText';
import { refinanceText } from './refinance-words';
import { compareText } from './words';

const SOURCED = ['rate', 'maturityDate', 'method'] as const;

/** The fee, and whatever else of the loan no source gives. */
export function TermsSheet({
  refinancing,
  onClose,
}: {
  refinancing: Refinancing;
  onClose: () => void;
}): ReactElement {
  const text = useText(refinanceText);
  const formWords = useText(formText);
  const { repayments } = useText(compareText);
  const { loan } = refinancing;
  const lacking = SOURCED.filter(
    (field) => loan[field] === null && (field === 'rate' || loan.kind !== 'overdraft'),
  );
  const { form, save } = useTermsForm(refinancing, ['feeRate', ...lacking], onClose);
  const { control } = form;
  const methods = repaymentMethod.options.map((value) => ({ value, label: repayments[value] }));
  const footer = (
    <Button label={formWords.save} needsNetwork loading={form.isSubmitting} onPress={save} />
  );

  return (
    <Sheet visible title={text.termsTitle} onClose={onClose} footer={footer}>
      <SubmitOnEnter value={save}>
        {lacking.includes('rate') && (
          <TextField control={control} name="rate" label={text.rate} inputMode="decimal" />
        )}
        <TextField
          control={control}
          name="feeRate"
          label={text.feeRate}
          hint={text.feeHint}
          inputMode="decimal"
        />
        {lacking.includes('maturityDate') && (
          <DayField control={control} name="maturityDate" label={text.maturity} />
        )}
        {lacking.includes('method') && (
          <PickerField
            control={control}
            name="method"
            label={text.method}
            options={[{ value: '', label: text.unknownMethod }, ...methods]}
          />
        )}
      </SubmitOnEnter>
    </Sheet>
  );
}
