import type { ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { CategoryCard } from '@/components/transactions/CategoryCard';
import { InstalmentsCard } from '@/components/transactions/InstalmentsCard';
import { TransactionFacts } from '@/components/transactions/TransactionFacts';
import { transactionText } from '@/components/transactions/words';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useTransactionQuery } from '@/services/api/transactions';

export function TransactionScreen({ route }: ScreenProps<'Transaction'>): ReactElement {
  const query = useTransactionQuery({ params: { id: route.params.id } });
  return (
    <Page title={useText(transactionText).title} query={query}>
      <QueryState query={query}>
        {(row) => {
          const [price, months] = [row.purchase?.amount ?? 0, row.purchase?.instalments ?? 1];
          return (
            <>
              <TransactionFacts row={row} />
              {row.category && <CategoryCard {...row} category={row.category} />}
              {months > 1 && price > 0 && <InstalmentsCard price={price} months={months} />}
            </>
          );
        }}
      </QueryState>
    </Page>
  );
}
