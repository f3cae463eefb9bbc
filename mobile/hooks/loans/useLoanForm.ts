import { loanInput, type LoanInput } from '@csf/contract/loans/input';
import type { Loan } from '@csf/contract/loans/schemas';
import { formatNumber } from '@csf/contract/money/format';
import type { z } from 'zod';
import { showToast } from '@/components/base/Toast';
import type { Entry } from '@/components/form/EntryPage';
import { loanFormText } from '@/components/loans/form-words';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import {
  useAddLoanMutation,
  useChangeLoanMutation,
  useDeleteLoanMutation,
} from '@/services/api/loans';

type LoanValues = z.input<typeof loanInput>;
export type LoanSchemaForm = SchemaForm<LoanValues, LoanInput>;

function asTyped(won: number | null | undefined): string {
  return typeof won === 'number' ? formatNumber(won) : '';
}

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

export function useLoanForm(loan: Loan | undefined): Entry & { form: LoanSchemaForm } {
  const text = useText(loanFormText);
  const toastFailure = useFailureToast();
  const form = useSchemaForm(loanInput, valuesOf(loan));
  const [add, adding] = useAddLoanMutation();
  const [change, changing] = useChangeLoanMutation();
  const [remove, removing] = useDeleteLoanMutation();
  const params = loan && { id: loan.id };

  const save = form.submit(async (body) => {
    const saved = await (params ? change({ params, body }) : add({ body })).unwrap();
    showToast(!loan && saved.freshness.sources.length > 1 ? text.joined : text.saved);
  });
  return {
    form,
    save,
    remove: () => params && void remove({ params }).unwrap().catch(toastFailure),
    isBusy: form.isSubmitting || removing.isLoading,
    isDirty: form.formState.isDirty,
    isDone: adding.isSuccess || changing.isSuccess || removing.isSuccess,
  };
}
