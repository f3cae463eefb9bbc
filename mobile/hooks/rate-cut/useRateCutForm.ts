import type { Loan } from '@csf/contract/loans/schemas';
import type { Change } from '@csf/contract/rate-cut/diagnose';
import { diagnosisRequest, type Diagnosis } from '@csf/contract/rate-cut/schemas';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { useDiagnoseMutation } from '@/services/api/rate-cut';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const answers = diagnosisRequest.omit({ loanId: true });

export interface RateCutForm {
  control: Control<z.input<typeof answers>, unknown, z.output<typeof answers>>;
  /** Undefined when the member has none. */
  loan: Loan | undefined;
  chooseLoan: (loanId: string) => void;
  changes: Change[];
  setChange: (change: Change, applies: boolean) => void;
  isSubmitting: boolean;
  submit: () => void;
}

export function useRateCutForm(
  loans: readonly Loan[],
  askedLoanId: string | undefined,
  onDiagnosed: (diagnosis: Diagnosis) => void,
): RateCutForm {
  const [diagnose] = useDiagnoseMutation();
  const [chosenId, chooseLoan] = useState<string>();
  const loan = loans.find(({ id }) => id === (chosenId ?? askedLoanId)) ?? loans[0];
  const form = useSchemaForm(answers, { changes: [], incomeRisePercent: '' });
  const changes = useWatch({ control: form.control, name: 'changes' }) ?? [];

  function setChange(change: Change, applies: boolean): void {
    const others = changes.filter((other) => other !== change);
    form.setValue('changes', applies ? [...others, change] : others);
    // A hidden field must neither count nor block the form.
    if (change === 'income_up' && !applies) form.resetField('incomeRisePercent');
  }

  return {
    control: form.control,
    loan,
    chooseLoan,
    changes,
    setChange,
    isSubmitting: form.isSubmitting,
    submit: form.submit(async (values) => {
      if (loan) onDiagnosed(await diagnose({ body: { loanId: loan.id, ...values } }).unwrap());
    }),
  };
}
