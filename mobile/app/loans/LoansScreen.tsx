import type { ReactElement } from 'react';
import { IconButton } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { LoanList } from '@/components/loans/LoanList';
import { loansText } from '@/components/loans/words';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useLoansQuery } from '@/services/api/loans';

export function LoansScreen({ navigation }: ScreenProps<'Loans'>): ReactElement {
  const text = useText(loansText);
  const query = useLoansQuery();
  const add = (
    <IconButton icon="add" label={text.add} onPress={() => navigation.navigate('LoanForm')} />
  );
  return (
    <Page title={text.title} query={query} right={add}>
      <QueryState query={query}>{(loans) => <LoanList {...loans} />}</QueryState>
    </Page>
  );
}
