import type { ReactElement } from 'react';
import { StoredEntry } from '@/components/form/StoredEntry';
import { loanFormText } from '@/components/loans/form-words';
import { LoanForm } from '@/components/loans/LoanForm';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useLoansQuery } from '@/services/api/loans';

export function LoanFormScreen({ route }: ScreenProps<'LoanForm'>): ReactElement {
  const text = useText(loanFormText);
  const id = route.params?.id;
  const query = useLoansQuery(undefined, { skip: !id });
  if (!id) return <LoanForm loan={undefined} />;
  const found = query.currentData?.items.find((loan) => loan.id === id);
  return (
    <StoredEntry key={id} title={text.edit} query={query} found={found}>
      {(loan) => <LoanForm loan={loan} />}
    </StoredEntry>
  );
}
