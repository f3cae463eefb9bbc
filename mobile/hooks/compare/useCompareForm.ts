import { DEFAULT_LOAN_TERM } from '@csf/contract/compare/rules';
import { compareRequest, type CompareRequest } from '@csf/contract/compare/schemas';
import { formatNumber } from '@csf/contract/money/format';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import type { z } from 'zod';
import { compareApi, useCompareLoansMutation, useComparisonQuery } from '@/services/api/compare';
import { useAppDispatch } from '@/store/hooks';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';

export type CompareForm = SchemaForm<z.input<typeof compareRequest>, CompareRequest>;

/** `againId` names a saved comparison whose answers refill the form, once. */
export function useCompareForm(againId?: string): { form: CompareForm; submit: () => void } {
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

  const { reset } = form;
  useEffect(() => {
    if (!earlier) return;
    const { purpose, amount, income, employment, housing, termMonths } = earlier;
    const typed = { amount: formatNumber(amount), income: formatNumber(income) };
    reset({ purpose, employment, housing, termMonths, ...typed });
    navigation.setParams({ again: undefined });
  }, [earlier, navigation, reset]);

  const submit = form.submit(async (body) => {
    const comparison = await compareLoans({ body }).unwrap();
    const params = { id: comparison.id };
    await dispatch(compareApi.util.upsertQueryData('comparison', { params }, comparison));
    if (navigation.isFocused()) navigation.navigate('Comparison', params);
  });
  return { form, submit };
}
