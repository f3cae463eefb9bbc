import { termToAsk } from '@csf/contract/compare/refinance/saving';
import type { Refinancing } from '@csf/contract/compare/refinance/schemas';
import { DEFAULT_LOAN_TERM, MAX_LOAN_AMOUNT } from '@csf/contract/compare/rules';
import { compareRequest, type CompareRequest } from '@csf/contract/compare/schemas';
import { formatNumber } from '@csf/contract/money/format';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import type { z } from 'zod';
import {
  compareApi,
  useBorrowerProfileQuery,
  useCompareLoansMutation,
  useComparisonQuery,
} from '@/services/api/compare';
import { useAppDispatch } from '@/store/hooks';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';

export type CompareForm = SchemaForm<z.input<typeof compareRequest>, CompareRequest>;

/** What the member answered last time goes into the fields that are still empty. */
function useKeptAnswers({ getValues, resetField }: CompareForm): void {
  const profile = useBorrowerProfileQuery().currentData;
  useEffect(() => {
    const { income = null, employment, housing } = profile ?? {};
    if (income !== null && getValues('income') === '')
      resetField('income', { defaultValue: formatNumber(income) });
    if (employment && !getValues('employment'))
      resetField('employment', { defaultValue: employment });
    if (housing && !getValues('housing')) resetField('housing', { defaultValue: housing });
  }, [profile, getValues, resetField]);
}

function useLoanAnswers({ resetField }: CompareForm, refinancing?: Refinancing): void {
  const owed = refinancing?.loan.outstanding;
  const term = termToAsk(refinancing?.position?.monthsLeft ?? null);
  useEffect(() => {
    if (owed === undefined) return;
    resetField('purpose', { defaultValue: 'refinance' });
    resetField('amount', { defaultValue: formatNumber(Math.min(owed, MAX_LOAN_AMOUNT)) });
    resetField('termMonths', { defaultValue: term });
  }, [owed, term, resetField]);
}

/** `againId` names a saved comparison whose answers refill the form, once. */
export function useCompareForm(
  againId?: string,
  refinancing?: Refinancing,
): { form: CompareForm; submit: () => void } {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [compareLoans] = useCompareLoansMutation();
  const earlier = useComparisonQuery(againId ? { params: { id: againId } } : skipToken).currentData;
  const form = useSchemaForm(compareRequest, {
    purpose: 'living',
    amount: '',
    income: '',
    termMonths: DEFAULT_LOAN_TERM,
  });
  useKeptAnswers(form);
  useLoanAnswers(form, refinancing);

  const { reset } = form;
  useEffect(() => {
    if (!earlier) return;
    const { purpose, amount, income, employment, housing, termMonths, loanId } = earlier;
    const typed = { amount: formatNumber(amount), income: formatNumber(income) };
    reset({ purpose, employment, housing, termMonths, ...typed });
    navigation.setParams({ again: undefined, loanId });
  }, [earlier, navigation, reset]);

  const submit = form.submit(async (answers) => {
    const isForLoan = refinancing && answers.purpose === 'refinance';
    const body = isForLoan ? { ...answers, loanId: refinancing.loan.id } : answers;
    const comparison = await compareLoans({ body }).unwrap();
    const params = { id: comparison.id };
    await dispatch(compareApi.util.upsertQueryData('comparison', { params }, comparison));
    if (navigation.isFocused()) navigation.navigate('Comparison', params);
  });

  return { form, submit };
}
