import type { AccountTransaction } from '@csf/contract/accounts/schemas';
import { seoulDay, seoulMonth, shiftMonth } from '@csf/contract/time/seoul';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AccountSummary } from '@/components/accounts/AccountSummary';
import { isFetchingHistory } from '@/components/accounts/history';
import { TransactionRow } from '@/components/accounts/TransactionRow';
import { accountText } from '@/components/accounts/words';
import { MonthStepper } from '@/components/base/MonthStepper';
import { Page } from '@/components/base/Page';
import { EmptyState, QueryState, shownData } from '@/components/base/States';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useFormat } from '@/hooks/useFormat';
import { useSyncPolling } from '@/hooks/accounts/useSyncPolling';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import {
  accountsApi,
  useAccountHistoryInfiniteQuery,
  useAccountQuery,
} from '@/services/api/accounts';
import { itemsOf } from '@/services/api/endpoints';
import { useSyncLinkMutation } from '@/services/api/links';
import { serverNow } from '@/services/clock';

function dayOf(transaction: AccountTransaction | undefined): string | undefined {
  return transaction && seoulDay(transaction.postedAt);
}

/** Reads the history again whenever a sync has stored more of it. */
function useFollowCount(count: number | undefined, refetch: () => unknown): void {
  const seen = useRef(count);
  useEffect(() => {
    if (seen.current !== undefined && count !== undefined && count !== seen.current) refetch();
    seen.current = count;
  }, [count, refetch]);
}

export function AccountScreen({ route }: ScreenProps<'Account'>): ReactElement {
  const text = useText(accountText);
  const format = useFormat();
  const toastFailure = useFailureToast();
  const params = { id: route.params.id };
  const thisMonth = seoulMonth(new Date(serverNow()));
  const [month, setMonth] = useState(thisMonth);
  const [sync] = useSyncLinkMutation();

  const known = accountsApi.endpoints.account.useQueryState({ params });
  const isFilling = known.currentData && isFetchingHistory(known.currentData) && !known.isError;
  const query = useAccountQuery({ params }, useSyncPolling(isFilling));
  const account = shownData(query);
  const history = useAccountHistoryInfiniteQuery({ params, query: { month } });
  useFollowCount(account?.history.transactionCount, history.refetch);

  const rows = account ? itemsOf(history.currentData) : [];
  const linkId = account?.linkId;
  const firstMonth = account?.openedOn?.slice(0, 7);
  const earlier = {
    label: text.earlierMonth,
    variant: 'secondary',
    onPress: () => setMonth(shiftMonth(month, -1)),
  } as const;
  const noRows = (
    <EmptyState
      icon="receipt"
      tone="neutral"
      title={text.noRows(format.month(month))}
      action={!firstMonth || month > firstMonth ? earlier : undefined}
    />
  );

  return (
    <Page
      title={account?.name ?? text.title}
      below={
        account && (
          <MonthStepper month={month} min={firstMonth} max={thisMonth} onChange={setMonth} />
        )
      }
      query={query}
      onRefresh={
        linkId
          ? () =>
              sync({ params: { id: linkId } })
                .unwrap()
                .catch(toastFailure)
          : undefined
      }
      list={{
        items: rows,
        joined: true,
        paging: history,
        keyOf: (row) => row.id,
        renderItem: (row, index) => (
          <TransactionRow
            transaction={row}
            opensDay={dayOf(row) !== dayOf(rows[index - 1])}
            closesDay={dayOf(row) !== dayOf(rows[index + 1])}
          />
        ),
      }}
    >
      <QueryState query={query}>
        {(shown) => (
          <>
            <AccountSummary account={shown} />
            <QueryState query={history}>
              {() => rows.length === 0 && !isFetchingHistory(shown) && noRows}
            </QueryState>
          </>
        )}
      </QueryState>
    </Page>
  );
}
