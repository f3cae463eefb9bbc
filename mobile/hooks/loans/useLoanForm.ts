import { loanInput, type LoanInput } from '@csf/contract/loans/input';
import type { Loan } from '@csf/contract/loans/schemas';
import type { z } from 'zod';
import { loanFormText } from '@/components/loans/form-words';
import { type FormEntry, useEntry } from '@/hooks/useEntry';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import {
  useAddLoanMutation,
  useChangeLoanMutation,
  useDeleteLoanMutation,
} from '@/services/api/loans';
import { asTyped } from '@/utils/as-typed';

type LoanValues = z.input<typeof loanInput>;
export type LoanSchemaForm = SchemaForm<LoanValues, LoanInput>;

function valuesOf(loan: Loan | undefined): LoanValues {
  return {
    name: loan?.name ?? '',
    kind: loan?.kind ?? 'credit',
    institutionId: loan?.institutionId ?? '',
    principal: loan?.isPrincipalKnown ? asTyped(loan.principal) : '',
    outstanding: asTyped(loan?.outstanding),
    rate: String(loan?.rate ?? ''),
    startDate: loan?.startDate ?? '',
    maturityDate: loan?.maturityDate ?? '',
    method: loan?.method ?? '',
    monthlyPayment: asTyped(loan?.monthlyPayment),
    nextDueDate: loan?.scheduledDueDate ?? '',
    accountId: loan?.payingAccountId ?? '',
  };
}

export function useLoanForm(loan: Loan | undefined): FormEntry<LoanValues, LoanInput> {
  const text = useText(loanFormText);
  const form = useSchemaForm(loanInput, valuesOf(loan));
  return useEntry(form, loan?.id, {
    add: useAddLoanMutation(),
    change: useChangeLoanMutation(),
    remove: useDeleteLoanMutation(),
    wordSaved: ({ freshness }) =>
      !loan && freshness.sources.length > 1 ? text.joined : text.saved,
  });
}
