import type { ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { LoanList } from '@/components/loans/LoanList';
import { loansText } from '@/components/loans/words';
import { useText } from '@/hooks/useText';
import { useLoansQuery } from '@/services/api/loans';

export function LoansScreen(): ReactElement {
  const text = useText(loansText);
  const query = useLoansQuery();
  return (
    <Page title={text.title} query={query}>
      <QueryState query={query}>{(loans) => <LoanList {...loans} />}</QueryState>
    </Page>
  );
}
