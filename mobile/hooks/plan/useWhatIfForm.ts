import { DEFAULT_LOAN_TERM } from '@csf/contract/compare/rules';
import type { Loan } from '@csf/contract/loans/schemas';
import { formatNumber } from '@csf/contract/money/format';
import { type WhatIfInput, whatIfInput } from '@csf/contract/plan/input';
import type { WhatIfResult } from '@csf/contract/plan/schemas';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { type SchemaForm, useSchemaForm } from '@/hooks/useSchemaForm';
import { useWhatIfMutation } from '@/services/api/plan';

/** Every kind's fields at once. The schema reads those of the chosen kind. */
interface Values extends Record<'loanId' | 'amount' | 'rate' | 'lender', string> {
  kind: WhatIfInput['kind'];
  termMonths: number;
  days: number;
}

const schema = z.preprocess((values: Values) => values, whatIfInput);

export interface WhatIfForm {
  form: SchemaForm<Values, WhatIfInput>;
  choose: (changes: Partial<Pick<Values, 'kind' | 'loanId'>>) => void;
  run: () => void;
  /** Only while the form still holds what was asked. */
  result?: WhatIfResult;
  runCount: number;
}

/** With `cardUse`, it opens with that already worked out. */
export function useWhatIfForm(loans: Loan[], cardUse?: string): WhatIfForm {
  const [whatIf] = useWhatIfMutation();
  const [last, setLast] = useState<{ asked: string; result: WhatIfResult; count: number }>();
  const dearest = [...loans].sort((first, second) => (second.rate ?? 0) - (first.rate ?? 0))[0];
  const owedOn = (id?: string): string =>
    formatNumber(loans.find((loan) => loan.id === id)?.outstanding ?? 0);
  const opening: Pick<Values, 'kind' | 'amount'> = dearest
    ? { kind: 'repay_loan', amount: owedOn(dearest.id) }
    : { kind: 'new_loan', amount: '' };
  const form = useSchemaForm(schema, {
    ...(cardUse ? { kind: 'card_use', amount: cardUse } : opening),
    loanId: dearest?.id ?? '',
    rate: '',
    lender: 'bank',
    termMonths: DEFAULT_LOAN_TERM,
    days: 10,
  });
  const { kind, loanId, amount, rate, lender, termMonths, days } = useWatch({
    control: form.control,
  });
  const asked = JSON.stringify([kind, loanId, amount, rate, lender, termMonths, days]);

  const run = form.submit(async (body) => {
    const result = await whatIf({ body }).unwrap();
    setLast((before) => ({ asked, result, count: (before?.count ?? 0) + 1 }));
  });
  const runGiven = useEffectEvent(() => cardUse && void run());
  useEffect(() => void runGiven(), []);

  function choose(changes: Partial<Pick<Values, 'kind' | 'loanId'>>): void {
    const values = { ...form.getValues(), ...changes };
    form.reset({ ...values, amount: values.kind === 'repay_loan' ? owedOn(values.loanId) : '' });
  }

  return {
    form,
    choose,
    run,
    result: last?.asked === asked ? last.result : undefined,
    runCount: last?.count ?? 0,
  };
}
